import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { useAppData } from '../../hooks/useAppData';
import { useDraft } from '../../hooks/useDraft';
import { useScopedToast } from '../../hooks/useScopedToast';
import { useServiceState } from '../../hooks/useServiceState';
import type { RegisteredAction } from '../../services/actions/registry';
import { searchActions } from '../../services/actions/search';
import { ACTION_CATEGORIES, type ActionCategory } from '../../services/actions/types';
import { findUnavailability } from '../../services/macros/actionAvailability';
import type { Action } from '../../services/model/action';
import { createAction } from '../../services/model/factories';
import { Deferred, EmptyState, FilterChips, getIndexKey, ListSheet, SearchField } from '../ui';
import { ActionFormSheet } from './ActionFormSheet';
import { ActionPickerRow } from './ActionPickerRow';

type ActionPickerSheetProps = { onAdd(action: Action): void; onClose(): void };

export function ActionPickerSheet({ onAdd, onClose }: ActionPickerSheetProps) {
  const settings = useAppData((data) => data.settings);
  const apiLevel = useServiceState((state) => state.apiLevel);
  const grantedAccesses = useServiceState((state) => state.grantedAccesses);
  const trigger = useDraft((draft) => draft.trigger);
  const showToast = useScopedToast();
  const [filter, setFilter] = useState<{ query: string; category?: ActionCategory }>({ query: '' });
  const [newAction, setNewAction] = useState<Action>();
  // Typing stays responsive while the rows for the new query render.
  const listFilter = useDeferredValue(filter);
  const definitions = useMemo(
    () =>
      searchActions(
        listFilter.query,
        listFilter.category,
        (definition) => !findUnavailability(definition, apiLevel, trigger),
      ),
    [listFilter, apiLevel, trigger],
  );
  const hasSearchResults = listFilter.query !== '' && definitions.length > 0;

  const selectCategory = useCallback(
    (category?: ActionCategory) => setFilter({ query: '', category }),
    [],
  );

  const listRef = useRef<FlatList<RegisteredAction>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listFilter]);

  const handleSelect = useCallback(
    (definition: RegisteredAction) => {
      const unavailability = findUnavailability(definition, apiLevel, trigger);
      if (unavailability) {
        showToast({ title: `Can't add “${definition.label}”`, message: unavailability.message });
        return;
      }
      const action = createAction(definition.type, {}, settings);
      if (definition.fields.length > 0) setNewAction(action);
      else onAdd(action);
    },
    [apiLevel, trigger, settings, showToast, onAdd],
  );

  return (
    <ListSheet
      title="Add action"
      onClose={onClose}
      header={
        <>
          <SearchField
            label="Search actions"
            value={filter.query}
            onChangeText={(query) => setFilter({ query })}
          />
          {/* Search results need the room above the keyboard, and come next in the focus order. */}
          {!hasSearchResults && (
            <Deferred>
              <FilterChips
                label="Category"
                options={ACTION_CATEGORIES}
                value={filter.category}
                onChange={selectCategory}
              />
            </Deferred>
          )}
        </>
      }
      list={{
        ref: listRef,
        data: definitions,
        keyExtractor: getIndexKey,
        renderItem: ({ item }) => (
          <ActionPickerRow
            definition={item}
            unavailableLabel={findUnavailability(item, apiLevel, trigger)?.label}
            isAccessMissing={item.getAccesses().some((access) => !grantedAccesses.includes(access))}
            onSelect={handleSelect}
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="search-x"
            title="No actions found"
            message="Try another word, or browse a category."
          />
        ),
      }}
    >
      {newAction && (
        <ActionFormSheet
          action={newAction}
          submitLabel="Add"
          onSubmit={onAdd}
          onClose={() => setNewAction(undefined)}
        />
      )}
    </ListSheet>
  );
}
