import { applyKeyEvent, MAX_KEY_READINGS } from '../../services/log/keyReadings';

const buildEvent = (edge, timeMs, deviceId = 'pad') => ({
  keyCode: 96,
  scanCode: 304,
  deviceId,
  deviceName: deviceId,
  edge,
  timeMs,
});
const getHoldTimes = (events) => events.reduce(applyKeyEvent, []).map(({ heldMs }) => heldMs);

test('each press gets its own hold time, newest first', () => {
  const events = [
    buildEvent('down', 0),
    buildEvent('up', 80),
    buildEvent('down', 200),
    buildEvent('up', 500),
  ];
  expect(getHoldTimes(events)).toEqual([300, 80]);
});

test('an up ends only the press of its own device', () => {
  const events = [buildEvent('down', 0), buildEvent('down', 10, 'other'), buildEvent('up', 50)];
  expect(getHoldTimes(events)).toEqual([undefined, 50]);
});

test('an up with no down is ignored', () => {
  expect(getHoldTimes([buildEvent('up', 50)])).toEqual([]);
});

test('the readings are bounded', () => {
  expect(getHoldTimes(Array(50).fill(buildEvent('down', 0)))).toHaveLength(MAX_KEY_READINGS);
});
