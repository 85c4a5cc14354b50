import { useMemo } from 'react';

import { selectPhoneFacts, type ProblemContext } from '../services/problems/problem';
import { useAppData } from './useAppData';
import { useButtonIndex } from './useButtonIndex';
import { useInstalledApps } from './useInstalledApps';
import { useServiceState } from './useServiceState';

/** Each call indexes every key map: call it once in a list, and pass the result to the rows. */
export function useProblemContext(): ProblemContext {
  const phone = useServiceState(selectPhoneFacts);
  const apps = useInstalledApps();
  const buttons = useButtonIndex();
  const keyMapIds = useAppData(({ keyMaps }) => keyMaps.map(({ id }) => id));
  const layoutIds = useAppData(({ layouts }) => layouts.map(({ id }) => id));

  return useMemo(
    () => ({
      phone,
      installedPackages: apps && new Set(apps.map(({ packageName }) => packageName)),
      buttons,
      keyMapIds: new Set(keyMapIds),
      layoutIds: new Set(layoutIds),
    }),
    [phone, apps, buttons, keyMapIds, layoutIds],
  );
}
