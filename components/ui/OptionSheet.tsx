import { useMemo, useState, type ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { filterByLabel } from '../../services/common/searchText';
import { Button } from './Button';
import { ChoiceRow } from './ChoiceRow';
import { Column } from './layout';
import { SearchField } from './SearchField';
import { ListSheet, Sheet } from './Sheet';
import { Text } from './Text';

/** A longer list gets a search field and is virtualised. */
const MAX_SHORT_LIST_LENGTH = 8;
const NO_MATCH_MESSAGE = 'Nothing matches. Try fewer letters.';

export type SheetOption<Value> = {
  value: Value;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
};

type OptionSheetProps<Value> = {
  title: string;
  /** Labels the search field, and shows it however short the list is. */
  searchLabel?: string;
  options: readonly SheetOption<Value>[];
  selectedValues: readonly Value[];
  allowsMultiple?: boolean;
  /** A first row that stands for no value. */
  emptyOption?: { label: string; leading?: ReactNode; onSelect(): void };
  noOptionsMessage?: string;
  onSelect(value: Value): void;
  onClose(): void;
};

/** A sheet for choosing from a list. Choosing does not close it. */
export function OptionSheet<Value extends string | number>(props: OptionSheetProps<Value>) {
  const { title, searchLabel, options, selectedValues, allowsMultiple, emptyOption, onClose } =
    props;
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => filterByLabel(options, query), [options, query]);
  const emptyListMessage = options.length === 0 ? props.noOptionsMessage : NO_MATCH_MESSAGE;
  useAnnouncement(matchingOptions.length === 0 ? emptyListMessage : undefined);

  const renderOption = (option: SheetOption<Value>) => (
    <ChoiceRow
      key={option.value}
      role={allowsMultiple ? 'checkbox' : 'radio'}
      title={option.label}
      subtitle={option.subtitle}
      leading={option.leading}
      isChecked={selectedValues.includes(option.value)}
      onPress={() => props.onSelect(option.value)}
    />
  );
  const emptyOptionRow = emptyOption && (
    <ChoiceRow
      role="radio"
      title={emptyOption.label}
      leading={emptyOption.leading}
      isChecked={selectedValues.length === 0}
      onPress={emptyOption.onSelect}
    />
  );
  const emptyListText = <Text color="muted">{emptyListMessage}</Text>;
  const footer = allowsMultiple && <Button label="Done" onPress={onClose} />;

  if (searchLabel === undefined && options.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <Sheet title={title} footer={footer} onClose={onClose}>
        <Column $gap="none">
          {emptyOptionRow}
          {options.length > 0 ? options.map(renderOption) : emptyListText}
        </Column>
      </Sheet>
    );
  }
  return (
    <ListSheet
      title={title}
      header={<SearchField label={searchLabel ?? 'Search'} value={query} onChangeText={setQuery} />}
      footer={footer}
      list={{
        data: matchingOptions,
        keyExtractor: ({ value }) => String(value),
        renderItem: ({ item }) => renderOption(item),
        ListHeaderComponent: query === '' ? emptyOptionRow : undefined,
        ListEmptyComponent: emptyListText,
      }}
      onClose={onClose}
    />
  );
}
