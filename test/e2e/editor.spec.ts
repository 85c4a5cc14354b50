import { buildAction, buildButton, buildKeyMap, buildLayout } from '../support/builders';
import { pickAction } from './support/actions';
import {
  getButton,
  getRadio,
  openEditor,
  openTab,
  pickConstraint,
  recordKeys,
  saveKeyMap,
} from './support/editor';
import { expect, test } from './support/fixture';

const MAX_TAB_PRESSES = 100;

async function openActionForm(app, label) {
  await openTab(app, 'Actions');
  await pickAction(app.page(), label);
}

async function addFlashlightAction(app) {
  await openActionForm(app, 'Flashlight toggle');
  await getButton(app, 'Add').click();
}

async function createLongPressFlashlight(app, phone) {
  await phone.open();
  await getButton(app, 'Create').click();
  await recordKeys(app, phone, ['VOLUME_DOWN']);
  await getRadio(app, 'Long').click();
  await addFlashlightAction(app);
  await saveKeyMap(app, phone);
}

/** Runs in the page. Returns the key that moves the focus towards `element`, if it is elsewhere. */
function getNavigationKey(element: Element): string | undefined {
  if (element === document.activeElement) return undefined;
  const position = document.activeElement.compareDocumentPosition(element);
  return position & Node.DOCUMENT_POSITION_FOLLOWING ? 'Tab' : 'Shift+Tab';
}

async function activateByKeyboard(control) {
  const { keyboard } = control.page();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    const navigationKey = await control.evaluate(getNavigationKey);
    if (!navigationKey) break;
    await keyboard.press(navigationKey);
  }
  await expect(control).toBeFocused();
  await keyboard.press('Enter');
}

test('acceptance 2: a long press toggles the flashlight, and a short press still changes the volume', async ({
  app,
  phone,
}) => {
  await createLongPressFlashlight(app, phone);
  const initialVolume = (await phone.getState()).volumes.MEDIA;

  await phone.pressKey('VOLUME_DOWN', { holdMs: 1000 });
  expect(await phone.getState()).toMatchObject({
    isFlashlightOn: true,
    volumes: { MEDIA: initialVolume },
  });

  await phone.pressKey('VOLUME_DOWN', { holdMs: 80 });
  expect(await phone.getState()).toMatchObject({
    isFlashlightOn: true,
    volumes: { MEDIA: initialVolume - 1 },
  });
});

test('acceptance 3: a saved key map reopens with Save enabled, any device and Long', async ({
  app,
  phone,
}) => {
  await createLongPressFlashlight(app, phone);
  await getButton(app, /^Flashlight toggle\./).click();

  await expect(getButton(app, 'Save')).toBeEnabled();
  await expect(app.getByText('Any input device')).toBeVisible();
  await expect(getRadio(app, 'Long')).toBeChecked();
});

test('acceptance 4: a sequence fires 1 s apart, and not 6 s apart', async ({ app, phone }) => {
  async function pressSequence(gapMs) {
    await phone.pressKey('VOLUME_UP');
    await phone.advance(gapMs);
    await phone.pressKey('VOLUME_DOWN');
  }
  await phone.open({ path: '/keymap/new' });
  await recordKeys(app, phone, ['VOLUME_UP', 'VOLUME_DOWN']);
  await expect(getRadio(app, 'Sequence')).toBeChecked();
  await app.getByRole('textbox', { name: 'Sequence timeout' }).fill('5000');
  await addFlashlightAction(app);
  const [{ trigger }] = await saveKeyMap(app, phone);
  expect(trigger.sequenceTimeoutMs).toBe(5000);

  await pressSequence(6000);
  expect((await phone.getState()).isFlashlightOn).toBe(false);
  await pressSequence(1000);
  expect((await phone.getState()).isFlashlightOn).toBe(true);
});

test('Save is disabled, with the reason, until there is a key and an action', async ({
  app,
  phone,
}) => {
  await phone.open({ path: '/keymap/new' });
  await expect(app.getByText('To save, add a key and an action.')).toBeVisible();

  await recordKeys(app, phone, ['VOLUME_UP']);
  await expect(app.getByText('To save, add an action.')).toBeVisible();
  await expect(getButton(app, 'Save')).toBeDisabled();

  await addFlashlightAction(app);
  await expect(getButton(app, 'Save')).toBeEnabled();
});

