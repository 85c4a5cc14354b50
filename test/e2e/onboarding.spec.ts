import { expect, test } from './support/fixture';

const PERMISSIONS = ['Accessibility service', 'Draw over other apps', 'Notification access'];

test('acceptance 1: a fresh install lists the permissions as Missing, then shows an empty Home', async ({
  phone,
  app,
}) => {
  await phone.openFreshInstall();
  for (const name of PERMISSIONS) {
    await expect(app.getByRole('button', { name })).toContainText('Missing');
  }
  await phone.checkAccessibility();

  await app.getByRole('button', { name: 'Continue' }).click();
  await expect(app.getByText('No key maps yet')).toBeVisible();
  await expect(app.getByText('Stopped', { exact: true })).toBeVisible();
  await phone.checkAccessibility();
});

test('onboarding is not shown again after a restart', async ({ phone, app }) => {
  await phone.openFreshInstall();
  await app.getByRole('button', { name: 'Continue' }).click();
  await expect(app.getByText('No key maps yet')).toBeVisible();
  await phone.reload();
  await expect(app.getByText('No key maps yet')).toBeVisible();
});

test('the accessibility settings open only after the disclosure is agreed to', async ({
  phone,
  app,
}) => {
  await phone.openFreshInstall();
  await app.getByRole('button', { name: 'Accessibility service' }).click();
  await expect(app.getByText('Sees key presses')).toBeInViewport();
  await phone.checkAccessibility();
  expect((await phone.getState()).settingsPage).toBeUndefined();

  await app.getByRole('button', { name: 'Agree and open settings' }).click();
  expect((await phone.getState()).settingsPage).toBe('ACCESSIBILITY');
});

test('a sheet takes keyboard focus, and Escape returns it', async ({ phone, app, page }) => {
  await phone.openFreshInstall();
  const row = app.getByRole('button', { name: 'Accessibility service' });
  await row.press('Enter');
  await expect(app.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(row).toBeFocused();
});

test('a permission reads Granted on return from its settings page', async ({ phone, app }) => {
  await phone.openFreshInstall();
  const row = app.getByRole('button', { name: 'Draw over other apps' });
  await row.click();
  expect((await phone.getState()).settingsPage).toBe('OVERLAY');
  await phone.setState({ accesses: ['OVERLAY'] });
  await phone.pressBack();
  await expect(row).toContainText('Granted');
});

test('the help for a restricted setting leads to App info', async ({ phone, app }) => {
  await phone.openFreshInstall();
  await app.getByRole('button', { name: 'Restricted setting' }).click();
  await phone.checkAccessibility();
  await app.getByRole('button', { name: 'Open App info' }).click();
  expect((await phone.getState()).settingsPage).toBe('APP_INFO');
});

test('a banner on Home reopens the permissions while one is missing', async ({ phone, app }) => {
  await phone.open({ state: { accesses: ['OVERLAY'] } });
  await app.getByRole('button', { name: 'Review permissions' }).click();
  await expect(app.getByRole('button', { name: 'Notification access' })).toContainText('Missing');
});

test('a crashed service leads to the battery settings', async ({ phone, app }) => {
  await phone.open({ state: { service: 'CRASHED', isBatteryRestricted: true } });
  await expect(app.getByText('Crashed')).toBeVisible();
  await app.getByRole('button', { name: 'Fix the service' }).click();
  await phone.checkAccessibility();
  await app.getByRole('button', { name: 'Remove battery limits' }).click();
  expect((await phone.getState()).settingsPage).toBe('BATTERY');
});

test('a sheet closes when its handle is dragged down', async ({ phone, app, page }) => {
  await phone.openFreshInstall();
  await app.getByRole('button', { name: 'Accessibility service' }).click();
  const title = app.getByRole('heading', { name: 'What the service does' });
  await title.hover();
  const { x, y, width } = await title.boundingBox();
  const handle = { x: x + width / 2, y: y - 20 };
  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.mouse.move(handle.x, handle.y + 450, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});
