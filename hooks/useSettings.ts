import type { Settings } from '../services/model/settings';
import { useAppData } from './useAppData';
import { useUpdateAppData } from './useUpdateAppData';

export function useSettings() {
  const settings = useAppData((data) => data.settings);
  const updateAppData = useUpdateAppData();

  function updateSettings(changes: Partial<Settings>): void {
    updateAppData((data) => ({ ...data, settings: { ...data.settings, ...changes } }));
  }

  return { settings, updateSettings };
}
