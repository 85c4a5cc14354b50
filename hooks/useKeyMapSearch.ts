import { useEffect, useMemo } from 'react';

import { waitForFrame } from '../contexts/waitForFrame';
import { processInBatches } from '../services/common/processInBatches';
import { createKeyMapSearch } from '../services/keyMaps/searchKeyMaps';
import { useAppData } from './useAppData';
import { useAppState } from './useAppState';
import { useButtonIndex } from './useButtonIndex';
import { useKeyMapIndex } from './useKeyMapIndex';
import { useNameLookup } from './useNameLookup';

const INDEX_BATCH_SIZE = 100;

/**
 * Returns the ids of the key maps that match, in an array that most edits leave unchanged.
 * `query` is undefined while the search field is closed.
 */
export function useKeyMapSearch(query: string | undefined): string[] {
  const { dataStore } = useAppState();
  const { ids } = useKeyMapIndex();
  const names = useNameLookup();
  const buttons = useButtonIndex();
  const search = useMemo(() => createKeyMapSearch(names, buttons), [names, buttons]);
  const isSearching = query !== undefined;

  // Indexing while the keyboard opens makes the first keystroke as fast as the later ones.
  useEffect(() => {
    if (!isSearching) return;
    const { keyMaps } = dataStore.getState().data;
    const options = { batchSize: INDEX_BATCH_SIZE, waitForFrame };
    void waitForFrame().then(() => processInBatches(keyMaps, options, search.cacheSearchTexts));
  }, [isSearching, dataStore, search]);

  const matchingIds = useAppData(({ keyMaps }) =>
    query ? search.searchKeyMaps(keyMaps, query).map(({ id }) => id) : undefined,
  );
  return matchingIds ?? [...ids];
}
