import { createTriggerKey } from '../model/factories';
import { getKeyIdentity, type KeyIdentity, type TriggerKey } from '../model/trigger';
import type { KeyAddition } from './editTrigger';

type KeyCodes = Pick<TriggerKey, 'keyCode' | 'scanCode' | 'fingerprintGesture'>;

type KeyEdge = KeyCodes & {
  deviceId: string;
  deviceName: string;
  edge: 'down' | 'up';
  timeMs: number;
};

export type RecordedPress = {
  /** Identifies one key on one device. */
  inputId: string;
  key: TriggerKey;
  device: { deviceId: string; deviceName: string };
  /** An index into `chordSizes`. */
  chordIndex: number;
  downMs: number;
  /** Undefined while the key is held. */
  upMs?: number;
};

export type Recording = {
  presses: readonly RecordedPress[];
  heldInputIds: readonly string[];
  /** For each period in which some key was down, the most keys that were down at once. */
  chordSizes: readonly number[];
};

export const EMPTY_RECORDING: Recording = { presses: [], heldInputIds: [], chordSizes: [] };

export function getRecordedKeyIdentity(event: KeyCodes): KeyIdentity {
  const { keyCode, scanCode, fingerprintGesture } = event;
  if (fingerprintGesture) return { source: 'FINGERPRINT', fingerprintGesture };
  return keyCode === 0 ? { source: 'KEY', keyCode, scanCode } : { source: 'KEY', keyCode };
}

export function recordKeyEdge(recording: Recording, event: KeyEdge): Recording {
  const { presses, heldInputIds, chordSizes } = recording;
  const { deviceId, deviceName, edge, timeMs } = event;
  const identity = getRecordedKeyIdentity(event);
  const inputId = `${getKeyIdentity(identity)}@${deviceId}`;

  if (edge === 'up') {
    return {
      presses: presses.map((press) =>
        press.inputId === inputId && press.upMs === undefined ? { ...press, upMs: timeMs } : press,
      ),
      heldInputIds: heldInputIds.filter((id) => id !== inputId),
      chordSizes,
    };
  }
  const isAutoRepeat = heldInputIds.includes(inputId);
  if (isAutoRepeat) return recording;

  const heldCount = heldInputIds.length + 1;
  const nextChordSizes =
    heldCount === 1
      ? [...chordSizes, 1]
      : [...chordSizes.slice(0, -1), Math.max(chordSizes.at(-1) ?? 0, heldCount)];
  const press = {
    inputId,
    key: createTriggerKey(identity),
    device: { deviceId, deviceName },
    chordIndex: nextChordSizes.length - 1,
    downMs: timeMs,
  };
  return {
    presses: [...presses, press],
    heldInputIds: [...heldInputIds, inputId],
    chordSizes: nextChordSizes,
  };
}

/** The same key held on two devices stays two keys only if each names its device. */
function getParallelKeys(presses: readonly RecordedPress[]): TriggerKey[] {
  return presses.map(({ key, device }) => {
    const isOnSeveralDevices = presses.some(
      (other) => other.key !== key && getKeyIdentity(other.key) === getKeyIdentity(key),
    );
    return isOnSeveralDevices ? { ...key, ...device } : key;
  });
}

/** Keys that were only ever held together are Parallel, however often. Other keys are a Sequence. */
export function interpretRecording({ presses, chordSizes }: Recording): KeyAddition {
  const firstPresses = presses.filter(
    (press) => presses.find((other) => other.inputId === press.inputId) === press,
  );
  if (firstPresses.length > 1 && chordSizes.every((size) => size === firstPresses.length)) {
    return { keys: getParallelKeys(firstPresses), mode: 'PARALLEL' };
  }
  const keys = presses.map((press) => press.key);
  return { keys, mode: keys.length > 1 ? 'SEQUENCE' : 'UNDEFINED' };
}
