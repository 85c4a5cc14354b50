import {
  defineMacro,
  defineMap,
  defineTap,
  defineToast,
  IN_READER,
  READER_CLOSED,
  READER_OPEN,
  repeatAfterRelease,
} from './support/keyMaps';
import { playTimeline, setFactsAt } from './support/timeline';

const tick = defineToast('tick', repeatAfterRelease(100));

describe('rule 16: the trigger of a running repeat is its stop button', () => {
  test('it ends the macro and starts nothing', () => {
    expect(playTimeline([defineMacro('A', tick)], 'A+0 A-10 A+250 A-260')).toMatchObject({
      fired: ['A@0'],
      stopped: ['A@250'],
      runTimes: [0, 100, 200],
      gaveBack: [],
    });
  });

  test('the press after the stop starts the macro again', () => {
    expect(playTimeline([defineMacro('A', tick)], 'A+0 A+250 A+500').fired).toEqual([
      'A@0',
      'A@500',
    ]);
  });

  test('it stops a macro whose repeat has not begun', () => {
    const keyMap = defineMacro('A', defineToast('first', { delayAfterMs: 1000 }), tick);
    expect(playTimeline([keyMap], 'A+0 A-10 A+500')).toMatchObject({
      stopped: ['A@500'],
      ran: ['first@0'],
    });
  });

  test('it also drops the actions after the repeat', () => {
    const keyMap = defineMacro('A', { ...tick, delayAfterMs: 1000 }, defineToast('last'));
    expect(playTimeline([keyMap], 'A+0 A+50').ran).toEqual(['tick@0']);
  });

  test('it is an ordinary trigger once the last repeat has ended', () => {
    const limited = defineToast('tick', { ...repeatAfterRelease(100, 2), delayAfterMs: 5000 });
    const { fired } = playTimeline(
      [defineMacro('A', limited, defineToast('last'))],
      'A+0 A-10 A+100',
    );
    expect(fired).toEqual(['A@0', 'A@100']);
  });

  test('it works whatever the constraints', () => {
    const keyMap = defineMap('long A', { actions: [tick], constraints: [IN_READER] });
    const timeline = ['A+0 A-600', setFactsAt(700, READER_CLOSED), 'A+1000'];
    expect(playTimeline([keyMap], timeline, { facts: READER_OPEN }).stopped).toEqual([
      'long A@1500',
    ]);
  });

  test('it does not fire outside its constraints if the repeat ends while it is entered', () => {
    const keyMap = defineMap('long A', {
      actions: [defineToast('tick', repeatAfterRelease(700, 2))],
      constraints: [IN_READER],
    });
    const timeline = [
      'A+0 A-600',
      setFactsAt(700, READER_CLOSED),
      'A+1000',
      setFactsAt(1100, READER_OPEN),
      'A-1600',
    ];
    expect(playTimeline([keyMap], timeline, { facts: READER_OPEN })).toMatchObject({
      fired: ['long A@500'],
      gaveBack: ['A@1500'],
    });
  });

  test('it does not wait for a rival', () => {
    const result = playTimeline(
      [defineMacro('A', tick), defineMap('long A')],
      'A+0 A-50 A+1000 A-2000',
    );
    expect(result).toMatchObject({ stopped: ['A@1000'], fired: ['A@50'] });
  });

  test('it beats an older attempt that the same press would complete', () => {
    const result = playTimeline(
      [defineMacro('A', tick), defineMap('B, A')],
      'A+0 A-50 B+500 B-550 A+600',
    );
    expect(result).toMatchObject({ stopped: ['A@600'], fired: ['A@0'], gaveBack: ['B@600'] });
  });

  test('it does not share its press with a map that would start', () => {
    const { fired } = playTimeline(
      [defineMacro('A', tick), defineMap('A', { id: 'other' })],
      'A+0 A+500',
    );
    expect(fired).toEqual(['A@0', 'other@0']);
  });

  test('it does not share its press with a shorter long press', () => {
    const keyMaps = [
      defineMap('long A', { id: 'slow', actions: [tick], trigger: { longPressMs: 1000 } }),
      defineMap('long A'),
    ];
    expect(playTimeline(keyMaps, 'A+0 A-1100 A+2000')).toMatchObject({
      fired: ['long A@500', 'slow@1000'],
      stopped: ['slow@3000'],
    });
  });

  test('one press stops every running macro on that trigger', () => {
    const keyMaps = ['first', 'second'].map((id) => defineMap('A', { id, actions: [tick] }));
    expect(playTimeline(keyMaps, 'A+0 A+500').stopped).toEqual(['first@500', 'second@500']);
  });
});

describe('rule 16: stop buttons share their presses with each other', () => {
  test.each([
    ['double A', 'A+0 A-10 A+20 A-30', 'A+2000 A-2050 A+2100 A-2150', 2100],
    ['long A', 'A+0 A-600', 'A+2000 A-3000', 2500],
    ['B, A', 'B+0 B-10 A+20 A-30', 'B+1900 B-1950 A+2000', 2000],
  ])('a short press of A and %s both stop', (notation, startInput, stopInput, stopMs) => {
    const keyMaps = [defineMacro('A', tick), defineMacro(notation, tick)];
    const result = playTimeline(keyMaps, [startInput, 'A+1000 A-1010', stopInput]);
    expect(new Set(result.stopped)).toEqual(new Set(['A@2000', `${notation}@${stopMs}`]));
    expect(result.pendingTimerCount).toBe(0);
  });

  test('a touch that stops repeating taps also stops another macro of that button', () => {
    const keyMaps = [
      defineMap('button:one', { id: 'taps', actions: [defineTap(repeatAfterRelease(100))] }),
      defineMap('button:one', { id: 'ticks', actions: [tick] }),
    ];
    expect(playTimeline(keyMaps, 'button:one+0 button:one+250').stopped).toEqual([
      'taps@250',
      'ticks@250',
    ]);
  });
});
