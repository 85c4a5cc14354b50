import { defineMap, defineMaps, IN_READER, READER_CLOSED, READER_OPEN } from './support/keyMaps';
import { playTimeline, setFactsAt } from './support/timeline';

test.each([
  [READER_OPEN, true],
  [READER_CLOSED, false],
])('with %j, a headset map for one app makes needsMediaButtons %s', (facts, expected) => {
  const keyMap = defineMap('HEADSETHOOK', { constraints: [IN_READER] });
  expect(
    playTimeline([keyMap], [setFactsAt(0, facts)], { facts: READER_OPEN }).status.needsMediaButtons,
  ).toBe(expected);
});

test.each([
  [false, true],
  [true, false],
])('with isScreenOn %s, a volume map makes needsScreenOffVolume %s', (isScreenOn, expected) => {
  const { status } = playTimeline(defineMaps('long VOLUME_UP'), [setFactsAt(0, { isScreenOn })], {
    facts: { isScreenOn: false },
  });
  expect(status.needsScreenOffVolume).toBe(expected);
});
