import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's Back calls `onBack` and does not navigate. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
