import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Icon, Text, Touchable } from '../ui';

const TABS = [
  { routeName: 'index', label: 'Key maps', icon: 'keyboard' },
  { routeName: 'floating', label: 'Floating', icon: 'circle-dot' },
  { routeName: 'log', label: 'Test log', icon: 'activity' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedRouteName = state.routes[state.index]?.name;
  // A label beside its icon leaves more of a short window for the screen.
  const isCompact = useIsShortWindow();
  return (
    <Bar
      role="navigation"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <TabList role="tablist">
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Tab
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              $isCompact={isCompact}
            >
              <Indicator $isSelected={isSelected}>
                <Icon icon={icon} color={color} />
              </Indicator>
              <Text variant="captionStrong" color={color} isCentered maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Tab>
          );
        })}
      </TabList>
    </Bar>
  );
}

const Bar = styled(View)`
  align-items: center;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.sunken};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const TabList = styled(View)`
  flex-direction: row;
  width: 100%;
  max-width: ${({ theme }) => theme.size.maxContentWidth}px;
`;

const Tab = styled(Touchable)<{ $isCompact: boolean }>`
  flex: 1;
  flex-direction: ${({ $isCompact }) => ($isCompact ? 'row' : 'column')};
  align-items: center;
  justify-content: center;
  gap: ${({ $isCompact }) => ($isCompact ? 6 : 2)}px;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 8px 0px 6px;
`;

const Indicator = styled(View)<{ $isSelected: boolean }>`
  padding: 5px 18px;
  border-radius: 15px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentSoft' : 'surface']};
`;
