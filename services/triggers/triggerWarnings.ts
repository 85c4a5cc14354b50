import { formatCount, formatDuration } from '../common/format';
import { KEY_CODES } from '../keys/keyCodes';
import { quoteKeyMapTitle, type KeyMap } from '../model/keyMap';
import { getKeyIdentity, type Trigger } from '../model/trigger';
import {
  areSeparatedByLayer,
  canBeLiveTogether,
  canCompete,
  hasLayerPriority,
} from './competingKeyMaps';
import {
  areDuplicateTriggers,
  findWait,
  isPreemptedBy,
  startsOnModifiersOf,
  type Wait,
} from './rivalry';
import { isParallelTrigger } from './triggerShape';

const CAUSE_PHRASES: Record<Wait['cause'], string> = {
  LONG_PRESS: 'uses a long press',
  DOUBLE_PRESS: 'uses a double press',
  PRESS_COUNT: 'uses more presses',
  SEQUENCE: 'uses a longer sequence',
  PARALLEL: 'uses more keys together',
};

function findDuplicateWarning(draft: KeyMap, otherKeyMaps: readonly KeyMap[]): string | undefined {
  const duplicates = otherKeyMaps.filter(({ trigger }) =>
    areDuplicateTriggers(draft.trigger, trigger),
  );
  const competitor = duplicates.find((other) => canCompete(draft, other));
  const example = competitor ?? duplicates[0];
  if (!example) return undefined;

  const subject =
    duplicates.length === 1
      ? `${quoteKeyMapTitle(example)} has`
      : `${quoteKeyMapTitle(example)} and ${formatCount(duplicates.length - 1, 'other key map')} have`;
  const outcome = competitor
    ? 'Key maps that share a trigger all run.'
    : 'As they are set up now, they never run together.';
  return `${subject} the same trigger. ${outcome}`;
}

/** A layer is meant to take keys from the maps on no layer, so that case needs no warning. */
function needsPreemptionWarning(winner: KeyMap, loser: KeyMap): boolean {
  return isPreemptedBy(loser.trigger, winner.trigger) && !hasLayerPriority(winner, loser);
}

function describePreemption(winner: string, loser: string): string {
  return `${winner} can run instead of ${loser}, because keys held together also count as a sequence. Change one of the two triggers.`;
}

function findPreemptedDraftWarning(
  draft: KeyMap,
  otherKeyMaps: readonly KeyMap[],
): string | undefined {
  const winner = otherKeyMaps.find(
    (other) => needsPreemptionWarning(other, draft) && canBeLiveTogether(draft, other),
  );
  return winner && describePreemption(quoteKeyMapTitle(winner), 'this key map');
}

function findPreemptingDraftWarning(
  draft: KeyMap,
  otherKeyMaps: readonly KeyMap[],
): string | undefined {
  const loser = otherKeyMaps.find(
    (other) => needsPreemptionWarning(draft, other) && canBeLiveTogether(draft, other),
  );
  return loser && describePreemption('This key map', quoteKeyMapTitle(loser));
}

/** A layer decides only between maps that start on the same press. */
function findKeyMapWait(keyMap: KeyMap, rival: KeyMap): Wait | undefined {
  const canBothStart =
    !areSeparatedByLayer(keyMap, rival) || startsOnModifiersOf(rival.trigger, keyMap.trigger);
  return canBothStart ? findWait(keyMap.trigger, rival.trigger) : undefined;
}

function findLongestWait(
  keyMaps: readonly KeyMap[],
  getWait: (keyMap: KeyMap) => Wait | undefined,
): { title: string; wait: Wait } | undefined {
  let longest: { title: string; wait: Wait } | undefined;
  for (const keyMap of keyMaps) {
    const wait = getWait(keyMap);
    if (wait && wait.durationMs > (longest?.wait.durationMs ?? 0)) {
      longest = { title: quoteKeyMapTitle(keyMap), wait };
    }
  }
  return longest;
}

function describeWait(subject: string, { durationMs, cause }: Wait, rival: string): string {
  const duration = cause === 'LONG_PRESS' ? 'until you let go' : formatDuration(durationMs);
  return `${subject} waits ${duration} because ${rival} ${CAUSE_PHRASES[cause]}.`;
}

function findAccessibilityShortcutWarning(trigger: Trigger): string | undefined {
  const hasBothVolumeKeys = [KEY_CODES.VOLUME_UP, KEY_CODES.VOLUME_DOWN].every((keyCode) =>
    trigger.keys.some((key) => key.keyCode === keyCode),
  );
  if (!hasBothVolumeKeys || !isParallelTrigger(trigger)) return undefined;
  return "Holding both volume keys for 3 seconds is Android's accessibility shortcut, which can turn the screen reader on or off.";
}

function findKeyMapsSharingKey(draft: KeyMap, keyMaps: readonly KeyMap[]): KeyMap[] {
  const identities = new Set(draft.trigger.keys.map(getKeyIdentity));
  return keyMaps.filter(
    ({ id, trigger }) =>
      id !== draft.id && trigger.keys.some((key) => identities.has(getKeyIdentity(key))),
  );
}

/** Returns at most one warning of each kind. `keyMaps` may include the draft's stored version. */
export function findTriggerWarnings(draft: KeyMap, keyMaps: readonly KeyMap[]): string[] {
  const otherKeyMaps = findKeyMapsSharingKey(draft, keyMaps);
  const competitors = otherKeyMaps.filter((other) => canBeLiveTogether(draft, other));
  const rival = findLongestWait(competitors, (other) => findKeyMapWait(draft, other));
  const delayed = findLongestWait(competitors, (other) => findKeyMapWait(other, draft));
  return [
    findPreemptedDraftWarning(draft, otherKeyMaps),
    findPreemptingDraftWarning(draft, otherKeyMaps),
    findDuplicateWarning(draft, otherKeyMaps),
    rival && describeWait('This key map', rival.wait, rival.title),
    delayed && describeWait(delayed.title, delayed.wait, 'this key map'),
    findAccessibilityShortcutWarning(draft.trigger),
  ].filter((warning) => warning !== undefined);
}
