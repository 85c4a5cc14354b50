import { findTriggerWarnings } from '../../services/triggers/triggerWarnings';
import { detectPreemption } from './detectPreemption';
import { listKeyMapPairs, NOTATIONS_BY_GROUP, RIVAL_TIMINGS } from './triggerPairs';

function hasPreemptionWarning(draft, rival) {
  return findTriggerWarnings(draft, [rival]).some((warning) =>
    warning.includes('can run instead of this key map'),
  );
}

function selectPairNames(pairs, predicate) {
  return pairs
    .filter(([draft, rival]) => predicate(draft, rival))
    .map(([draft, rival]) => `"${draft.name}" beside "${rival.name}"`);
}

describe.each(Object.entries(NOTATIONS_BY_GROUP))('for every pair of %s', (_, notations) => {
  test.each(Object.entries(RIVAL_TIMINGS))(
    'the warning appears exactly when a rival with %s timings takes the presses in the engine',
    (_, timings) => {
      const pairs = listKeyMapPairs(notations, timings);

      expect(selectPairNames(pairs, hasPreemptionWarning)).toEqual(
        selectPairNames(pairs, detectPreemption),
      );
    },
  );
});
