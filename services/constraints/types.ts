import type { Weekday } from '../common/schema';

export const ORIENTATIONS = ['PORTRAIT', 'LANDSCAPE'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const RINGER_MODES = ['NORMAL', 'VIBRATE', 'SILENT'] as const;
export type RingerMode = (typeof RINGER_MODES)[number];

/** A fact about the phone that the engine can read. Mirrors the Kotlin enum `Fact`. */
export type Fact =
  | 'FOREGROUND_APP'
  | 'MEDIA_PLAYING'
  | 'SCREEN_ON'
  | 'LOCKED'
  | 'ORIENTATION'
  | 'CHARGING'
  | 'LAYER_ACTIVE'
  | 'KEYBOARD_SHOWING'
  | 'IN_CALL'
  | 'PHONE_RINGING'
  | 'HEADPHONES_CONNECTED'
  | 'DEVICE_CONNECTED'
  | 'FLASHLIGHT_ON'
  | 'RINGER_MODE'
  | 'DND_ON'
  | 'BATTERY_SAVER_ON'
  | 'WIFI_ON'
  | 'TIME_IN_RANGE';

export type ConstraintFields = {
  packageName?: string;
  orientation?: Orientation;
  layer?: string;
  deviceId?: string;
  deviceName?: string;
  ringerMode?: RingerMode;
  startTime?: string;
  endTime?: string;
  /** The days on which the range starts. Absent means every day. */
  weekdays?: Weekday[];
};

/** A constraint as the engine evaluates it. */
export type Condition = {
  fact: Fact;
  isNegated: boolean;
  /** The package name, orientation, layer, device descriptor or ringer mode to compare with. */
  value?: string;
  /** Minutes since local midnight, start inclusive and end exclusive. Weekday 0 is Monday. */
  timeRange?: { startMinute: number; endMinute: number; weekdays: number[] };
};

/** Resolves a package name to the name that the user knows the app by. */
export type GetAppName = (packageName: string) => string;
