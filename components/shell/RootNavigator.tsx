import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTheme } from 'styled-components/native';

/** Mounted once fonts and data have loaded, so it also ends the splash screen. */
export function RootNavigator() {
  const { colors } = useTheme();

  useEffect(() => {
    hideSplashScreen();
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
