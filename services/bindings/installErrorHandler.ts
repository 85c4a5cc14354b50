import { ToastAndroid } from 'react-native';

/**
 * Reports uncaught JavaScript errors as non-fatal. React Native ends the process for a fatal one,
 * and the accessibility service runs in that process.
 */
export function installErrorHandler(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    defaultHandler(error, false);
    if (isFatal) ToastAndroid.show('Something went wrong in Knurl', ToastAndroid.LONG);
  });
}
