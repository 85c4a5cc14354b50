import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../../contexts/theme';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'ink', size = 20 }: IconProps) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={theme.colors[color]} size={size} />
    </View>
  );
});
