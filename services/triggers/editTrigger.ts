import { createId } from '../common/createId';
import { omitExistingRecords } from '../common/list';
import { isModifierKey } from '../keys/modifiers';
import { createTriggerKey } from '../model/factories';
import { LIMITS } from '../model/limits';
import {
  canMatchSamePress,
  CLICK_TYPES,
  type ClickType,
  type KeyIdentity,
  type Trigger,
  type TriggerKey,
} from '../model/trigger';
import { findTriggerDefect, getParallelPressKeys } from '../model/triggerDefect';
import { canHoldKey, hasSingleShortKey, isParallelTrigger } from './triggerShape';

/** Keys to append. `mode` is UNDEFINED if nothing says how they combine. */
export type KeyAddition = Pick<Trigger, 'keys' | 'mode'>;

function isValidWithShortKeys(trigger: Trigger, { keys, mode }: KeyAddition): boolean {
  const shortKeys = keys.map((key): TriggerKey => ({ ...key, clickType: 'SHORT' }));
  return !findTriggerDefect({ ...trigger, keys: shortKeys, mode, pressCount: 1 });
}

export function canUseParallelMode(trigger: Trigger): boolean {
  return isValidWithShortKeys(trigger, { keys: trigger.keys, mode: 'PARALLEL' });
}

export function getAllowedClickTypes(trigger: Trigger, key: TriggerKey): readonly ClickType[] {
  if (isParallelTrigger(trigger)) {
    return trigger.keys.every(canHoldKey) ? ['SHORT', 'LONG'] : ['SHORT'];
  }
  return canHoldKey(key) ? CLICK_TYPES : ['SHORT', 'DOUBLE'];
}

function repairMode(trigger: Trigger): Trigger {
  if (trigger.keys.length < 2) return { ...trigger, mode: 'UNDEFINED' };
  const isParallel = trigger.mode === 'PARALLEL' && canUseParallelMode(trigger);
  return { ...trigger, mode: isParallel ? 'PARALLEL' : 'SEQUENCE' };
}

/** In a parallel trigger, modifiers are Short and the other keys follow the first of them. */
function getRequestedClickType(trigger: Trigger, key: TriggerKey): ClickType {
  if (!isParallelTrigger(trigger)) return key.clickType;
  const pressKeys = getParallelPressKeys(trigger.keys);
  return pressKeys.includes(key) ? (pressKeys[0] ?? key).clickType : 'SHORT';
}

function repairClickTypes(trigger: Trigger): Trigger {
  const keys = trigger.keys.map((key): TriggerKey => {
    const clickType = getRequestedClickType(trigger, key);
    const isAllowed = getAllowedClickTypes(trigger, key).includes(clickType);
    return { ...key, clickType: isAllowed ? clickType : 'SHORT' };
  });
  return { ...trigger, keys };
}

/** Returns the nearest trigger that `findTriggerDefect` accepts. Every edit ends with it. */
export function repairTrigger(trigger: Trigger): Trigger {
  const keys = trigger.keys.filter((key) =>
    isValidWithShortKeys(trigger, { keys: [key], mode: 'UNDEFINED' }),
  );
  const repaired = repairClickTypes(repairMode({ ...trigger, keys }));
  return hasSingleShortKey(repaired) ? repaired : { ...repaired, pressCount: 1 };
}

/** Counts each press of a press count as one key, as it becomes when another key follows. */
export function countKeys({ keys, pressCount }: Trigger): number {
  return keys.length === 1 ? pressCount : keys.length;
}

export function isTriggerFull(trigger: Trigger): boolean {
  return countKeys(trigger) >= LIMITS.keysPerTrigger;
}

function expandPressCount({ keys, pressCount }: Trigger): TriggerKey[] {
  return keys.flatMap((key) => [
    key,
    ...Array.from({ length: pressCount - 1 }, () => ({ ...key, id: createId() })),
  ]);
}

/** Returns `trigger` with `keys` as a press count, if they are Short presses of one key. */
function collapseToPressCount(trigger: Trigger, keys: readonly TriggerKey[]): Trigger | undefined {
  const [firstKey] = keys;
  const isPressCount =
    firstKey && keys.every((key) => key.clickType === 'SHORT' && canMatchSamePress(key, firstKey));
  if (!isPressCount) return undefined;
  return { ...trigger, keys: [firstKey], mode: 'UNDEFINED', pressCount: keys.length };
}

