/** The key codes that the app's own logic refers to. */
export const KEY_CODES = {
  VOLUME_UP: 24,
  VOLUME_DOWN: 25,
  POWER: 26,
  ASSIST: 219,
  VOICE_ASSIST: 231,
} as const;

/** Whether the key arrives as an assistant launch: a down and an up at the same instant. */
export function isAssistantKey(keyCode: number | undefined): boolean {
  return keyCode === KEY_CODES.ASSIST || keyCode === KEY_CODES.VOICE_ASSIST;
}
