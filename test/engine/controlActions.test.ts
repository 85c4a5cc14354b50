import { compileMacro } from '../../services/input/compile';
import { TEST_CONTEXT } from '../support/builders';
import {
  defineAction,
  defineMacro,
  defineMap,
  defineToast,
  READER,
  READER_CLOSED,
  READER_OPEN,
  repeatAfterRelease,
  repeatWhileHeld,
} from './support/keyMaps';
import { pauseAt, playTimeline, sendCommandAt, setFactsAt } from './support/timeline';

const tick = defineToast('tick', repeatAfterRelease(100));
const defineRun = (...keyMapIds) => defineAction('RUN_KEYMAP', { keyMapIds });

describe('PAUSE_ALL', () => {
  const togglePause = defineAction('PAUSE_ALL', { mode: 'TOGGLE' });
  const keyMaps = [defineMacro('F1', togglePause), defineMap('A')];

  test('its map stays live, so that it can resume', () => {
    expect(playTimeline(keyMaps, 'F1+0 A+10 F1+20 A+30').fired).toEqual(['F1@0', 'F1@20', 'A@30']);
  });

  test('its map is not live during a pause that the user began', () => {
    expect(playTimeline(keyMaps, [pauseAt(0), 'F1+10']).fired).toEqual([]);
  });

  test('a timed pause ends by itself', () => {
    const timedMaps = [
      defineMacro('F1', defineAction('PAUSE_ALL', { mode: 'ON', minutes: 1 })),
      defineMap('A'),
    ];
    expect(playTimeline(timedMaps, 'F1+0 A+59999 A+60000').fired).toEqual(['F1@0', 'A@60000']);
  });

  test('its own macro ends after the actions that have no delay', () => {
    const keyMap = defineMacro(
      'F1',
      togglePause,
      { ...tick, delayAfterMs: 50 },
      defineToast('late'),
    );
    expect(playTimeline([keyMap], 'F1+0').ran).toEqual(['PAUSE_ALL@0', 'tick@0']);
  });
});

describe('KEYMAP_ENABLE', () => {
  const toggleA = defineMacro(
    'F1',
    defineAction('KEYMAP_ENABLE', { keyMapId: 'A', mode: 'TOGGLE' }),
  );

  test('it switches the other map at once', () => {
    expect(playTimeline([toggleA, defineMap('A')], 'F1+0 A+10 F1+20 A+30').fired).toEqual([
      'F1@0',
      'F1@20',
      'A@30',
    ]);
  });

  test('it reports the change for the journal', () => {
    expect(playTimeline([toggleA, defineMap('A')], 'F1+0').selectEvents('journal')).toMatchObject([
      { keyMap: 'A', enabled: false },
    ]);
  });

  test('it fails for a deleted map', () => {
    expect(playTimeline([toggleA], 'F1+0').failureReasons).toEqual(['That key map was deleted.']);
  });

  test('it cannot enable a map with a missing button', () => {
    const broken = defineMap('button:deleted', { id: 'A', enabled: false });
    expect(playTimeline([toggleA, broken], 'F1+0').failed).toEqual(['KEYMAP_ENABLE@0']);
  });
});

