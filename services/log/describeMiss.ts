import { formatDuration } from '../common/format';
import { explainConstraintFailure } from '../constraints/describeConstraint';
import type { GetAppName } from '../constraints/types';
import { quoteKeyMapTitle, type KeyMap } from '../model/keyMap';
import type { MissReason } from '../model/logEntry';
import { acceptsAnyDevice } from '../model/trigger';
import { END_CAUSE_CLAUSES } from './describeRun';
import type { Miss } from './logCard';

function getRivalName(rival: KeyMap | undefined): string {
  return rival ? quoteKeyMapTitle(rival) : 'Another key map';
}

function explainFailedConstraints(
  reason: Extract<MissReason, { type: 'CONSTRAINTS_FAILED' }>,
  keyMap: KeyMap | undefined,
  getAppName: GetAppName,
): string {
  const sentences = (keyMap?.constraints ?? [])
    .filter((constraint) => reason.constraints.includes(constraint.id))
    // Without the access, Knurl does not know whether media was playing.
    .filter((constraint) => !(reason.isAccessMissing && constraint.type.startsWith('MEDIA_')))
    .map((constraint) => explainConstraintFailure(constraint, getAppName));
  if (reason.isAccessMissing) {
    sentences.push('Knurl needs notification access to tell whether media is playing.');
  }
  return sentences.join(' ') || 'Its constraints were not met.';
}

function explainWrongDevice(keyMap: KeyMap | undefined): string {
  const deviceNames = new Set(
    keyMap?.trigger.keys.filter((key) => !acceptsAnyDevice(key)).map((key) => key.deviceName),
  );
  const [deviceName] = deviceNames;
  return deviceName && deviceNames.size === 1
    ? `The press did not come from ${deviceName}.`
    : 'The press came from a different device.';
}

/** A `pressCount` of 1 is not stated, because the last press of a longer miss reports it too. */
function explainNextPressTimeout(pressCount: number, limitMs: number): string {
  const subject = pressCount > 1 ? `After ${pressCount} presses, the next one` : 'The next press';
  return `${subject} did not come within ${formatDuration(limitMs)}.`;
}

/** Says in plain words why a key map did not fire. */
export function describeMiss({ keyMap, reason, rival }: Miss, getAppName: GetAppName): string {
  switch (reason.type) {
    case 'RELEASED_EARLY':
      return `Released ${formatDuration(reason.requiredMs - reason.heldMs)} before the long-press delay.`;
    case 'HELD_TOO_LONG':
      return `Held for ${formatDuration(reason.limitMs)} or more, where it needs a short press.`;
    case 'NEXT_PRESS_TIMEOUT':
      return explainNextPressTimeout(reason.pressCount, reason.limitMs);
    case 'PARALLEL_TIMEOUT':
      return `Its keys were not all held together within ${formatDuration(reason.limitMs)} of the first press.`;
    case 'PARALLEL_RELEASED':
      return 'One of its keys was released before the rest were pressed.';
    case 'OTHER_KEY_PRESSED':
      return 'Another key was pressed before the trigger was complete.';
    case 'MODIFIER_HELD':
      return 'Ctrl, Alt, Shift or Meta was held, and is not part of the trigger.';
    case 'MODIFIER_NOT_HELD':
      return 'Its Ctrl, Alt, Shift or Meta key was not held first.';
    case 'CONSTRAINTS_FAILED':
      return explainFailedConstraints(reason, keyMap, getAppName);
    case 'WRONG_DEVICE':
      return explainWrongDevice(keyMap);
    case 'LOST_TO_RIVAL':
      return `${getRivalName(rival)} used the press instead.`;
    case 'SHADOWED_BY_LAYER':
      return `${getRivalName(rival)} has this key while its layer is on.`;
    case 'DISABLED':
      return 'It is switched off.';
    case 'PAUSED':
      return 'Remapping was paused.';
    case 'CANCELLED':
      return `The trigger was cut short because ${END_CAUSE_CLAUSES[reason.cause]}.`;
  }
}
