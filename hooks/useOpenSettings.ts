import { useCallback } from 'react';

import type { SettingsPage } from '../services/input/InputService';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens a system settings page, or shows a toast if the phone has none. */
export function useOpenSettings(): (page: SettingsPage) => void {
  const { input } = useServices();
  const showToast = useToast();
  return useCallback(
    (page) => {
      input.openSettings(page).catch(() =>
        showToast({
          title: "Couldn't open that page",
          message: "Look for it in your phone's Settings app.",
        }),
      );
    },
    [input, showToast],
  );
}
