import { screen } from '@testing-library/react-native';

import { CanvasButton } from '../../components/layouts/CanvasButton';
import { LayoutListScreen } from '../../components/layouts/LayoutListScreen';
import { buildAppData, buildButton, buildLayout } from '../support/builders';
import { performAccessibilityAction } from './support/accessibilityActions';
import { renderControl } from './support/renderControl';
import { renderScreen } from './support/renderScreen';

const button = buildButton('play');

test.each([
  ['Move left', { x: -1, y: 0 }],
  ['Move right', { x: 1, y: 0 }],
  ['Move up', { x: 0, y: -1 }],
  ['Move down', { x: 0, y: 1 }],
])('the %s action nudges a button on the canvas', (actionName, direction) => {
  const onNudge = jest.fn();
  renderControl(
    <CanvasButton button={button} x={288} y={400} scale={0.5} isSelected onNudge={onNudge} />,
  );
  performAccessibilityAction(screen.getByRole('radio'), actionName);
  expect(onNudge).toHaveBeenCalledWith(button, direction);
});

test("a layout's Delete action asks for confirmation", async () => {
  await renderScreen(<LayoutListScreen />, {
    data: buildAppData([], [buildLayout('layout', [button])]),
  });
  performAccessibilityAction(screen.getByRole('button', { name: /^Reading\. / }), 'Delete');
  expect(screen.getByText('Delete “Reading”?')).toBeOnTheScreen();
});
