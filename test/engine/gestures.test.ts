import { defineAction, defineMacro, defineTap, repeatWhileHeld } from './support/keyMaps';
import { playTimeline, sendCommandAt } from './support/timeline';

const START = { x: 100, y: 200 };
const END = { x: 500, y: 900 };
const PICKED_ON = { width: 1080, height: 2400 };

const defineSwipe = (ms, options?) =>
  defineAction('SWIPE', { start: START, end: END, ms }, options);
const holdTouch = defineMacro('F1', defineAction('TOUCH_HOLD', END));
const playAction = (action, options?) => playTimeline([defineMacro('A', action)], 'A+0', options);

describe('the gesture queue', () => {
  test('a one-off gesture waits its turn', () => {
    const keyMaps = [defineMacro('A', defineSwipe(300)), defineMacro('B', defineTap())];
    expect(playTimeline(keyMaps, 'A+0 B+100').ran).toEqual(['SWIPE@0', 'TAP@300']);
  });

  test("a repeat's tick is skipped while its last gesture runs", () => {
    expect(
      playTimeline([defineMacro('A', defineSwipe(250, repeatWhileHeld(100)))], 'A+0 A-850')
        .runTimes,
    ).toEqual([0, 300, 600]);
  });

  test('the next action counts its delay from the start of a queued gesture', () => {
    const keyMap = defineMacro(
      'A',
      defineSwipe(300),
      defineTap({ delayAfterMs: 100 }),
      defineAction('BACK'),
    );
    expect(playTimeline([keyMap], 'A+0').ran).toEqual(['SWIPE@0', 'TAP@300', 'BACK@400']);
  });

  test('a queued tick is dropped at the release', () => {
    const keyMaps = [
      defineMacro('A', defineTap(repeatWhileHeld(100))),
      defineMacro('B', defineSwipe(3000)),
    ];
    expect(playTimeline(keyMaps, 'A+0 B+50 A-250').ran).toEqual(['TAP@0', 'SWIPE@50']);
  });

  test("an ended macro's running gesture does not delay the next", () => {
    const keyMaps = [defineMacro('A', defineSwipe(8000)), defineMacro('B', defineTap())];
    expect(playTimeline(keyMaps, ['A+0', sendCommandAt(100, 'stopMacros'), 'B+300']).ran).toContain(
      'TAP@300',
    );
  });

  test('a skipped tick does not count towards the limit', () => {
    expect(playAction(defineSwipe(250, repeatWhileHeld(100, 2))).runTimes).toEqual([0, 300]);
  });

  test('a tick that is due just as the last gesture ends runs', () => {
    expect(playAction(defineSwipe(100, repeatWhileHeld(100, 3))).runTimes).toEqual([0, 100, 200]);
  });

  test('a real touch interrupts a gesture but does not end its repeat', () => {
    const timeline = ['A+0', [50, (simulation) => simulation.touchScreen()], 'A-350'];
    const result = playTimeline(
      [defineMacro('A', defineSwipe(250, repeatWhileHeld(100)))],
      timeline,
    );
    expect(result.selectEvents('interrupted')).toMatchObject([{ t: 50 }]);
    expect(result.runTimes).toEqual([0, 100]);
  });

  test('a refused gesture fails and does not block the next', () => {
    const failGesture = (strokes) => (strokes[0].points.length > 1 ? 'Refused.' : undefined);
    const result = playTimeline([defineMacro('A', defineSwipe(300), defineTap())], 'A+0', {
      failGesture,
    });
    expect(result).toMatchObject({ failed: ['SWIPE@0'], ran: ['TAP@0'] });
  });

  test('a callback that never arrives delays the next gesture by one second', () => {
    const result = playTimeline([defineMacro('A', defineSwipe(300), defineTap())], 'A+0', {
      dropsGestureCallbacks: true,
    });
    expect(result.ran).toEqual(['SWIPE@0', 'TAP@1300']);
  });

  test('a drag rests on its start before it moves', () => {
    expect(
      playAction(
        defineAction('DRAG', { start: START, end: END, holdMs: 600, ms: 300 }),
      ).gestures.slice(0, 2),
    ).toMatchObject([
      { t: 0, strokes: [{ points: [START], isContinuation: false, willContinue: true }] },
      { t: 600, strokes: [{ points: [START, END], durationMs: 300, isContinuation: true }] },
    ]);
  });
});

