import { serializeBackup } from '../../services/backup/writeBackup';
import { constraintRuleSchema } from '../../services/constraints/schema';
import { buildAction } from '../support/builders';
import { createTestDevice, readDataAfterRestart } from '../support/launchApp';
import { loadBackupJson, readContents, readFixtureText } from './support';

const { exportedAt, keyMaps, layouts, settings } = loadBackupJson();
const data = { keyMaps, layouts, settings };
const types = JSON.parse(readFixtureText('types.json'));

test('the version 1 backup is read with every field', () => {
  expect(readContents(readFixtureText('backup.json'))).toEqual({
    ok: true,
    backup: { source: 'KNURL', exportedAt, ...data, notes: [] },
  });
});

test('an export is written in the version 1 format', () => {
  expect(JSON.parse(serializeBackup(data, new Date(exportedAt)))).toEqual(loadBackupJson());
});

test('the version 1 stored data is read with every field', async () => {
  const device = createTestDevice();
  for (const key of ['keymaps', 'layouts', 'settings']) {
    device.disk.storedValues.set(key, readFixtureText(`storage/${key}.json`));
  }

  expect(await readDataAfterRestart(device)).toEqual(data);
});

test('each action type of version 1 keeps its params', () => {
  for (const action of types.actions) {
    expect(buildAction(action.type, action.params)).toMatchObject(action);
  }
});

test('each constraint type of version 1 keeps its fields', () => {
  expect(constraintRuleSchema.array().parse(types.constraints)).toEqual(types.constraints);
});
