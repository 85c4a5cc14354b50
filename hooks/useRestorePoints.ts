import { useEffect, useState } from 'react';

import { listRestorePoints, type RestorePoint } from '../services/storage/restorePoints';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Reads the list again each time that `isChanging` turns false. */
export function useRestorePoints(isChanging: boolean): RestorePoint[] {
  const { files } = useServices();
  const showToast = useToast();
  const [points, setPoints] = useState<RestorePoint[]>([]);

  useEffect(() => {
    if (isChanging) return;
    listRestorePoints(files).then(setPoints, () =>
      showToast({ title: "Couldn't read the list of earlier data" }),
    );
  }, [files, isChanging, showToast]);

  return points;
}
