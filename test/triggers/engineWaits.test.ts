import { formatDuration } from '../../services/common/format';
import { KEY_DEFINITIONS } from '../../services/keys/catalogue';
import { isModifierKey } from '../../services/keys/modifiers';
import { findTriggerWarnings } from '../../services/triggers/triggerWarnings';
import { defineAction, defineMap } from '../engine/support/keyMaps';
import { measureWait, UNTIL_RELEASE } from './measureWait';

const NOTATIONS_BY_GROUP = {
  'click types and modes': [
    ...['A', 'long A', 'double A', 'A x3', 'B'],
    ...['A, A', 'A, B', 'B, A', 'long A, B', 'A, long B', 'double A, B', 'A, double B'],
    ...['A, B, C', 'long A, B, C', 'A, long B, C', 'long A, long B, C'],
    ...['A & B', 'long A & B', 'A & C', 'A & B & C', 'long A & B & C'],
  ],
  modifiers: [
    ...['CTRL_LEFT', 'double CTRL_LEFT', 'CTRL_LEFT & ALT_LEFT', 'long CTRL_LEFT & ALT_LEFT'],
    ...['long A', 'A & B', 'A, CTRL_LEFT', 'CTRL_LEFT & A', 'CTRL_LEFT & A & B'],
    ...['long CTRL_LEFT & A', 'CTRL_LEFT & ALT_LEFT & A', 'CTRL_LEFT & ALT_LEFT & F1'],
    ...['CTRL_LEFT, A', 'CTRL_LEFT, long A', 'CTRL_LEFT, A, B', 'CTRL_LEFT, long A, B'],
    ...['long CTRL_LEFT, double A', 'ALT_LEFT, CTRL_LEFT, F1, A', 'long F1', 'F1 & A'],
    ...['long CTRL_LEFT & A & B', 'CTRL_LEFT, A, long B'],
  ],
  devices: [
    ...['A', 'A@pad', 'long A@pad', 'double A@keyboard', 'A x3'],
    ...['A@pad & A@keyboard', 'A@pad & B', 'long A & B', 'A & B & C'],
  ],
  'keys that cannot be held': [
    ...['A', 'swipe:UP', 'double swipe:UP', 'A & swipe:UP', 'A & B & swipe:UP'],
    ...['A, swipe:UP, B', 'swipe:UP, A, B', 'ASSIST', 'long ASSIST', 'double ASSIST', 'A & ASSIST'],
  ],
};

/** Compared with the default timings, which the waiting trigger has. */
const RIVAL_TIMINGS = {
  equal: {},
  shorter: { longPressMs: 400, doublePressMs: 250, sequenceTimeoutMs: 450, parallelWindowMs: 150 },
  longer: { longPressMs: 800, doublePressMs: 350, sequenceTimeoutMs: 1200, parallelWindowMs: 700 },
};

function describeWait(wait) {
  if (wait === UNTIL_RELEASE) return 'until you let go';
  // A warning leaves out the 1 ms by which an inclusive window outlasts its length.
  return wait && formatDuration(wait % 10 === 1 ? wait - 1 : wait);
}

function buildMap(id, notation, timings = {}) {
  const actions = [defineAction('DO_NOTHING')];
  return defineMap(notation, { id, name: notation, trigger: timings, actions });
}

function findDisagreements(draft, rival) {
  const warnings = findTriggerWarnings(draft, [rival]).join(' ');
  const warning = /This key map waits (.+?) because/.exec(warnings)?.[1];
  const engine = describeWait(measureWait(draft, rival));
  if (warning === engine) return [];
  return [`"${draft.name}" beside "${rival.name}": warning ${warning}, engine ${engine}`];
}

describe.each(Object.entries(NOTATIONS_BY_GROUP))('for every pair of %s', (_, notations) => {
  test.each(Object.entries(RIVAL_TIMINGS))(
    "the warning states the engine's wait for a rival with %s timings",
    (_, timings) => {
      const drafts = notations.map((notation) => buildMap('draft', notation));
      const rivals = notations.map((notation) => buildMap('rival', notation, timings));

      expect(
        drafts.flatMap((draft) => rivals.flatMap((rival) => findDisagreements(draft, rival))),
      ).toEqual([]);
    },
  );
});

test('the warning and the engine agree on which keys are typing keys (rule 8)', () => {
  const disagreements = KEY_DEFINITIONS.filter(
    ({ androidName, keyCode }) => androidName && !isModifierKey(keyCode),
  ).flatMap(({ androidName }) =>
    findDisagreements(
      buildMap('draft', `CTRL_LEFT & ${androidName}`),
      buildMap('rival', `double ${androidName}`),
    ),
  );

  expect(disagreements).toEqual([]);
});
