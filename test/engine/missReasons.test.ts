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
  [['F1, B'], 'SHIFT_LEFT+0 F1+10 B+50', { type: 'MODIFIER_HELD' }],
  [['CTRL_LEFT & F5'], 'F5+0', { type: 'MODIFIER_NOT_HELD' }],
  [['A@pad'], 'A@keyboard+0', { type: 'WRONG_DEVICE', deviceId: 'keyboard' }],
  [['A, B@pad'], 'A+0 B@keyboard+50', { type: 'WRONG_DEVICE', deviceId: 'keyboard' }],
  [['A', 'long A'], 'A+0', { type: 'LOST_TO_RIVAL', rival: 'long A' }],
  [['A'], [pauseAt(0), 'A+10'], { type: 'PAUSED' }],
  [['long A'], ['A+0', pauseAt(10)], { type: 'CANCELLED', cause: 'PAUSED' }],
])('%j on %j is missed with %j', (notations, timeline, expected) => {
  expect(playTimeline(defineMaps(...notations), timeline).missReasons).toEqual([expected]);
});

describe('the reasons for the presses of a parallel trigger', () => {
  const TIMEOUT = 'PARALLEL_TIMEOUT';
  const RELEASED = 'PARALLEL_RELEASED';

  test.each([
    ['a late key is released first', 'A & B', 'A+0 B+400 B-450 A-500', [TIMEOUT, TIMEOUT]],
    ['a late key is released last', 'A & B', 'A+0 B+400 A-420 B-450', [TIMEOUT, TIMEOUT]],
    ['a key is 1 ms late', 'long A & B', 'A+0 B+201 B-250', [TIMEOUT, TIMEOUT]],
    ['the third key is late', 'A & B & C', 'A+0 B+150 C+300 C-320', [TIMEOUT, TIMEOUT, TIMEOUT]],
    ['the keys never overlap', 'A & B', 'A+0 A-50 B+100 B-150', [RELEASED, RELEASED]],
    ['the third key is never pressed', 'A & B & C', 'A+0 B+50 B-100', [RELEASED, RELEASED]],
    ['Long keys are released early', 'long A & B', 'A+0 B+200 B-250', ['RELEASED_EARLY']],
    ['another key comes between', 'A & B', 'A+0 X+10 B+20', ['OTHER_KEY_PRESSED']],
    ['a modifier excludes a key', 'F1 & B', 'F1+0 SHIFT_LEFT+10 B+20', ['MODIFIER_HELD']],
  ])('when %s', (_title, notation, timeline, expected) => {
    const { missReasons } = playTimeline(defineMaps(notation), timeline);
    expect(missReasons.map(({ type }) => type)).toEqual(expected);
  });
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

test.each([
  ['A x3', 'A+0 A-10 A+20 A-30 A+40'],
  ['A, A, B', 'A+0 A-10 A+20 A-30 B+40'],
  ['long A & B', 'A+0 B+50'],
])('%s logs no miss for its later presses when it fires', (notation, timeline) => {
  expect(playTimeline(defineMaps(notation), timeline).missReasons).toEqual([]);
});
