import { createContext, useMemo, useState, type PropsWithChildren } from 'react';

type DisclosureState = { isOpen: boolean; setIsOpen(isOpen: boolean): void };

export const DisclosureContext = createContext<DisclosureState | undefined>(undefined);
DisclosureContext.displayName = 'DisclosureContext';

/** Holds whether the accessibility service's disclosure is showing. */
export function DisclosureProvider({ children }: PropsWithChildren) {
  const [isOpen, setIsOpen] = useState(false);
  const state = useMemo(() => ({ isOpen, setIsOpen }), [isOpen]);
  return <DisclosureContext value={state}>{children}</DisclosureContext>;
}
