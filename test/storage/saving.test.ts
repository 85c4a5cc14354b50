import { EMPTY_APP_DATA } from '../../services/model/appData';
import { updateData } from '../../services/state/dataStore';
import { buildAppData, buildKeyMap } from '../support/builders';
import { createTestDevice, launchApp, readDataAfterRestart } from '../support/launchApp';

const keyMap = buildKeyMap({ name: 'Фонарик 🔦' });

test('a fresh install starts empty, with nothing unreadable', async () => {
  const app = await launchApp(createTestDevice());

  expect(app.dataStore.getState()).toMatchObject({ data: EMPTY_APP_DATA, unreadableSections: [] });
});

test('a launch with no change writes nothing', async () => {
  const device = createTestDevice(buildAppData([keyMap]));

  await (await launchApp(device)).synchronizer.synchronizeData();

  expect(device.disk.writeCount).toBe(0);
});

test('each section is stored under its own key with the format version', async () => {
  const device = createTestDevice();
  const data = buildAppData([keyMap]);

  await (await launchApp(device)).saveChanges(data);

  const entries = [...device.disk.storedValues].map(([key, text]) => [key, JSON.parse(text)]);
  expect(Object.fromEntries(entries)).toEqual({
    keymaps: { version: 1, data: data.keyMaps },
    layouts: { version: 1, data: [] },
    settings: { version: 1, data: data.settings },
  });
});

test('a change to the key maps leaves the other keys unwritten', async () => {
  const device = createTestDevice();

  await (await launchApp(device)).saveChanges({ keyMaps: [keyMap] });

  expect([...device.disk.storedValues.keys()]).toEqual(['keymaps']);
});

test('a burst of changes costs one write and one push', async () => {
  const device = createTestDevice();
  const setItem = jest.spyOn(device.disk.storage, 'setItem');
  const app = await launchApp(device);

  await Promise.all(
    ['A', 'B', 'C'].map((name) => app.saveChanges({ keyMaps: [{ ...keyMap, name }] })),
  );

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(device.input.setKeyMaps).toHaveBeenCalledTimes(1);
  expect((await readDataAfterRestart(device)).keyMaps[0].name).toBe('C');
});

test('a slow write is not overtaken by a later one', async () => {
  const device = createTestDevice();
  const app = await launchApp(device);
  const { setItem } = device.disk.storage;
  let laterSave;
  jest.spyOn(device.disk.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    laterSave = app.saveChanges({ keyMaps: [{ ...keyMap, name: 'Later' }] });
    await new Promise(setImmediate);
    await setItem(key, value);
  });

  await app.saveChanges({ keyMaps: [{ ...keyMap, name: 'Earlier' }] });
  await laterSave;

  expect((await readDataAfterRestart(device)).keyMaps[0].name).toBe('Later');
});

describe('while storage fails', () => {
  async function launchWithFailedSave() {
    const device = createTestDevice();
    const app = await launchApp(device);
    device.disk.shouldFailWrite = () => true;
    await app.saveChanges({ keyMaps: [keyMap] });
    return { device, app };
  }

  test('the failure is reported and the change stays in memory', async () => {
    const { app } = await launchWithFailedSave();

    expect(app.dataStore.getState().syncFailure).toEqual({ target: 'STORAGE' });
    expect(app.getData().keyMaps).toEqual([keyMap]);
  });

  test('the service still receives the change', async () => {
    const { device } = await launchWithFailedSave();

    expect(device.input.config.keyMaps).toMatchObject([{ id: keyMap.id }]);
  });

  test('a successful retry stores the change and clears the failure', async () => {
    const { device, app } = await launchWithFailedSave();

    device.disk.shouldFailWrite = () => false;
    await app.synchronizer.synchronizeData();

    expect(app.dataStore.getState().syncFailure).toBeUndefined();
    expect((await readDataAfterRestart(device)).keyMaps).toEqual([keyMap]);
  });
});

test('a change to the store starts a save by itself', async () => {
  const device = createTestDevice();
  const app = await launchApp(device);
  app.synchronizer.subscribeToChanges();
  await new Promise(setImmediate);

  updateData(app.dataStore, (data) => ({ ...data, keyMaps: [keyMap] }));
  await new Promise(setImmediate);

  expect((await readDataAfterRestart(device)).keyMaps).toEqual([keyMap]);
});
