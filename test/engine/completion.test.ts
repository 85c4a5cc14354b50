import { defineMap, defineMaps } from './support/keyMaps';
import { playTimeline } from './support/timeline';

function getFiringTimes(notation, timeline, trigger = {}) {
  return playTimeline([defineMap(notation, { trigger })], timeline)
    .selectEvents('fired')
    .map(({ t }) => t);
}

describe('rule 4: long press', () => {
  test.each([
    ['A+0 A-499', []],
    ['A+0 A-500', [500]],
  ])('%s fires at %j', (timeline, expected) => {
    expect(getFiringTimes('long A', timeline)).toEqual(expected);
  });

  test('a trigger uses its own delay', () => {
    expect(getFiringTimes('long A', 'A+0', { longPressMs: 1200 })).toEqual([1200]);
  });
});

describe('rule 5: double press and press count', () => {
  test.each([
    ['double A', 'A+0 A-50 A+350', [350]],
    ['double A', 'A+0 A-50 A+351', []],
    ['double A', 'A+0 A-499 A+600', [600]],
    ['double A', 'A+0 A-500 A+600', []],
    ['double A', 'A+0 A-10 A+20 A-30 A+40 A-50 A+60', [20, 60]],
    ['double A', 'A@left+0 A@right+400', [400]],
    ['A x3', 'A+0 A-50 A+350 A-400 A+700', [700]],
    ['A x3', 'A+0 A-50 A+350 A-400 A+701', []],
    ['double swipe:UP', 'swipe:UP+0 swipe:UP+300', [300]],
    ['double swipe:UP', 'swipe:UP+0 swipe:DOWN+100', []],
  ])('%s on %s fires at %j', (notation, timeline, expected) => {
    expect(getFiringTimes(notation, timeline)).toEqual(expected);
  });

  test('a press may be held for the double-press window if that is the longer', () => {
    const keyMap = defineMap('double A', { trigger: { doublePressMs: 800 } });
    expect(playTimeline([keyMap], 'A+0 A-2000').gaveBack).toEqual(['A@800']);
  });
});

describe('rule 6: parallel', () => {
  test.each([
    ['A & B', 'A+0 B+200', [200]],
    ['A & B', 'A+0 B+201', []],
    ['A & B', 'A+0 A-100 B+100', []],
    ['A & B & C', 'C+0 A+100 B+200', [200]],
    ['A & B & C', 'C+0 A+150 B+300', []],
    ['long A & B', 'A+0 B+100 A-600', [600]],
    ['long A & B', 'A+0 B+100 A-599', []],
    ['A & B', 'A+0 B+100 B-200 B+3000 A-3100 A+4000', [100, 3000, 4000]],
    ['A & B', 'A+0 B+100 B-200 A-250 B+3000', [100]],
    ['long A & B', 'A+0 B+100 B-700 B+2000', [600, 2500]],
    ['A@left & A@right', 'A@right+0 A@left+100', [100]],
    ['A & A@right', 'A@right+0 A@left+100', [100]],
    ['VOLUME_UP & button:one', 'button:one+0 VOLUME_UP+100', [100]],
    ['VOLUME_UP & swipe:UP', 'VOLUME_UP+0 swipe:UP+100', [100]],
  ])('%s on %s fires at %j', (notation, timeline, expected) => {
    expect(getFiringTimes(notation, timeline)).toEqual(expected);
  });

  test('a trigger uses its own window', () => {
    expect(getFiringTimes('A & B', 'A+0 B+900', { parallelWindowMs: 900 })).toEqual([900]);
  });

  test('completing it again beats the single map of the key', () => {
    const { fired } = playTimeline(defineMaps('B', 'A & B'), 'A+0 B+100 B-200 B+3000');
    expect(fired).toEqual(['A & B@100', 'A & B@3000']);
  });
});

describe('rule 6: a modifier beside other keys', () => {
  test.each([
    ['CTRL_LEFT & A', 'CTRL_LEFT+0 A+5000 A-5050 A+6000', [5000, 6000]],
    ['CTRL_LEFT & A', 'A+0 CTRL_LEFT+50', []],
    ['CTRL_LEFT & A', 'CTRL_LEFT+0 CTRL_LEFT-50 A+60', []],
    ['CTRL_LEFT & A', 'CTRL_RIGHT+0 A+50', []],
    ['CTRL_LEFT@left & A', 'CTRL_LEFT@right+0 A+50', []],
    ['CTRL_LEFT & CTRL_LEFT@pad & A', 'CTRL_LEFT@pad+0 A+50', []],
    ['CTRL_LEFT & CTRL_LEFT@pad & A', 'CTRL_LEFT@left+0 CTRL_LEFT@right+10 A+50', []],
    ['CTRL_LEFT & CTRL_LEFT@pad & A', 'CTRL_LEFT@pad+0 CTRL_LEFT@left+10 A+50', [50]],
    ['long CTRL_LEFT & A', 'CTRL_LEFT+0 A+1000', [1500]],
    ['long CTRL_LEFT & A', 'CTRL_LEFT+0 A+1000 CTRL_LEFT-1499', []],
    ['CTRL_LEFT & SHIFT_LEFT', 'SHIFT_LEFT+0 CTRL_LEFT+200', [200]],
    ['CTRL_LEFT & SHIFT_LEFT', 'SHIFT_LEFT+0 CTRL_LEFT+201', []],
  ])('%s on %s fires at %j', (notation, timeline, expected) => {
    expect(getFiringTimes(notation, timeline)).toEqual(expected);
  });

  test('it is never consumed', () => {
    expect(playTimeline(defineMaps('CTRL_LEFT & A'), 'CTRL_LEFT+0 A+50').verdicts).toEqual([
      false,
      true,
    ]);
  });

  test('without it the other key passes', () => {
    expect(playTimeline(defineMaps('CTRL_LEFT & A'), 'A+0').verdicts).toEqual([false]);
  });

  test('it is not used up', () => {
    const { fired } = playTimeline(
      defineMaps('CTRL_LEFT & A', 'CTRL_LEFT & B'),
      'CTRL_LEFT+0 A+50 B+900',
    );
    expect(fired).toEqual(['CTRL_LEFT & A@50', 'CTRL_LEFT & B@900']);
  });

  test('its own map does not wait', () => {
    const { fired } = playTimeline(defineMaps('CTRL_LEFT', 'CTRL_LEFT & A'), 'CTRL_LEFT+0 A+50');
    expect(fired).toEqual(['CTRL_LEFT@0', 'CTRL_LEFT & A@50']);
  });
});

