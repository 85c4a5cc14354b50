import { ToastAndroid } from 'react-native';

import { installErrorHandler } from '../../services/bindings/installErrorHandler';

jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { show: jest.fn() },
}));

const originalHandler = ErrorUtils.getGlobalHandler();
const error = new Error('Thrown by an event handler');
let defaultHandler;

beforeEach(() => {
  defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  installErrorHandler();
});

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  jest.clearAllMocks();
});

test('a fatal error reaches React Native as a non-fatal one', () => {
  ErrorUtils.reportFatalError(error);
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

test('a fatal error shows a toast', () => {
  ErrorUtils.reportFatalError(error);
  expect(ToastAndroid.show).toHaveBeenCalledTimes(1);
});
