import { applyActionOptions } from '../../services/macros/actionOptions';
import { describeAction } from '../../services/macros/describeOptions';
import { clearUndetectableReleases } from '../../services/macros/undetectableRelease';
import { buildAction, buildKeyMap, TEST_CONTEXT } from '../support/builders';

describe('applyActionOptions', () => {
  const action = buildAction('HOME');

  test.each(['delayAfterMs', 'repeatIntervalMs', 'repeatLimit'])(
    'refuses an invalid %s',
    (name) => {
      expect(applyActionOptions(action, { ...action, repeat: true, [name]: NaN })).toBeUndefined();
    },
  );

  test('ignores invalid repeat options while repeat is off', () => {
    expect(applyActionOptions(action, { ...action, repeatIntervalMs: NaN })).toEqual(action);
  });
});

test.each([
  [true, undefined, 'Every 100 ms while held'],
  [true, 5, 'Every 100 ms while held, 5 times at most'],
  [false, undefined, 'Every 100 ms until pressed again'],
  [false, 5, 'Every 100 ms, 5 times'],
])(
  'a repeat with stop on release %s and limit %s reads "%s"',
  (stopRepeatOnRelease, repeatLimit, expectedText) => {
    const action = buildAction('HOME', {}, { repeat: true, stopRepeatOnRelease, repeatLimit });
    expect(describeAction(action, {})).toBe(expectedText);
  },
);

test.each([
  [{ width: 1080, height: 2400 }, '(1, 2) · portrait'],
  [{ width: 2400, height: 1080 }, '(1, 2) · landscape'],
  [undefined, '(1, 2)'],
])('a tap picked on the screen %j reads "%s"', (screen, expectedText) => {
  expect(describeAction(buildAction('TAP', { x: 1, y: 2, screen }), {})).toBe(expectedText);
});

describe('clearUndetectableReleases', () => {
  const tap = buildAction('TAP', { x: 1, y: 1 }, { repeat: true });
  const volumeUp = buildAction('VOLUME_UP', {}, { repeat: true });
  const loop = { stopOnRelease: true };

  test('clears the loop and only the touch repeats of a floating button', () => {
    const keyMap = buildKeyMap({
      keys: ['VOLUME_UP', 'button:play'],
      actions: [tap, volumeUp],
      loop,
    });
    expect(clearUndetectableReleases(keyMap, TEST_CONTEXT)).toMatchObject({
      actions: [{ stopRepeatOnRelease: false }, { stopRepeatOnRelease: true }],
      loop: { stopOnRelease: false },
    });
  });

  test.each([
    ['a real key', { actions: [tap], loop }],
    ['no touch action', { keys: ['button:play'], actions: [volumeUp], loop }],
  ])('leaves a key map with %s as it is', (_, keyMapOptions) => {
    const keyMap = buildKeyMap(keyMapOptions);
    expect(clearUndetectableReleases(keyMap, TEST_CONTEXT)).toBe(keyMap);
  });
});
