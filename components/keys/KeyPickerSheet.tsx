import { useMemo, useState } from 'react';

import { searchKeys } from '../../services/keys/searchKeys';
import { KEY_GROUPS, type KeyDefinition, type KeyGroup } from '../../services/keys/types';
import { EmptyState, FilterChips, ListRow, ListSheet, SearchField } from '../ui';
import { KeyCodeCap } from './TriggerKeyCap';

type KeyPickerSheetProps = {
  /** Mouse buttons have no key code, so they can be part of a trigger but cannot be sent. */
  includesMouseButtons?: boolean;
  /** Followed by `onClose`. */
  onSelect(key: KeyDefinition): void;
  onClose(): void;
};

export function KeyPickerSheet({ includesMouseButtons, onSelect, onClose }: KeyPickerSheetProps) {
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<KeyGroup>();
  const keys = useMemo(
    () => searchKeys(query, selectedGroup).filter((key) => includesMouseButtons || key.keyCode > 0),
    [query, selectedGroup, includesMouseButtons],
  );

  function handleQueryChange(text: string) {
    setQuery(text);
    setSelectedGroup(undefined);
  }

  function handleSelect(key: KeyDefinition) {
    onSelect(key);
    onClose();
  }

  return (
    <ListSheet
      title="Choose a key"
      onClose={onClose}
      header={
        <>
          <SearchField label="Search keys" value={query} onChangeText={handleQueryChange} />
          <FilterChips<KeyGroup>
            label="Key group"
            options={KEY_GROUPS}
            value={selectedGroup}
            onChange={setSelectedGroup}
          />
        </>
      }
      list={{
        data: keys,
        keyExtractor: (key) => key.name,
        renderItem: ({ item: key }) => (
          <ListRow
            title={key.name}
            subtitle={key.group}
            accessibilityLabel={`${key.name}, ${key.group}`}
            trailing={<KeyCodeCap keyCode={key.keyCode} scanCode={key.scanCode} />}
            onPress={() => handleSelect(key)}
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="search-x"
            title="No keys found"
            message="Try another name, or the key's code."
          />
        ),
      }}
    />
  );
}
