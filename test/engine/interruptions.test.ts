import {
  defineAction,
  defineMacro,
  defineMap,
  defineMaps,
  defineTap,
  defineToast,
  repeatAfterRelease,
  repeatWhileHeld,
} from './support/keyMaps';
import { pauseAt, playTimeline, sendCommandAt, setFactsAt, setKeyMapsAt } from './support/timeline';

const tick = defineToast('tick', repeatAfterRelease(100));
const holdX = defineAction('KEY_EVENT', { keyCode: 52 }, { holdDown: true });
const disconnectPadAt = (timeMs) => sendCommandAt(timeMs, 'disconnect', { deviceId: 'pad' });
const turnScreenOffAt = (timeMs) => setFactsAt(timeMs, { isScreenOn: false });

describe('rule 19: a device disconnects', () => {
  test('its attempts fire nothing and its press is given back', () => {
    const result = playTimeline(defineMaps('A', 'long A'), ['A@pad+0', disconnectPadAt(100)]);
    expect(result).toMatchObject({ fired: [], sentKeys: ['A PRESS@100'] });
  });

  test('attempts on other devices go on', () => {
    expect(playTimeline(defineMaps('long A'), ['A+0', disconnectPadAt(100)]).fired).toEqual([
      'long A@500',
    ]);
  });

  test('a press on another device is settled once its rival needs the lost device', () => {
    expect(
      playTimeline(defineMaps('A', 'A, B@pad'), ['A+0 A-50', disconnectPadAt(100)]).fired,
    ).toEqual(['A@100']);
  });

  test('its keys are released', () => {
    const keyMap = defineMacro('A', holdX, defineToast('tick', repeatWhileHeld(100)));
    expect(playTimeline([keyMap], ['A@pad+0', disconnectPadAt(150)])).toMatchObject({
      sentKeys: ['X DOWN@0', 'X UP@150'],
      runTimes: [0, 0, 100],
    });
  });

  test('its modifiers are released', () => {
    expect(
      playTimeline(defineMaps('TAB'), ['SHIFT_LEFT@pad+0', disconnectPadAt(100), 'TAB+200']).fired,
    ).toEqual(['TAB@200']);
  });
});

describe.each([
  ['pausing', (timeMs) => pauseAt(timeMs)],
  ['stopping the service', (timeMs) => sendCommandAt(timeMs, 'stop')],
  ['deleting the maps', (timeMs) => setKeyMapsAt(timeMs, [])],
])('rule 19: %s', (_, interruptAt) => {
  test('ends the macro', () => {
    const keyMap = defineMacro('A', { ...tick, delayAfterMs: 500 }, defineToast('last'));
    expect(playTimeline([keyMap], ['A+0', interruptAt(150)])).toMatchObject({
      runTimes: [0, 100],
      pendingTimerCount: 0,
    });
  });

  test('gives back the presses of the ended attempts', () => {
    expect(playTimeline(defineMaps('A', 'double A'), ['A+0 A-50', interruptAt(100)])).toMatchObject(
      { fired: [], gaveBack: ['A@100'] },
    );
  });

  test('lifts a held key', () => {
    expect(playTimeline([defineMacro('A', holdX)], ['A+0', interruptAt(100)]).sentKeys).toEqual([
      'X DOWN@0',
      'X UP@100',
    ]);
  });

  test('lifts a held touch', () => {
    const keyMap = defineMacro('A', defineAction('TOUCH_HOLD', { x: 1, y: 2 }));
    expect(playTimeline([keyMap], ['A+0', interruptAt(500)]).gestures.at(-1)).toMatchObject({
      t: 500,
      strokes: [{ willContinue: false }],
    });
  });

  test('drops a queued gesture', () => {
    const keyMap = defineMacro('A', defineAction('LONG_TAP', { x: 1, y: 2, ms: 600 }), defineTap());
    expect(playTimeline([keyMap], ['A+0', interruptAt(100)]).ran).toEqual(['LONG_TAP@0']);
  });
});

