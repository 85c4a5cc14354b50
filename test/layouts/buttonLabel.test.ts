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

const getSize = (label) => getLabelSizeDp({ label, sizeDp: 100 });

test.each(['', 'A', '🎮'])('the label %j gets the largest font, 40%% of the button', (label) => {
  expect(getSize(label)).toBe(40);
});

test('a short word shrinks to one line although two would allow a larger font', () => {
  expect(getSize('Rewards')).toBeLessThan(getSize('Rew ards'));
});

test('wide letters get a smaller font than narrow ones', () => {
  expect(getSize('WWWW')).toBeLessThan(getSize('nnnn'));
});
