export const RANGES = {
  pressCount: { min: 1, max: 10 },
  longPressMs: { min: 100, max: 5000 },
  doublePressMs: { min: 100, max: 1000 },
  sequenceTimeoutMs: { min: 200, max: 5000 },
  parallelWindowMs: { min: 50, max: 2000 },
  delayAfterMs: { min: 0, max: 60_000 },
  repeatIntervalMs: { min: 10, max: 60_000 },
  repeatLimit: { min: 1, max: 10_000 },
  loopLimit: { min: 1, max: 10_000 },
  inputCode: { min: 0, max: 2 ** 31 - 1 },
  buttonPosition: { min: 0, max: 1 },
  buttonSizeDp: { min: 32, max: 120 },
  buttonOpacity: { min: 0.2, max: 1 },
} as const;

export const LIMITS = {
  keyMapCount: 1000,
  actionsPerKeyMap: 100,
  keysPerTrigger: 10,
  layoutCount: 50,
  buttonsPerLayout: 30,
  buttonLabelLength: 20,
  backupFileBytes: 10_000_000,
  /** Android's AsyncStorage is reported to fail reading a value over about 2 MB. */
  storedKeyMapsBytes: 1_800_000,
} as const;
