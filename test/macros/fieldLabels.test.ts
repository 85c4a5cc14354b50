import { getActionDefinition, getDefaultParams } from '../../services/actions/registry';
import { summarizeErrors } from '../../services/macros/actionForm';
import { getItemLabel } from '../../services/macros/fieldLabels';
import { TEST_CONTEXT } from '../support/builders';

test('items with one name are numbered from 1', () => {
  expect([0, 1].map((index) => getItemLabel(['Level'], index, 2))).toEqual(['Level 1', 'Level 2']);
});

test('alternating names are numbered separately', () => {
  expect([0, 1, 2].map((index) => getItemLabel(['Vibration', 'Pause'], index, 3))).toEqual([
    'Vibration 1',
    'Pause 1',
    'Vibration 2',
  ]);
});

test.each([
  ['TAP', {}, '“Point X” and “Point Y”'],
  ['SWIPE', { start: { x: 1, y: 1 }, end: { x: 1 } }, '“End Y”'],
  ['PINCH', { centre: { x: 5000, y: 1200 } }, '“Centre X”'],
  ['MULTI_TAP', {}, '“Point 1 X”'],
  ['MULTI_TAP', { points: [{ x: 1, y: 1 }, { x: 1 }] }, '“Point 2 Y”'],
  ['VIBRATE', { pattern: [NaN] }, '“Vibration”'],
  ['VIBRATE', { pattern: [200, NaN] }, '“Pause 1”'],
  ['CLICK_ELEMENT', {}, '“Item text”'],
  ['CLICK_ELEMENT', { selector: { text: 'OK', index: NaN } }, '“Matches to skip”'],
  [
    'SEND_INTENT',
    { action: 'a', extras: [{ key: 'n', type: 'INT', value: 'x' }] },
    '“Extra 1 value”',
  ],
  ['WAIT', { ms: NaN }, '“Duration”'],
])('the error summary of %s with %j names %s', (type, input, expectedLabels) => {
  const { fields, validate } = getActionDefinition(type);
  const params = { ...getDefaultParams(type), ...input };
  expect(summarizeErrors(fields, validate(params, TEST_CONTEXT), params)).toBe(
    `Check ${expectedLabels}.`,
  );
});
