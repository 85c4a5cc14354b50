import { readFileSync } from 'node:fs';

import { zipSync } from 'fflate';

import { buildAppData, buildKeyMap } from '../support/builders';
import { expect, test } from './support/fixture';

const fixtureText = readFileSync('test/fixtures/version-1/backup.json', 'utf8');
const fixture = JSON.parse(fixtureText);
const ownData = buildAppData([buildKeyMap({ name: 'My own map' })]);

async function uploadFile({ page, app }, contents, name = 'backup.json') {
  const chooser = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose file' }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

async function restoreWithMode(app, mode) {
  await app.getByRole('radio', { name: mode }).click();
  await app.getByRole('button', { name: mode }).click();
  await expect(app.getByRole('heading', { name: 'Import report' })).toBeVisible();
}

test('acceptance 11: export, delete all and Replace restores 3 key maps', async ({
  phone,
  app,
  page,
}) => {
  const data = { keyMaps: fixture.keyMaps.slice(0, 3), layouts: [], settings: fixture.settings };
  await phone.open({ path: '/settings', data });

  const downloadEvent = page.waitForEvent('download');
  await app.getByRole('button', { name: /^Backup/ }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^knurl-backup-\d{4}-\d\d-\d\d\.json$/);

  await app.getByRole('switch', { name: 'Vibration' }).click();
  await app.getByRole('tab', { name: 'Key maps' }).click();
  await app.getByRole('button', { name: 'Select key maps' }).click();
  await app.getByRole('button', { name: 'Select all' }).click();
  await app.getByRole('button', { name: 'Delete' }).click();
  await expect(app.getByText('No key maps yet')).toBeVisible();

  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: /^Restore/ }).click();
  await uploadFile({ page, app }, readFileSync(await download.path()));
  await restoreWithMode(app, 'Replace');
  await app.getByRole('button', { name: 'Done' }).click();

  for (const { name } of data.keyMaps)
    await expect(app.getByRole('switch', { name })).toBeChecked();
  expect(await phone.readStoredData()).toEqual(data);
});

test('with no data, Replace does not say that it removes any', async ({ phone, app, page }) => {
  await phone.open({ path: '/restore' });
  await uploadFile({ page, app }, fixtureText);

  await expect(app.getByRole('radio', { name: 'Replace' })).not.toContainText('Removes');
});

test.describe('with a key map of their own', () => {
  test.beforeEach(({ phone }) => phone.open({ path: '/restore', data: ownData }));

  test('the preview points out intents, calls and text, and changes nothing', async ({
    phone,
    app,
    page,
  }) => {
    await uploadFile({ page, app }, fixtureText, 'from a friend.txt');

    await expect(app.getByText('5 key maps and 1 layout')).toBeVisible();
    for (const label of ['Sends intents', 'Places calls', 'Types text']) {
      await expect(app.getByText(label, { exact: true })).toBeVisible();
    }
    expect(await phone.readStoredData()).toEqual(ownData);
    await phone.checkAccessibility();
  });

  test('the preview and the report of a Merge say that a copy is switched off', async ({
    app,
    page,
  }) => {
    const note = app.getByText('You already have this key map');
    await uploadFile({ page, app }, JSON.stringify({ ...fixture, ...ownData }));
    await expect(note).toBeVisible();

    await restoreWithMode(app, 'Merge');
    await expect(note).toBeVisible();
  });

  test('after a Merge of their own backup, a toggle runs once', async ({ phone, app, page }) => {
    await uploadFile({ page, app }, JSON.stringify({ ...fixture, ...ownData }));
    await restoreWithMode(app, 'Merge');

    await phone.pressKey('VOLUME_DOWN');

    expect((await phone.getState()).isFlashlightOn).toBe(true);
  });

  test('the report of a Merge flags a missing app and a missing device', async ({
    phone,
    app,
    page,
  }) => {
    await uploadFile(
      { page, app },
      fixtureText.replace('com.example.starminer', 'com.example.absent'),
    );
    await restoreWithMode(app, 'Merge');

    await expect(app.getByText("The app com.example.absent isn't on this phone.")).toBeVisible();
    await expect(app.getByText(/Acme Pad.*connected/)).toBeVisible();
    expect((await phone.readStoredData()).keyMaps).toHaveLength(6);
    await phone.checkAccessibility();
  });

  test('a Key Mapper zip is imported, with a report of what did not come over', async ({
    phone,
    app,
    page,
  }) => {
    const zipBytes = zipSync({ 'data.json': readFileSync('test/fixtures/key-mapper-22.json') });
    await uploadFile({ page, app }, zipBytes, 'key_maps.zip');
    await expect(app.getByText('From Key Mapper')).toBeVisible();

    await restoreWithMode(app, 'Merge');

    await expect(app.getByText('Restored 4 key maps and 1 layout')).toBeVisible();
    await expect(app.getByText('Switched off', { exact: true })).toBeVisible();
    await expect(app.getByText('Left out', { exact: true }).first()).toBeVisible();
    expect((await phone.readStoredData()).keyMaps).toHaveLength(5);
  });

  test('a second tap on the left end of Merge does not undo it', async ({ phone, app, page }) => {
    await uploadFile({ page, app }, fixtureText);
    const { x, y, height } = await app.getByRole('button', { name: 'Merge' }).boundingBox();
    await restoreWithMode(app, 'Merge');

    await page.mouse.click(x + 24, y + height / 2);

    await expect(app.getByRole('heading', { name: 'Key maps', exact: true })).toBeVisible();
    expect((await phone.readStoredData()).keyMaps).toHaveLength(1 + fixture.keyMaps.length);
  });

  test('Replace can be undone from the report', async ({ phone, app, page }) => {
    await uploadFile({ page, app }, fixtureText);
    await restoreWithMode(app, 'Replace');

    await app.getByRole('button', { name: 'Undo' }).click();

    await expect(app.getByText('Your earlier data is back')).toBeVisible();
    expect(await phone.readStoredData()).toEqual(ownData);
  });

  test('Replace can be undone after a restart', async ({ phone, app, page }) => {
    await uploadFile({ page, app }, fixtureText);
    await restoreWithMode(app, 'Replace');
    await phone.reload();

    await app.getByRole('button', { name: 'Before backup.json' }).click();
    await phone.checkAccessibility();
    await app.getByRole('button', { name: 'Undo', exact: true }).click();

    await expect(app.getByText('Your earlier data is back')).toBeVisible();
    expect(await phone.readStoredData()).toEqual(ownData);
  });

  test('an unknown version is refused with its cause, and changes nothing', async ({
    phone,
    app,
    page,
  }) => {
    await uploadFile({ page, app }, JSON.stringify({ ...fixture, version: 2 }));

    await expect(app.getByText('Backup file not recognised', { exact: true })).toBeVisible();
    await expect(app.getByText("The file's version is 2")).toBeVisible();
    expect(await phone.readStoredData()).toEqual(ownData);
    await phone.checkAccessibility();
  });

  test('a Merge that would exceed 1,000 key maps is refused in the preview', async ({
    app,
    page,
  }) => {
    const keyMaps = Array.from({ length: 1000 }, () => buildKeyMap());

    await uploadFile({ page, app }, JSON.stringify({ ...fixture, keyMaps }));

    await expect(app.getByText('Knurl holds at most 1,000 key maps.')).toBeVisible();
    await expect(app.getByRole('button', { name: 'Merge' })).toBeDisabled();
  });
});
