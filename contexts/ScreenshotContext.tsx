import { createContext, useMemo, useState, type PropsWithChildren } from 'react';

import type { Screenshot } from '../services/input/InputService';

type SharedScreenshot = {
  screenshot: Screenshot | undefined;
  setScreenshot(screenshot: Screenshot | undefined): void;
};

export const ScreenshotContext = createContext<SharedScreenshot | undefined>(undefined);
ScreenshotContext.displayName = 'ScreenshotContext';

/** Lets every touch of a macro be placed on a screenshot that was chosen once. */
export function ScreenshotProvider({ children }: PropsWithChildren) {
  const [screenshot, setScreenshot] = useState<Screenshot>();
  const value = useMemo(() => ({ screenshot, setScreenshot }), [screenshot]);
  return <ScreenshotContext value={value}>{children}</ScreenshotContext>;
}
