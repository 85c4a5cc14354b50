import { screen } from '@testing-library/react-native';

import { ActionsTab } from '../../components/actions/ActionsTab';
import { DraftProvider } from '../../contexts/DraftContext';
import { buildAction, buildKeyMap } from '../support/builders';
import { performAccessibilityAction } from './support/accessibilityActions';
import { renderScreen } from './support/renderScreen';

const getRows = () => screen.getAllByTestId('action-row');
const getLabels = () => getRows().map((row) => row.props.accessibilityLabel.split(',')[0]);

beforeEach(() => {
  const actions = ['BACK', 'HOME', 'COPY'].map((type) => buildAction(type));
  return renderScreen(
    <DraftProvider initialDraft={buildKeyMap({ actions })}>
      <ActionsTab />
    </DraftProvider>,
  );
});

test.each([
  ['Move up', ['Home', 'Back', 'Copy']],
  ['Move down', ['Back', 'Copy', 'Home']],
  ['Duplicate', ['Back', 'Home', 'Home', 'Copy']],
  ['Delete', ['Back', 'Copy']],
])('the screen-reader action %s on the middle row gives %j', (actionName, expectedLabels) => {
  performAccessibilityAction(getRows()[1], actionName);
  expect(getLabels()).toEqual(expectedLabels);
});

test('no row offers a move beyond the ends of the list', () => {
  const moveNames = getRows().map((row) =>
    row.props.accessibilityActions
      .map(({ name }) => name)
      .filter((name) => name.startsWith('Move')),
  );
  expect(moveNames).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
});
