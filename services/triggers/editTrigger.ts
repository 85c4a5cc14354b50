import { createId } from '../common/createId';
import { insertAtIndex } from '../common/list';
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
export function isTriggerFull({ keys, pressCount }: Trigger): boolean {
  return (keys.length === 1 ? pressCount : keys.length) >= LIMITS.keysPerTrigger;
}

function expandPressCount({ keys, pressCount }: Trigger): TriggerKey[] {
  return keys.flatMap((key) => [
    key,
    ...Array.from({ length: pressCount - 1 }, () => ({ ...key, id: createId() })),
  ]);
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
  const [firstKey] = keys;
  if (!firstKey) return base;
  if (keys.every((key) => key.clickType === 'SHORT' && canMatchSamePress(key, firstKey))) {
    return { ...base, keys: [firstKey], mode: 'UNDEFINED', pressCount: keys.length };
  }
  return repairTrigger({ ...base, keys, mode: chooseCombinedMode(base, addition) });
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

export function removeKey(trigger: Trigger, keyId: string): Trigger {
  return repairTrigger({ ...trigger, keys: trigger.keys.filter((key) => key.id !== keyId) });
}

/** Undoes the removal of `keyId` from `previous`, keeping the edits made since. */
export function restoreKey(trigger: Trigger, previous: Trigger, keyId: string): Trigger {
  const index = previous.keys.findIndex((key) => key.id === keyId);
  const removedKey = previous.keys[index];
  if (!removedKey || isTriggerFull(trigger)) return trigger;
  const keys = insertAtIndex(trigger.keys, index, removedKey);
  return repairTrigger({ ...trigger, keys, mode: previous.mode, pressCount: previous.pressCount });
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
