import { createSampleData } from '../../dev/samples/createSampleData';
import { storeSamples } from '../../dev/samples/storeSamples';
import { loadStoredData } from '../../services/storage/loadStoredData';
import { serializeSection, STORAGE_KEYS } from '../../services/storage/storedFormat';
import { MemoryDisk } from '../stand-in/platform/MemoryDisk';
import { buildAppData, buildKeyMap } from '../support/builders';

const sampleIds = createSampleData().keyMaps.map(({ id }) => id);

async function readKeyMapIds(disk) {
  return (await loadStoredData(disk)).data.keyMaps.map(({ id }) => id);
}

test("the samples are stored after the user's own key maps", async () => {
  const disk = new MemoryDisk();
  const data = buildAppData([buildKeyMap({ id: 'own' })]);
  await disk.storage.setItem(STORAGE_KEYS.keyMaps, serializeSection(data, 'keyMaps'));
  await storeSamples(disk);
  expect(await readKeyMapIds(disk)).toEqual(['own', ...sampleIds]);
});

test('loading the samples twice stores them once', async () => {
  const disk = new MemoryDisk();
  await storeSamples(disk);
  await storeSamples(disk);
  expect(await readKeyMapIds(disk)).toEqual(sampleIds);
});
