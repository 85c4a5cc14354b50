import { formatDuration } from '../../services/common/format';
import { KEY_DEFINITIONS } from '../../services/keys/catalogue';
import { isModifierKey } from '../../services/keys/modifiers';
import { findTriggerWarnings } from '../../services/triggers/triggerWarnings';
import { defineAction, defineMacro } from '../engine/support/keyMaps';
import { measureWait, UNTIL_RELEASE } from './measureWait';
import { buildMap, listKeyMapPairs, NOTATIONS_BY_GROUP, RIVAL_TIMINGS } from './triggerPairs';

const LAYER_KEY_MAP = defineMacro('F12', defineAction('LAYER', { layer: 'Media', mode: 'HOLD' }));
const ON_LAYER = { constraints: [{ id: 'layer', type: 'LAYER_ACTIVE', layer: 'Media' }] };

function describeWait(wait) {
  if (wait === UNTIL_RELEASE) return 'until you let go';
  // A warning leaves out the 1 ms by which an inclusive window outlasts its length.
  return wait && formatDuration(wait % 10 === 1 ? wait - 1 : wait);
}

function findDisagreements(draft, rival, layerKeyMap?) {
  const warnings = findTriggerWarnings(draft, [rival]).join(' ');
  const warning = /This key map waits (.+?) because/.exec(warnings)?.[1];
  const engine = describeWait(measureWait(draft, rival, layerKeyMap));
  if (warning === engine) return [];
  return [`"${draft.name}" beside "${rival.name}": warning ${warning}, engine ${engine}`];
}

describe.each(Object.entries(NOTATIONS_BY_GROUP))('for every pair of %s', (_, notations) => {
  test.each(Object.entries(RIVAL_TIMINGS))(
    "the warning states the engine's wait for a rival with %s timings",
    (_, timings) => {
      const pairs = listKeyMapPairs(notations, timings);

      expect(pairs.flatMap(([draft, rival]) => findDisagreements(draft, rival))).toEqual([]);
    },
  );

  test.each([
    ['the draft', ON_LAYER, {}],
    ['the rival', {}, ON_LAYER],
  ])(
    "the warning states the engine's wait with only %s on a layer",
    (_, draftFields, rivalFields) => {
      const disagreements = listKeyMapPairs(notations, {}).flatMap(([draft, rival]) =>
        findDisagreements(
          { ...draft, ...draftFields },
          { ...rival, ...rivalFields },
          LAYER_KEY_MAP,
        ),
      );

      expect(disagreements).toEqual([]);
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
