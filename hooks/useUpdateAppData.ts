import { useCallback } from 'react';

import { updateData, type DataRecipe } from '../services/state/dataStore';
import { useAppState } from './useAppState';
import { useToast } from './useToast';

/**
 * Returns a function that changes the data at once. Storage and the service follow after the next
 * frame. It shows a toast and returns false if the change exceeds a limit or is invalid.
 */
export function useUpdateAppData(): (recipe: DataRecipe) => boolean {
  const { dataStore } = useAppState();
  const showToast = useToast();

  return useCallback(
    (recipe) => {
      const result = updateData(dataStore, recipe);
      if (!result.ok) showToast({ title: "Couldn't save", message: result.cause });
      return result.ok;
    },
    [dataStore, showToast],
  );
}
