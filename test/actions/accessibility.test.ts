import { compileCall, getErrorPaths, testCalls, testLimits } from './actionCalls';

function getDirection(from, to) {
  if (from.x !== to.x) return from.x < to.x ? 'RIGHT' : 'LEFT';
  return from.y < to.y ? 'DOWN' : 'UP';
}

function getDirections({ points }) {
  return points
    .slice(1)
    .map((point, index) => getDirection(points[index].shortSideOffset, point.shortSideOffset));
}

describe('screen reader gestures', () => {
  test.each([
    ['SR_NEXT', {}, 1, ['RIGHT']],
    ['SR_PREVIOUS', {}, 1, ['LEFT']],
    ['SR_STEP', {}, 1, ['DOWN']],
    ['SR_STEP', { direction: 'BACK' }, 1, ['UP']],
    ['SR_MENU', {}, 1, ['DOWN', 'RIGHT']],
    ['SR_SEARCH', {}, 1, ['LEFT', 'DOWN']],
    ['SR_VOICE', {}, 1, ['RIGHT', 'UP']],
    ['SR_READING_CONTROL', {}, 3, ['DOWN']],
    ['SR_READING_CONTROL', { direction: 'PREVIOUS' }, 3, ['UP']],
    ['SR_REGION', {}, 4, ['DOWN']],
    ['SR_REGION', { kind: 'CONTAINER', direction: 'PREVIOUS' }, 4, ['LEFT']],
    ['SR_GESTURE', { fingers: 2, directions: ['UP', 'LEFT'] }, 2, ['UP', 'LEFT']],
    ['SR_NEXT', { custom: true, directions: ['UP'] }, 1, ['UP']],
    ['SR_NEXT', { custom: false, directions: ['UP'] }, 1, ['RIGHT']],
  ])(
    '%s with %j swipes %i fingers %j, only under a screen reader',
    (type, params, fingerCount, directions) => {
      const { strokes, requiresScreenReader } = compileCall(type, params);
      expect(strokes.map(getDirections)).toEqual(Array(fingerCount).fill(directions));
      expect(requiresScreenReader).toBe(true);
    },
  );

  test.each([
    ['SR_PAUSE', [50]],
    ['SR_READ_ON', [50, 50, 50]],
    ['SR_MUTE', [50, 50, 1600]],
    ['SR_SELECTION', [50, 1600]],
  ])('%s taps two fingers for %j ms, only under a screen reader', (type, durations) => {
    const strokes = durations.flatMap((durationMs, index) =>
      Array(2).fill({ startMs: index * 150, durationMs }),
    );
    expect(compileCall(type)).toMatchObject({ requiresScreenReader: true, strokes });
  });

  test('a swipe covers 40% of the short side at mid-screen in 200 ms', () => {
    const middle = { x: 0.5, y: 0.5, unit: 'FRACTION' };
    expect(compileCall('SR_NEXT').strokes).toMatchObject([
      {
        durationMs: 200,
        points: [
          { ...middle, shortSideOffset: { x: -0.2, y: 0 } },
          { ...middle, shortSideOffset: { x: 0.2, y: 0 } },
        ],
      },
    ]);
  });

  test('fingers lie 40 dp apart, across the movement', () => {
    expect(
      compileCall('SR_READING_CONTROL').strokes.map(({ points }) => points[0].dpOffset),
    ).toEqual([
      { x: -40, y: 0 },
      { x: 0, y: 0 },
      { x: 40, y: 0 },
    ]);
  });

  test('before API 30 the reading control is one finger down and up', () => {
    expect(
      compileCall('SR_READING_CONTROL', {}, { apiLevel: 29 }).strokes.map(getDirections),
    ).toEqual([['DOWN', 'UP']]);
  });

  test.each([
    [{ fingers: 2 }, 30, []],
    [{ fingers: 2 }, 29, ['fingers']],
    [{ fingers: 3, taps: 3 }, 30, []],
    [{ fingers: 4, taps: 3 }, 30, ['taps']],
    [{ directions: ['UP', 'LEFT', 'DOWN'] }, 30, ['directions']],
  ])('the gesture %j on API %i gives the errors %j', (params, apiLevel, paths) => {
    expect(getErrorPaths('SR_GESTURE', params, { apiLevel })).toEqual(paths);
  });
});

describe('other accessibility actions', () => {
  testCalls([
    [
      'SR_ACTIVATE',
      { click: 'LONG' },
      { call: 'nodeAction', operation: 'CLICK_FOCUSED', isLong: true },
    ],
    [
      'A11Y_SHORTCUT',
      { which: 'CHOOSER' },
      { call: 'globalAction', action: 'ACCESSIBILITY_CHOOSER' },
    ],
    [
      'MAGNIFY',
      { scale: 3.5, window: true },
      { call: 'magnify', operation: 'SWITCH', mode: 'TOGGLE', scale: 3.5, isWindow: true },
    ],
    ['MAGNIFY_ZOOM', { step: -0.5 }, { call: 'magnify', operation: 'ZOOM', step: -0.5 }],
    [
      'SPEAK_TEXT',
      { text: 'Olá', language: 'pt_BR' },
      { call: 'speak', operation: 'TEXT', text: 'Olá', rate: 1, language: 'pt-BR' },
    ],
    ['SPEAK_TIME', { which: 'DATE' }, { call: 'speak', operation: 'STATUS', subject: 'DATE' }],
    ['SPEAK_STATUS', {}, { call: 'speak', operation: 'STATUS', subject: 'BATTERY' }],
    ['SPEAK_STOP', {}, { call: 'speak', operation: 'STOP' }],
  ]);

  testLimits([
    ['MAGNIFY', 'scale', 8, 8.1],
    ['MAGNIFY', 'scale', 1, 0.9],
    ['SPEAK_TEXT', 'language', 'en', 'English'],
  ]);

  test.each([
    [33, []],
    [32, ['window']],
  ])('a magnifier window on API %i gives the errors %j', (apiLevel, paths) => {
    expect(getErrorPaths('MAGNIFY', { window: true }, { apiLevel })).toEqual(paths);
  });
});
