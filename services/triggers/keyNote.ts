import { KEY_CODES } from '../keys/keyCodes';
import type { KeyImitation } from '../keys/types';
import { quoteKeyMapTitle, type KeyMap } from '../model/keyMap';
import { canMatchSamePress, type TriggerKey } from '../model/trigger';
import { canCompete } from './competingKeyMaps';
import { canLosePresses, getImitationReach, isConsumableKey } from './giveBack';
import { isSingleShortPress } from './triggerShape';

type KeyNote = { text: string; isWarning: boolean };

function describeNormalFunction({ keyCode }: TriggerKey): string {
  if (keyCode === KEY_CODES.VOLUME_UP) return 'raises the volume';
  if (keyCode === KEY_CODES.VOLUME_DOWN) return 'lowers the volume';
  return 'does its normal job';
}

function describeLossRisk(key: TriggerKey, imitation: KeyImitation): KeyNote {
  const cause =
    getImitationReach(key, imitation) === 'TEXT_FIELDS'
      ? "Outside text fields, this phone can't give this key back"
      : "This phone can't give this key back";
  const outcome = key.consumeEvent
    ? "a press that doesn't complete the trigger is lost"
    : 'every press also does its normal job';
  return { text: `${cause}, so ${outcome}.`, isWarning: key.consumeEvent };
}

function describePlainPress(draft: KeyMap, key: TriggerKey, keyMaps: readonly KeyMap[]): string {
  const normalFunction = describeNormalFunction(key);
  if (!key.consumeEvent) return `Every press also ${normalFunction}.`;
  if (isSingleShortPress(draft.trigger)) {
    return `While this key map applies, the key no longer ${normalFunction}.`;
  }

  const plainPress = key.clickType === 'LONG' ? 'A short press' : 'A single press';
  const shortPressKeyMap = keyMaps.find(
    (other) =>
      other.id !== draft.id &&
      isSingleShortPress(other.trigger) &&
      other.trigger.keys.some((otherKey) => canMatchSamePress(key, otherKey)) &&
      canCompete(draft, other),
  );
  if (shortPressKeyMap) return `${plainPress} runs ${quoteKeyMapTitle(shortPressKeyMap)}.`;
  return `${plainPress} still ${normalFunction}.`;
}

/** Says what becomes of the normal function of `key`, one of the keys of the draft's trigger. */
export function getKeyNote(
  draft: KeyMap,
  key: TriggerKey,
  keyMaps: readonly KeyMap[],
  imitation: KeyImitation,
): KeyNote | undefined {
  if (!isConsumableKey(draft.trigger, key)) return undefined;
  if (canLosePresses(draft.trigger, key, imitation)) return describeLossRisk(key, imitation);
  return { text: describePlainPress(draft, key, keyMaps), isWarning: false };
}
