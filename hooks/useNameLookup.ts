import { useMemo } from 'react';

import type { NameLookup } from '../services/actions/types';
import { useAppData } from './useAppData';
import { useInstalledApps } from './useInstalledApps';
import { useKeyMapIndex } from './useKeyMapIndex';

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
      getKeyMapName: (keyMapId) => keyMapNames.get(keyMapId) ?? 'Deleted key map',
      getLayoutName: (layoutId) => layoutNames.get(layoutId) ?? 'Deleted layout',
    };
  }, [apps, keyMapNames, layoutNames]);
}
