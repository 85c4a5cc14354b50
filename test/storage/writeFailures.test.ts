import { restoreBackup, revertToRestorePoint } from '../../services/state/backupCommands';
import { listRestorePoints, readRestorePoint } from '../../services/storage/restorePoints';
import { buildAppData, buildButton, buildKeyMap, buildLayout } from '../support/builders';
import { createTestDevice, launchApp, readDataAfterRestart } from '../support/launchApp';

function buildVersion(name, defaultDelayMs) {
  const keyMap = buildKeyMap({ name, keys: [`button:${name}`] });
  const data = buildAppData([keyMap], [buildLayout(name, [buildButton(name)])]);
  return { ...data, settings: { ...data.settings, defaultDelayMs } };
}

// The versions differ in all three sections, so any mixture of two equals neither.
const oldData = buildVersion('before', 100);
const newData = buildVersion('after', 200);

function replaceWithNewData(app) {
  const backup = { source: 'KNURL', ...newData, notes: [] };
  return restoreBackup(app, { backup, fileName: 'new.json', mode: 'REPLACE' });
}

/** Runs `runOperation` once for each write that it makes, with the fault at that write. */
async function runWithFaultAtEachWrite(shouldFail, runOperation, prepareApp?) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const device = createTestDevice(oldData);
    const app = await launchApp(device);
    await prepareApp?.(app);
    device.disk.writeCount = 0;
    device.disk.shouldFailWrite = (writeIndex) => shouldFail(writeIndex, faultIndex);
    const result = await runOperation(app);
    if (faultIndex >= device.disk.writeCount) break;
    device.disk.shouldFailWrite = () => false;
    runs.push({ device, app, result });
  }
  expect(runs.length).toBeGreaterThan(3);
  return runs;
}

describe.each([
  ['one write fails', (writeIndex, faultIndex) => writeIndex === faultIndex],
  ['the app is killed at a write', (writeIndex, faultIndex) => writeIndex >= faultIndex],
])('when %s, for each write in turn', (_, shouldFail) => {
  const saveNewData = (app) => app.saveChanges(newData);

  test('a save reports the failure', async () => {
    for (const { result } of await runWithFaultAtEachWrite(shouldFail, saveNewData)) {
      expect(result).toEqual({ target: 'STORAGE' });
    }
  });

  test('a restart loads all of a save or none of it', async () => {
    for (const { device } of await runWithFaultAtEachWrite(shouldFail, saveNewData)) {
      expect([oldData, newData]).toContainEqual(await readDataAfterRestart(device));
    }
  });

  test('a retry completes the save', async () => {
    for (const { device, app } of await runWithFaultAtEachWrite(shouldFail, saveNewData)) {
      await app.synchronizer.synchronizeData();

      expect(await readDataAfterRestart(device)).toEqual(newData);
    }
  });

  test('an interrupted save does not undo a change made after a restart', async () => {
    for (const { device } of await runWithFaultAtEachWrite(shouldFail, saveNewData)) {
      const restartedApp = await launchApp(device);
      const expectedData = { ...restartedApp.getData(), keyMaps: [] };

      await restartedApp.saveChanges({ keyMaps: [] });

      expect(await readDataAfterRestart(device)).toEqual(expectedData);
    }
  });

  test('a restore fails and the screens keep the old data', async () => {
    for (const { app, result } of await runWithFaultAtEachWrite(shouldFail, replaceWithNewData)) {
      expect(result.ok).toBe(false);
      expect(app.getData()).toEqual(oldData);
    }
  });

  test('a restart loads none of a restore, or all of it with a way to undo it', async () => {
    for (const { device } of await runWithFaultAtEachWrite(shouldFail, replaceWithNewData)) {
      const data = await readDataAfterRestart(device);
      const [point] = await listRestorePoints(device.disk.files);
      const undoData = point && (await readRestorePoint(device.disk.files, point));

      expect([oldData, newData]).toContainEqual(data);
      expect([data, undoData]).toContainEqual(oldData);
    }
  });

  test('a failed undo can be repeated after a restart', async () => {
    async function undoRestore(app) {
      const points = await listRestorePoints(app.services.files);
      return revertToRestorePoint(app, points.at(-1));
    }

    const runs = await runWithFaultAtEachWrite(shouldFail, undoRestore, replaceWithNewData);

    for (const { device, result } of runs) {
      if (!result.ok) await undoRestore(await launchApp(device));
      expect(await readDataAfterRestart(device)).toEqual(oldData);
    }
  });
});

test('a restore that meets one failed write is rolled back in storage too', async () => {
  const shouldFail = (writeIndex, faultIndex) => writeIndex === faultIndex;

  for (const { device } of await runWithFaultAtEachWrite(shouldFail, replaceWithNewData)) {
    expect(await readDataAfterRestart(device)).toEqual(oldData);
    expect(await listRestorePoints(device.disk.files)).toEqual([]);
  }
});
