import { useMemo } from 'react';

import { getSwitchedLayers } from '../services/model/references';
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
  const layers = useAppData(({ keyMaps }) => keyMaps.flatMap(getSwitchedLayers));

  return useMemo(
    () => ({
      phone,
      installedPackages: apps && new Set(apps.map(({ packageName }) => packageName)),
      buttons,
      keyMapIds: new Set(keyMapIds),
      layoutIds: new Set(layoutIds),
      switchableLayers: new Set(layers),
    }),
    [phone, apps, buttons, keyMapIds, layoutIds, layers],
  );
}
