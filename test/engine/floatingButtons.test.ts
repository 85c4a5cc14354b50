import {
  defineAction,
  defineMacro,
  defineMap,
  defineMaps,
  defineTap,
  IN_READER,
  READER_CLOSED,
  READER_OPEN,
  repeatAfterRelease,
} from './support/keyMaps';
import { pauseAt, playTimeline, sendCommandAt, setFactsAt } from './support/timeline';

function getVisibleButtonIds(keyMaps, timeline = [], options = {}) {
  return playTimeline(keyMaps, timeline, options).status?.visibleButtonIds ?? [];
}

describe('visibility', () => {
  const inReader = defineMap('button:one', { constraints: [IN_READER] });

  test('only a button that a map uses is visible', () => {
    expect(getVisibleButtonIds(defineMaps('button:two'))).toEqual(['two']);
  });

  test.each([
    [READER_OPEN, ['one']],
    [READER_CLOSED, []],
  ])('a button for one app, with %j, gives %j', (facts, expected) => {
    expect(getVisibleButtonIds([inReader], [setFactsAt(0, facts)])).toEqual(expected);
  });

  test('a pause hides the buttons', () => {
    expect(getVisibleButtonIds(defineMaps('button:one'), [pauseAt(0)])).toEqual([]);
  });

  test('the lock screen shows only the buttons of maps with the Device locked constraint', () => {
    const keyMaps = [
      defineMap('button:one'),
      defineMap('button:two', { constraints: [{ type: 'LOCKED' }] }),
    ];
    expect(getVisibleButtonIds(keyMaps, [setFactsAt(0, { isLocked: true })])).toEqual(['two']);
  });

  test.each([true, false])(
    'Device locked or Device unlocked shows a button when isLocked is %p',
    (isLocked) => {
      const constraints = [{ type: 'LOCKED' }, { type: 'UNLOCKED' }];
      const keyMap = defineMap('button:one', { constraints, constraintMode: 'OR' });
      expect(getVisibleButtonIds([keyMap], [setFactsAt(0, { isLocked })])).toEqual(['one']);
    },
  );

  test('a stop button stays visible outside its app', () => {
    const keyMap = { ...inReader, actions: [defineTap(repeatAfterRelease(1000))] };
    const timeline = ['button:one+0 button:one-10', setFactsAt(100, READER_CLOSED)];
    expect(getVisibleButtonIds([keyMap], timeline, { facts: READER_OPEN })).toEqual(['one']);
  });

  test.each([
    [[], ['one']],
    [['button:one-200'], []],
  ])('a pressed button stays visible until its up: %j gives %j', (lastSteps, expected) => {
    const timeline = ['button:one+0', setFactsAt(100, READER_CLOSED), ...lastSteps];
    expect(getVisibleButtonIds([inReader], timeline, { facts: READER_OPEN })).toEqual(expected);
  });

  test.each([
    [119_999, []],
    [120_000, ['one']],
  ])('a button for 09:02 onwards, %i ms after 09:00, gives %j', (endMs, expected) => {
    const keyMap = defineMap('button:one', {
      constraints: [{ type: 'TIME_IN_RANGE', startTime: '09:02', endTime: '10:00' }],
    });
    expect(getVisibleButtonIds([keyMap], [], { endMs })).toEqual(expected);
  });

  test.each([
    ['A+0', []],
    ['A+0 A+10', ['one']],
  ])('LAYOUT_VISIBLE toggled by %s gives %j', (timeline, expected) => {
    const toggleLayout = defineMacro(
      'A',
      defineAction('LAYOUT_VISIBLE', { layoutId: 'layout', mode: 'TOGGLE' }),
    );
    expect(getVisibleButtonIds([defineMap('button:one'), toggleLayout], timeline)).toEqual(
      expected,
    );
  });
});

test('rule 19: any touch of a button ends the repeating touches that it started, and starts nothing', () => {
  const keyMaps = [
    defineMacro('long button:one', defineTap(repeatAfterRelease(100))),
    defineMap('button:one'),
  ];
  const result = playTimeline(keyMaps, 'button:one+0 button:one-510 button:one+650 button:one-660');
  expect(result).toMatchObject({ runTimes: [500, 600], fired: ['long button:one@500'] });
});

test.each([
  ['SHORT', 'button:one@301'],
  ['DOUBLE', 'double button:one@0'],
  ['LONG', 'long button:one@500'],
])("a screen reader's %s action fires %s", (clickType, expected) => {
  const keyMaps = defineMaps('button:one', 'double button:one', 'long button:one');
  expect(
    playTimeline(keyMaps, [sendCommandAt(0, 'clickButton', { buttonId: 'one', clickType })]).fired,
  ).toEqual([expected]);
});

describe('a macro that hides its own layout', () => {
  const hideLayouts = defineAction('LAYOUT_VISIBLE', { mode: 'OFF' });
  const keyMaps = [
    defineMacro('button:one', hideLayouts, defineTap(repeatAfterRelease(1000))),
    defineMap('button:two'),
  ];

  test('keeps its stop button visible', () => {
    expect(getVisibleButtonIds(keyMaps, 'button:one+0 button:one-10')).toEqual(['one']);
  });

  test('can be stopped by that button', () => {
    expect(playTimeline(keyMaps, 'button:one+0 button:one+250').stopped).toEqual([
      'button:one@250',
    ]);
  });

  test('makes the other buttons inert', () => {
    expect(playTimeline(keyMaps, 'button:one+0 button:two+250').fired).toEqual(['button:one@0']);
  });
});

test.each(['button:one', 'swipe:UP'])('%s fires whatever deviceId its key has', (keyName) => {
  const keyMap = defineMap(`${keyName}@pad`, { id: 'map' });

  expect(playTimeline([keyMap], `${keyName}+0`).fired).toEqual(['map@0']);
});
