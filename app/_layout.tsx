import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootNavigator } from '../components/shell/RootNavigator';
import { ToastHost } from '../components/ui';
import { AppStateProvider } from '../contexts/AppStateContext';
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
          <AppStateProvider>{areFontsReady && <RootNavigator />}</AppStateProvider>
          <ToastHost />
        </ToastProvider>
      </SystemThemeProvider>
    </GestureHandlerRootView>
  );
}