test('a key map can be given a name', async ({ app, phone }) => {
  await openEditor(phone, [buildKeyMap()]);
  await getButton(app, 'Rename').click();
  await app.getByRole('textbox', { name: 'Name' }).fill('  Night light ');
  await getButton(app, 'Done').click();

  expect(await saveKeyMap(app, phone)).toMatchObject([{ name: 'Night light' }]);
});

test('Back in the Rename dialog keeps a typed name until it is discarded', async ({
  app,
  phone,
}) => {
  await openEditor(phone, [buildKeyMap()]);
  await getButton(app, 'Rename').click();
  await app.getByRole('textbox', { name: 'Name' }).fill('Night light');
  await phone.pressBack();
  await getButton(app, 'Keep editing').click();

  await expect(app.getByRole('textbox', { name: 'Name' })).toHaveValue('Night light');
});

test.describe('Save while a field shows an error', () => {
  const getDelayField = (app) => app.getByRole('textbox', { name: 'Long-press delay' });

  test.beforeEach(async ({ app, phone }) => {
    await openEditor(phone, [buildKeyMap()]);
    await getDelayField(app).fill('6000');
    await getButton(app, 'Save').click();
  });

  test('is refused with the name of the field', async ({ app }) => {
    await expect(app.getByText('Long-press delay: Enter a number from 100 to 5,000')).toBeVisible();
  });

  test('succeeds once the value is corrected', async ({ app, phone }) => {
    await getDelayField(app).fill('600');
    expect(await saveKeyMap(app, phone)).toMatchObject([{ trigger: { longPressMs: 600 } }]);
  });
});

test('a button of a layout created from the editor can become the trigger', async ({
  app,
  phone,
}) => {
  await phone.open();
  await getButton(app, 'Create').click();
  await getButton(app, 'Add floating button').click();
  await getButton(app, 'Create a layout').click();
  await getButton(app, 'Add button').click();
  await app.getByRole('textbox', { name: 'Label' }).fill('Jump');
  await expect(getButton(app, 'Create key map')).toBeHidden();
  await getButton(app, 'Save').click();
  await getButton(app, 'Jump, Layout 1').click();

  await expect(getButton(app, /^Remove .*Jump/)).toBeVisible();
});

test.describe('leaving', () => {
  test.beforeEach(async ({ app, phone }) => {
    await phone.open({ data: { keyMaps: [buildKeyMap({ name: 'Torch' })] } });
    await getButton(app, /^Torch\./).click();
    await getRadio(app, 'Long').click();
  });

  test('with a change that was reverted asks nothing', async ({ app }) => {
    await getRadio(app, 'Short').click();
    await getButton(app, 'Back').click();

    await expect(getButton(app, /^Torch\./)).toBeVisible();
  });

  test("by the system's Back button asks first, and Keep editing keeps the change", async ({
    app,
    phone,
  }) => {
    await phone.pressBack();
    await getButton(app, 'Keep editing').click();

    await expect(getRadio(app, 'Long')).toBeChecked();
  });

  test('with Discard leaves the stored key map as it was', async ({ app, phone }) => {
    await getButton(app, 'Back').click();
    await getButton(app, 'Discard').click();

    await expect(getButton(app, /^Torch\./)).toBeVisible();
    const { keyMaps } = await phone.readStoredData();
    expect(keyMaps[0].trigger.keys[0].clickType).toBe('SHORT');
  });
});

test('an unknown id says so and leads to Home', async ({ app, phone }) => {
  await phone.open({ path: '/keymap/deleted' });
  await expect(app.getByText('Key map not found')).toBeVisible();
  await getButton(app, 'Go back').click();

  await expect(app.getByText('No key maps yet')).toBeVisible();
});

test('a 1,001st key map is refused before any work goes into it', async ({ app, phone }) => {
  const keyMaps = Array.from({ length: 1000 }, (_, uid) => buildKeyMap({ uid }));
  await phone.open({ path: '/keymap/new', data: { keyMaps } });

  await expect(app.getByText('Knurl holds at most 1,000 key maps.')).toBeVisible();
});

