import { buildButton, buildKey, buildKeyMap, buildLayout } from '../support/builders';
import { buildNamedKeyMap } from '../support/triggerNotation';
import { getButton, getRadio, openEditor, openTab, recordKeys, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

const getKeyRows = (app) => app.getByRole('button', { name: /, Any input device$/ });

test.describe('recording', () => {
  test.beforeEach(({ phone }) => phone.open({ path: '/keymap/new' }));

  test('acceptance 10: a joystick adds no key and shows the unsupported message', async ({
    app,
    phone,
  }) => {
    await getButton(app, 'Record').click();
    await phone.moveJoystick();
    await phone.advance(5000);

    await expect(getButton(app, 'Record')).toBeVisible();
    await expect(app.getByText("Joysticks and analog triggers aren't supported")).toBeVisible();
    await expect(getKeyRows(app)).toHaveCount(0);
  });

  test('a cap appears and is announced as soon as its key goes down', async ({ app, phone }) => {
    await getButton(app, 'Record').click();
    await phone.sendKeyDown('VOLUME_DOWN');

    await expect(app.getByRole('img', { name: 'Volume down' })).toHaveText('Vol -');
    expect(await phone.getAnnouncements()).toContain('Recorded Volume down');
  });

  test('keys held together give Parallel', async ({ app, phone }) => {
    await getButton(app, 'Record').click();
    await phone.sendKeyDown('BUTTON_L1');
    await phone.pressKey('VOLUME_UP');
    await phone.sendKeyUp('BUTTON_L1');
    await getButton(app, 'Stop').click();

    await expect(getRadio(app, 'Parallel')).toBeChecked();
    await expect(getKeyRows(app)).toHaveText([/Button L1/, /Volume up/]);
  });

  test('no key of three that the phone cannot give back is consumed', async ({ app, phone }) => {
    await getButton(app, 'Record').click();
    for (const keyName of ['BUTTON_L1', 'BUTTON_A', 'BUTTON_B']) await phone.sendKeyDown(keyName);
    await getButton(app, 'Stop').click();

    await expect(app.getByRole('switch', { name: 'Consume the key', checked: false })).toHaveCount(
      3,
    );
  });

  test('one key pressed three times gives a press count', async ({ app, phone }) => {
    await recordKeys(app, phone, ['VOLUME_UP', 'VOLUME_UP', 'VOLUME_UP']);

    await expect(getKeyRows(app)).toHaveCount(1);
    await expect(app.getByRole('textbox', { name: 'Press count' })).toHaveValue('3');
  });

  test('a recorded press count is in view on a small phone', async ({ app, phone }) => {
    await phone.open({ path: '/keymap/new', sizeDp: { width: 320, height: 568 } });
    await recordKeys(app, phone, ['HEADSETHOOK', 'HEADSETHOOK']);

    await expect(app.getByRole('textbox', { name: 'Press count' })).toBeInViewport();
  });

  test('an eleventh key is refused with the limit', async ({ app, phone }) => {
    await recordKeys(app, phone, [...'ABCDEFGHIJK']);

    await expect(getKeyRows(app)).toHaveCount(10);
    await expect(app.getByText('A trigger holds at most 10 keys or presses.')).toBeVisible();
  });

  test('a recording with no key leads to the set-up of the side key', async ({
    app,
    phone,
    page,
  }) => {
    await getButton(app, 'Record').click();
    await phone.advance(5000);
    await expect(app.getByText('No key arrived')).toBeVisible();
    await getButton(app, /^Side key/).click();

    await expect(page).toHaveURL(/input-setup\?topic=side-key/);
  });

  test('"No key arrived" is gone after a visit to the set-up', async ({ app, phone }) => {
    await getButton(app, 'Record').click();
    await phone.advance(5000);
    await getButton(app, /^Side key/).click();
    await getButton(app, 'Add to assistants').click();
    await getButton(app, 'Back').click();

    await expect(getButton(app, 'Record')).toBeVisible();
    await expect(app.getByText('No key arrived')).toBeHidden();
  });

  test('changing tab ends the recording, so that keys work again', async ({ app, phone }) => {
    const { volumes } = await phone.getState();
    await getButton(app, 'Record').click();
    await openTab(app, 'Constraints');
    await phone.pressKey('VOLUME_DOWN');

    expect((await phone.getState()).volumes.MEDIA).toBe(volumes.MEDIA - 1);
  });

  test('with the service off, Record links to its settings', async ({ app, phone }) => {
    await phone.setState({ service: 'STOPPED' });
    await getButton(app, 'Record').click();
    await expect(app.getByText('Turn on the service to record keys')).toBeVisible();
    await getButton(app, 'Settings').click();
    await getButton(app, 'Agree and open settings').click();

    await expect.poll(async () => (await phone.getState()).settingsPage).toBe('ACCESSIBILITY');
  });
});

test.describe('a combination recorded with 400 ms between its keys', () => {
  async function enterCombination(phone) {
    await phone.sendKeyDown('BUTTON_L1');
    await phone.advance(400);
    await phone.pressKey('BUTTON_A');
    await phone.sendKeyUp('BUTTON_L1');
  }

  test.beforeEach(async ({ app, phone }) => {
    await openEditor(phone, [buildKeyMap()]);
    await getButton(app, 'Remove Volume down').click();
    await getButton(app, 'Record').click();
    await enterCombination(phone);
    await getButton(app, 'Stop').click();
  });

  test('says that the window was widened', async ({ app }) => {
    await expect(app.getByText('Parallel window is now 500 ms.')).toBeVisible();
  });

  test('fires at the same pace', async ({ app, phone }) => {
    await saveKeyMap(app, phone);
    await enterCombination(phone);

    expect((await phone.getState()).isFlashlightOn).toBe(true);
  });
});

test.describe('in landscape', () => {
  const state = { rotationDegrees: 90 };

  test('a new key map shows Record', async ({ app, phone }) => {
    await phone.open({ path: '/keymap/new', state });

    await expect(getButton(app, 'Record')).toBeInViewport({ ratio: 1 });
  });

  test('a recording shows the countdown and Stop', async ({ app, phone }) => {
    await openEditor(phone, [buildKeyMap()], { state });
    await getButton(app, 'Record').click();

    await expect(app.getByRole('timer')).toBeInViewport({ ratio: 1 });
    await expect(getButton(app, 'Stop')).toBeInViewport({ ratio: 1 });
  });
});

test('a key chosen from the list joins a modifier as a shortcut', async ({ app, phone }) => {
  await openEditor(phone, [buildKeyMap({ keys: ['CTRL_LEFT'] })]);
  await getButton(app, 'Choose a key').click();
  await app.getByRole('textbox', { name: 'Search keys' }).fill('f5');
  await getButton(app, 'F5, Keyboard').click();
  await saveKeyMap(app, phone);

  await phone.sendKeyDown('CTRL_LEFT');
  await phone.pressKey('F5');
  expect((await phone.getState()).isFlashlightOn).toBe(true);
});

test('a key limited to one device ignores the others', async ({ app, phone }) => {
  await openEditor(phone, [buildKeyMap()]);
  await getKeyRows(app).click();
  await getRadio(app, 'Headset').click();
  await saveKeyMap(app, phone);

  await phone.pressKey('VOLUME_DOWN', { deviceId: 'built-in' });
  expect((await phone.getState()).isFlashlightOn).toBe(false);
  await phone.pressKey('VOLUME_DOWN', { deviceId: 'headset' });
  expect((await phone.getState()).isFlashlightOn).toBe(true);
});

test('a fingerprint swipe can follow a key', async ({ app, phone }) => {
  await openEditor(phone, [buildKeyMap()]);
  await getButton(app, 'Add fingerprint swipe').click();
  await getButton(app, 'Swipe left').click();
  await saveKeyMap(app, phone);

  await phone.pressKey('VOLUME_DOWN');
  await phone.swipeFingerprint('LEFT');
  expect((await phone.getState()).isFlashlightOn).toBe(true);
});

test('the fingerprint option is hidden on a phone without support', async ({ app, phone }) => {
  await phone.open({ path: '/keymap/new', state: { supportsFingerprintGestures: false } });

  await expect(getButton(app, 'Choose a key')).toBeVisible();
  await expect(getButton(app, 'Add fingerprint swipe')).toHaveCount(0);
});

test('Long stops consuming a key that the phone cannot give back', async ({ app, phone }) => {
  await openEditor(phone, [buildKeyMap({ keys: ['BUTTON_A'] })], { state: { apiLevel: 30 } });
  await getRadio(app, 'Long').click();

  await expect(app.getByRole('switch', { name: 'Consume the key' })).not.toBeChecked();
  await expect(app.getByText("This phone can't give this key back")).toBeVisible();
});

test('a trigger that waits for another key map names it', async ({ app, phone }) => {
  const keys = [buildKey('VOLUME_DOWN', { clickType: 'DOUBLE' })];
  await openEditor(phone, [buildKeyMap(), buildKeyMap({ name: 'Camera', keys })]);

  await expect(app.getByText('waits 300 ms because “Camera” uses a double press')).toBeVisible();
});

test('a duplicate trigger gets a warning and can still be saved', async ({ app, phone }) => {
  const keys = [buildKey('VOLUME_DOWN', { clickType: 'LONG' })];
  await openEditor(phone, [buildKeyMap(), buildKeyMap({ name: 'Torch', keys })]);
  await getRadio(app, 'Long').click();

  await expect(app.getByText('“Torch” has the same trigger.')).toBeVisible();
  const [keyMap] = await saveKeyMap(app, phone);
  expect(keyMap.trigger.keys[0].clickType).toBe('LONG');
});

test('two keys of a sequence can be swapped', async ({ app, phone }) => {
  await openEditor(phone, [buildKeyMap({ keys: ['VOLUME_UP', 'VOLUME_DOWN'] })]);
  await getButton(app, 'Swap keys 1 and 2').click();

  await expect(getKeyRows(app)).toHaveText([/Volume down/, /Volume up/]);
});

test('removing the only key can be undone', async ({ app, phone }) => {
  await openEditor(phone, [buildKeyMap()]);
  await getButton(app, 'Remove Volume down').click();
  await expect(getButton(app, 'Save')).toBeDisabled();
  await getButton(app, 'Undo').click();

  await expect(getKeyRows(app)).toHaveText([/Volume down/]);
});

test('undoing a removal keeps consumeEvent on', async ({ app, phone }) => {
  const keyMap = buildNamedKeyMap('Combination', 'BUTTON_L1 & BUTTON_A');
  await openEditor(phone, [keyMap]);
  await getButton(app, 'Remove Button A').click();
  await getButton(app, 'Undo').click();

  const [{ trigger }] = await saveKeyMap(app, phone);
  expect(trigger).toEqual(keyMap.trigger);
});

test('Fix repairs an imported trigger that has no meaning', async ({ app, phone }) => {
  const keys = [buildKey('VOLUME_DOWN', { clickType: 'LONG' })];
  await openEditor(phone, [buildKeyMap({ keys, trigger: { pressCount: 3 }, enabled: false })]);
  await expect(app.getByText('A press count works only with a single Short key.')).toBeVisible();
  await getButton(app, 'Fix').click();

  expect(await saveKeyMap(app, phone)).toMatchObject([
    { enabled: true, trigger: { pressCount: 1 } },
  ]);
});

test.describe('floating buttons', () => {
  const layouts = [buildLayout('reading', [buildButton('play')])];

  test('a floating button can be added to a key', async ({ app, phone }) => {
    await openEditor(phone, [buildKeyMap()], { layouts });
    await getButton(app, 'Add floating button').click();
    await getButton(app, 'Play, Reading').click();

    const [{ trigger }] = await saveKeyMap(app, phone);
    expect(trigger.keys).toMatchObject([{ keyCode: 25 }, { floatingButtonId: 'play' }]);
  });

  test('replacing a missing button makes its key map work again', async ({ app, phone }) => {
    await openEditor(phone, [buildKeyMap({ keys: ['button:deleted'], enabled: false })], {
      layouts,
    });
    await expect(app.getByText('Missing button')).toBeVisible();
    await getButton(app, 'Fix').click();
    await getButton(app, 'Replace with a floating button').click();
    await getButton(app, 'Play, Reading').click();
    await saveKeyMap(app, phone);

    await phone.getFloatingButton('Play').click();
    expect((await phone.getState()).isFlashlightOn).toBe(true);
  });

  test('Fix can remove a missing button from the trigger', async ({ app, phone }) => {
    await openEditor(phone, [
      buildKeyMap({ keys: ['button:deleted', 'VOLUME_UP'], enabled: false }),
    ]);
    await getButton(app, 'Fix').click();
    await getButton(app, 'Remove from the trigger').click();

    const [{ trigger }] = await saveKeyMap(app, phone);
    expect(trigger).toMatchObject({ mode: 'UNDEFINED', keys: [{ keyCode: 24 }] });
  });
});
