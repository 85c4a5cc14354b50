import { getNextUid } from '../../services/model/factories';
import { findLimitViolation } from '../../services/model/limitViolation';
import { loadStoredData, type StorageServices } from '../../services/storage/loadStoredData';
import { StoredDataWriter } from '../../services/storage/StoredDataWriter';
import { createSampleData } from './createSampleData';

function omitStoredRecords<Item extends { id: string }>(
  records: Item[],
  storedRecords: Item[],
): Item[] {
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  return records.filter(({ id }) => !storedIds.has(id));
}

/** Appends the samples to the stored data and ends onboarding. Returns the limit that prevents it, if any. */
export async function storeSamples(services: StorageServices): Promise<string | undefined> {
  const loaded = await loadStoredData(services);
  const { keyMaps, layouts, settings } = loaded.data;
  const samples = createSampleData();
  const firstUid = getNextUid(keyMaps);
  const newKeyMaps = omitStoredRecords(samples.keyMaps, keyMaps);
  const data = {
    keyMaps: [
      ...keyMaps,
      ...newKeyMaps.map((keyMap, index) => ({ ...keyMap, uid: firstUid + index })),
    ],
    layouts: [...layouts, ...omitStoredRecords(samples.layouts, layouts)],
    settings: { ...settings, onboardingDone: true },
  };
  const limitViolation = findLimitViolation(data);
  if (!limitViolation) await new StoredDataWriter(services, loaded).writeData(data);
  return limitViolation;
}
