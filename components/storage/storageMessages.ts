import { formatCount, formatList } from '../../services/common/format';
import type { AppData } from '../../services/model/appData';
import type { SyncFailure } from '../../services/state/dataStore';
import type { Section } from '../../services/storage/storedFormat';

type Message = { title: string; message: string };

export const SYNC_FAILURE_MESSAGES: Record<SyncFailure['target'], Message> = {
  STORAGE: {
    title: "Your changes aren't saved",
    message: "Knurl couldn't write to this phone's storage. It may be full.",
  },
  SERVICE: {
    title: "Your changes aren't active",
    message: "They are saved, but the service couldn't be updated.",
  },
};

const SECTION_NAMES: Record<Section, string> = {
  keyMaps: 'key maps',
  layouts: 'layouts',
  settings: 'settings',
};

export function describeUnreadableSections(sections: readonly Section[]): Message {
  return {
    title: `Couldn't read your ${formatList(sections.map((section) => SECTION_NAMES[section]))}`,
    message: 'They are damaged or from a newer Knurl. Nothing was deleted.',
  };
}

/** Returns an empty string if there is nothing to recover. */
export function describeRecoverableData({ keyMaps, layouts, settings }: Partial<AppData>): string {
  return formatList([
    ...(keyMaps?.length ? [formatCount(keyMaps.length, 'key map')] : []),
    ...(layouts?.length ? [formatCount(layouts.length, 'layout')] : []),
    ...(settings ? ['your settings'] : []),
  ]);
}
