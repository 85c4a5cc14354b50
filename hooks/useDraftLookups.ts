import { useMemo } from 'react';

import type { NameLookup } from '../services/actions/types';
import type { ProblemContext } from '../services/problems/problem';
import { useDraft } from './useDraft';
import { useNameLookup } from './useNameLookup';
import { useProblemContext } from './useProblemContext';

export const DRAFT_KEY_MAP_NAME = 'This key map';

export type DraftLookups = { names: NameLookup; problemContext: ProblemContext };

/** Adds the draft to the stored key maps, because an action may refer to it before it is saved. */
export function useDraftLookups(): DraftLookups {
  const draftId = useDraft((draft) => draft.id);
  const names = useNameLookup();
  const problemContext = useProblemContext();

  return useMemo(
    () => ({
      names: {
        ...names,
        getKeyMapName: (id) => (id === draftId ? DRAFT_KEY_MAP_NAME : names.getKeyMapName(id)),
      },
      problemContext: {
        ...problemContext,
        keyMapIds: new Set(problemContext.keyMapIds).add(draftId),
      },
    }),
    [draftId, names, problemContext],
  );
}
