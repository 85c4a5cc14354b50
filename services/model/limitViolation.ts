import { formatCount, formatMegabytes } from '../common/format';
import type { AppData } from './appData';
import { getKeyMapsSizeBytes } from './keyMapJson';
import { LIMITS } from './limits';

/** States the first limit that the data exceeds, or returns `undefined` if it exceeds none. */
export function findLimitViolation({
  keyMaps,
  layouts,
}: Pick<AppData, 'keyMaps' | 'layouts'>): string | undefined {
  if (keyMaps.length > LIMITS.keyMapCount) {
    return `Knurl holds at most ${formatCount(LIMITS.keyMapCount, 'key map')}.`;
  }
  if (keyMaps.some(({ actions }) => actions.length > LIMITS.actionsPerKeyMap)) {
    return `A key map holds at most ${LIMITS.actionsPerKeyMap} actions.`;
  }
  if (keyMaps.some(({ trigger }) => trigger.keys.length > LIMITS.keysPerTrigger)) {
    return `A trigger holds at most ${LIMITS.keysPerTrigger} keys.`;
  }
  if (layouts.length > LIMITS.layoutCount) {
    return `Knurl holds at most ${LIMITS.layoutCount} floating layouts.`;
  }
  if (layouts.some(({ buttons }) => buttons.length > LIMITS.buttonsPerLayout)) {
    return `A layout holds at most ${LIMITS.buttonsPerLayout} buttons.`;
  }
  const sizeBytes = getKeyMapsSizeBytes(keyMaps);
  if (sizeBytes > LIMITS.storedKeyMapsBytes) {
    const maxSize = formatMegabytes(LIMITS.storedKeyMapsBytes);
    return `All key maps together may take ${maxSize}, and these need ${formatMegabytes(sizeBytes)}.`;
  }
  return undefined;
}
