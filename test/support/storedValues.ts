import type { AppData } from '../../services/model/appData';
import { SECTIONS, serializeSection, STORAGE_KEYS } from '../../services/storage/storedFormat';

/** Returns what storage holds once the app has saved `data`. */
export function serializeStoredValues(data: AppData): [storageKey: string, value: string][] {
  return SECTIONS.map((section) => [STORAGE_KEYS[section], serializeSection(data, section)]);
}
