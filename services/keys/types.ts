export const KEY_GROUPS = [
  'Phone',
  'Gamepad',
  'Media',
  'Keyboard',
  'Mouse and stylus',
  'TV remote',
  'Other',
] as const;

export type KeyGroup = (typeof KEY_GROUPS)[number];

export type KeyDefinition = {
  keyCode: number;
  /** Identifies the key where `keyCode` is 0. */
  scanCode?: number;
  /** Android's constant without `KEYCODE_`. Absent if Android defines none. */
  androidName?: string;
  name: string;
  capText: string;
  group: KeyGroup;
  searchWords: string;
};

/** The keys that a phone can imitate everywhere, and where it can imitate the others. */
export type KeyImitation = {
  keyCodes: number[];
  otherKeys: 'EVERYWHERE' | 'TEXT_FIELDS' | 'NOWHERE';
};
