import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useAppData } from '../../hooks/useAppData';
import { TabBar } from './TabBar';

/** An inactive tab keeps its state, but takes no keyboard focus. */
function TabScene({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return <View style={{ flex: 1, display: isFocused ? 'flex' : 'none' }}>{children}</View>;
}

export function TabNavigator() {
  const { colors } = useTheme();
  const isOnboardingDone = useAppData(({ settings }) => settings.onboardingDone);
  if (!isOnboardingDone) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
