import { getKeyCodeByName } from '../../services/keys/catalogue';
import { appendKeys } from '../../services/triggers/editTrigger';
import {
  EMPTY_RECORDING,
  getRecordedKeyIdentity,
  interpretRecording,
  recordKeyEdge,
} from '../../services/triggers/recording';
import { formatTrigger, parseTrigger } from '../support/triggerNotation';

/** Records edges such as "A+ B@pad+ A-", appended to the trigger `existing`. */
function recordEdges(edges, existing = '') {
  const events = edges.split(' ').map((token) => {
    const [name, deviceId = 'keyboard'] = token.slice(0, -1).split('@');
    const edge = token.endsWith('+') ? 'down' : 'up';
    return {
      keyCode: getKeyCodeByName(name),
      scanCode: 30,
      deviceId,
      deviceName: deviceId,
      edge,
      timeMs: 0,
    };
  });
  const recording = events.reduce(recordKeyEdge, EMPTY_RECORDING);
  return formatTrigger(appendKeys(parseTrigger(existing), interpretRecording(recording)));
}

test.each([
  ['one press gives a Short key on any device', 'A+ A-', 'A'],
  ['keys held together give Parallel', 'A+ B+ A- B-', 'A & B'],
  ['keys in turn give Sequence', 'A+ A- B+ B-', 'A, B'],
  ['one key pressed several times gives a count', 'A+ A- A+ A- A+ A-', 'A x3'],
  ['a repeated key stays in order in a sequence', 'A+ A- A+ A- B+ B-', 'A, A, B'],
  ['a combination tried twice is recorded once', 'A+ B+ A- B- B+ A+ A- B-', 'A & B'],
  ['keys that overlap but are never all held give Sequence', 'A+ B+ A- C+ B- C-', 'A, B, C'],
  ['auto-repeats add nothing', 'A+ A+ A+ A-', 'A'],
  ['the release of the key that pressed Record adds nothing', 'ENTER- A+ A-', 'A'],
  ['one key held on two devices names the devices', 'A@left+ A@right+', 'A@left & A@right'],
])('%s', (_title, edges, expected) => {
  expect(recordEdges(edges)).toBe(expected);
});

test.each([
  ['a recorded key follows the existing key', 'long A', 'B+ B-', 'long A, B'],
  ['a recorded key joins an existing parallel trigger', 'A & B', 'C+ C-', 'A & B & C'],
  ['a key recorded after a modifier is held with it', 'CTRL_LEFT', 'K+ K-', 'CTRL_LEFT & K'],
  ['an existing count becomes steps when another key follows', 'A x2', 'B+ B-', 'A, A, B'],
  ['more presses of the existing key raise its count', 'A x2', 'A+ A-', 'A x3'],
  ['an existing double press survives keys held together', 'double A', 'B+ C+', 'double A, B, C'],
  ['a key that a parallel trigger already has makes it a sequence', 'A & B', 'A+ A-', 'A, B, A'],
  [
    'an eleventh key is dropped',
    'A, B, C, D, E, F, G, H, I',
    'J+ J- K+ K-',
    'A, B, C, D, E, F, G, H, I, J',
  ],
  ['the count stops at 10', 'A x10', 'A+ A-', 'A x10'],
])('%s', (_title, existing, edges, expected) => {
  expect(recordEdges(edges, existing)).toBe(expected);
});

test.each([
  [
    { keyCode: 25, scanCode: 114 },
    { source: 'KEY', keyCode: 25 },
  ],
  [
    { keyCode: 0, scanCode: 250 },
    { source: 'KEY', keyCode: 0, scanCode: 250 },
  ],
  [
    { keyCode: 0, scanCode: 0, fingerprintGesture: 'UP' },
    { source: 'FINGERPRINT', fingerprintGesture: 'UP' },
  ],
])('the event %j is stored as %j', (event, expected) => {
  expect(getRecordedKeyIdentity(event)).toEqual(expected);
});
