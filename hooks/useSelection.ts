import { useCallback, useState } from 'react';

/** The state of a list's multi-select mode. `selectedIds` is undefined while the mode is off. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();

  const toggleSelected = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return {
    selectedIds,
    toggleSelected,
    selectIds: (ids: readonly string[]) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(undefined),
  };
}
