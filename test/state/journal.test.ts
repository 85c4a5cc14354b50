import { exportBackup, restoreBackup } from '../../services/state/backupCommands';
import { buildAppData, buildKeyMap } from '../support/builders';
import { createTestDevice, launchApp, readDataAfterRestart } from '../support/launchApp';

const keyMap = buildKeyMap({ id: 'torch', enabled: true });
const storedData = buildAppData([keyMap]);

/** Each value is what a macro set the key map's switch to, in order. */
async function launchWithJournal(...enabledValues) {
  const device = createTestDevice(storedData);
  device.input.journal = enabledValues.map((enabled, sequence) => ({
    sequence,
    keyMapId: 'torch',
    enabled,
  }));
  return { device, input: device.input, app: await launchApp(device) };
}

async function expectSwitchEverywhere(device, enabled) {
  expect((await readDataAfterRestart(device)).keyMaps).toMatchObject([{ enabled }]);
  expect(device.input.config.keyMaps).toMatchObject([{ enabled }]);
  expect(device.input.journal).toEqual([]);
}

test("a macro's last change is stored, pushed and acknowledged", async () => {
  const { device, app } = await launchWithJournal(false, true, false);

  await app.synchronizer.synchronizeData();

  await expectSwitchEverywhere(device, false);
});

test('the journal is not acknowledged while storage fails', async () => {
  const { device, input, app } = await launchWithJournal(false);
  device.disk.shouldFailWrite = () => true;

  await app.synchronizer.synchronizeData();

  expect(input.journal).toHaveLength(1);
});

test("the journal is not acknowledged until the service's copy holds the change", async () => {
  const { input, app } = await launchWithJournal(false);
  input.setKeyMaps.mockRejectedValueOnce(new Error('ENOSPC'));

  expect(await app.synchronizer.synchronizeData()).toEqual({ target: 'SERVICE' });
  expect(input.journal).toHaveLength(1);
});

test('a kill just before the acknowledgement loses nothing', async () => {
  const { device, input, app } = await launchWithJournal(false);
  input.acknowledgeJournal.mockRejectedValueOnce(new Error('Process killed'));
  await app.synchronizer.synchronizeData();

  await (await launchApp(device)).synchronizer.synchronizeData();

  await expectSwitchEverywhere(device, false);
});

test('an entry that arrives during a pass is applied by the next pass', async () => {
  const { device, input, app } = await launchWithJournal(false);
  input.setKeyMaps.mockImplementationOnce(async () => {
    input.journal.push({ sequence: 1, keyMapId: 'torch', enabled: true });
  });

  await app.synchronizer.synchronizeData();
  await app.synchronizer.synchronizeData();

  await expectSwitchEverywhere(device, true);
});

test("the user's switch wins over an entry that was not read yet", async () => {
  const { device, app } = await launchWithJournal(false, true);

  await app.saveChanges({ keyMaps: [{ ...keyMap, enabled: false }] });

  await expectSwitchEverywhere(device, false);
});

test("the user's switch wins over an entry that was applied but not acknowledged", async () => {
  const { device, input, app } = await launchWithJournal(false);
  input.acknowledgeJournal.mockRejectedValueOnce(new Error('ENOSPC'));
  await app.synchronizer.synchronizeData();

  await app.saveChanges({ keyMaps: [{ ...keyMap, enabled: true }] });

  await expectSwitchEverywhere(device, true);
});

test("renaming a key map keeps a macro's change to its switch", async () => {
  const { device, app } = await launchWithJournal(false);

  await app.saveChanges({ keyMaps: [{ ...keyMap, name: 'Renamed' }] });

  await expectSwitchEverywhere(device, false);
});

test('a failed read of the journal does not block a save', async () => {
  const { device, input, app } = await launchWithJournal();
  input.readJournal.mockRejectedValueOnce(new Error('EIO'));

  expect(await app.saveChanges({ keyMaps: [] })).toEqual({ target: 'SERVICE' });
  expect((await readDataAfterRestart(device)).keyMaps).toEqual([]);
});

test("an export includes a macro's change", async () => {
  const { device, app } = await launchWithJournal(false);

  await exportBackup(app);

  const [, json] = device.share.shareJsonFile.mock.lastCall;
  expect(JSON.parse(json).keyMaps).toMatchObject([{ enabled: false }]);
});

test('an older entry does not change a restored key map with the same id', async () => {
  const { device, app } = await launchWithJournal(false);
  const backup = { source: 'KNURL', ...storedData, notes: [] };

  await restoreBackup(app, { backup, fileName: 'backup.json', mode: 'REPLACE' });

  await expectSwitchEverywhere(device, true);
});
