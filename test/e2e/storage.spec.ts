import { buildKeyMap } from '../support/builders';
import { expect, test } from './support/fixture';

const keyMaps = [buildKeyMap({ name: 'Torch', enabled: false })];

test('an unreadable value gives a toast and is not overwritten', async ({ phone, app, page }) => {
  await phone.open({ storedValues: { keymaps: '{damaged' } });

  await expect(app.getByText("Couldn't read your key maps")).toBeVisible();
  await expect(app.getByText('No key maps yet')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('keymaps'))).toBe('{damaged');
});

test.describe('after a save and a failed read', () => {
  test.beforeEach(async ({ phone, app, page }) => {
    await phone.open({ data: { keyMaps } });
    await app.getByRole('switch', { name: 'Torch' }).click();
    await phone.waitUntilSettled();
    await page.evaluate(() => localStorage.setItem('keymaps', '{damaged'));
    await phone.reload();
  });

  test("the service's own copy still fires", async ({ phone }) => {
    await phone.pressKey('VOLUME_DOWN');

    expect((await phone.getState()).isFlashlightOn).toBe(true);
  });

  test('Recover brings back the last good key maps', async ({ phone, app }) => {
    await phone.checkAccessibility();

    await app.getByRole('button', { name: 'Recover' }).click();

    await expect(app.getByRole('switch', { name: 'Torch' })).toBeChecked();
    expect((await phone.readStoredData()).keyMaps).toMatchObject([{ name: 'Torch' }]);
  });
});

test('a failed write is shown, and Retry saves the change', async ({ phone, app, page }) => {
  await phone.open({ data: { keyMaps } });
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate((originalSetItem) => {
    Storage.prototype.setItem = function (key, value) {
      if (key === 'keymaps') throw new DOMException('Storage is full', 'QuotaExceededError');
      originalSetItem.call(this, key, value);
    };
  }, setItem);

  await app.getByRole('switch', { name: 'Torch' }).click();
  const retryButton = app.getByRole('button', { name: 'Retry saving' });
  await expect(retryButton).toBeVisible();
  await phone.checkAccessibility();
  await page.evaluate((originalSetItem) => {
    Storage.prototype.setItem = originalSetItem;
  }, setItem);
  await retryButton.click();

  await expect(retryButton).toBeHidden();
  expect((await phone.readStoredData()).keyMaps).toMatchObject([{ enabled: true }]);
});
