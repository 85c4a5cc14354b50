import { describeTrigger } from '../../services/triggers/describeTrigger';
import { buildButton } from '../support/builders';
import { parseTrigger } from '../support/triggerNotation';

const buttons = new Map([['play', buildButton('play', { label: 'Play' })]]);

test.each([
  ['VOLUME_DOWN', 'Volume down'],
  ['long VOLUME_DOWN', 'Volume down long press'],
  ['VOLUME_UP x3', 'Volume up 3 times'],
  ['BUTTON_L1 & BUTTON_A', 'Button L1 and Button A together'],
  ['CTRL_LEFT & long K', 'Left Ctrl and K held together'],
  [
    'swipe:LEFT, double button:play',
    'Fingerprint swipe left, then Floating button Play double press',
  ],
  ['button:deleted', 'Missing button'],
])('%s is described as "%s"', (notation, expected) => {
  expect(describeTrigger(parseTrigger(notation), buttons)).toBe(expected);
});
