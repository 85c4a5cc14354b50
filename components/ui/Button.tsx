import { styled } from 'styled-components/native';

import type { ColorName } from '../../contexts/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'filled' | 'soft' | 'text' | 'danger';

const VARIANTS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: 'onAccent', background: 'accent' },
  soft: { foreground: 'accent', background: 'accentSoft' },
  text: { foreground: 'accent' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers where that alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  onPress(): void;
};

export function Button({
  label,
  accessibilityLabel,
  variant = 'filled',
  icon,
  isDisabled,
  maxFontSizeMultiplier,
  onPress,
}: ButtonProps) {
  const { foreground, background } = VARIANTS[variant];
  return (
    <Container
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      $background={background}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{ $background?: ColorName }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.small}px;
  min-width: ${({ theme }) => theme.size.touchTarget}px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 8px ${({ $background }) => ($background ? 20 : 12)}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
`;
