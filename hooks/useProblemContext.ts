import { useMemo } from 'react';

import { selectPhoneFacts, type ProblemContext } from '../services/problems/problem';
import { useAppData } from './useAppData';
import { useButtonIndex } from './useButtonIndex';
import { useInstalledApps } from './useInstalledApps';
import { useKeyMapIndex } from './useKeyMapIndex';
import { useServiceState } from './useServiceState';

/** Each call indexes every installed app: call it once in a list, and pass the result to the rows. */
export function useProblemContext(): ProblemContext {
  const phone = useServiceState(selectPhoneFacts);
  const apps = useInstalledApps();
  const buttons = useButtonIndex();
  const { ids: keyMapIds, switchableLayers } = useKeyMapIndex();
  const layoutIds = useAppData(({ layouts }) => layouts.map(({ id }) => id));

  return useMemo(
    () => ({
      phone,
      installedPackages: apps && new Set(apps.map(({ packageName }) => packageName)),
      buttons,
      keyMapIds,
      layoutIds: new Set(layoutIds),
      switchableLayers,
    }),
    [phone, apps, buttons, keyMapIds, layoutIds, switchableLayers],
  );
}
