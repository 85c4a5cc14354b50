import { expect, test } from './support/fixture';

test('every setting survives a restart', async ({ phone, app }) => {
  await phone.open({ path: '/settings' });

  await app.getByRole('textbox', { name: 'Long-press delay' }).fill('800');
  await app.getByRole('button', { name: 'Increase Double-press window' }).click();
  await app.getByRole('textbox', { name: 'Delay after an action' }).fill('1 000');
  await app.getByRole('switch', { name: 'Vibration' }).click();
  await app.getByRole('switch', { name: 'Show notification for service' }).click();
  await phone.reload();

  await expect(app.getByRole('textbox', { name: 'Long-press delay' })).toHaveValue('800');
  expect((await phone.readStoredData()).settings).toMatchObject({
    defaultLongPressMs: 800,
    defaultDoublePressMs: 350,
    defaultDelayMs: 1000,
    vibrate: true,
    showServiceNotification: false,
  });
});

test('a new key map takes the default times, delay and vibration', async ({ phone, app }) => {
  const settings = {
    defaultLongPressMs: 800,
    defaultDoublePressMs: 350,
    defaultDelayMs: 250,
    vibrate: true,
  };
  await phone.open({ path: '/keymap/new', data: { settings } });

  await app.getByRole('button', { name: 'Record' }).click();
  await phone.pressKey('VOLUME_UP');
  await phone.advance(5000);
  await app.getByRole('tab', { name: 'Actions' }).click();
  await app.getByRole('button', { name: 'Add action' }).click();
  await app.getByLabel('Search actions').fill('next track');
  await app.getByRole('button', { name: /^Next track/ }).click();
  await app.getByRole('button', { name: 'Save' }).click();

  expect((await phone.readStoredData()).keyMaps).toMatchObject([
    {
      trigger: { longPressMs: 800, doublePressMs: 350, vibrate: true },
      actions: [{ delayAfterMs: 250 }],
    },
  ]);
});

test('the device report holds the last unrecognised key', async ({ phone, app, page }) => {
  await phone.open();
  await app.getByRole('button', { name: 'Create' }).click();
  await app.getByRole('button', { name: 'Record' }).click();
  await phone.pressKey(0, { scanCode: 250 });
  await phone.advance(5000);
  await app.getByRole('button', { name: 'Back', exact: true }).click();
  await app.getByRole('button', { name: 'Discard' }).click();

  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Report device problem' }).click();

  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText(
    'key code 0, scan code 250',
  );
});

test('Settings and its pages open and pass axe', async ({ phone, app }) => {
  await phone.open({ path: '/settings', state: { accesses: [] } });
  await expect(app.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  await phone.checkAccessibility();

  for (const [rowName, expectedText] of [
    ['Screen reader help', 'Replace a hard gesture'],
    ['About', 'Knurl collects no data'],
    ['Permissions', 'Draw over other apps'],
  ]) {
    await app.getByRole('button', { name: rowName }).click();
    await expect(app.getByText(expectedText)).toBeVisible();
    await phone.checkAccessibility();
    await phone.pressBack();
  }
});
