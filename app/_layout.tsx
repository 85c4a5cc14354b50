import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DisclosureSheet } from '../components/access/DisclosureSheet';
import { RootNavigator } from '../components/shell/RootNavigator';
import { StorageToasts } from '../components/storage/StorageToasts';
import { ToastHost } from '../components/ui';
import { AppStateProvider } from '../contexts/AppStateContext';
import { DisclosureProvider } from '../contexts/DisclosureContext';
import { LogProvider } from '../contexts/LogContext';
import { SystemThemeProvider } from '../contexts/ThemeContext';
import { ToastProvider } from '../contexts/ToastContext';
import { useAppFonts } from '../hooks/useAppFonts';

export { ErrorScreen as ErrorBoundary } from '../components/shell/ErrorScreen';

void preventAutoHideAsync();

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  return (
    <GestureHandlerRootView>
      <SystemThemeProvider>
        <ToastProvider>
          <AppStateProvider>
            <DisclosureProvider>
              <LogProvider>{areFontsReady && <RootNavigator />}</LogProvider>
              <DisclosureSheet />
              <StorageToasts />
            </DisclosureProvider>
          </AppStateProvider>
          <ToastHost />
        </ToastProvider>
      </SystemThemeProvider>
    </GestureHandlerRootView>
  );
}
