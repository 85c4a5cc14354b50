import { updateData } from '../../services/state/dataStore';
import { loadAppState } from '../../services/state/loadAppState';
import { MemoryDisk } from '../stand-in/platform/MemoryDisk';
import { TEST_CONTEXT } from './builders';
import { serializeStoredValues } from './storedValues';

/** The part of `InputService` that synchronization uses: the stored config and the journal. */
function createConfigService() {
  const service = {
    config: undefined,
    journal: [],
    getState: async () => ({ ...TEST_CONTEXT, accessibility: 'RUNNING' }),
    listApps: async () => [],
    addListener: jest.fn(() => ({ remove() {} })),
    setKeyMaps: jest.fn(async (json) => {
      service.config = JSON.parse(json);
    }),
    readJournal: jest.fn(async () => [...service.journal]),
    acknowledgeJournal: jest.fn(async (lastSequence) => {
      service.journal = service.journal.filter(({ sequence }) => sequence > lastSequence);
    }),
  };
  return service;
}

/** Creates what outlives the app's process. `data` is stored with no last good copy. */
export function createTestDevice(data?) {
  const disk = new MemoryDisk(data && serializeStoredValues(data));
  return { disk, input: createConfigService(), share: { shareJsonFile: jest.fn() } };
}

/** Starts the app's stores on `device`. A second call on the same device is a restart. */
export async function launchApp({ disk, input, share, appVersion = '1.0.0' }) {
  const services = {
    input,
    share,
    storage: disk.storage,
    files: disk.files,
    device: { appVersion },
  };
  const appState = await loadAppState(services, async () => {});
  return {
    ...appState,
    getData: () => appState.dataStore.getState().data,
    /** Resolves with the failure, if there is one. */
    saveChanges(changes) {
      updateData(appState.dataStore, (data) => ({ ...data, ...changes }));
      return appState.synchronizer.synchronizeData();
    },
  };
}

/** Returns the data that the app would load after a restart. */
export async function readDataAfterRestart(device) {
  return (await launchApp(device)).getData();
}
