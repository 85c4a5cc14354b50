import { styled } from 'styled-components/native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

type ToolButtonProps = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  tone?: Tone;
  /** Makes the button a toggle. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

/** An icon tile above its label, for toolbars. */
export function ToolButton({
  icon,
  label,
  accessibilityLabel,
  tone,
  isChecked,
  isDisabled,
  onPress,
}: ToolButtonProps) {
  return (
    <Container
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <IconTile icon={icon} tone={isChecked ? 'filled' : tone} size={44} />
      <Text variant="caption" color="muted" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  align-items: center;
  gap: 2px;
  min-width: 64px;
  padding: ${({ theme }) => theme.space.tiny}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;
