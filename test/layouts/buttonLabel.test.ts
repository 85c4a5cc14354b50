import { getLabelColor, getLabelSizeDp } from '../../services/layouts/buttonLabel';

// #757575 is the lightest grey on which white has a higher WCAG contrast than black.
test.each([
  ['#000000', '#FFFFFF'],
  ['#757575', '#FFFFFF'],
  ['#767676', '#000000'],
  ['#0000FF', '#FFFFFF'],
  ['#FFFF00', '#000000'],
])('the label on %s is %s', (color, expected) => {
  expect(getLabelColor(color)).toBe(expected);
});

test('a longer label gets a smaller font', () => {
  const getSize = (label) => getLabelSizeDp({ label, sizeDp: 56 });
  expect(getSize('Collect every reward')).toBeLessThan(getSize('Up'));
});
