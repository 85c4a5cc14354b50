import { useDeferredValue, useState } from 'react';

import { openKeyMapEditor } from '../../hooks/navigation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppData } from '../../hooks/useAppData';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeyMapCommands } from '../../hooks/useKeyMapCommands';
import { useKeyMapSearch } from '../../hooks/useKeyMapSearch';
import { useNameLookup } from '../../hooks/useNameLookup';
import { useSelection } from '../../hooks/useSelection';
import { formatCount, formatNumber } from '../../services/common/format';
import { NEW_RECORD_ID } from '../../services/model/factories';
import { CreateButton, IconButton, Screen, SearchField } from '../ui';
import { KeyMapList } from './KeyMapList';
import { SelectionBar } from './SelectionBar';

export function HomeScreen() {
  const keyMaps = useAppData((data) => data.keyMaps);
  const names = useNameLookup();
  const commands = useKeyMapCommands();
  const { selectedIds, toggleSelected, selectIds, endSelection } = useSelection();

  // Undefined while the search field is closed.
  const [query, setQuery] = useState<string>();
  const closeSearch = () => setQuery(undefined);
  const hasKeyMaps = keyMaps.length > 0;
  const isSearching = query !== undefined;
  if (isSearching && !hasKeyMaps) closeSearch();

  const deferredQuery = useDeferredValue(query);
  const matches = useKeyMapSearch(keyMaps, deferredQuery);
  const matchingIds = matches.map(({ id }) => id);
  // A command never reaches a selected key map that the search hides.
  const targetIds = new Set(matchingIds.filter((id) => selectedIds?.has(id)));
  const areAllSelected = targetIds.size > 0 && targetIds.size === matches.length;

  useAnnouncement(deferredQuery && `${formatCount(matches.length, 'key map')} found`);
  useBackButton(selectedIds !== undefined || isSearching, selectedIds ? endSelection : closeSearch);

  const selectionActions = (
    <>
      <IconButton
        icon="check-check"
        label={areAllSelected ? 'Select none' : 'Select all'}
        onPress={() => selectIds(areAllSelected ? [] : matchingIds)}
      />
      <IconButton icon="x" label="Cancel selection" onPress={endSelection} />
    </>
  );
  const listActions = (
    <>
      <IconButton
        icon={isSearching ? 'search-x' : 'search'}
        label={isSearching ? 'Close search' : 'Search'}
        onPress={() => setQuery(isSearching ? undefined : '')}
      />
      <IconButton icon="list-checks" label="Select key maps" onPress={() => selectIds([])} />
    </>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={selectedIds ? `${formatNumber(targetIds.size)} selected` : 'Key maps'}
      actions={selectedIds ? selectionActions : hasKeyMaps && listActions}
      header={
        isSearching && (
          <SearchField
            label="Search by name, key or action"
            value={query}
            onChangeText={setQuery}
            autoFocus
          />
        )
      }
      footer={
        selectedIds && <SelectionBar ids={targetIds} commands={commands} onDone={endSelection} />
      }
    >
      <KeyMapList
        keyMaps={matches}
        isFiltered={matches.length < keyMaps.length}
        selectedIds={selectedIds}
        commands={commands}
        names={names}
        onToggleSelected={toggleSelected}
      />
      {hasKeyMaps && !selectedIds && (
        <CreateButton onPress={() => openKeyMapEditor(NEW_RECORD_ID)} />
      )}
    </Screen>
  );
}
