import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTheme } from 'styled-components/native';

/** The router would evaluate these modules during the tap that first opens the editor. */
function preloadEditorModules(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('../editor/KeyMapEditorScreen');
}

/** Mounted once fonts and data have loaded, so it also ends the splash screen. */
export function RootNavigator() {
  const { colors } = useTheme();

  useEffect(() => {
    hideSplashScreen();
    const callbackId = requestIdleCallback(preloadEditorModules);
    return () => cancelIdleCallback(callbackId);
  }, []);

  return (
    <>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
    </>
  );
}
