import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { CanvasButton } from '../../components/layouts/CanvasButton';
import { LayoutListScreen } from '../../components/layouts/LayoutListScreen';
import { buildAppData, buildButton, buildLayout } from '../support/builders';
import { performAccessibilityAction } from './support/accessibilityActions';
import { focusWithDpad, pressDpadKey } from './support/dpad';
import { renderControl } from './support/renderControl';
import { renderScreen } from './support/renderScreen';

const button = buildButton('play');

function renderCanvasButton() {
  const onNudge = jest.fn();
  renderControl(
    <CanvasButton
      button={button}
      x={288}
      y={400}
      scale={0.5}
      isSelected
      onSelect={jest.fn()}
      onNudge={onNudge}
    />,
  );
  return onNudge;
}

test.each([
  ['Move left', { x: -1, y: 0 }],
  ['Move right', { x: 1, y: 0 }],
  ['Move up', { x: 0, y: -1 }],
  ['Move down', { x: 0, y: 1 }],
])('the %s action nudges a button on the canvas', (actionName, direction) => {
  const onNudge = renderCanvasButton();
  performAccessibilityAction(screen.getByRole('radio'), actionName);
  expect(onNudge).toHaveBeenCalledWith(button, direction);
});

describe('a button on the canvas that has the D-pad focus', () => {
  let onNudge;

  beforeEach(() => {
    onNudge = renderCanvasButton();
    focusWithDpad(screen.getByRole('radio'));
  });

  test('leaves the arrows to move the focus', () => {
    expect(pressDpadKey('RIGHT')).toBe(false);
  });

  test('is nudged by an arrow after a press', () => {
    fireEvent.press(screen.getByRole('radio'));
    pressDpadKey('UP');
    expect(onNudge).toHaveBeenCalledWith(button, { x: 0, y: -1 });
  });

  test('releases the arrows on the centre key', () => {
    fireEvent.press(screen.getByRole('radio'));
    pressDpadKey('CENTER');
    expect(pressDpadKey('RIGHT')).toBe(false);
  });
});

test("a layout's Delete action asks for confirmation", async () => {
  await renderScreen(<LayoutListScreen />, {
    data: buildAppData([], [buildLayout('layout', [button])]),
  });
  performAccessibilityAction(screen.getByRole('button', { name: /^Reading\. / }), 'Delete');
  expect(screen.getByText('Delete “Reading”?')).toBeOnTheScreen();
});

test('the Rename dialog is outside the list, whose rows Android may detach', async () => {
  await renderScreen(<LayoutListScreen />, {
    data: buildAppData([], [buildLayout('layout', [button])]),
  });
  performAccessibilityAction(screen.getByRole('button', { name: /^Reading\. / }), 'Rename');
  expect(screen.getByText('Rename layout')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(FlatList)).queryByText('Rename layout')).toBeNull();
});
