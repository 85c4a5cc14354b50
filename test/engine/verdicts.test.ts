import { defineMap, defineMaps, IN_READER, READER_CLOSED, READER_OPEN } from './support/keyMaps';
import { pauseAt, playTimeline, setFactsAt, setKeyMapsAt } from './support/timeline';

describe('rule 1: consume or pass', () => {
  test.each([
    ['a down that starts a trigger is consumed', ['A'], 'A+0', [true]],
    ['a down that continues a trigger is consumed', ['A?, B'], 'A+0 B+50', [false, true]],
    ['an unmapped key passes', ['A'], 'B+0', [false]],
    ['a key without consumeEvent passes', ['A?'], 'A+0', [false]],
    ['a key from another device passes', ['A@pad'], 'A+0', [false]],
    ['one consuming trigger is enough', ['A?', 'long A'], 'A+0', [true]],
    [
      'a down that would be given back at once passes',
      ['A, B?', 'long B'],
      'A+0 B+50',
      [true, false],
    ],
  ])('%s', (_, notations, timeline, expected) => {
    expect(playTimeline(defineMaps(...notations), timeline).verdicts).toEqual(expected);
  });

  test('a key without consumeEvent still fires', () => {
    expect(playTimeline(defineMaps('long A?'), 'A+0 A-600').fired).toEqual(['long A?@500']);
  });

  test('the key of a disabled map passes', () => {
    expect(playTimeline([defineMap('A', { enabled: false })], 'A+0').verdicts).toEqual([false]);
  });

  test('the key of a map with a missing button passes', () => {
    expect(playTimeline(defineMaps('A & button:deleted'), 'A+0').verdicts).toEqual([false]);
  });

  test('every key passes during a pause', () => {
    expect(playTimeline(defineMaps('A'), [pauseAt(0), 'A+10']).verdicts).toEqual([false]);
  });
});

describe('rule 2: a press keeps its verdict', () => {
  const readerMap = defineMap('A', { constraints: [IN_READER] });

  test('auto-repeats are consumed and match nothing', () => {
    const result = playTimeline(defineMaps('A'), 'A+0 A~400 A~450 A-500');
    expect(result).toMatchObject({ verdicts: [true, true, true, true], fired: ['A@0'] });
  });

  test('the up is consumed after the map is deleted', () => {
    const timeline = ['A+0', setKeyMapsAt(10, []), 'A~15 A-20'];
    expect(playTimeline(defineMaps('A'), timeline).verdicts).toEqual([true, true, true]);
  });

  test('the up is consumed after the constraint stops holding', () => {
    const timeline = ['A+0', setFactsAt(10, READER_CLOSED), 'A-20'];
    expect(playTimeline([readerMap], timeline, { facts: READER_OPEN }).verdicts).toEqual([
      true,
      true,
    ]);
  });

  test('the up passes after the map becomes live', () => {
    const timeline = ['A+0', setFactsAt(10, READER_OPEN), 'A~15 A-20'];
    expect(playTimeline([readerMap], timeline).verdicts).toEqual([false, false, false]);
  });

  test('an up with no known down passes', () => {
    expect(playTimeline(defineMaps('A'), 'A+0 A-10 A-20').verdicts).toEqual([true, true, false]);
  });

  test('a fresh down ends the earlier press as an up would', () => {
    const result = playTimeline(defineMaps('long A'), 'A+0 A+300 A-900');
    expect(result).toMatchObject({ sentKeys: ['A PRESS@300'], fired: ['long A@800'] });
  });

  test('the same key on two devices is two presses', () => {
    const result = playTimeline(defineMaps('long F1'), 'F1@left+0 F1@right+100 F1@right-200');
    expect(result).toMatchObject({ gaveBack: ['F1@200'], fired: ['long F1@500'] });
  });
});

describe('key identity', () => {
  test('keys with key code 0 differ by scan code', () => {
    expect(playTimeline(defineMaps('scan:250'), 'scan:251+0 scan:250+10').fired).toEqual([
      'scan:250@10',
    ]);
  });

  test('a scan code beyond the lookup table matches', () => {
    expect(playTimeline(defineMaps('scan:70000'), 'scan:70000+0').fired).toEqual(['scan:70000@0']);
  });

  test('the scan code is ignored where there is a key code', () => {
    const pressA = (simulation) => simulation.sendKey({ keyCode: 29, scanCode: 30 }, 'down');
    expect(playTimeline(defineMaps('A'), [[0, pressA]]).fired).toEqual(['A@0']);
  });

  test('a key with a device matches only that device', () => {
    expect(playTimeline(defineMaps('A@pad'), 'A+0 A@pad+10').fired).toEqual(['A@pad@10']);
  });
});
