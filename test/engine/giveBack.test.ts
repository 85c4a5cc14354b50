import { defineMaps } from './support/keyMaps';
import { playTimeline } from './support/timeline';

describe('rule 13: giving a press back', () => {
  test('a released key is sent as one press', () => {
    expect(playTimeline(defineMaps('long A', 'A & B'), 'A+0 A-80').sentKeys).toEqual([
      'A PRESS@80',
    ]);
  });

  test('a held volume key keeps stepping until its up', () => {
    const { sentKeys } = playTimeline(defineMaps('double VOLUME_UP'), 'VOLUME_UP+0 VOLUME_UP-620');
    expect(sentKeys).toEqual([
      'VOLUME_UP DOWN@500',
      'VOLUME_UP REPEAT@550',
      'VOLUME_UP REPEAT@600',
      'VOLUME_UP UP@620',
    ]);
  });

  test('a held key does not repeat sooner than it would have unmapped', () => {
    expect(playTimeline(defineMaps('A & B'), 'A+0 A-420').sentKeys).toEqual([
      'A DOWN@201',
      'A REPEAT@400',
      'A UP@420',
    ]);
  });

  test('a held key does not repeat after another key went down', () => {
    expect(playTimeline(defineMaps('long A'), 'A+0 X+100 A-900').sentKeys).toEqual([
      'A DOWN@100',
      'A UP@900',
    ]);
  });

  test('a press that passed is not given back', () => {
    expect(playTimeline(defineMaps('long A?'), 'A+0 A-80').gaveBack).toEqual([]);
  });

  test('a press is given back if the trigger that fires does not consume it', () => {
    expect(playTimeline(defineMaps('A?', 'long A'), 'A+0 A-80')).toMatchObject({
      fired: ['A?@80'],
      gaveBack: ['A@80'],
    });
  });

  test('a press does not wait for a trigger that would not consume it', () => {
    const result = playTimeline(defineMaps('long A', 'double A?'), 'A+0 A-80 A+200');
    expect(result).toMatchObject({ gaveBack: ['A@80'], fired: ['double A?@200'] });
  });

  test('a press given back because of a new down precedes its verdict', () => {
    const { events } = playTimeline(defineMaps('double A'), 'A+0 A-50 X+100');
    const order = events.filter(({ t, event }) => t === 100 && ['call', 'verdict'].includes(event));
    expect(order.map(({ event }) => event)).toEqual(['call', 'verdict']);
  });

  test('a press keeps the modifiers that were held at its down', () => {
    const { calls } = playTimeline(defineMaps('double F5'), 'CTRL_LEFT+0 F5+10 F5-20 CTRL_LEFT-30');
    const META_CTRL_ON = 0x1000;
    const META_CTRL_LEFT_ON = 0x2000;
    expect(calls).toMatchObject([{ metaState: META_CTRL_ON | META_CTRL_LEFT_ON }]);
  });

  test.each([
    ['double button:one', 'button:one+0 button:one-50'],
    ['double swipe:UP', 'swipe:UP+0'],
  ])('%s has nothing to give back', (notation, timeline) => {
    expect(playTimeline(defineMaps(notation), timeline)).toMatchObject({ gaveBack: [], calls: [] });
  });

  test('a key that the phone cannot imitate is reported once', () => {
    const result = playTimeline(defineMaps('double A'), 'A+0 A-2000', {
      failCall: () => 'No keyboard.',
    });
    expect(result.selectEvents('giveBackFailed')).toMatchObject([
      { t: 500, keyCode: 29, reason: 'No keyboard.' },
    ]);
  });
});
