import { memo } from 'react';

import { useKeyMap } from '../../hooks/useAppData';
import type { KeyMapCommands } from '../../hooks/useKeyMapCommands';
import { useNameLookup } from '../../hooks/useNameLookup';
import { useProblemContext } from '../../hooks/useProblemContext';
import { useViewableRange } from '../../hooks/useViewableRange';
import {
  CardList,
  CREATE_BUTTON_CLEARANCE_DP,
  DeferredUpdates,
  EmptyState,
  getIndexKey,
} from '../ui';
import { HomeEmptyState } from './HomeEmptyState';
import { KeyMapRow, type KeyMapRowProps } from './KeyMapRow';
import { ServiceBanners } from './ServiceBanners';

type KeyMapListProps = {
  keyMapIds: string[];
  isFiltered: boolean;
  selectedIds: ReadonlySet<string> | undefined;
  commands: KeyMapCommands;
  onToggleSelected(id: string): void;
};

function NoMatches() {
  return (
    <EmptyState
      icon="search-x"
      title="No key maps match"
      message="Try a name, a key or an action."
    />
  );
}

/** Each row subscribes to its own key map, so that a switch or a save renders one row only. */
const StoredKeyMapRow = memo(function StoredKeyMapRow({
  keyMapId,
  ...rowProps
}: Omit<KeyMapRowProps, 'keyMap'> & { keyMapId: string }) {
  const keyMap = useKeyMap(keyMapId);
  return keyMap && <KeyMapRow keyMap={keyMap} {...rowProps} />;
});

export function KeyMapList({
  keyMapIds,
  isFiltered,
  selectedIds,
  commands,
  onToggleSelected,
}: KeyMapListProps) {
  const names = useNameLookup();
  const problemContext = useProblemContext();
  const [viewableRange, handleViewableItemsChanged] = useViewableRange();
  return (
    <CardList
      testID="key-map-list"
      data={keyMapIds}
      keyExtractor={getIndexKey}
      renderItem={({ item, index }) => (
        <DeferredUpdates isEnabled={index < viewableRange.min || index > viewableRange.max}>
          <StoredKeyMapRow
            keyMapId={item}
            isSelected={selectedIds?.has(item)}
            problemContext={problemContext}
            commands={commands}
            names={names}
            onToggleSelected={onToggleSelected}
          />
        </DeferredUpdates>
      )}
      onViewableItemsChanged={handleViewableItemsChanged}
      ListHeaderComponent={<ServiceBanners />}
      ListEmptyComponent={isFiltered ? NoMatches : HomeEmptyState}
      contentContainerStyle={keyMapIds.length > 0 && { paddingBottom: CREATE_BUTTON_CLEARANCE_DP }}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
    />
  );
}