describe('rule 19: a map changes', () => {
  const ticking = defineMacro('A', tick);

  test.each([
    ['disabling', { ...ticking, enabled: false }],
    ['editing', { ...ticking, actions: [{ ...tick, repeatIntervalMs: 200 }] }],
  ])('%s it ends its macro', (_, changedKeyMap) => {
    expect(playTimeline([ticking], ['A+0', setKeyMapsAt(150, [changedKeyMap])])).toMatchObject({
      runTimes: [0, 100],
      ended: ['KEY_MAP_CHANGED@150'],
    });
  });

  test("changing another map does not end this map's macro", () => {
    const timeline = ['A+0', setKeyMapsAt(150, [defineMap('B'), ticking])];
    expect(playTimeline([ticking], timeline, { endMs: 300 }).runTimes).toEqual([0, 100, 200, 300]);
  });

  test('a press that another map still matches fires that map', () => {
    const [short, long] = defineMaps('A', 'long A');
    expect(playTimeline([short, long], ['A+0', setKeyMapsAt(100, [short])])).toMatchObject({
      fired: ['A@100'],
      gaveBack: [],
    });
  });
});

describe('rule 19: the screen turns off', () => {
  test('attempts on every device end', () => {
    const result = playTimeline(defineMaps('long F1', 'long F2'), [
      'F1+0 F2@pad+10',
      turnScreenOffAt(100),
    ]);
    expect(result).toMatchObject({ fired: [], gaveBack: ['F1@100', 'F2@100'] });
  });

  test("an up that still arrives gets its down's verdict", () => {
    expect(playTimeline(defineMaps('A'), ['A+0', turnScreenOffAt(100), 'A-200']).verdicts).toEqual([
      true,
      true,
    ]);
  });

  test.each([
    ['a repeat without a limit ends', tick, [0, 100]],
    ['a limited repeat of a touch ends', defineTap(repeatAfterRelease(100, 4)), [0, 100]],
    [
      'another limited repeat goes on',
      defineToast('tick', repeatAfterRelease(100, 4)),
      [0, 100, 200, 300],
    ],
  ])('%s', (_, action, expected) => {
    expect(
      playTimeline([defineMacro('A', action)], ['A+0 A-10', turnScreenOffAt(150)]).runTimes,
    ).toEqual(expected);
  });

  test('a macro that would touch the screen through another key map ends', () => {
    const caller = defineMacro(
      'A',
      defineToast('first', { delayAfterMs: 500 }),
      defineAction('RUN_KEYMAP', { keyMapIds: ['B'] }),
    );
    expect(
      playTimeline([caller, defineMacro('B', defineTap())], ['A+0', turnScreenOffAt(150)]).ran,
    ).toEqual(['first@0']);
  });
});

describe('rule 20: recording', () => {
  const recordAt = (timeMs) => sendCommandAt(timeMs, 'startRecording', { durationMs: 5000 });

  test('new presses are consumed, fire nothing and are not given back', () => {
    expect(playTimeline(defineMaps('A'), [recordAt(0), 'A+10 A-20 X+30 X-40'])).toMatchObject({
      verdicts: [true, true, true, true],
      fired: [],
      gaveBack: [],
    });
  });

  test('each down and up is reported with its device and time', () => {
    expect(
      playTimeline([], [recordAt(0), 'A@pad+10 A@pad~15 A@pad-20']).selectEvents('recorded'),
    ).toMatchObject([
      { keyCode: 29, deviceId: 'pad', edge: 'down', timeMs: 10 },
      { keyCode: 29, deviceId: 'pad', edge: 'up', timeMs: 20 },
    ]);
  });

  test('a fingerprint swipe is reported as a down and an up', () => {
    expect(playTimeline([], [recordAt(0), 'swipe:LEFT+10']).selectEvents('recorded')).toMatchObject(
      [
        { fingerprintGesture: 'LEFT', edge: 'down' },
        { fingerprintGesture: 'LEFT', edge: 'up' },
      ],
    );
  });

  test('the up of a key that passed before the recording passes', () => {
    expect(playTimeline([], ['ENTER+0', recordAt(10), 'ENTER-20']).verdicts).toEqual([
      false,
      false,
    ]);
  });

  test('the up of a recorded key is consumed after the recording', () => {
    expect(playTimeline([], [recordAt(0), 'A+4999 A-6000']).verdicts).toEqual([true, true]);
  });

  test('a press withheld before the recording is given back', () => {
    expect(playTimeline(defineMaps('long A'), ['A+0', recordAt(100), 'A-900'])).toMatchObject({
      fired: [],
      gaveBack: ['A@100'],
    });
  });

  test('maps fire again when the time is up', () => {
    expect(playTimeline(defineMaps('A'), [recordAt(0), 'A+4999 A+5000']).fired).toEqual(['A@5000']);
  });

  test('maps fire again after an early stop', () => {
    expect(
      playTimeline(defineMaps('A'), [recordAt(0), sendCommandAt(100, 'stopRecording'), 'A+200'])
        .fired,
    ).toEqual(['A@200']);
  });
});
