import { memo, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { styled } from 'styled-components/native';

import type { ColorName } from '../../contexts/theme';

const VARIANTS = {
  title: { font: 'extraBold', size: 28, lineHeight: 34 },
  heading: { font: 'extraBold', size: 19, lineHeight: 25 },
  label: { font: 'semiBold', size: 16, lineHeight: 21 },
  body: { font: 'regular', size: 15, lineHeight: 21 },
  control: { font: 'semiBold', size: 14, lineHeight: 19 },
  caption: { font: 'regular', size: 13, lineHeight: 18 },
  captionStrong: { font: 'semiBold', size: 13, lineHeight: 18 },
  mono: { font: 'mono', size: 13, lineHeight: 18 },
  monoLarge: { font: 'mono', size: 19, lineHeight: 25 },
} as const;

type Variant = keyof typeof VARIANTS;
type TextProps = NativeTextProps & {
  variant?: Variant;
  color?: ColorName;
  isCentered?: boolean;
  /** Takes the remaining width of a row. */
  isFilling?: boolean;
  ref?: Ref<NativeText>;
};

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  isCentered,
  isFilling,
  ...props
}: TextProps) {
  return (
    <StyledText
      $variant={variant}
      $color={color}
      $isCentered={isCentered}
      $isFilling={isFilling}
      {...props}
    />
  );
});

const StyledText = styled(NativeText)<{
  $variant: Variant;
  $color: ColorName;
  $isCentered?: boolean;
  $isFilling?: boolean;
}>`
  flex-shrink: 1;
  color: ${({ theme, $color }) => theme.colors[$color]};
  font-family: ${({ theme, $variant }) => theme.fonts[VARIANTS[$variant].font]};
  font-size: ${({ $variant }) => VARIANTS[$variant].size}px;
  line-height: ${({ $variant }) => VARIANTS[$variant].lineHeight}px;
  ${({ $isCentered }) => $isCentered && 'text-align: center;'}
  ${({ $isFilling }) => $isFilling && 'flex: 1;'}
`;
