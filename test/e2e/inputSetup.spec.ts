import { expect, test } from './support/fixture';

test('each input topic opens from the list and passes axe', async ({ phone, app }) => {
  await phone.open({ path: '/input-setup' });
  await phone.checkAccessibility();

  for (const name of ['Side key', 'Keyboard and D-pad', 'Headset and screen off', 'Mouse']) {
    await app.getByRole('button', { name }).click();
    await expect(app.getByRole('heading', { name, exact: true })).toBeVisible();
    await phone.checkAccessibility();
    await app.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('the side key is offered as an assistant only when the user asks', async ({ phone, app }) => {
  await phone.open({ path: '/input-setup?topic=side-key' });
  expect((await phone.getState()).sideKey).toBe('DISABLED');

  await app.getByRole('button', { name: 'Add to assistants' }).click();

  await expect(app.getByRole('button', { name: 'Open assistant settings' })).toBeVisible();
  expect((await phone.getState()).sideKey).toBe('ENABLED');
});

test("the keyboard's steps follow the phone's state", async ({ phone, app }) => {
  await phone.open({ path: '/input-setup?topic=keyboard' });

  await phone.setState({ keyboard: 'SELECTED' });

  await expect(app.getByText('Done', { exact: true })).toHaveCount(2);
  await expect(app.getByRole('button', { name: 'Switch back' })).toBeVisible();
});

test('mouse capture is not offered before Android 14', async ({ phone, app }) => {
  await phone.open({ path: '/input-setup?topic=mouse', state: { apiLevel: 33 } });

  await expect(app.getByText('needs Android 14')).toBeVisible();
  await expect(app.getByRole('switch')).toHaveCount(0);
});

test.describe('turning on mouse capture', () => {
  test.beforeEach(async ({ phone, app }) => {
    await phone.open({ path: '/input-setup?topic=mouse' });
    await app.getByRole('switch', { name: 'Capture all buttons' }).click();
  });

  test('warns first that the pointer stops', async ({ phone, app }) => {
    await expect(app.getByRole('heading', { name: 'The pointer will stop' })).toBeVisible();
    expect((await phone.getState()).mouseCapture).toBe('OFF');
    await phone.checkAccessibility();
  });

  test('ends after 15 seconds without a confirmation', async ({ phone, app }) => {
    await app.getByRole('button', { name: 'Capture', exact: true }).click();
    await phone.advance(14_999);
    await expect(app.getByRole('button', { name: 'Keep on' })).toBeVisible();
    await phone.checkAccessibility();

    await phone.advance(1);

    await expect(app.getByRole('button', { name: 'Keep on' })).toBeHidden();
    await expect(app.getByRole('switch')).not.toBeChecked();
  });

  test('lasts once it is confirmed', async ({ phone, app }) => {
    await app.getByRole('button', { name: 'Capture', exact: true }).click();
    await app.getByRole('button', { name: 'Keep on' }).click();

    await phone.advance(15_000);

    expect((await phone.getState()).mouseCapture).toBe('ON');
  });
});
