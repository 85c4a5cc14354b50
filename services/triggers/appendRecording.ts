import type { Trigger } from '../model/trigger';
import { appendKeys, countKeys } from './editTrigger';
import { type FittedTrigger, fitTimings } from './fitTimings';
import { interpretRecording, type Recording } from './recording';

/** Appends the recorded keys, and fits the timings to the presses that the key limit keeps. */
export function appendRecording(trigger: Trigger, recording: Recording): FittedTrigger {
  const addition = interpretRecording(recording);
  const appended = appendKeys(trigger, addition);
  const droppedKeys = addition.keys.slice(countKeys(appended) - countKeys(trigger));
  const keptPresses = recording.presses.filter(({ key }) => !droppedKeys.includes(key));
  return fitTimings(appended, keptPresses);
}
