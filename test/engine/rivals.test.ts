import {
  defineAction,
  defineMap,
  defineMaps,
  IN_READER,
  READER_CLOSED,
  READER_OPEN,
} from './support/keyMaps';
import { playTimeline, setFactsAt } from './support/timeline';

describe('rule 9: rivals', () => {
  test.each([
    [
      'a short press never fires once the long press has',
      ['A', 'long A'],
      'A+0 A-900',
      ['long A@500'],
    ],
    ['a short press waits for the double-press window', ['A', 'double A'], 'A+0 A-80', ['A@381']],
    [
      'a short press fires when another key ends its rival',
      ['A', 'double A'],
      'A+0 A-80 X+100',
      ['A@100'],
    ],
    [
      'a short press waits for the last of its rivals',
      ['A', 'double A', 'A, B'],
      'A+0 A-80',
      ['A@1080'],
    ],
    [
      'a long press beats a double press that ends at the same time',
      ['A', 'double A', 'long A'],
      'A+0',
      ['long A@500'],
    ],
    [
      'a sequence with a Short step is no rival of a long press',
      ['long A', 'A, B'],
      'A+0 B+700',
      ['long A@500'],
    ],
    [
      'a sequence with a Long step is a rival of a long press',
      ['long A', 'long A, B'],
      'A+0 A-700',
      ['long A@1700'],
    ],
    ['a parallel waits for a larger one', ['A & B', 'A & B & C'], 'A+0 B+50', ['A & B@201']],
    [
      'a parallel does not wait for one that cannot use all its keys',
      ['F1 & F2', 'F1 & F3'],
      'F1+0 F2+50',
      ['F1 & F2@50'],
    ],
    [
      'a short parallel waits for the long one',
      ['A & B', 'long A & B'],
      'A+0 B+50 B-300',
      ['A & B@300'],
    ],
    ['an older attempt is a rival', ['B', 'A, B, C'], 'A+0 A-50 B+100 B-150', ['B@1150']],
    ['a newer attempt is no rival', ['A, B', 'B, C'], 'A+0 B+100 C+200', ['A, B@100']],
    [
      'an attempt on other keys delays nothing',
      ['long F1', 'F2'],
      'F1+0 F2+100',
      ['F2@100', 'long F1@500'],
    ],
    ['a trigger for another device is no rival', ['A', 'long A@pad'], 'A+0', ['A@0']],
  ])('%s', (_, notations, timeline, expected) => {
    expect(playTimeline(defineMaps(...notations), timeline).fired).toEqual(expected);
  });

  test('a map that is not live is no rival', () => {
    const keyMaps = [defineMap('A'), defineMap('double A', { constraints: [IN_READER] })];
    expect(playTimeline(keyMaps, 'A+0').fired).toEqual(['A@0']);
  });
});

describe('rule 10: a press serves one trigger', () => {
  test('equal triggers all fire, in list order', () => {
    const keyMaps = [defineMap('A', { id: 'second' }), defineMap('A', { id: 'first' })];
    expect(playTimeline(keyMaps, 'A+0').fired).toEqual(['second@0', 'first@0']);
  });

  test('different triggers that match the same presses all fire', () => {
    expect(playTimeline(defineMaps('A, B', 'A & B'), 'A+0 B+50').fired).toEqual([
      'A, B@50',
      'A & B@50',
    ]);
  });

  test('one held modifier does not count as two', () => {
    const keyMaps = defineMaps('CTRL_LEFT & CTRL_LEFT@pad & A', 'CTRL_LEFT & A');
    expect(playTimeline(keyMaps, 'CTRL_LEFT@pad+0 A+20').fired).toEqual(['CTRL_LEFT & A@20']);
  });

  test('only the triggers that name the most modifiers fire', () => {
    const keyMaps = defineMaps('F5', 'CTRL_LEFT & F5', 'CTRL_LEFT & ALT_LEFT & F5');
    expect(playTimeline(keyMaps, 'CTRL_LEFT+0 ALT_LEFT+10 F5+20').fired).toEqual([
      'CTRL_LEFT & ALT_LEFT & F5@20',
    ]);
  });

  test.each([
    ['A+0 A-1500', ['quick@500', 'slow@1500']],
    ['A+0 A-1499', ['quick@500']],
  ])('long triggers with different delays on %s fire %j', (timeline, fired) => {
    const keyMaps = [
      defineMap('long A', { id: 'slow', trigger: { longPressMs: 1500 } }),
      defineMap('long A', { id: 'quick' }),
    ];
    expect(playTimeline(keyMaps, timeline)).toMatchObject({ fired, gaveBack: [] });
  });
});

