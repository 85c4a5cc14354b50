import { memo } from 'react';

import type { KeyMapCommands } from '../../hooks/useKeyMapCommands';
import { useProblemContext } from '../../hooks/useProblemContext';
import { useViewableRange } from '../../hooks/useViewableRange';
import type { NameLookup } from '../../services/actions/types';
import type { KeyMap } from '../../services/model/keyMap';
import { CardList, CREATE_BUTTON_CLEARANCE_DP, DeferredUpdates, EmptyState } from '../ui';
import { HomeEmptyState } from './HomeEmptyState';
import { KeyMapRow } from './KeyMapRow';
import { ServiceBanners } from './ServiceBanners';

type KeyMapListProps = {
  keyMaps: KeyMap[];
  isFiltered: boolean;
  selectedIds: ReadonlySet<string> | undefined;
  commands: KeyMapCommands;
  names: NameLookup;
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

export const KeyMapList = memo(function KeyMapList({
  keyMaps,
  isFiltered,
  selectedIds,
  ...rowProps
}: KeyMapListProps) {
  const problemContext = useProblemContext();
  const [viewableRange, handleViewableItemsChanged] = useViewableRange();
  return (
    <CardList
      testID="key-map-list"
      data={keyMaps}
      renderItem={({ item, index }) => (
        <DeferredUpdates isEnabled={index < viewableRange.min || index > viewableRange.max}>
          <KeyMapRow
            keyMap={item}
            isSelected={selectedIds?.has(item.id)}
            problemContext={problemContext}
            {...rowProps}
          />
        </DeferredUpdates>
      )}
      onViewableItemsChanged={handleViewableItemsChanged}
      ListHeaderComponent={<ServiceBanners />}
      ListEmptyComponent={isFiltered ? NoMatches : HomeEmptyState}
      contentContainerStyle={keyMaps.length > 0 && { paddingBottom: CREATE_BUTTON_CLEARANCE_DP }}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
    />
  );
});
