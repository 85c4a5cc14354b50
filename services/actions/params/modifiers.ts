import { defineMultiChoice } from './choiceParams';
import { preprocessParam } from './param';

export const MODIFIER_LABELS = { CTRL: 'Ctrl', SHIFT: 'Shift', ALT: 'Alt', META: 'Meta' };

/** Each mask holds `KeyEvent.META_*_ON` and the bits of the left and the right key. */
const MODIFIER_MASKS = { CTRL: 0x7000, SHIFT: 0xc1, ALT: 0x32, META: 0x70000 };

/** Right Alt is AltGr on many layouts, where it types other characters than left Alt. */
const META_ALT_RIGHT_ON = 0x20;

const SUPPORTED_META_MASK =
  Object.values(MODIFIER_MASKS).reduce((union, mask) => union | mask) & ~META_ALT_RIGHT_ON;

export function listModifiers(metaState: number): string[] {
  return Object.entries(MODIFIER_MASKS)
    .filter(([, mask]) => (metaState & mask) !== 0)
    .map(([modifier]) => modifier);
}

/** A meta state with an unsupported bit stays a number, so that the schema rejects it. */
function convertMetaState(value: unknown): unknown {
  const isSupported = typeof value === 'number' && (value & SUPPORTED_META_MASK) === value;
  return isSupported ? listModifiers(value) : value;
}

export function defineModifiers() {
  return preprocessParam(
    defineMultiChoice({
      label: 'Modifiers',
      choices: MODIFIER_LABELS,
      minCount: 0,
      defaultValue: [],
    }),
    convertMetaState,
  );
}
