import { ServicesContext } from '../contexts/ServicesContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import type { Services } from '../services/Services';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
