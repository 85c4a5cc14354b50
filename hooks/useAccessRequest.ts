import { useCallback } from 'react';

import { DisclosureContext } from '../contexts/DisclosureContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import type { Access } from '../services/common/access';
import { useOpenSettings } from './useOpenSettings';

/** The accessibility settings open only after the user has agreed to the disclosure. */
export function useAccessRequest(): (access: Access | 'ACCESSIBILITY') => void {
  const { setIsOpen: setIsDisclosureOpen } = useRequiredContext(DisclosureContext);
  const openSettings = useOpenSettings();
  return useCallback(
    (access) => {
      if (access === 'ACCESSIBILITY') setIsDisclosureOpen(true);
      else openSettings(access);
    },
    [setIsDisclosureOpen, openSettings],
  );
}
