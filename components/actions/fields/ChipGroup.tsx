import { View } from 'react-native';
import { styled } from 'styled-components/native';

import type { ChoiceOption } from '../../../services/actions/fieldTypes';
import { Chip } from '../../ui';

export type ChoiceValue = ChoiceOption['value'];

type ChipGroupProps = {
  label: string;
  options: readonly ChoiceOption[];
  selectedValues: readonly (ChoiceValue | undefined)[];
  allowsMultiple?: boolean;
  onPress(value: ChoiceValue): void;
};

export function ChipGroup({
  label,
  options,
  selectedValues,
  allowsMultiple,
  onPress,
}: ChipGroupProps) {
  return (
    <Group role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </Group>
  );
}

// A chip's touch target is taller than its pill, which already spaces the lines.
const Group = styled(View)`
  flex-flow: row wrap;
  column-gap: ${({ theme }) => theme.space.small}px;
`;