test('a key map whose id holds URL syntax opens from Home', async ({ app, phone }) => {
  await phone.open({ data: { keyMaps: [buildKeyMap({ id: 'a/b?c=%41 #d', name: 'Torch' })] } });
  await getButton(app, /^Torch\./).click();

  await expect(getButton(app, 'Remove Volume down')).toBeVisible();
});

test('an idea that needs an app is not saved until one is chosen', async ({ app, phone }) => {
  await phone.open({ path: '/keymap/new?idea=turn-pages' });
  await getButton(app, 'Save').click();
  await expect(app.getByText('App in foreground: Choose an app')).toBeVisible();

  await getButton(app, 'Choose').click();
  await app.getByText('Browser', { exact: true }).click();
  const [{ constraints }] = await saveKeyMap(app, phone);
  expect(constraints).toMatchObject([{ packageName: 'com.example.browser' }]);
});

test('a new key map can start from a floating button', async ({ app, phone }) => {
  const layouts = [buildLayout('reading', [buildButton('play')])];
  await phone.open({ path: '/keymap/new?button=play', data: { layouts } });

  await expect(getButton(app, 'Floating button Play, Reading')).toBeVisible();
});

test('a key map that would run itself is refused', async ({ app, phone }) => {
  const buildRunner = (id, targetId) =>
    buildKeyMap({ id, name: id, actions: [buildAction('RUN_KEYMAP', { keyMapIds: [targetId] })] });
  await openEditor(phone, [buildRunner('Ping', 'Pong'), buildRunner('Pong', 'Ping')]);
  await getButton(app, 'Save').click();

  await expect(app.getByText('would run itself without end, through “Pong”')).toBeVisible();
  await expect(app.getByRole('tab', { selected: true })).toHaveText(/Actions/);
});

test('a key has its second job only while a held layer is on', async ({ app, phone }) => {
  await phone.open({ path: '/keymap/new' });
  await recordKeys(app, phone, ['BUTTON_L1']);
  await openActionForm(app, 'Switch layer');
  await app.getByRole('textbox', { name: 'Layer' }).fill('Tools');
  await getButton(app, 'Add').click();
  await saveKeyMap(app, phone);

  await getButton(app, 'Create').click();
  await recordKeys(app, phone, ['BUTTON_A']);
  await addFlashlightAction(app);
  await openTab(app, 'Constraints');
  await pickConstraint(app, 'Layer active');
  await getRadio(app, 'Tools').click();
  await getButton(app, 'Done').click();
  await saveKeyMap(app, phone);

  await phone.pressKey('BUTTON_A');
  expect((await phone.getState()).isFlashlightOn).toBe(false);
  await phone.sendKeyDown('BUTTON_L1');
  await phone.pressKey('BUTTON_A');
  expect((await phone.getState()).isFlashlightOn).toBe(true);
  await phone.sendKeyUp('BUTTON_L1');
  await phone.pressKey('BUTTON_A');
  expect((await phone.getState()).isFlashlightOn).toBe(true);
});

test('a whole key map can be made with the keyboard alone', async ({ app, phone }) => {
  test.slow();
  await phone.open({ path: '/keymap/new' });
  const controls = [
    getButton(app, 'Choose a key'),
    getButton(app, 'Volume up, Phone'),
    getRadio(app, 'Long'),
    getButton(app, 'Increase Long-press delay'),
    app.getByRole('tab', { name: 'Actions' }),
    getButton(app, 'Add action'),
    getRadio(app, 'Media'),
    getButton(app, /^Next track\./),
    app.getByRole('tab', { name: 'Constraints' }),
    getButton(app, 'Add constraint'),
    getButton(app, 'Screen on'),
    getButton(app, 'Save'),
  ];
  for (const control of controls) await activateByKeyboard(control);

  expect((await phone.readStoredData()).keyMaps).toMatchObject([
    {
      trigger: { keys: [{ keyCode: 24, clickType: 'LONG' }], longPressMs: 550 },
      actions: [{ type: 'MEDIA_NEXT' }],
      constraints: [{ type: 'SCREEN_ON' }],
    },
  ]);
});
