import { appDataSchema } from '../../services/model/appData';
import { buildAppData, buildKeyMap } from '../support/builders';
import { createTestDevice, launchApp } from '../support/launchApp';

const parseKeyMaps = jest.spyOn(appDataSchema.shape.keyMaps, 'parse');

async function createDeviceWithSavedKeyMap() {
  const device = { ...createTestDevice(), appVersion: '1.0.0' };
  await (await launchApp(device)).saveChanges(buildAppData([buildKeyMap()]));
  parseKeyMaps.mockClear();
  return device;
}

test('a value that this version wrote is not validated again', async () => {
  await launchApp(await createDeviceWithSavedKeyMap());

  expect(parseKeyMaps).not.toHaveBeenCalled();
});

test('a value that another version wrote is validated', async () => {
  await launchApp({ ...(await createDeviceWithSavedKeyMap()), appVersion: '1.1.0' });

  expect(parseKeyMaps).toHaveBeenCalledTimes(1);
});

test('only the first launch after an update validates the value', async () => {
  const updatedDevice = { ...(await createDeviceWithSavedKeyMap()), appVersion: '1.1.0' };

  await (await launchApp(updatedDevice)).synchronizer.synchronizeData();
  await launchApp(updatedDevice);

  expect(parseKeyMaps).toHaveBeenCalledTimes(1);
});

test('a value that became invalid after it was written is unreadable', async () => {
  const device = await createDeviceWithSavedKeyMap();
  const { storedValues } = device.disk;
  storedValues.set('keymaps', storedValues.get('keymaps').replace('FLASHLIGHT', 'FLASHLIGHX'));

  const app = await launchApp(device);

  expect(app.dataStore.getState().unreadableSections).toEqual(['keyMaps']);
});
