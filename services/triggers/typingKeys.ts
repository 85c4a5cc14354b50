/** Inclusive ranges of key codes. A test compares them with the engine's `isTypingKey`. */
const TYPING_KEY_CODE_RANGES = [
  [7, 18], // digits, * and #
  [29, 56], // letters, comma and full stop
  [61, 62], // Tab and Space
  [66, 77], // Enter, Backspace and punctuation
  [81, 81], // +
  [144, 163], // the number pad
  [216, 217], // Japanese punctuation
] as const;

export function isTypingKey(keyCode = 0): boolean {
  return TYPING_KEY_CODE_RANGES.some(([min, max]) => keyCode >= min && keyCode <= max);
}
