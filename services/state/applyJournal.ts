import type { JournalEntry } from '../input/InputService';
import type { KeyMap } from '../model/keyMap';

/**
 * Applies the switches that macros changed. A switch that differs from `baselineKeyMaps` was
 * changed by the user since the journal was last read, and the user's value wins.
 */
export function applyJournal(
  keyMaps: readonly KeyMap[],
  baselineKeyMaps: readonly KeyMap[],
  entries: readonly JournalEntry[],
): KeyMap[] {
  const journalValues = new Map(entries.map(({ keyMapId, enabled }) => [keyMapId, enabled]));
  const baselineValues = new Map(baselineKeyMaps.map(({ id, enabled }) => [id, enabled]));
  return keyMaps.map((keyMap) => {
    const enabled = journalValues.get(keyMap.id) ?? keyMap.enabled;
    const isChangedByUser = baselineValues.get(keyMap.id) === !keyMap.enabled;
    return enabled === keyMap.enabled || isChangedByUser ? keyMap : { ...keyMap, enabled };
  });
}
