import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useState } from 'react';

import { compileLayout } from '../services/input/compile';
import type { ServiceState } from '../services/input/serviceState';
import type { FloatingLayout } from '../services/model/layout';
import { useServices } from './useServices';
import { useServiceState } from './useServiceState';
import { useToast } from './useToast';

export type PreviewRequirement = 'OVERLAY' | 'ACCESSIBILITY';

function findMissingRequirement({
  overlayGranted,
  accessibility,
}: ServiceState): PreviewRequirement | undefined {
  if (!overlayGranted) return 'OVERLAY';
  return accessibility === 'RUNNING' ? undefined : 'ACCESSIBILITY';
}

/** Shows `layout` over other apps. A requested preview starts as soon as nothing is missing. */
export function useLayoutPreview(layout: FloatingLayout) {
  const { input } = useServices();
  const showToast = useToast();
  const missingRequirement = useServiceState(findMissingRequirement);
  const [isRequested, setIsRequested] = useState(false);
  const isActive = useIsFocused() && isRequested && !missingRequirement;
  const deferredLayout = useDeferredValue(layout);

  useEffect(() => {
    if (!isActive) return;
    input.showOverlay(compileLayout(deferredLayout)).catch(() => {
      setIsRequested(false);
      showToast({
        title: "Couldn't show the preview",
        message: 'Check that the service is running.',
      });
    });
  }, [isActive, deferredLayout, input, showToast]);

  useEffect(() => (isActive ? () => void input.hideOverlay() : undefined), [isActive, input]);

  return {
    isActive,
    missingRequirement: isRequested ? missingRequirement : undefined,
    setIsRequested,
  };
}
