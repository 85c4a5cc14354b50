import { DEFAULT_SETTINGS } from '../../services/model/settings';
import { endRecovery, recoverData } from '../../services/state/recoveryCommands';
import { buildAppData, buildButton, buildKeyMap, buildLayout } from '../support/builders';
import { createTestDevice, launchApp, readDataAfterRestart } from '../support/launchApp';

const savedData = buildAppData(
  [buildKeyMap({ name: 'Old', keys: ['button:play'] })],
  [buildLayout('reading', [buildButton('play')])],
);
const newKeyMap = buildKeyMap({ name: 'New' });

async function createDeviceWithSavedData() {
  const device = createTestDevice();
  await (await launchApp(device)).saveChanges(savedData);
  device.input.setKeyMaps.mockClear();
  return device;
}

async function launchWithStoredText(key, text) {
  const device = await createDeviceWithSavedData();
  device.disk.storedValues.set(key, text);
  return { device, app: await launchApp(device) };
}

describe.each([
  ['invalid JSON', '{"version":1,"data":[{"id"'],
  ['empty', ''],
  ['from a newer version', '{"version":2,"data":[]}'],
  ['outside the schema', '{"version":1,"data":[{"id":7}]}'],
])('a key maps value that is %s', (_, text) => {
  test('starts empty, and the other sections load', async () => {
    const { app } = await launchWithStoredText('keymaps', text);

    expect(app.getData()).toEqual({ ...savedData, keyMaps: [] });
    expect(app.dataStore.getState().unreadableSections).toEqual(['keyMaps']);
  });

  test('is not overwritten by a change to the settings', async () => {
    const { device, app } = await launchWithStoredText('keymaps', text);

    await app.saveChanges({ settings: { ...DEFAULT_SETTINGS } });

    expect(device.disk.storedValues.get('keymaps')).toBe(text);
  });

  test('is copied to a file when the user saves a key map', async () => {
    const { device, app } = await launchWithStoredText('keymaps', text);

    await app.saveChanges({ keyMaps: [newKeyMap] });

    expect([...device.disk.fileContents.values()]).toContain(text);
    expect((await readDataAfterRestart(device)).keyMaps).toEqual([newKeyMap]);
  });
});

test('an unreadable value is not overwritten if its copy cannot be written', async () => {
  const { device, app } = await launchWithStoredText('keymaps', '{damaged');
  jest.spyOn(device.disk.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  expect(await app.saveChanges({ keyMaps: [newKeyMap] })).toEqual({ target: 'STORAGE' });
  expect(device.disk.storedValues.get('keymaps')).toBe('{damaged');
});

test('a key whose read always rejects can still be saved', async () => {
  const device = await createDeviceWithSavedData();
  device.disk.unreadableKeys.add('keymaps');
  const app = await launchApp(device);

  expect(app.dataStore.getState().unreadableSections).toEqual(['keyMaps']);
  expect(await app.saveChanges({ keyMaps: [newKeyMap] })).toBeUndefined();
});

describe("the service's own copy", () => {
  test.each(['keymaps', 'layouts'])('is kept after a failed read of %s', async (key) => {
    const { device, app } = await launchWithStoredText(key, '{damaged');

    await app.saveChanges({ settings: { ...DEFAULT_SETTINGS } });

    expect(device.input.setKeyMaps).not.toHaveBeenCalled();
  });

  test('is kept when the user saves a layout while the key maps are unreadable', async () => {
    const { device, app } = await launchWithStoredText('keymaps', '{damaged');

    await app.saveChanges({ layouts: [buildLayout('games', [])] });

    expect(device.input.setKeyMaps).not.toHaveBeenCalled();
  });

  test('keeps its journal after a failed read', async () => {
    const { device, app } = await launchWithStoredText('keymaps', '{damaged');
    device.input.journal = [{ sequence: 1, keyMapId: savedData.keyMaps[0].id, enabled: false }];

    await app.synchronizer.synchronizeData();

    expect(device.input.journal).toHaveLength(1);
  });

  test('is replaced once the user saves a key map', async () => {
    const { device, app } = await launchWithStoredText('keymaps', '{damaged');

    await app.saveChanges({ keyMaps: [newKeyMap] });

    expect(device.input.config.keyMaps).toMatchObject([{ id: newKeyMap.id }]);
  });
});

describe('recovery', () => {
  test.each(['keymaps', 'layouts', 'settings'])('restores the last good %s', async (key) => {
    const { device, app } = await launchWithStoredText(key, '{damaged');

    await recoverData(app);

    expect(await readDataAfterRestart(device)).toEqual(savedData);
  });

  test('restores everything after the database was deleted', async () => {
    const device = await createDeviceWithSavedData();
    device.disk.storedValues.clear();

    await recoverData(await launchApp(device));

    expect(await readDataAfterRestart(device)).toEqual(savedData);
  });

  test('is still offered after a save and a restart, and keeps the new key map', async () => {
    const { device, app } = await launchWithStoredText('keymaps', '{damaged');
    await app.saveChanges({ keyMaps: [newKeyMap] });

    await recoverData(await launchApp(device));

    expect((await readDataAfterRestart(device)).keyMaps).toMatchObject([
      { name: 'Old', uid: 0 },
      { name: 'New', uid: 1 },
    ]);
  });

  test('of layouts finds their key maps still enabled after another save', async () => {
    const { app } = await launchWithStoredText('layouts', '{damaged');
    await app.saveChanges({ keyMaps: [...app.getData().keyMaps, newKeyMap] });

    await recoverData(app);

    expect(app.getData().keyMaps[0]).toMatchObject({ name: 'Old', enabled: true });
  });

  test.each([
    ['recovering', recoverData],
    ['discarding', endRecovery],
  ])('is not offered again after %s', async (_, runCommand) => {
    const { device, app } = await launchWithStoredText('keymaps', '{damaged');

    await runCommand(app);

    const { unreadableSections, recoverableData } = (await launchApp(device)).dataStore.getState();
    expect(unreadableSections).toEqual([]);
    expect(recoverableData).toEqual({});
  });
});
