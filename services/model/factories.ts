import type { ActionParams } from '../actions/fieldTypes';
import { createId } from '../common/createId';
import type { Action } from './action';
import type { KeyMap } from './keyMap';
import type { Settings } from './settings';
import { createTimestamp } from './timestamp';
import { ANY_DEVICE, type KeyIdentity, type TriggerKey } from './trigger';

/** The id with which an editor's route creates a key map or a layout. */
export const NEW_RECORD_ID = 'new';

const DEFAULT_SEQUENCE_TIMEOUT_MS = 1000;
const DEFAULT_REPEAT_INTERVAL_MS = 100;

export function createTriggerKey(identity: KeyIdentity): TriggerKey {
  return {
    id: createId(),
    ...identity,
    deviceId: ANY_DEVICE,
    clickType: 'SHORT',
    consumeEvent: true,
  };
}

export function createAction(
  type: Action['type'],
  params: ActionParams,
  settings: Settings,
): Action {
  return {
    id: createId(),
    type,
    params,
    delayAfterMs: settings.defaultDelayMs,
    repeat: false,
    repeatIntervalMs: DEFAULT_REPEAT_INTERVAL_MS,
    stopRepeatOnRelease: true,
    holdDown: false,
  };
}

/** Returns the `uid` that places a key map after all of `keyMaps`. */
export function getNextUid(keyMaps: readonly KeyMap[]): number {
  return keyMaps.reduce((nextUid, keyMap) => Math.max(nextUid, keyMap.uid + 1), 0);
}

/** Gives `keyMaps` consecutive `uid`s that follow those of `precedingKeyMaps`. */
export function assignUidsAfter(
  keyMaps: readonly KeyMap[],
  precedingKeyMaps: readonly KeyMap[],
): KeyMap[] {
  const firstUid = getNextUid(precedingKeyMaps);
  return keyMaps.map((keyMap, index) => ({ ...keyMap, uid: firstUid + index }));
}

/** Creates a draft. It satisfies the schema once it has a key and an action. */
export function createKeyMap(uid: number, settings: Settings): KeyMap {
  const timestamp = createTimestamp();
  return {
    id: createId(),
    uid,
    enabled: true,
    trigger: {
      keys: [],
      mode: 'UNDEFINED',
      pressCount: 1,
      longPressMs: settings.defaultLongPressMs,
      doublePressMs: settings.defaultDoublePressMs,
      sequenceTimeoutMs: DEFAULT_SEQUENCE_TIMEOUT_MS,
      vibrate: settings.vibrate,
    },
    actions: [],
    constraintMode: 'AND',
    constraints: [],
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