describe('rule 7: sequence', () => {
  test.each([
    ['A, B', 'A+0 A-50 B+1049', [1049]],
    ['A, B', 'A+0 A-50 B+1050', []],
    ['A, B', 'A+0 B+999', [999]],
    ['A, B', 'A+0 B+1000', []],
    ['A, B', 'B+0 B-50 A+100', []],
    ['A, B, C', 'A+0 B+900 B-950 C+1900', [1900]],
    ['long A, B', 'A+0 A-5000 B+5999', [5999]],
    ['long A, B', 'A+0 A-499 B+600', []],
    ['long A, B', 'A+0 B+500', [500]],
    ['long A, B', 'A+0 B+499', []],
    ['A, long B', 'A+0 A-50 B+100 B-600', [600]],
    ['A, long B', 'A+0 A-50 B+100 B-599', []],
    ['double A, B', 'A+0 A-50 A+350 A-400 B+1399', [1399]],
    ['double A, B', 'A+0 A-50 A+351 A-400 B+500', []],
    ['button:one, A', 'button:one+0 button:one-50 A+500', [500]],
  ])('%s on %s fires at %j', (notation, timeline, expected) => {
    expect(getFiringTimes(notation, timeline)).toEqual(expected);
  });
});

describe('rule 8: other keys', () => {
  test.each([
    ['ends a double press', 'double F1', 'F1+0 F1-50 F2+100 F1+200', []],
    ['ends a press count', 'F1 x3', 'F1+0 F1-10 F1+20 F1-30 F2+40 F1+50', []],
    ['ends a sequence', 'F1, F3', 'F1+0 F1-50 F2+100 F3+200', []],
    ['leaves a long press of a gamepad button', 'long BUTTON_A', 'BUTTON_A+0 X+100', [500]],
    ['leaves a long press of a letter if it is no typing key', 'long A', 'A+0 DPAD_UP+100', [500]],
    ['ends a long press of a letter if it is a typing key', 'long A', 'A+0 X+100', []],
    [
      'leaves a parallel of gamepad buttons',
      'BUTTON_A & BUTTON_B',
      'BUTTON_A+0 X+50 BUTTON_B+100',
      [100],
    ],
    ['leaves a parallel of letters if it is no typing key', 'A & B', 'A+0 DPAD_UP+50 B+100', [100]],
    ['ends a parallel of letters if it is a typing key', 'A & B', 'A+0 X+50 B+100', []],
  ])('another down %s', (_, notation, timeline, expected) => {
    expect(getFiringTimes(notation, timeline)).toEqual(expected);
  });

  test.each(['Z', '0', '9', 'COMMA', 'SLASH', 'SPACE', 'ENTER', 'TAB', 'DEL', 'NUMPAD_5'])(
    '%s is a typing key',
    (keyName) => {
      expect(playTimeline(defineMaps('long A'), `A+0 ${keyName}+100`).gaveBack).toEqual(['A@100']);
    },
  );

  test('a map on Tab leaves Shift+Tab alone', () => {
    expect(playTimeline(defineMaps('TAB'), 'SHIFT_LEFT+0 TAB+50')).toMatchObject({
      verdicts: [false, false],
      fired: [],
    });
  });

  test('a held modifier does not affect a key that is no typing key', () => {
    expect(getFiringTimes('F5', 'SHIFT_LEFT+0 F5+50')).toEqual([50]);
  });

  test('a modifier that a map consumed does not affect a typing key', () => {
    expect(playTimeline(defineMaps('SHIFT_LEFT', 'TAB'), 'SHIFT_LEFT+0 TAB+50').fired).toContain(
      'TAB@50',
    );
  });

  test('a modifier that the typing key itself causes to be given back counts', () => {
    const result = playTimeline(defineMaps('double SHIFT_LEFT', 'TAB'), 'SHIFT_LEFT+0 TAB+50');
    expect(result).toMatchObject({ gaveBack: ['SHIFT_LEFT@50'], fired: [] });
  });

  test('a typing key under a modifier does not continue a trigger', () => {
    expect(getFiringTimes('F1 & A', 'F1+0 SHIFT_LEFT+50 A+100')).toEqual([]);
  });
});
