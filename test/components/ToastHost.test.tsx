import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import { Button } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { renderScreen } from './support/renderScreen';

function ToastButton() {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast({ title: 'Deleted 1 key map' })} />;
}

const showToast = () => fireEvent.press(screen.getByRole('button', { name: 'Show' }));
const emitKeyboardEvent = (eventName) => act(() => DeviceEventEmitter.emit(eventName, {}));

beforeEach(async () => {
  await renderScreen(<ToastButton />);
  AccessibilityInfo.announceForAccessibility.mockClear();
});

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('a toast with the same text as the visible one is announced again', () => {
  showToast();
  showToast();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Deleted 1 key map'],
    ['Deleted 1 key map'],
  ]);
});

test('a toast moves below the title row while the keyboard is open', () => {
  showToast();
  emitKeyboardEvent('keyboardDidShow');
  const toast = screen.root.find((node) => node.type === 'View' && node.props.role === 'status');
  expect(toast).toHaveStyle({ top: 64 });
});