describe('a held touch', () => {
  test('it lifts when the trigger is released', () => {
    expect(playTimeline([holdTouch], 'F1+0 F1-900').gestures).toMatchObject([
      { t: 0, strokes: [{ points: [END], willContinue: true }] },
      { t: 900, strokes: [{ points: [END], isContinuation: true, willContinue: false }] },
    ]);
  });

  test('it is carried along in a tap', () => {
    const { gestures } = playTimeline([holdTouch, defineMacro('F2', defineTap())], 'F1+0 F2+500');
    expect(gestures[1].strokes).toMatchObject([
      {
        pointerId: gestures[0].strokes[0].pointerId,
        points: [END],
        isContinuation: true,
        willContinue: true,
      },
      { points: [START], isContinuation: false, willContinue: false },
    ]);
  });

  test('its lift waits for the running gesture', () => {
    const { gestures } = playTimeline(
      [holdTouch, defineMacro('F2', defineSwipe(300))],
      'F1+0 F2+500 F1-600',
    );
    expect(gestures.at(-1)).toMatchObject({
      t: 800,
      strokes: [{ points: [END], willContinue: false }],
    });
  });

  test('after the release it is a plain tap', () => {
    const keyMap = defineMacro('F1', defineAction('WAIT', { ms: 500 }), ...holdTouch.actions);
    expect(playTimeline([keyMap], 'F1+0 F1-100').gestures).toMatchObject([
      { t: 500, strokes: [{ willContinue: false }] },
    ]);
  });
});

describe('resolving points', () => {
  const tapPickedPoint = defineAction('TAP', { x: 540, y: 600, screen: PICKED_ON });

  test('a picked point scales to another screen size', () => {
    const { gestures } = playAction(tapPickedPoint, {
      facts: { screen: { width: 720, height: 1600, density: 2 } },
    });
    expect(gestures[0].strokes[0].points).toEqual([{ x: 360, y: 400 }]);
  });

  test('a picked point fails in the other orientation', () => {
    const { failureReasons } = playAction(tapPickedPoint, {
      facts: { screen: { width: 2400, height: 1080, density: 3 } },
    });
    expect(failureReasons).toEqual(['It was set up in portrait, but the screen is in landscape.']);
  });

  test.each([
    [1079, []],
    [1080, ['The point 1080, 0 is outside the screen.']],
  ])('a typed x of %i on a screen 1080 wide fails with %j', (x, expected) => {
    expect(playAction(defineAction('TAP', { x, y: 0 })).failureReasons).toEqual(expected);
  });

  test('a flick over half the screen is centred on it', () => {
    const { gestures } = playAction(defineAction('FLICK', { direction: 'UP', percent: 50 }));
    expect(gestures[0].strokes[0].points).toEqual([
      { x: 540, y: 1800 },
      { x: 540, y: 600 },
    ]);
  });

  test('a screen reader swipe covers 40% of the short side', () => {
    const { gestures } = playAction(defineAction('SR_NEXT'), { facts: { isScreenReaderOn: true } });
    const [start, end] = gestures[0].strokes[0].points;
    expect(end.x - start.x).toBe(432);
  });

  test('a screen reader gesture fails while the screen reader is off', () => {
    expect(playAction(defineAction('SR_NEXT'))).toMatchObject({
      failureReasons: ['The screen reader is off.'],
      gestures: [],
    });
  });

  test('a two-finger screen reader gesture fails on Android 10', () => {
    const facts = { isScreenReaderOn: true, apiLevel: 29 };
    expect(playAction(defineAction('SR_PAUSE'), { facts })).toMatchObject({
      failureReasons: ['This needs Android 11 or later.'],
      gestures: [],
    });
  });

  test('a two-finger screen reader gesture runs on Android 11', () => {
    const facts = { isScreenReaderOn: true, apiLevel: 30 };
    expect(playAction(defineAction('SR_PAUSE'), { facts }).ran).toEqual(['SR_PAUSE@0']);
  });

  test('a one-finger double tap for the screen reader runs on Android 10', () => {
    const doubleTap = defineAction('SR_GESTURE', { fingers: 1, directions: [], taps: 2 });
    const facts = { isScreenReaderOn: true, apiLevel: 29 };
    expect(playAction(doubleTap, { facts }).gestures[0].strokes).toHaveLength(2);
  });
});
