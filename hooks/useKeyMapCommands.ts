import { useMemo } from 'react';

import { formatCount } from '../services/common/format';
import { listKeyMapTitles } from '../services/keyMaps/describeKeyMaps';
import {
  duplicateKeyMaps,
  restoreKeyMaps,
  setKeyMapsEnabled,
} from '../services/keyMaps/keyMapList';
import type { KeyMap } from '../services/model/keyMap';
import { findUnusableReason } from '../services/model/unusableKeyMaps';
import type { ProblemFix } from '../services/problems/problem';
import { openInputSetup } from './navigation';
import { useAccessRequest } from './useAccessRequest';
import { useAppState } from './useAppState';
import { useOpenKeyMapEditor } from './useOpenKeyMapEditor';
import { useToast } from './useToast';
import { useUpdateAppData } from './useUpdateAppData';

export type KeyMapCommands = ReturnType<typeof useKeyMapCommands>;

/** Returns the commands of the key map list. The result is stable, for memoised rows. */
export function useKeyMapCommands() {
  const { dataStore } = useAppState();
  const updateAppData = useUpdateAppData();
  const showToast = useToast();
  const requestAccess = useAccessRequest();
  const openKeyMapEditor = useOpenKeyMapEditor();

  return useMemo(() => {
    const getKeyMaps = (ids: ReadonlySet<string>) =>
      dataStore.getState().data.keyMaps.filter(({ id }) => ids.has(id));
    const updateKeyMaps = (recipe: (keyMaps: KeyMap[]) => KeyMap[]) =>
      updateAppData((data) => ({ ...data, keyMaps: recipe(data.keyMaps) }));
    const getUnusableReason = (keyMap: KeyMap) =>
      findUnusableReason(keyMap, dataStore.getState().buttonIndex);

    return {
      openKeyMapEditor,

      enableKeyMaps(ids: ReadonlySet<string>) {
        const targets = getKeyMaps(ids);
        const usableIds = targets
          .filter((keyMap) => !getUnusableReason(keyMap))
          .map(({ id }) => id);
        updateKeyMaps((keyMaps) => setKeyMapsEnabled(keyMaps, new Set(usableIds), true));

        const unusableKeyMaps = targets.filter(getUnusableReason);
        const [firstUnusable] = unusableKeyMaps;
        if (!firstUnusable) return;
        showToast({
          title: `Can't turn on ${listKeyMapTitles(unusableKeyMaps)}`,
          message: getUnusableReason(firstUnusable),
          action: {
            label: 'Fix',
            onPress: () => openKeyMapEditor({ id: firstUnusable.id, tab: 'trigger' }),
          },
        });
      },

      disableKeyMaps(ids: ReadonlySet<string>) {
        updateKeyMaps((keyMaps) => setKeyMapsEnabled(keyMaps, ids, false));
      },

      duplicateKeyMaps(ids: ReadonlySet<string>) {
        if (!updateKeyMaps((keyMaps) => duplicateKeyMaps(keyMaps, ids))) return;
        showToast({
          title: `Duplicated ${formatCount(ids.size, 'key map')}`,
          message: 'Copies start switched off.',
        });
      },

      deleteKeyMaps(ids: ReadonlySet<string>) {
        const deletedKeyMaps = getKeyMaps(ids);
        if (!updateKeyMaps((keyMaps) => keyMaps.filter(({ id }) => !ids.has(id)))) return;
        showToast({
          title: `Deleted ${formatCount(deletedKeyMaps.length, 'key map')}`,
          action: {
            label: 'Undo',
            onPress: () => updateKeyMaps((keyMaps) => restoreKeyMaps(keyMaps, deletedKeyMaps)),
          },
        });
      },

      openFix(keyMapId: string, fix: ProblemFix) {
        switch (fix.type) {
          case 'EDIT':
            return openKeyMapEditor({ id: keyMapId, tab: fix.tab });
          case 'GRANT_ACCESS':
            return requestAccess(fix.access);
          case 'SET_UP_INPUT':
            return openInputSetup(fix.topic);
        }
      },
    };
  }, [dataStore, updateAppData, showToast, requestAccess, openKeyMapEditor]);
}