function chooseCombinedMode(trigger: Trigger, addition: KeyAddition): Trigger['mode'] {
  const modes = [trigger.mode, addition.mode];
  const hasDoublePress = trigger.keys.some((key) => key.clickType === 'DOUBLE');
  if (modes.includes('SEQUENCE') || hasDoublePress) return 'SEQUENCE';
  const startsWithModifier = isModifierKey(trigger.keys[0]?.keyCode);
  return modes.includes('PARALLEL') || startsWithModifier ? 'PARALLEL' : 'SEQUENCE';
}

/** Appends keys up to the limit. Short presses of one key become a press count. */
export function appendKeys(trigger: Trigger, addition: KeyAddition): Trigger {
  const base = repairTrigger(trigger);
  const keys = [...expandPressCount(base), ...addition.keys].slice(0, LIMITS.keysPerTrigger);
  return (
    collapseToPressCount(base, keys) ??
    repairTrigger({ ...base, keys, mode: chooseCombinedMode(base, addition) })
  );
}

function mapKey(trigger: Trigger, keyId: string, update: (key: TriggerKey) => TriggerKey): Trigger {
  const keys = trigger.keys.map((key) => (key.id === keyId ? update(key) : key));
  return repairTrigger({ ...trigger, keys });
}

export function updateKey(trigger: Trigger, keyId: string, changes: Partial<TriggerKey>): Trigger {
  return mapKey(trigger, keyId, (key) => ({ ...key, ...changes }));
}

/** Puts another key or button in the position of `keyId`, with the same click type. */
export function replaceKey(trigger: Trigger, keyId: string, identity: KeyIdentity): Trigger {
  return mapKey(trigger, keyId, ({ clickType }) => ({ ...createTriggerKey(identity), clickType }));
}

/** A sequence that is left with Short presses of one key on one device becomes a press count. */
export function removeKey(trigger: Trigger, keyId: string): Trigger {
  const keys = trigger.keys.filter((key) => key.id !== keyId);
  const remainder = repairTrigger({ ...trigger, keys });
  const hasOneDevice = keys.every(({ deviceId }) => deviceId === keys[0]?.deviceId);
  if (remainder.mode !== 'SEQUENCE' || !hasOneDevice) return remainder;
  return collapseToPressCount(remainder, remainder.keys) ?? remainder;
}

/** Restores the keys of `previous` as they were. Keys added since, and the options, are kept. */
export function restoreKeys(trigger: Trigger, previous: Trigger): Trigger {
  const { keys, mode, pressCount } = previous;
  const restored = { ...trigger, keys, mode, pressCount };
  const addedKeys = omitExistingRecords(trigger.keys, keys);
  if (addedKeys.length === 0) return restored;
  return appendKeys(restored, { keys: addedKeys, mode: trigger.mode });
}

/** Moves a key by `offset` positions. An offset that leaves the list changes nothing. */
export function moveKey(trigger: Trigger, keyId: string, offset: -1 | 1): Trigger {
  const index = trigger.keys.findIndex((key) => key.id === keyId);
  const movedKey = trigger.keys[index];
  const adjacentKey = trigger.keys[index + offset];
  if (!movedKey || !adjacentKey) return trigger;
  const keys = [...trigger.keys];
  keys[index] = adjacentKey;
  keys[index + offset] = movedKey;
  return { ...trigger, keys };
}

/** The keys of a parallel trigger share one click type (rule 6), so there it changes them all. */
export function setClickType(trigger: Trigger, keyId: string, clickType: ClickType): Trigger {
  if (!isParallelTrigger(trigger)) return updateKey(trigger, keyId, { clickType });
  return repairTrigger({ ...trigger, keys: trigger.keys.map((key) => ({ ...key, clickType })) });
}

export function setMode(trigger: Trigger, mode: Trigger['mode']): Trigger {
  return repairTrigger({ ...trigger, mode });
}

export function setPressCount(trigger: Trigger, pressCount: number): Trigger {
  return repairTrigger({ ...trigger, pressCount });
}
