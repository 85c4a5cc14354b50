import { type Access, ACCESSES } from '../../../services/common/access';
import { kotlinFacade } from '../engine/kotlinFacade';
import type { PhoneState } from './phoneState';

/** Includes each access that this Android version does not ask for. */
export function getGrantedAccesses({ accesses, apiLevel }: PhoneState): Access[] {
  return ACCESSES.filter(
    (access) => accesses.includes(access) || kotlinFacade.isGrantedAtInstall(access, apiLevel),
  );
}
