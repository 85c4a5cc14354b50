import { Text, type TextProps } from 'react-native';
import { styled } from 'styled-components/native';

import CODE_POINTS from '../../assets/icons/codePoints.json';
import type { ColorName } from '../../contexts/theme';

/** `npm run build:icons -- NAME` adds a Lucide icon. */
export type IconName = keyof typeof CODE_POINTS;

type IconProps = Pick<TextProps, 'style'> & { icon: IconName; color?: ColorName; size?: number };

/**
 * Decorative: the control or text beside it carries the label. A glyph is one native view, where
 * an SVG icon needs a bitmap and a view for each stroke.
 */
export function Icon({ icon, color = 'ink', size = 20, style }: IconProps) {
  return (
    <Glyph aria-hidden allowFontScaling={false} style={style} $color={color} $size={size}>
      {String.fromCodePoint(CODE_POINTS[icon])}
    </Glyph>
  );
}

const Glyph = styled(Text)<{ $color: ColorName; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  flex-shrink: 0;
  color: ${({ theme, $color }) => theme.colors[$color]};
  font-family: ${({ theme }) => theme.fonts.icon};
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $size }) => $size}px;
  text-align: center;
`;
