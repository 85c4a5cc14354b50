import { useMemo } from 'react';

import type { NameLookup } from '../services/actions/types';
import { useAppData } from './useAppData';
import { useInstalledApps } from './useInstalledApps';
import { useKeyMapIndex } from './useKeyMapIndex';

export const DELETED_KEY_MAP_NAME = 'Deleted key map';
export const DELETED_LAYOUT_NAME = 'Deleted layout';

/** The result changes only when a name does, so memoised rows can take it as a prop. */
export function useNameLookup(): NameLookup {
  const apps = useInstalledApps();
  const keyMapNames = useKeyMapIndex().titlesById;
  const layoutNames = useAppData(
    ({ layouts }) => new Map(layouts.map(({ id, name }) => [id, name])),
  );

  return useMemo(() => {
    const appNames = new Map(apps?.map(({ packageName, label }) => [packageName, label]));
    return {
      getAppName: (packageName) => appNames.get(packageName) ?? packageName,
      getKeyMapName: (keyMapId) => keyMapNames.get(keyMapId) ?? DELETED_KEY_MAP_NAME,
      getLayoutName: (layoutId) => layoutNames.get(layoutId) ?? DELETED_LAYOUT_NAME,
    };
  }, [apps, keyMapNames, layoutNames]);
}
