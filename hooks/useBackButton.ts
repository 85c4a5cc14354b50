import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's Back calls `onBack` and does not navigate. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
