import { PACKAGES } from '../stand-in/phone/apps';
import { buildAction, buildButton, buildKey, buildKeyMap, buildLayout } from '../support/builders';
import { expect, test } from './support/fixture';

const longPressKeyMap = buildKeyMap({ keys: [buildKey('VOLUME_DOWN', { clickType: 'LONG' })] });

function getControl(page, name: string, role = 'button') {
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  const phoneButtons = page.getByRole('region', { name: 'Phone buttons' });
  return panel.or(phoneButtons).getByRole(role, { name, exact: true });
}

function getWindow(page, name: string) {
  return page.getByRole('main', { name, exact: true });
}

test.describe('inputs', () => {
  test('holding the volume key lights the torch, and a click lowers the volume', async ({
    phone,
    page,
  }) => {
    await phone.open({ data: { keyMaps: [longPressKeyMap] } });
    await getControl(page, 'Volume down').hover();
    await page.mouse.down();
    await phone.advance(500);
    await page.mouse.up();
    await expect(page.getByTestId('torch')).toBeVisible();

    await getControl(page, 'Volume down').click();
    await expect(page.getByRole('meter', { name: 'Volume bar' })).toHaveText('7');
  });

  test('a long press fires on the real clock', async ({ phone, page }) => {
    await phone.open({ data: { keyMaps: [longPressKeyMap] }, clock: 'real' });
    await phone.sendKeyDown('VOLUME_DOWN');
    await expect(page.getByTestId('torch')).toBeVisible();
  });

  test("Space, Enter and a screen reader's click each press a key once", async ({
    phone,
    page,
  }) => {
    await phone.open();
    await getControl(page, 'Volume up').press('Space');
    await getControl(page, 'Volume up').press('Enter');
    await getControl(page, 'Volume up').dispatchEvent('click');
    await expect(page.getByTestId('readout-Volume')).toHaveText('11/15');
  });

  test('Together presses the picked keys at one instant', async ({ phone, page }) => {
    const keyMap = buildKeyMap({
      keys: ['BUTTON_L1', 'HEADSETHOOK'],
      trigger: { mode: 'PARALLEL' },
    });
    await phone.open({ data: { keyMaps: [keyMap] } });
    await getControl(page, 'Together').click();
    await getControl(page, 'Button L1').click();
    await phone.advance(1000);
    await getControl(page, 'Headset button').click();
    await getControl(page, 'Press together').click();
    await expect(page.getByTestId('torch')).toBeVisible();
  });

  test('Keep held holds a key from one click to the next', async ({ phone, page }) => {
    await phone.open({ data: { keyMaps: [longPressKeyMap] } });
    await getControl(page, 'Keep held').click();
    await getControl(page, 'Volume down').click();
    await phone.advance(500);
    await expect(page.getByTestId('torch')).toBeVisible();
    await getControl(page, 'Volume down').click();
    await expect(getControl(page, 'Volume down')).toHaveAttribute('aria-pressed', 'false');
  });

  test('a drag over the fingerprint pad is a swipe', async ({ phone, page }) => {
    await phone.open({ data: { keyMaps: [buildKeyMap({ keys: ['swipe:LEFT'] })] } });
    await page.getByTestId('fingerprint-pad').dragTo(getControl(page, 'Swipe left'));
    await expect(page.getByTestId('torch')).toBeVisible();
  });

  test('a stick is reported to a recording', async ({ phone, page, app }) => {
    await phone.open({ path: '/keymap/new' });
    await app.getByRole('button', { name: 'Record', exact: true }).click();
    await getControl(page, 'Left stick').click();
    await expect(app.getByText("Joysticks and analog triggers aren't supported")).toBeVisible();
  });

  test('the feed says why a mouse click cannot be remapped', async ({ phone, page }) => {
    await phone.open();
    await getControl(page, 'Left mouse button').click();
    await expect(page.getByRole('log', { name: 'Feed' })).toContainText('Mouse capture is off');
  });

  test("the computer's keyboard is remapped in Notes, with its text in order", async ({
    phone,
    page,
  }) => {
    const keyMap = buildKeyMap({
      keys: ['J', 'K'],
      actions: [buildAction('TYPE_TEXT', { text: '!' })],
    });
    await phone.open({ data: { keyMaps: [keyMap] }, state: { foregroundApp: PACKAGES.notes } });
    const note = getWindow(page, 'Notes').getByRole('textbox');
    await note.pressSequentially('a jamjk ok');
    await expect(note).toHaveValue('a jam! ok');
  });

  test("a mapped key still types into Knurl's own fields", async ({ phone, app }) => {
    await phone.open({ path: '/keymap/new', data: { keyMaps: [buildKeyMap({ keys: ['A'] })] } });
    await app.getByRole('button', { name: 'Rename' }).click();
    const nameField = app.getByRole('textbox', { name: 'Name' });
    await nameField.pressSequentially('banana');
    await expect(nameField).toHaveValue('banana');
  });
});