describe('RUN_KEYMAP', () => {
  test("it runs the other map's actions, even if that map is off", () => {
    const keyMaps = [defineMacro('A', defineRun('B')), defineMap('B', { enabled: false })];
    expect(playTimeline(keyMaps, 'A+0')).toMatchObject({
      fired: ['A@0'],
      ran: ['RUN_KEYMAP@0', 'toast@0'],
    });
  });

  test('with several maps it runs one for each press', () => {
    const keyMaps = [
      defineMacro('A', defineRun('B', 'C')),
      defineMacro('B', defineToast('b')),
      defineMacro('C', defineToast('c')),
    ];
    expect(playTimeline(keyMaps, 'A+0 A+10 A+20').calls.map(({ text }) => text)).toEqual([
      'b',
      'c',
      'b',
    ]);
  });

  test("the calling trigger's release ends the other map's repeat", () => {
    const keyMaps = [
      defineMacro('A', defineRun('B')),
      defineMacro('B', defineToast('tick', repeatWhileHeld(100))),
    ];
    expect(playTimeline(keyMaps, 'A+0 A-150').calls).toHaveLength(2);
  });

  test("the calling trigger is the stop button of the other map's repeat", () => {
    const result = playTimeline(
      [defineMacro('A', defineRun('B')), defineMacro('B', tick)],
      'A+0 A+150',
    );
    expect(result).toMatchObject({ stopped: ['A@150'], pendingTimerCount: 0 });
  });

  test("the calling trigger stops the macro before the other map's repeat has begun", () => {
    const keyMaps = [
      defineMacro('A', defineAction('WAIT', { ms: 1000 }), defineRun('B')),
      defineMacro('B', tick),
    ];
    expect(playTimeline(keyMaps, 'A+0 A+200')).toMatchObject({ stopped: ['A@200'], calls: [] });
  });

  test.each([
    ['loop', { actions: [defineRun('B')], loop: { stopOnRelease: true } }],
    ['repeat', { actions: [{ ...defineRun('B'), ...repeatWhileHeld(10) }] }],
  ])("a %s waits for the other map's gesture", (_, fields) => {
    const longTap = defineAction('LONG_TAP', { x: 1, y: 2, ms: 600 });
    const { gestures } = playTimeline(
      [defineMap('A', fields), defineMacro('B', longTap)],
      'A+0 A-1000',
    );
    expect(gestures.map(({ t }) => t)).toEqual([0, 600]);
  });

  test('a cycle fails at a depth of 8', () => {
    const result = playTimeline([defineMacro('A', defineRun('A'))], 'A+0');
    expect([result.ran.length, result.failed.length]).toEqual([8, 1]);
  });

  test('a cycle that fans out starts at most 100 macros', () => {
    const keyMap = defineMacro('A', ...Array.from({ length: 10 }, () => defineRun('A')));
    expect(playTimeline([keyMap], 'A+0').ran).toHaveLength(100);
  });
});

test('STOP_MACROS ends the other macros and continues its own', () => {
  const stopper = defineMacro(
    'B',
    defineAction('STOP_MACROS', {}, { delayAfterMs: 500 }),
    defineToast('done'),
  );
  expect(playTimeline([defineMacro('A', tick), stopper], 'A+0 B+150').ran).toEqual([
    'tick@0',
    'tick@100',
    'STOP_MACROS@150',
    'done@650',
  ]);
});

test('WAIT adds to the delay after it', () => {
  const keyMap = defineMacro(
    'A',
    defineAction('WAIT', { ms: 700 }, { delayAfterMs: 50 }),
    defineToast('next'),
  );
  expect(playTimeline([keyMap], 'A+0').ran).toContain('next@750');
});

test.each([
  [true, 1],
  [false, 0],
])(
  'STOP_UNLESS charging, with charging %s at its turn, lets %i later action run',
  (isCharging, expectedCount) => {
    const stopUnlessCharging = defineAction('STOP_UNLESS', { constraint: { type: 'CHARGING' } });
    const keyMap = defineMacro(
      'A',
      defineAction('WAIT', { ms: 100 }),
      stopUnlessCharging,
      defineToast('next'),
    );
    const { calls } = playTimeline([keyMap], ['A+0', setFactsAt(50, { isCharging })], {
      facts: { isCharging: !isCharging },
    });
    expect(calls).toHaveLength(expectedCount);
  },
);

test('PREVIOUS_APP skips the home screen', () => {
  const openMusic = { foregroundApp: 'com.example.music', isHomeScreen: false };
  const timeline = [
    setFactsAt(0, READER_OPEN),
    setFactsAt(10, READER_CLOSED),
    setFactsAt(20, openMusic),
    'A+30',
  ];
  expect(
    playTimeline([defineMacro('A', defineAction('PREVIOUS_APP'))], timeline).calls,
  ).toMatchObject([{ packageName: READER }]);
});

describe('a test run', () => {
  const testAt = (timeMs, action) =>
    sendCommandAt(timeMs, 'runTestMacro', {
      keyMapId: 'draft',
      macro: compileMacro({ actions: [action] }, TEST_CONTEXT),
    });

  test('it runs as if the trigger had been released', () => {
    expect(playTimeline([], [testAt(0, defineToast('tick', repeatWhileHeld(100)))]).ran).toEqual([
      'tick@0',
    ]);
  });

  test('the status shows it while it runs', () => {
    expect(playTimeline([], [testAt(0, tick)]).status.isTestRunning).toBe(true);
  });

  test('it can be stopped', () => {
    expect(playTimeline([], [testAt(0, tick), sendCommandAt(150, 'stopMacros')])).toMatchObject({
      runTimes: [0, 100],
      status: { isTestRunning: false },
    });
  });
});
