import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  role?: 'radio' | 'tab';
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
    isDisabled?: boolean;
  }[];
  value: Value | undefined;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  role = 'radio',
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Group role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={String(option.value)}
            role={role}
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
          >
            <Face $isSelected={isSelected}>
              <Text variant="control" color={isSelected ? 'ink' : 'muted'} isCentered>
                {option.label}
              </Text>
            </Face>
          </Segment>
        );
      })}
    </Group>
  );
}

const Group = styled(View)`
  flex-flow: row wrap;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.sunken};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  min-width: ${({ theme }) => theme.size.touchTarget}px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: ${({ theme }) => theme.space.tiny}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const Face = styled(View)<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  padding: ${({ theme }) => theme.space.tiny}px;
  border: 1px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'line' : 'sunken']};
  border-radius: ${({ theme }) => theme.radius.small}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'surface' : 'sunken']};
`;
