import { useDeferredValue, useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useKeyMapCommands } from '../../hooks/useKeyMapCommands';
import { useKeyMapIndex } from '../../hooks/useKeyMapIndex';
import { useKeyMapSearch } from '../../hooks/useKeyMapSearch';
import { useSelection } from '../../hooks/useSelection';
import { formatCount, formatNumber } from '../../services/common/format';
import { NEW_RECORD_ID } from '../../services/model/factories';
import { IconButton, Screen, SearchField } from '../ui';
import { KeyMapList } from './KeyMapList';
import { SelectionBar } from './SelectionBar';

export function HomeScreen() {
  const keyMapCount = useKeyMapIndex().ids.size;
  const commands = useKeyMapCommands();
  const createKeyMap = () => commands.openKeyMapEditor({ id: NEW_RECORD_ID });
  const { selectedIds, toggleSelected, selectIds, endSelection } = useSelection();

  // Undefined while the search field is closed.
  const [query, setQuery] = useState<string>();
  const closeSearch = () => setQuery(undefined);
  const hasKeyMaps = keyMapCount > 0;
  const isSearching = query !== undefined;
  if (isSearching && !hasKeyMaps) closeSearch();

  const deferredQuery = useDeferredValue(query);
  const matchingIds = useKeyMapSearch(deferredQuery);
  // A command never reaches a selected key map that the search hides.
  const targetIds = new Set(selectedIds && matchingIds.filter((id) => selectedIds.has(id)));
  const areAllSelected = targetIds.size > 0 && targetIds.size === matchingIds.length;

  useAnnouncement(deferredQuery && `${formatCount(matchingIds.length, 'key map')} found`);
  useBackButton(selectedIds !== undefined || isSearching, selectedIds ? endSelection : closeSearch);

  const isShortWindow = useIsShortWindow();
  const selectionBar = selectedIds && (
    <SelectionBar
      ids={targetIds}
      commands={commands}
      isCompact={isShortWindow}
      onDone={endSelection}
    />
  );
  const selectionActions = (
    <>
      {isShortWindow && selectionBar}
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
      onCreate={hasKeyMaps && !selectedIds ? createKeyMap : undefined}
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
      footer={!isShortWindow && selectionBar}
    >
      <KeyMapList
        keyMapIds={matchingIds}
        isFiltered={matchingIds.length < keyMapCount}
        selectedIds={selectedIds}
        commands={commands}
        onToggleSelected={toggleSelected}
      />
    </Screen>
  );
}
