import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTheme } from 'styled-components/native';

import { useAppData } from '../../hooks/useAppData';
import { TabBar } from './TabBar';

export function TabNavigator() {
  const { colors } = useTheme();
  const isOnboardingDone = useAppData(({ settings }) => settings.onboardingDone);
  if (!isOnboardingDone) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
