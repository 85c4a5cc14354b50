import { useEffect, useMemo } from 'react';

import { waitForFrame } from '../contexts/waitForFrame';
import { processInBatches } from '../services/common/processInBatches';
import { createKeyMapSearch } from '../services/keyMaps/searchKeyMaps';
import type { KeyMap } from '../services/model/keyMap';
import { useButtonIndex } from './useButtonIndex';
import { useNameLookup } from './useNameLookup';

const INDEX_BATCH_SIZE = 100;

/** Returns the key maps that match. `query` is undefined while the search field is closed. */
export function useKeyMapSearch(keyMaps: KeyMap[], query: string | undefined): KeyMap[] {
  const names = useNameLookup();
  const buttons = useButtonIndex();
  const search = useMemo(() => createKeyMapSearch(names, buttons), [names, buttons]);
  const isSearching = query !== undefined;

  // Indexing while the keyboard opens makes the first keystroke as fast as the later ones.
  useEffect(() => {
    if (!isSearching) return;
    const options = { batchSize: INDEX_BATCH_SIZE, waitForFrame };
    void waitForFrame().then(() => processInBatches(keyMaps, options, search.cacheSearchTexts));
  }, [isSearching, keyMaps, search]);

  return useMemo(() => search.searchKeyMaps(keyMaps, query ?? ''), [search, keyMaps, query]);
}
