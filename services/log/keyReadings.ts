import type { FingerprintGesture } from '../model/trigger';

type ReportedKey = {
  keyCode: number;
  scanCode: number;
  fingerprintGesture?: FingerprintGesture;
  deviceId: string;
  deviceName: string;
};

/** One press, as the key tester shows it. `heldMs` is absent while the key is down. */
export type KeyReading = ReportedKey & { id: number; downMs: number; heldMs?: number };

export const MAX_KEY_READINGS = 20;

function isSameKey(first: ReportedKey, second: ReportedKey): boolean {
  return (
    first.keyCode === second.keyCode &&
    first.scanCode === second.scanCode &&
    first.deviceId === second.deviceId
  );
}

/** Folds a key event into `readings`, which are newest first. */
export function applyKeyEvent(
  readings: readonly KeyReading[],
  { edge, timeMs, ...key }: ReportedKey & { edge: 'down' | 'up'; timeMs: number },
): KeyReading[] {
  if (edge === 'down') {
    const id = (readings[0]?.id ?? 0) + 1;
    return [{ ...key, id, downMs: timeMs }, ...readings].slice(0, MAX_KEY_READINGS);
  }
  const newestPress = readings.find((reading) => isSameKey(reading, key));
  return readings.map((reading) =>
    reading === newestPress && reading.heldMs === undefined
      ? { ...reading, heldMs: timeMs - reading.downMs }
      : reading,
  );
}
