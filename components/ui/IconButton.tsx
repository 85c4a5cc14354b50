import { styled } from 'styled-components/native';

import type { ColorName } from '../../contexts/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  onPress(): void;
};

export function IconButton({
  icon,
  label,
  color,
  iconSize = 22,
  isDisabled,
  onPress,
}: IconButtonProps) {
  return (
    <Container role="button" aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <Icon icon={icon} color={color} size={iconSize} />
    </Container>
  );
}

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${({ theme }) => theme.size.touchTarget}px;
  height: ${({ theme }) => theme.size.touchTarget}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
`;
