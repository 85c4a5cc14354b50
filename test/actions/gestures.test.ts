import { compileCall, getErrorPaths, testCalls, testLimits, validateAction } from './actionCalls';

const center = { x: 500, y: 1000 };
const LANDSCAPE = { width: 2400, height: 1080 };

/** Returns each stroke as text such as "0,0 10,20". */
function getPaths(type, params) {
  return compileCall(type, params).strokes.map(({ points }) =>
    points.map(({ x, y }) => `${x},${y}`).join(' '),
  );
}

describe('geometry', () => {
  testCalls([
    [
      'TAP',
      { x: 10, y: 20 },
      {
        call: 'gesture',
        strokes: [{ points: [{ x: 10, y: 20, unit: 'PIXEL' }], startMs: 0, durationMs: 10 }],
        holdBeforeMs: 0,
        holdAfterMs: 0,
        untilRelease: false,
        requiresScreenReader: false,
      },
    ],
    [
      'CLICK_ELEMENT',
      { selector: { text: 'Skip', index: 0 }, click: 'LONG' },
      {
        call: 'nodeAction',
        operation: 'CLICK',
        selector: { text: 'Skip', index: 0 },
        isLong: true,
      },
    ],
  ]);

  test.each([
    'TAP',
    'DOUBLE_TAP',
    'LONG_TAP',
    'TOUCH_HOLD',
    'MULTI_TAP',
    'SWIPE',
    'DRAG',
    'PINCH',
    'TWIST',
  ])('%s is checked against, and carries, the screen that it was picked on', (type) => {
    const point = { x: 2000, y: 500 };
    const params = {
      ...point,
      points: [point],
      start: point,
      end: point,
      centre: point,
      screen: LANDSCAPE,
    };
    expect(compileCall(type, params).referenceScreen).toEqual(LANDSCAPE);
  });

  test("a double tap's gap runs from the first lift to the second touch", () => {
    const [first, second] = compileCall('DOUBLE_TAP', { ...center, gapMs: 80 }).strokes;
    expect(second.startMs - first.durationMs).toBe(80);
  });

  test('a long press lasts its duration', () => {
    expect(compileCall('LONG_TAP', { ...center, ms: 900 }).strokes).toMatchObject([
      { durationMs: 900 },
    ]);
  });

  test('a held touch lasts until the release', () => {
    expect(compileCall('TOUCH_HOLD', center).untilRelease).toBe(true);
  });

  test('a multi-tap touches every point at once', () => {
    expect(compileCall('MULTI_TAP', { points: [center, { x: 1, y: 2 }] }).strokes).toMatchObject([
      { points: [center], startMs: 0 },
      { points: [{ x: 1, y: 2 }], startMs: 0 },
    ]);
  });

  test('a swipe runs from start to end in its duration', () => {
    const end = { x: 100, y: 300 };
    expect(compileCall('SWIPE', { start: center, end, ms: 250 }).strokes).toMatchObject([
      { points: [center, end], durationMs: 250 },
    ]);
  });

  test("a swipe's fingers lie across the movement, a tenth of the short side apart", () => {
    expect(getPaths('SWIPE', { start: center, end: { x: 500, y: 400 }, fingers: 3 })).toEqual([
      '392,1000 392,400',
      '500,1000 500,400',
      '608,1000 608,400',
    ]);
  });

  test('a drag rests before it moves', () => {
    const end = { x: 10, y: 10 };
    expect(compileCall('DRAG', { start: center, end, holdMs: 700, ms: 200 })).toMatchObject({
      holdBeforeMs: 700,
      strokes: [{ points: [center, end], durationMs: 200 }],
    });
  });

  test.each([
    ['IN', ['700,1000 520,1000', '300,1000 480,1000']],
    ['OUT', ['520,1000 700,1000', '480,1000 300,1000']],
  ])('a pinch %s moves between its distance and a tenth of it', (direction, paths) => {
    expect(getPaths('PINCH', { centre: center, direction, distance: 400 })).toEqual(paths);
  });

  test("a pinch's fingers lie evenly around the center", () => {
    const starts = getPaths('PINCH', { centre: center, distance: 400, fingers: 4 }).map(
      (path) => path.split(' ')[0],
    );
    expect(starts).toEqual(['700,1000', '500,1200', '300,1000', '500,800']);
  });

  test.each([
    [90, '500,1100', '500,900'],
    [-90, '500,900', '500,1100'],
  ])('a twist of %i degrees ends at %s and %s', (degrees, ...ends) => {
    expect(
      getPaths('TWIST', { centre: center, radius: 100, degrees }).map((path) =>
        path.split(' ').at(-1),
      ),
    ).toEqual(ends);
  });

  test('a twist stays on its circle', () => {
    const { points } = compileCall('TWIST', { centre: center, radius: 100, degrees: 180 })
      .strokes[0];
    const deviations = points.map(({ x, y }) =>
      Math.abs(Math.hypot(x - center.x, y - center.y) - 100),
    );
    expect(points).toHaveLength(19);
    expect(Math.max(...deviations)).toBeLessThan(1);
  });

  test.each([
    ['UP', '0.5,0.8 0.5,0.2'],
    ['RIGHT', '0.2,0.5 0.8,0.5'],
  ])('a flick %s crosses the middle of the screen', (direction, path) => {
    expect(getPaths('FLICK', { direction, percent: 60 })).toEqual([path]);
  });

  test.each([
    ['LEFT', '0,0.25 0.4,0.25'],
    ['RIGHT', '1,0.25 0.6,0.25'],
    ['TOP', '0.25,0 0.25,0.4'],
    ['BOTTOM', '0.25,1 0.25,0.6'],
  ])('an edge swipe starts on the %s edge', (edge, path) => {
    expect(getPaths('EDGE_SWIPE', { edge, position: 25 })).toEqual([path]);
  });

  test('an edge swipe holds at its end', () => {
    expect(compileCall('EDGE_SWIPE', { holdMs: 400 })).toMatchObject({
      holdBeforeMs: 0,
      holdAfterMs: 400,
    });
  });
});

