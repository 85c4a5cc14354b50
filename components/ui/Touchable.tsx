import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';

type TouchableProps = Omit<PressableProps, 'style' | 'role'> & {
  role: Role;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of every control. Android's ripple draws the pressed and focused states with no render. */
export function Touchable({ style, disabled = false, ...props }: TouchableProps) {
  const theme = useTheme();
  return (
    <Pressable
      android_ripple={{ color: theme.colors.ripple, foreground: true }}
      // Android enables a disabled view again only for false, and not for undefined.
      disabled={disabled}
      style={[styles.base, style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden', outlineOffset: -2 },
  disabled: { opacity: 0.4 },
});
