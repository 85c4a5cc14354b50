import { omitExistingRecords } from '../../services/common/list';
import { assignUidsAfter } from '../../services/model/factories';
import { findLimitViolation } from '../../services/model/limitViolation';
import { loadStoredData, type StorageServices } from '../../services/storage/loadStoredData';
import { StoredDataWriter } from '../../services/storage/StoredDataWriter';
import { createSampleData } from './createSampleData';

/** Appends the samples to the stored data and ends onboarding. Returns the limit that prevents it, if any. */
export async function storeSamples(services: StorageServices): Promise<string | undefined> {
  const loaded = await loadStoredData(services);
  const { keyMaps, layouts, settings } = loaded.data;
  const samples = createSampleData();
  const newKeyMaps = omitExistingRecords(samples.keyMaps, keyMaps);
  const data = {
    keyMaps: [...keyMaps, ...assignUidsAfter(newKeyMaps, keyMaps)],
    layouts: [...layouts, ...omitExistingRecords(samples.layouts, layouts)],
    settings: { ...settings, onboardingDone: true },
  };
  const limitViolation = findLimitViolation(data);
  if (!limitViolation) await new StoredDataWriter(services, loaded).writeData(data);
  return limitViolation;
}
