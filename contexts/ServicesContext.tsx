import { createContext, type PropsWithChildren } from 'react';

import type { Services } from '../services/Services';

export const ServicesContext = createContext<Services | undefined>(undefined);
ServicesContext.displayName = 'ServicesContext';

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
