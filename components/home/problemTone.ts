import type { Problem } from '../../services/problems/problem';
import type { Tone } from '../ui';

/** Only a problem that lasts until the key map is edited is an error. A device can reconnect. */
export function getProblemTone({ kind, fix }: Problem): Tone {
  return fix.type === 'EDIT' && kind !== 'DEVICE_NOT_CONNECTED' ? 'danger' : 'warning';
}
