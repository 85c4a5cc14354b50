import { restoreBackup, revertToRestorePoint } from '../../services/state/backupCommands';
import { listRestorePoints } from '../../services/storage/restorePoints';
import { buildAction, buildAppData, buildKeyMap } from '../support/builders';
import { createTestDevice, launchApp, readDataAfterRestart } from '../support/launchApp';

const ownData = buildAppData([buildKeyMap({ name: 'Mine' })]);

function restoreKeyMaps(app, keyMaps, mode, fileName = 'backup.json') {
  const backup = { source: 'KNURL', ...buildAppData(keyMaps), notes: [] };
  return restoreBackup(app, { backup, fileName, mode });
}

/** `index` 0 is the newest restore point. */
async function revertAfterRestart(device, index) {
  const points = await listRestorePoints(device.disk.files);
  return revertToRestorePoint(await launchApp(device), points[index]);
}

test.each(['MERGE', 'REPLACE'])('%s can be undone after a restart', async (mode) => {
  const device = createTestDevice(ownData);
  await restoreKeyMaps(await launchApp(device), [buildKeyMap()], mode);

  await revertAfterRestart(device, 0);

  expect(await readDataAfterRestart(device)).toEqual(ownData);
});

test("the user's own data survives replacing it with two files in a row", async () => {
  const device = createTestDevice(ownData);
  const app = await launchApp(device);
  await restoreKeyMaps(app, [buildKeyMap()], 'REPLACE');
  await restoreKeyMaps(app, [buildKeyMap()], 'REPLACE');

  await revertAfterRestart(device, 1);

  expect(await readDataAfterRestart(device)).toEqual(ownData);
});

test('edits made after a restore can be brought back after undoing it', async () => {
  const device = createTestDevice(ownData);
  const app = await launchApp(device);
  await restoreKeyMaps(app, [], 'REPLACE');
  await app.saveChanges({ keyMaps: [buildKeyMap({ name: 'Later edit' })] });
  await revertAfterRestart(device, 0);

  await revertAfterRestart(device, 0);

  expect((await readDataAfterRestart(device)).keyMaps).toMatchObject([{ name: 'Later edit' }]);
});

test('the newest 10 restore points are kept, and the files of older ones are deleted', async () => {
  const device = createTestDevice(ownData);
  const app = await launchApp(device);

  for (let index = 1; index <= 11; index++) await restoreKeyMaps(app, [], 'MERGE', `${index}.json`);

  const points = await listRestorePoints(device.disk.files);
  const fileNames = [...device.disk.fileContents.keys()];
  expect(points.at(-1).backupFileName).toBe('2.json');
  expect(fileNames.filter((name) => name.startsWith('restore-point-'))).toHaveLength(10);
});

test('the id "new", which the routes reserve, is replaced along with its references', async () => {
  const app = await launchApp(createTestDevice());
  const actions = [buildAction('KEYMAP_ENABLE', { keyMapId: 'new' })];

  await restoreKeyMaps(app, [buildKeyMap({ id: 'new', actions })], 'REPLACE');

  const [keyMap] = app.getData().keyMaps;
  expect(keyMap.id).not.toBe('new');
  expect(keyMap.actions[0].params.keyMapId).toBe(keyMap.id);
});

test('a merge that exceeds a limit is refused and writes nothing', async () => {
  const device = createTestDevice(ownData);
  const keyMaps = Array.from({ length: 1000 }, () => buildKeyMap());

  const result = await restoreKeyMaps(await launchApp(device), keyMaps, 'MERGE');

  expect(result).toEqual({ ok: false, cause: 'Knurl holds at most 1,000 key maps.' });
  expect(device.disk.writeCount).toBe(0);
});

test('an undo whose copy is damaged changes nothing', async () => {
  const device = createTestDevice(ownData);
  const app = await launchApp(device);
  const { restorePoint } = await restoreKeyMaps(app, [buildKeyMap({ name: 'Theirs' })], 'REPLACE');
  device.disk.fileContents.set(`restore-point-${restorePoint.id}.json`, '{damaged');

  expect((await revertToRestorePoint(app, restorePoint)).ok).toBe(false);
  expect((await readDataAfterRestart(device)).keyMaps).toMatchObject([{ name: 'Theirs' }]);
});
