import { getActionDefinition } from '../../services/actions/registry';
import { findUnavailability } from '../../services/macros/actionAvailability';
import { clearUndetectableReleases } from '../../services/macros/undetectableRelease';
import { findUnholdableCause } from '../../services/macros/unholdableTrigger';
import { buildAction, buildKeyMap, TEST_CONTEXT } from '../support/builders';

test.each([
  [['VOLUME_UP'], 'UNDEFINED', true],
  [['swipe:UP'], 'UNDEFINED', false],
  [['ASSIST'], 'UNDEFINED', false],
  [['VOICE_ASSIST'], 'UNDEFINED', false],
  [['swipe:UP', 'VOLUME_UP'], 'SEQUENCE', true],
  [['VOLUME_UP', 'swipe:UP'], 'SEQUENCE', false],
  [['ASSIST', 'VOLUME_UP'], 'PARALLEL', false],
])('the keys %j in mode %s can be held: %s', (keys, mode, expected) => {
  const { trigger } = buildKeyMap({ keys, trigger: { mode } });
  expect(findUnholdableCause(trigger) === undefined).toBe(expected);
});

describe.each(['swipe:UP', 'ASSIST'])('with the trigger %s', (key) => {
  const adaptKeyMap = (options) =>
    clearUndetectableReleases(buildKeyMap({ keys: [key], ...options }), TEST_CONTEXT);

  test('a loop outlives the release', () => {
    expect(adaptKeyMap({ loop: { stopOnRelease: true } }).loop).toEqual({ stopOnRelease: false });
  });

  test('a repeat outlives the release', () => {
    const actions = [buildAction('VOLUME_UP', {}, { repeat: true })];
    expect(adaptKeyMap({ actions }).actions).toMatchObject([{ stopRepeatOnRelease: false }]);
  });

  test.each([
    ['HOLD', 'TOGGLE'],
    ['ONCE', 'ONCE'],
  ])('the layer mode %s is saved as %s', (mode, expectedMode) => {
    const actions = [buildAction('LAYER', { layer: 'Music', mode })];
    expect(adaptKeyMap({ actions }).actions[0].params.mode).toBe(expectedMode);
  });

  test('a held touch is unavailable', () => {
    const { trigger } = buildKeyMap({ keys: [key] });
    const definition = getActionDefinition('TOUCH_HOLD');
    expect(findUnavailability(definition, TEST_CONTEXT.apiLevel, trigger)).toBeDefined();
  });
});
