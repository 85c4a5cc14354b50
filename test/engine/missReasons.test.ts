import { defineAction, defineMacro, defineMap, defineMaps, IN_READER } from './support/keyMaps';
import { pauseAt, playTimeline } from './support/timeline';

test.each([
  [['long A'], 'A+0 A-320', { type: 'RELEASED_EARLY', heldMs: 320, requiredMs: 500 }],
  [['A, long B'], 'A+0 B+100 B-200', { type: 'RELEASED_EARLY', heldMs: 100, requiredMs: 500 }],
  [['double A'], 'A+0 A-900', { type: 'HELD_TOO_LONG', limitMs: 500 }],
  [['double A'], 'A+0 A-50', { type: 'NEXT_PRESS_TIMEOUT', pressCount: 1, limitMs: 300 }],
  [['A, B, C'], 'A+0 B+10 B-50', { type: 'NEXT_PRESS_TIMEOUT', pressCount: 2, limitMs: 1000 }],
  [['A & B'], 'A+0', { type: 'PARALLEL_TIMEOUT', limitMs: 200 }],
  [['A & B'], 'A+0 A-50', { type: 'PARALLEL_RELEASED' }],
  [['A, B'], 'A+0 X+50', { type: 'OTHER_KEY_PRESSED' }],
  [['TAB'], 'SHIFT_LEFT+0 TAB+50', { type: 'MODIFIER_HELD' }],
  [['CTRL_LEFT & F5'], 'F5+0', { type: 'MODIFIER_NOT_HELD' }],
  [['A@pad'], 'A@keyboard+0', { type: 'WRONG_DEVICE', deviceId: 'keyboard' }],
  [['A', 'long A'], 'A+0', { type: 'LOST_TO_RIVAL', rival: 'long A' }],
  [['A'], [pauseAt(0), 'A+10'], { type: 'PAUSED' }],
  [['long A'], ['A+0', pauseAt(10)], { type: 'CANCELLED', cause: 'PAUSED' }],
])('%j on %j is missed with %j', (notations, timeline, expected) => {
  expect(playTimeline(defineMaps(...notations), timeline).missReasons).toEqual([expected]);
});

test('a disabled map says so', () => {
  expect(playTimeline([defineMap('A', { enabled: false })], 'A+0').missReasons).toEqual([
    { type: 'DISABLED' },
  ]);
});

test('only the failed constraints are named', () => {
  const keyMap = defineMap('A', {
    constraints: [
      { id: 'met', type: 'SCREEN_ON' },
      { id: 'failed', ...IN_READER },
    ],
  });
  expect(playTimeline([keyMap], 'A+0').missReasons).toEqual([
    { type: 'CONSTRAINTS_FAILED', constraints: ['failed'], isAccessMissing: false },
  ]);
});

test('a media constraint that lacks notification access says so', () => {
  const keyMap = defineMap('A', { constraints: [{ type: 'MEDIA_PLAYING' }] });
  expect(
    playTimeline([keyMap], 'A+0', { facts: { hasNotificationAccess: false } }).missReasons,
  ).toMatchObject([{ isAccessMissing: true }]);
});

test('a shadowed map names the map on the layer', () => {
  const keyMaps = [
    defineMacro('F1', defineAction('LAYER', { layer: 'Media', mode: 'HOLD' })),
    defineMap('A', { id: 'layer', constraints: [{ type: 'LAYER_ACTIVE', layer: 'Media' }] }),
    defineMap('A'),
  ];
  expect(playTimeline(keyMaps, 'F1+0 A+10').missReasons).toEqual([
    { type: 'SHADOWED_BY_LAYER', rival: 'layer' },
  ]);
});

test.each([
  [['long A'], 'A+0 A-50', 'GIVEN_BACK'],
  [['long A?'], 'A+0 A-50', 'PASSED'],
  [['long A', 'A'], 'A+0 A-50', 'USED'],
  [['long button:one'], 'button:one+0 button:one-50', 'DROPPED'],
])('%j on %s logs the outcome %s', (notations, timeline, outcome) => {
  expect(playTimeline(defineMaps(...notations), timeline).selectEvents('missed')).toMatchObject([
    { outcome },
  ]);
});

test.each([
  ['an unmapped key', 'X+0 X-50'],
  ['a letter typed without the modifier of its map', 'A+0 A-50'],
])('%s leaves no log entry', (_, timeline) => {
  const { events } = playTimeline(defineMaps('CTRL_LEFT & A'), timeline);
  expect(events.map(({ event }) => event)).toEqual(['verdict', 'verdict']);
});

test('a press count that fires logs no miss for its later presses', () => {
  expect(playTimeline(defineMaps('A x3'), 'A+0 A-10 A+20 A-30 A+40').missReasons).toEqual([]);
});
