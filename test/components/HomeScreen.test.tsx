import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { HomeScreen } from '../../components/home/HomeScreen';
import { buildAppData, buildKeyMap } from '../support/builders';
import { performAccessibilityAction } from './support/accessibilityActions';
import { renderScreen } from './support/renderScreen';

const queryRow = (title) => screen.queryByRole('button', { name: new RegExp(`^${title}\\. `) });

beforeEach(() =>
  renderScreen(<HomeScreen />, { data: buildAppData([buildKeyMap({ name: 'Torch' })]) }),
);

test('the Delete action removes a key map', () => {
  performAccessibilityAction(queryRow('Torch'), 'Delete');
  expect(screen.getByText('No key maps yet')).toBeOnTheScreen();
});

test('a deletion is announced with its Undo', () => {
  performAccessibilityAction(queryRow('Torch'), 'Delete');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Deleted 1 key map. Undo available',
  );
});

test('the Duplicate action adds a copy', () => {
  performAccessibilityAction(queryRow('Torch'), 'Duplicate');
  expect(queryRow('Torch copy')).toBeOnTheScreen();
});