describe('screen bounds', () => {
  testLimits([
    ['TAP', 'x', 0, -1],
    ['TAP', 'x', 1079, 1080],
    ['TAP', 'y', 2399, 2400],
    ['DOUBLE_TAP', 'x', 1079, 1080],
    ['LONG_TAP', 'y', 2399, 2400],
    ['TOUCH_HOLD', 'x', 1079, 1080],
    ['LONG_TAP', 'ms', 1, 0],
    ['LONG_TAP', 'ms', 60_000, 60_001],
    ['MULTI_TAP', 'points', [center], []],
    ['MULTI_TAP', 'points', Array(10).fill(center), Array(11).fill(center)],
    ['SWIPE', 'end', { x: 1079, y: 0 }, { x: 1080, y: 0 }],
    ['SWIPE', 'fingers', 10, 11],
    ['DRAG', 'start', { x: 0, y: 2399 }, { x: 0, y: 2400 }],
    ['PINCH', 'fingers', 2, 1],
    ['PINCH', 'distance', 1078, 1080],
    ['TWIST', 'radius', 539, 540],
    ['TWIST', 'degrees', 1, 0],
    ['FLICK', 'percent', 100, 101],
  ]);

  test('the message gives the allowed range', () => {
    expect(validateAction('TAP', { x: 5000, y: 0 })).toEqual([
      { path: ['x'], message: 'This is outside the screen. Use 0 to 1079' },
    ]);
  });

  test('the error names the point of a list that is outside', () => {
    expect(getErrorPaths('MULTI_TAP', { points: [center, { x: 0, y: 2400 }] })).toEqual([
      'points.1.y',
    ]);
  });

  test('a missing point reports both of its coordinates', () => {
    expect(getErrorPaths('SWIPE', { start: center })).toEqual(['end.x', 'end.y']);
  });

  test.each([
    [54, []],
    [53, ['fingers']],
  ])('the outer finger of a swipe at x = %i gives the errors %j', (x, paths) => {
    expect(
      getErrorPaths('SWIPE', { start: { x, y: 900 }, end: { x, y: 300 }, fingers: 2 }),
    ).toEqual(paths);
  });

  test('a twist is rejected when only the middle of its arc leaves the screen', () => {
    expect(
      getErrorPaths('TWIST', { centre: { x: 500, y: 99 }, radius: 100, degrees: 180 }),
    ).toEqual(['radius']);
  });
});
