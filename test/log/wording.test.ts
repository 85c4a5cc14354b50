import { describeMiss } from '../../services/log/describeMiss';
import { describeStepAction, describeStepCounts } from '../../services/log/describeRun';
import { buildAction, buildKey, buildKeyMap } from '../support/builders';

const getAppName = () => 'Reader';

describe('describeMiss', () => {
  const keyMap = buildKeyMap({
    keys: [buildKey('BUTTON_A', { deviceId: 'pad', deviceName: 'Red pad' })],
    constraints: [
      { id: 'app', type: 'APP_FOREGROUND', packageName: 'com.example.reader' },
      { id: 'lock', type: 'LOCKED' },
      { id: 'media', type: 'MEDIA_NOT_PLAYING' },
    ],
  });
  const rival = buildKeyMap({ name: 'Skip' });
  const buildConstraintReason = (constraints, isAccessMissing = false) => ({
    type: 'CONSTRAINTS_FAILED',
    constraints,
    isAccessMissing,
  });

  test.each([
    [
      { type: 'RELEASED_EARLY', heldMs: 320, requiredMs: 500 },
      'Released 180 ms before the long-press delay',
    ],
    [{ type: 'HELD_TOO_LONG', limitMs: 500 }, 'Held for 500 ms'],
    [{ type: 'NEXT_PRESS_TIMEOUT', pressCount: 1, limitMs: 300 }, /^The next press.* 300 ms/],
    [{ type: 'NEXT_PRESS_TIMEOUT', pressCount: 2, limitMs: 1000 }, /2 presses.* within 1 s/],
    [{ type: 'PARALLEL_TIMEOUT', limitMs: 200 }, 'not all held together within 200 ms'],
    [{ type: 'PARALLEL_RELEASED' }, 'released before the rest were pressed'],
    [{ type: 'OTHER_KEY_PRESSED' }, 'Another key was pressed'],
    [{ type: 'MODIFIER_HELD' }, 'Meta was held'],
    [{ type: 'MODIFIER_NOT_HELD' }, 'was not held'],
    [{ type: 'WRONG_DEVICE', deviceId: 'other' }, 'did not come from Red pad'],
    [{ type: 'LOST_TO_RIVAL', rival: rival.id }, '“Skip” used the press'],
    [{ type: 'SHADOWED_BY_LAYER', rival: rival.id }, /“Skip”.* layer/],
    [{ type: 'DISABLED' }, 'switched off'],
    [{ type: 'PAUSED' }, 'paused'],
    [{ type: 'CANCELLED', cause: 'SCREEN_OFF' }, 'the screen turned off'],
  ])('explains %j', (reason, expectedText) => {
    expect(describeMiss({ keyMap, reason, rival }, getAppName)).toMatch(expectedText);
  });

  test.each(['button:one', 'swipe:UP'])(
    'ignores the device of %s when it names the expected device',
    (keyName) => {
      const virtualKey = buildKey(keyName, { deviceId: 'keyboard', deviceName: 'Keyboard' });
      const miss = {
        keyMap: buildKeyMap({ keys: [...keyMap.trigger.keys, virtualKey] }),
        reason: { type: 'WRONG_DEVICE', deviceId: 'other' },
      };

      expect(describeMiss(miss, getAppName)).toBe('The press did not come from Red pad.');
    },
  );

  test('names only the constraints that failed', () => {
    expect(
      describeMiss({ keyMap, reason: buildConstraintReason(['app', 'lock']) }, getAppName),
    ).toBe('Reader was not in the foreground. The device was unlocked.');
  });

  test('claims nothing about media while notification access is missing', () => {
    expect(
      describeMiss({ keyMap, reason: buildConstraintReason(['media'], true) }, getAppName),
    ).toMatch(/^Knurl needs notification access[^.]*\.$/);
  });

  test('still explains a miss of a deleted key map', () => {
    expect(describeMiss({ reason: buildConstraintReason(['app']) }, getAppName)).toBe(
      'Its constraints were not met.',
    );
  });
});

describe('describeStepAction', () => {
  const describeAction = (type, params) =>
    describeStepAction({ action: buildAction(type, params) }, { getAppName });

  test('names the app that an action opens', () => {
    expect(describeAction('OPEN_APP', { packageName: 'com.example.reader' })).toBe(
      'Open app · Reader',
    );
  });

  test.each([
    ['TYPE_TEXT', { text: 'hunter2' }],
    ['CLIPBOARD_SET', { text: 'hunter2' }],
    ['WRAP_SELECTION', { before: 'hunter2', after: 'hunter2' }],
    ['OPEN_URL', { uri: 'https://example.com/?token=hunter2' }],
  ])('omits the text of %s', (type, params) => {
    expect(describeAction(type, params)).not.toContain('hunter2');
  });

  test('omits the key that an action sends', () => {
    expect(describeAction('KEY_EVENT', { keyCode: 8 })).toBe('Send key');
  });
});

test.each([
  [1, 0, ''],
  [10, 0, '10 times in 900 ms'],
  [1, 1, '1 gesture cut short by another touch'],
])(
  'describeStepCounts gives %i executions and %i interruptions as "%s"',
  (executionCount, interruptionCount, expectedText) => {
    expect(
      describeStepCounts({
        firstOffsetMs: 100,
        lastOffsetMs: 1000,
        executionCount,
        interruptionCount,
      }),
    ).toBe(expectedText);
  },
);
