import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Chip } from './Chip';
import { Row } from './layout';

type FilterChipsProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange(value: Value | undefined): void;
};

/** One scrolling line of chips for a sheet's header: "All", then `options`. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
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
      <Row $gap="small" role="radiogroup" aria-label={label}>
        {[undefined, ...options].map((option) => (
          <Chip
            key={option ?? 'All'}
            label={option ?? 'All'}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