test.describe('the phone', () => {
  test('leaves Knurl for the home screen and an app, and returns', async ({ phone, page, app }) => {
    await phone.open();
    await page.getByRole('button', { name: 'Home screen' }).click();
    await expect(app.getByText('No key maps yet')).toBeHidden();
    await getWindow(page, 'Home screen').getByRole('button', { name: 'Reader' }).click();
    await getControl(page, 'D-pad right').click();
    await expect(getWindow(page, 'Reader')).toContainText('Page 2 of');

    await page.getByRole('button', { name: 'System back' }).click();
    await getWindow(page, 'Home screen').getByRole('button', { name: 'Knurl' }).click();
    await expect(app.getByText('No key maps yet')).toBeVisible();
  });

  test('a floating button over a game taps it and leaves a mark', async ({ phone, page }) => {
    const keyMap = buildKeyMap({
      keys: ['button:play'],
      actions: [buildAction('TAP', { x: 540, y: 1200 })],
    });
    const data = { keyMaps: [keyMap], layouts: [buildLayout('layout', [buildButton('play')])] };
    await phone.open({ data, state: { foregroundApp: PACKAGES.game } });
    await phone.getFloatingButton('Play').click();
    await phone.advance(500);
    await expect(page.getByTestId('touch-mark')).toHaveCount(1);
    await expect(getWindow(page, 'Star Miner')).toContainText('1 crystal');
  });

  test('a sheet of the app stays inside the rotated screen', async ({ phone, page, app }) => {
    await phone.open({ path: '/keymap/new?tab=actions' });
    await app.getByRole('button', { name: 'Add action' }).click();
    await getControl(page, 'Rotate phone').click();
    const screenBounds = await page.getByTestId('phone-screen').boundingBox();
    expect(screenBounds).toMatchObject({ width: 800, height: 360 });
    expect(await page.getByRole('dialog').boundingBox()).toEqual(screenBounds);
  });

  test('Back closes a sheet, then the editor, and then leaves Knurl', async ({
    phone,
    page,
    app,
  }) => {
    await phone.open();
    await app.getByRole('button', { name: 'Create', exact: true }).click();
    await app.getByRole('tab', { name: 'Actions' }).click();
    await app.getByRole('button', { name: 'Add action' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await phone.pressBack();
    await expect(page.getByRole('dialog')).toBeHidden();
    await phone.pressBack();
    await expect(app.getByText('No key maps yet')).toBeVisible();
    await phone.pressBack();
    await expect(getWindow(page, 'Home screen')).toBeVisible();
  });

  test('a captured screenshot has the size of the display', async ({ phone, page }) => {
    await phone.open({ clock: 'real' });
    const imageSize = await page.evaluate(async () => {
      const image = new Image();
      image.src = (await window.knurlSimulator.input.captureScreenshot(0)).uri;
      await image.decode();
      return [image.naturalWidth, image.naturalHeight];
    });
    expect(imageSize).toEqual([1080, 2400]);
  });
});

test.describe('the panel', () => {
  test('its service switch reaches the app', async ({ phone, page, app }) => {
    await phone.open();
    await getControl(page, 'Crashed').click();
    await expect(app.getByText('Crashed', { exact: true })).toBeVisible();
  });

  test('its controls set the facts that constraints read', async ({ phone, page }) => {
    const constraints = [
      { type: 'APP_FOREGROUND', packageName: PACKAGES.music },
      { type: 'MEDIA_PLAYING' },
      { type: 'CHARGING' },
      { type: 'RINGER_MODE', ringerMode: 'SILENT' },
      { type: 'TIME_IN_RANGE', startTime: '22:00', endTime: '23:00', weekdays: ['SAT'] },
    ];
    await phone.open({ data: { keyMaps: [buildKeyMap({ constraints })] } });
    await getControl(page, 'Music').click();
    await getControl(page, 'Media playing', 'switch').check();
    await getControl(page, 'Charging', 'switch').check();
    await getControl(page, 'Ringer mode', 'combobox').selectOption('Silent');
    await getControl(page, 'Weekday', 'combobox').selectOption('Sat');
    await page.getByLabel('Time of day').fill('22:30');
    await getControl(page, 'Volume down').click();
    await expect(page.getByTestId('torch')).toBeVisible();
  });

  test('it takes the focus while a sheet of the app is open', async ({ phone, page, app }) => {
    await phone.open({ path: '/keymap/new?tab=actions' });
    await app.getByRole('button', { name: 'Add action' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.getByLabel('Time of day').focus();
    await expect(page.getByLabel('Time of day')).toBeFocused();
  });

  test('its settings survive a reload', async ({ phone, page }) => {
    await phone.openFreshInstall();
    await getControl(page, 'Notification access', 'switch').check();
    await getControl(page, 'Android version', 'combobox').selectOption('Android 11');
    await phone.reload();
    expect(await phone.getState()).toMatchObject({ accesses: ['LISTENER'], apiLevel: 30 });
  });

  test('the samples work at once on a fresh install', async ({ phone, page, app }) => {
    await phone.openFreshInstall();
    await getControl(page, 'Load sample key maps').click();
    await expect(app.getByRole('switch', { name: 'Start the music' })).toBeChecked();
    await phone.waitUntilSettled();
    await getControl(page, 'Volume up').dblclick();
    await expect(getWindow(page, 'Music')).toContainText('Playing');
  });

  test('Reset returns to a fresh install', async ({ phone, page, app }) => {
    await phone.openFreshInstall();
    await getControl(page, 'Running').click();
    await app.getByRole('button', { name: 'Continue' }).click();
    await getControl(page, 'Reset phone').click();
    await getControl(page, 'Erase everything').click();
    await expect(app.getByText('Missing', { exact: true })).toHaveCount(3);
  });

  test('it moves below the phone in a narrow window, with nothing cut off', async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 740 });
    await phone.open();
    const screenBounds = await page.getByTestId('phone-screen').boundingBox();
    const panelBounds = await page.getByRole('complementary').boundingBox();
    expect(panelBounds.y).toBeGreaterThan(screenBounds.y + screenBounds.height);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
  });
});

test.describe('accessibility', () => {
  test('the whole page has no axe violation', async ({ phone }) => {
    await phone.open({ state: { isFlashlightOn: true, isRinging: true } });
    await phone.pressKey('VOLUME_UP');
    await phone.checkAccessibility('html');
  });

  const states = {
    'the home screen': { foregroundApp: PACKAGES.home },
    'the lock screen': { isLocked: true },
    'the dark screen': { isScreenOn: false },
    'the notification shade': { systemPanel: 'NOTIFICATIONS' },
    'a settings page': { foregroundApp: PACKAGES.settings, settingsPage: 'OVERLAY' },
    Music: { foregroundApp: PACKAGES.music },
    Reader: { foregroundApp: PACKAGES.reader },
    Notes: { foregroundApp: PACKAGES.notes, isKeyboardShowing: true },
    'Star Miner': { foregroundApp: PACKAGES.game },
  };

  for (const [name, state] of Object.entries(states)) {
    test(`${name} has no axe violation`, async ({ phone }) => {
      await phone.open({ state });
      await phone.checkAccessibility('[data-testid="phone-screen"]');
    });
  }
});
