import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ConstraintsTab } from '../../components/constraints/ConstraintsTab';
import { TriggerKeyList } from '../../components/trigger/TriggerKeyList';
import { DraftProvider } from '../../contexts/DraftContext';
import { buildKeyMap } from '../support/builders';
import { performAccessibilityAction } from './support/accessibilityActions';
import { renderScreen } from './support/renderScreen';

function renderWithDraft(element, keyMapOptions) {
  return renderScreen(
    <DraftProvider initialDraft={buildKeyMap(keyMapOptions)}>{element}</DraftProvider>,
  );
}

describe("a trigger key's screen-reader actions", () => {
  const getKeyRows = () => screen.getAllByRole('button', { name: /, Any input device$/ });
  const getKeyNames = () => getKeyRows().map((row) => row.props.accessibilityLabel.split(',')[0]);

  beforeEach(() =>
    renderWithDraft(<TriggerKeyList pressHistory={[]} />, { keys: ['A', 'B', 'C'] }),
  );

  test.each([
    ['Move up', ['B', 'A', 'C']],
    ['Move down', ['A', 'C', 'B']],
    ['Delete', ['A', 'C']],
  ])('%s on the middle key gives %j', (actionName, expectedNames) => {
    performAccessibilityAction(getKeyRows()[1], actionName);
    expect(getKeyNames()).toEqual(expectedNames);
  });

  test('announce the new position after a move', () => {
    performAccessibilityAction(getKeyRows()[1], 'Move up');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Moved B to position 1 of 3',
    );
  });

  test('offer no move beyond the ends of the list', () => {
    const actionNames = getKeyRows().map((row) =>
      row.props.accessibilityActions.map(({ name }) => name),
    );
    expect(actionNames).toEqual([
      ['Move down', 'Delete'],
      ['Move up', 'Move down', 'Delete'],
      ['Move up', 'Delete'],
    ]);
  });
});

test.each([
  ['Charging', { type: 'CHARGING' }],
  ['Orientation, Landscape', { type: 'ORIENTATION', orientation: 'LANDSCAPE' }],
])('the screen-reader action Delete removes the constraint "%s"', async (label, rule) => {
  await renderWithDraft(<ConstraintsTab />, { constraints: [rule] });
  performAccessibilityAction(screen.getByLabelText(label), 'Delete');
  expect(screen.getByText('Always runs')).toBeOnTheScreen();
});
