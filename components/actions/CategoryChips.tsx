import { memo } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ACTION_CATEGORIES, type ActionCategory } from '../../services/actions/types';
import { Chip, Row } from '../ui';

type CategoryChipsProps = {
  /** Undefined selects "All". */
  value: ActionCategory | undefined;
  onChange(category: ActionCategory | undefined): void;
};

export const CategoryChips = memo(function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { space } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // The chips scroll through the sheet's padding, up to its edges.
      style={{ marginHorizontal: -space.large }}
      contentContainerStyle={{ paddingHorizontal: space.large }}
    >
      <Row $gap="small" role="radiogroup" aria-label="Category">
        {[undefined, ...ACTION_CATEGORIES].map((category) => (
          <Chip
            key={category ?? 'All'}
            label={category ?? 'All'}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Row>
    </ScrollView>
  );
});
