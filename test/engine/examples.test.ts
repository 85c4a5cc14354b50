import {
  defineMacro,
  defineMap,
  defineMaps,
  defineTap,
  IN_READER,
  repeatWhileHeld,
} from './support/keyMaps';
import { playTimeline } from './support/timeline';

test.each([
  [['A'], 'A+0 A-900', ['A@0'], []],
  [['long A'], 'A+0 A-1000', ['long A@500'], []],
  [['long A'], 'A+0 A-80', [], ['A@80']],
  [['A', 'long A'], 'A+0 A-80', ['A@80'], []],
  [['double A'], 'A+0 A-80', [], ['A@381']],
  [['double A'], 'A+0 A-2000', [], ['A@500']],
  [['A', 'double A', 'A x3'], 'A+0 A-50 A+200 A-250', ['double A@551'], []],
  [['A & B'], 'B+0 A+150', ['A & B@150'], []],
  [['A & B'], 'A+0 A-90', [], ['A@90']],
  [['A', 'A & B'], 'A+0 A-900', ['A@201'], []],
  [['A', 'A, B'], 'A+0 A-50 B+400', ['A, B@400'], []],
  [['A, B'], 'A+0 A-50 A+200 A-250 B+400', ['A, B@400'], ['A@200']],
])('%j on %s fires %j and gives back %j', (notations, timeline, fired, gaveBack) => {
  expect(playTimeline(defineMaps(...notations), timeline)).toMatchObject({ fired, gaveBack });
});

test('a press given back while held stays down until its up', () => {
  const { sentKeys } = playTimeline(defineMaps('double A'), 'A+0 A-2000');
  expect([sentKeys[0], sentKeys.at(-1)]).toEqual(['A DOWN@500', 'A UP@2000']);
});

test('the second key of a sequence passes when pressed alone', () => {
  expect(playTimeline(defineMaps('A, B'), 'B+0 B-50').verdicts).toEqual([false, false]);
});

test('a key mapped only in another app passes', () => {
  const keyMap = defineMap('long A', { constraints: [IN_READER] });
  expect(playTimeline([keyMap], 'A+0 A-2000')).toMatchObject({
    verdicts: [false, false],
    fired: [],
    gaveBack: [],
  });
});

test('a tap every 100 ms held for 950 ms runs 10 times', () => {
  const { gestures } = playTimeline(
    [defineMacro('A', defineTap(repeatWhileHeld(100)))],
    'A+0 A-950',
  );
  expect(gestures.map(({ t }) => t)).toEqual([0, 100, 200, 300, 400, 500, 600, 700, 800, 900]);
});
