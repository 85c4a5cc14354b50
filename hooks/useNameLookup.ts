import { useMemo } from 'react';

import type { NameLookup } from '../services/actions/types';
import { getKeyMapTitle } from '../services/model/keyMap';
import { useAppData } from './useAppData';
import { useInstalledApps } from './useInstalledApps';

/**
 * The result changes only when a name does, so memoised rows can take it as a prop. Each call
 * indexes every key map: call it once in a list, not in each row.
 */
export function useNameLookup(): NameLookup {
  const apps = useInstalledApps();
  const keyMapNames = useAppData(
    ({ keyMaps }) => new Map(keyMaps.map((keyMap) => [keyMap.id, getKeyMapTitle(keyMap)])),
  );
  const layoutNames = useAppData(
    ({ layouts }) => new Map(layouts.map(({ id, name }) => [id, name])),
  );

  return useMemo(() => {
    const appNames = new Map(apps?.map(({ packageName, label }) => [packageName, label]));
    return {
      getAppName: (packageName) => appNames.get(packageName) ?? packageName,
      getKeyMapName: (keyMapId) => keyMapNames.get(keyMapId) ?? 'Deleted key map',
      getLayoutName: (layoutId) => layoutNames.get(layoutId) ?? 'Deleted layout',
    };
  }, [apps, keyMapNames, layoutNames]);
}
