import type { Services } from '../Services';
import { loadStoredData } from '../storage/loadStoredData';
import { StoredDataWriter } from '../storage/StoredDataWriter';
import { createDataStore, type DataStore } from './dataStore';
import { DataSynchronizer } from './DataSynchronizer';
import { createPhoneStore, type PhoneStore } from './phoneStore';

export type AppState = {
  services: Services;
  dataStore: DataStore;
  phoneStore: PhoneStore;
  synchronizer: DataSynchronizer;
};

/** Reads the stored data and the service's state. Subscribes to nothing and writes nothing. */
export async function loadAppState(
  services: Services,
  waitForFrame: () => Promise<void>,
): Promise<AppState> {
  const { input } = services;
  const [loaded, serviceState] = await Promise.all([loadStoredData(services), input.getState()]);
  const dataStore = createDataStore(loaded);
  const phoneStore = createPhoneStore(serviceState);
  const writer = new StoredDataWriter(services, loaded);
  const synchronizer = new DataSynchronizer({ dataStore, phoneStore, writer, input, waitForFrame });
  return { services, dataStore, phoneStore, synchronizer };
}
