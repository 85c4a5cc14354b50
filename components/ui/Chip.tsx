import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  accessibilityLabel?: string;
  /** "radio" for one of several, "checkbox" for any of several. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
};

export function Chip({
  label,
  accessibilityLabel,
  role = 'radio',
  isSelected,
  onPress,
}: ChipProps) {
  return (
    <Target
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <Pill $isSelected={isSelected}>
        <Text variant="control" color={isSelected ? 'background' : 'ink'} isCentered>
          {label}
        </Text>
      </Pill>
    </Target>
  );
}

const Target = styled(Touchable)`
  justify-content: center;
  min-width: ${({ theme }) => theme.size.touchTarget}px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

const Pill = styled(View)<{ $isSelected: boolean }>`
  padding: 8px 14px;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'ink' : 'sunken']};
`;
