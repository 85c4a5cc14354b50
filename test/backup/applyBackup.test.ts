import { applyBackup } from '../../services/backup/applyBackup';
import { groupBackupEntries } from '../../services/backup/backupEntries';
import { buildAppData, buildKeyMap } from '../support/builders';
import { loadBackupJson, readContents, readEditedBackup, readFixtureText } from './support';

const { keyMaps, layouts, settings } = loadBackupJson();
const fixtureData = { keyMaps, layouts, settings };
const { backup } = readContents(readFixtureText('backup.json'));
const ownData = buildAppData([buildKeyMap({ id: 'mine' })]);

test('Merge appends the key maps, and keeps ids that do not clash', () => {
  const { data } = applyBackup(ownData, backup, 'MERGE');

  expect(data.keyMaps).toEqual([
    ...ownData.keyMaps,
    ...keyMaps.map((keyMap, index) => ({ ...keyMap, uid: index + 1 })),
  ]);
});

test('Merge keeps the current settings', () => {
  expect(applyBackup(ownData, backup, 'MERGE').data.settings).toEqual(ownData.settings);
});

test('after a Merge with itself, the copies refer to each other', () => {
  const { imported } = applyBackup(fixtureData, backup, 'MERGE');

  const [torch, , signature, pageDown, readingMode] = imported.keyMaps;
  const [layout] = imported.layouts;
  expect(pageDown.id).not.toBe('page-down');
  expect(pageDown.trigger.keys[0].floatingButtonId).toBe(layout.buttons[1].id);
  expect(readingMode.actions.slice(0, 3).map(({ params }) => params)).toMatchObject([
    { layoutId: layout.id },
    { keyMapId: pageDown.id },
    { keyMapIds: [torch.id, signature.id] },
  ]);
});

test("a note follows its key map's new id", () => {
  const result = readEditedBackup((json) => (json.keyMaps[0].trigger.pressCount = 2));

  const { imported } = applyBackup(fixtureData, result.backup, 'MERGE');

  expect(imported.notes).toContainEqual({
    ...result.backup.notes[0],
    keyMapId: imported.keyMaps[0].id,
  });
});

test("Replace takes the file's key maps, layouts and settings", () => {
  expect(applyBackup(ownData, backup, 'REPLACE').data).toEqual(fixtureData);
});

test('Replace does not send the user back to onboarding', () => {
  const result = readEditedBackup((json) => (json.settings.onboardingDone = false));

  expect(applyBackup(ownData, result.backup, 'REPLACE').data.settings.onboardingDone).toBe(true);
});

test('the preview flags the key maps that type text, send intents or place calls', () => {
  const flagged = groupBackupEntries(backup).flaggedEntries.map(({ keyMap, sensitiveActions }) => [
    keyMap.id,
    sensitiveActions.map(({ type }) => type),
  ]);

  expect(flagged).toEqual([
    ['signature', ['TYPE_TEXT']],
    ['reading-mode', ['SEND_INTENT', 'CALL_NUMBER']],
  ]);
});