describe('rule 11: settling the presses of an ended attempt', () => {
  test('the complete trigger with the most presses fires', () => {
    const { fired } = playTimeline(defineMaps('A', 'A, B', 'A, B, C, D'), 'A+0 B+100 X+200');
    expect(fired).toEqual(['A, B@200']);
  });

  test('the remaining presses are matched again', () => {
    const { fired } = playTimeline(
      defineMaps('A', 'double A', 'A x4'),
      'A+0 A-10 A+20 A-30 A+40 A-50',
    );
    expect(fired).toEqual(['double A@351', 'A@351']);
  });

  test('the remaining presses keep their original times', () => {
    const keyMaps = [defineMap('A, B, B, C'), defineMap('double B')];
    const result = playTimeline(keyMaps, 'A+0 A-10 B+20 B-30 B+500 B-510');
    expect(result).toMatchObject({ fired: [], gaveBack: ['A@1510', 'B@1510', 'B@1510'] });
  });

  test('presses are settled oldest first', () => {
    const { events } = playTimeline(defineMaps('B', 'A, B, C, D'), 'A+0 B+10 C+20 X+30');
    const settled = events.filter(({ event }) => ['gaveBack', 'fired'].includes(event));
    expect(settled).toMatchObject([{ keyCode: 29 }, { keyMap: 'B' }, { keyCode: 31 }]);
  });
});

describe('rule 12: constraints are checked twice', () => {
  const longInReader = defineMap('long A', { constraints: [IN_READER] });
  const options = { facts: READER_OPEN };

  test('a map that fails the first check does not fire', () => {
    expect(playTimeline([longInReader], ['A+0', setFactsAt(100, READER_OPEN)]).fired).toEqual([]);
  });

  test('the press of a map that fails the second check is given back', () => {
    const result = playTimeline(
      [longInReader],
      ['A+0', setFactsAt(100, READER_CLOSED), 'A-900'],
      options,
    );
    expect(result).toMatchObject({ fired: [], gaveBack: ['A@500'] });
  });

  test('a shorter trigger fires when its rival fails the second check', () => {
    const { fired } = playTimeline(
      [longInReader, defineMap('A')],
      ['A+0', setFactsAt(100, READER_CLOSED)],
      options,
    );
    expect(fired).toEqual(['A@500']);
  });

  test('a change between the checks ends nothing', () => {
    const timeline = ['A+0', setFactsAt(100, READER_CLOSED), setFactsAt(400, READER_OPEN)];
    expect(playTimeline([longInReader], timeline, options).fired).toEqual(['long A@500']);
  });

  test("one map's action does not change the check of a map that fires with it", () => {
    const toggleLayer = defineAction('LAYER', { layer: 'Media', mode: 'TOGGLE' });
    const constraints = [{ type: 'LAYER_ACTIVE', layer: 'Media' }];
    const keyMaps = [
      defineMap('B', { actions: [toggleLayer] }),
      defineMap('A', { id: 'first', constraints, actions: [toggleLayer] }),
      defineMap('A', { id: 'second', constraints }),
    ];
    expect(playTimeline(keyMaps, 'B+0 A+10').fired).toEqual(['B@0', 'first@10', 'second@10']);
  });
});
