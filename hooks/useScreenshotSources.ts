import { useState } from 'react';

import { getErrorMessage } from '../services/common/errorMessage';
import type { Screenshot } from '../services/input/InputService';
import { useServices } from './useServices';
import { useServiceState } from './useServiceState';
import { useToast } from './useToast';

/** Long enough to switch to another app. */
export const CAPTURE_DELAY_MS = 5000;
const CAPTURE_MIN_API_LEVEL = 30;

/** Calls `onScreenshot` with each screenshot obtained. A failure shows a toast. */
export function useScreenshotSources(onScreenshot: (screenshot: Screenshot) => void) {
  const { input, picker } = useServices();
  const showToast = useToast();
  const isCaptureSupported = useServiceState((state) => state.apiLevel >= CAPTURE_MIN_API_LEVEL);
  const [isPending, setIsPending] = useState(false);

  async function loadScreenshot(request: () => Promise<Screenshot | null>, failureTitle: string) {
    setIsPending(true);
    try {
      const screenshot = await request();
      if (screenshot) onScreenshot(screenshot);
    } catch (error) {
      showToast({ title: failureTitle, message: getErrorMessage(error) });
    } finally {
      setIsPending(false);
    }
  }

  return {
    isPending,
    isCaptureSupported,
    pickScreenshot: () => loadScreenshot(() => picker.pickImage(), "Couldn't open that picture"),
    captureScreenshot: () =>
      loadScreenshot(
        () => input.captureScreenshot(CAPTURE_DELAY_MS),
        "Couldn't capture the screen",
      ),
  };
}
