/** The left and right key codes of Alt, Shift, Ctrl and Meta. */
const MODIFIER_KEY_CODES = new Set([57, 58, 59, 60, 113, 114, 117, 118]);

export function isModifierKey(keyCode: number | undefined): boolean {
  return keyCode !== undefined && MODIFIER_KEY_CODES.has(keyCode);
}
