import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const SIZES = {
  regular: {
    height: 34,
    padding: 9,
    radius: 10,
    edge: 3,
    icon: 16,
    label: 'mono',
    detail: 'captionStrong',
  },
  large: {
    height: 58,
    padding: 18,
    radius: 16,
    edge: 5,
    icon: 24,
    label: 'monoLarge',
    detail: 'label',
  },
} as const;

type KeyCapProps = {
  label: string;
  /** The click type or count, drawn in the accent colour. */
  detail?: string;
  icon?: IconName;
  /** For a gamepad's face buttons. */
  isRound?: boolean;
  size?: keyof typeof SIZES;
};

export function KeyCap({ label, detail, icon, isRound = false, size = 'regular' }: KeyCapProps) {
  return (
    <Cap $size={size} $isRound={isRound}>
      {icon && <Icon icon={icon} size={SIZES[size].icon} />}
      <Text variant={SIZES[size].label}>{label}</Text>
      {detail ? (
        <Text variant={SIZES[size].detail} color="accent">
          {detail}
        </Text>
      ) : null}
    </Cap>
  );
}

const Cap = styled(View)<{ $size: keyof typeof SIZES; $isRound: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: ${({ $size }) => SIZES[$size].height}px;
  max-width: 100%;
  min-height: ${({ $size }) => SIZES[$size].height}px;
  padding: 2px ${({ $size }) => SIZES[$size].padding}px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-bottom-width: ${({ $size }) => SIZES[$size].edge}px;
  border-radius: ${({ theme, $size, $isRound }) => ($isRound ? theme.radius.pill : SIZES[$size].radius)}px;
  background-color: ${({ theme }) => theme.colors.sunken};
`;
