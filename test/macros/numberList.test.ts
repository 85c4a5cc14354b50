import { getItemLabel } from '../../services/macros/numberList';

test('items with one name are numbered from 1', () => {
  expect([0, 1].map((index) => getItemLabel(['Level'], index))).toEqual(['Level 1', 'Level 2']);
});

test('alternating names are numbered separately', () => {
  expect([0, 1, 2].map((index) => getItemLabel(['Vibration', 'Pause'], index))).toEqual([
    'Vibration 1',
    'Pause 1',
    'Vibration 2',
  ]);
});
