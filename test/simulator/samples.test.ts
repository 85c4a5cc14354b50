import { createSampleData } from '../../dev/samples/createSampleData';
import { storeSamples } from '../../dev/samples/storeSamples';
import { loadStoredData } from '../../services/storage/loadStoredData';
import { serializeSection, STORAGE_KEYS } from '../../services/storage/storedFormat';
import { MemoryDisk } from '../stand-in/platform/MemoryDisk';
import { buildAppData, buildKeyMap } from '../support/builders';

const sampleIds = createSampleData().keyMaps.map(({ id }) => id);

function createServices() {
  const { storage, files } = new MemoryDisk();
  return { storage, files, device: { appVersion: '1.0.0' } };
}

async function readKeyMapIds(services) {
  return (await loadStoredData(services)).data.keyMaps.map(({ id }) => id);
}

test("the samples are stored after the user's own key maps", async () => {
  const services = createServices();
  const data = buildAppData([buildKeyMap({ id: 'own' })]);
  await services.storage.setItem(STORAGE_KEYS.keyMaps, serializeSection(data, 'keyMaps'));
  await storeSamples(services);
  expect(await readKeyMapIds(services)).toEqual(['own', ...sampleIds]);
});

test('loading the samples twice stores them once', async () => {
  const services = createServices();
  await storeSamples(services);
  await storeSamples(services);
  expect(await readKeyMapIds(services)).toEqual(sampleIds);
});
