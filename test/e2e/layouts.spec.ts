import { PACKAGES } from '../stand-in/phone/apps';
import {
  buildAction,
  buildAppData,
  buildButton,
  buildKeyMap,
  buildLayout,
} from '../support/builders';
import { getButton } from './support/editor';
import { expect, test } from './support/fixture';

const data = buildAppData(
  [
    buildKeyMap({
      name: 'Music',
      keys: ['button:play'],
      actions: [buildAction('MEDIA_PLAY_PAUSE')],
    }),
  ],
  [
    buildLayout('reading', [
      buildButton('play'),
      buildButton('up', { label: 'Up', xPct: 0.3, yPct: 0.2 }),
    ]),
  ],
);
const EDITOR = { data, path: '/layout/reading' };
const LIST = { data, path: '/floating' };

const getTextbox = (app, name) => app.getByRole('textbox', { name, exact: true });
const getCanvas = (app) => app.getByRole('radiogroup', { name: 'Buttons on the screen' });
const getCanvasButton = (app, label) => app.getByRole('radio', { name: `Button ${label},` });

async function dragButton(app, label, xFraction, yFraction) {
  const { mouse } = app.page();
  await getCanvasButton(app, label).hover();
  const { x, y, width, height } = await getCanvas(app).boundingBox();
  await mouse.down();
  await mouse.move(x + width * xFraction, y + height * yFraction, { steps: 8 });
  await mouse.up();
}

async function saveAndReadButtons(phone, app) {
  await getButton(app, 'Save').click();
  await expect(app.getByRole('heading', { name: 'Floating layouts' })).toBeVisible();
  return (await phone.readStoredData()).layouts[0].buttons;
}

async function chooseLayoutMenuItem(app, name) {
  await getButton(app, 'Options for Reading').click();
  await getButton(app, name).click();
}

test('acceptance 8: a floating button toggles playback over a music app', async ({
  phone,
  app,
}) => {
  await phone.open({ path: '/floating' });
  await expect(app.getByText('No floating layouts')).toBeVisible();
  await getButton(app, 'Create').click();
  await getButton(app, 'Add button').click();
  await getTextbox(app, 'Label').fill('Play');
  await dragButton(app, 'Play', 0.25, 0.7);
  await expect(getCanvasButton(app, 'Play')).toHaveAccessibleName(/25% from left, 70% from top/);

  await getButton(app, 'Create key map').click();
  await getButton(app, 'Add action').click();
  await getTextbox(app, 'Search actions').fill('play pause');
  await app
    .getByRole('button', { name: /^Play\/Pause/ })
    .first()
    .click();
  await getButton(app, 'Save').click();
  await expect(getCanvas(app)).toBeVisible();

  await phone.setState({ foregroundApp: PACKAGES.music });
  await phone.getFloatingButton('Play').click();
  expect((await phone.getState()).playingApp).toBe(PACKAGES.music);
  await phone.getFloatingButton('Play').click();
  expect((await phone.getState()).playingApp).toBeUndefined();
});

test('acceptance 9: deleting a layout disables its key map, which shows "Missing button"', async ({
  phone,
  app,
}) => {
  await phone.open(LIST);
  await chooseLayoutMenuItem(app, 'Delete');
  await expect(app.getByText('“Music” will lose a button and be switched off.')).toBeVisible();
  await phone.checkAccessibility();
  await getButton(app, 'Delete').click();

  await app.getByRole('tab', { name: 'Key maps' }).click();
  await expect(app.getByText('Missing button', { exact: true })).toBeVisible();
  await expect(app.getByRole('switch', { name: 'Music' })).not.toBeChecked();
  await phone.checkAccessibility();
});

test.describe('list', () => {
  test('Undo restores a deleted layout and enables its key map again', async ({ phone, app }) => {
    await phone.open(LIST);
    await chooseLayoutMenuItem(app, 'Delete');
    await getButton(app, 'Delete').click();
    await getButton(app, 'Undo').click();
    expect(await phone.readStoredData()).toEqual(data);
  });

  test('a layout is renamed', async ({ phone, app }) => {
    await phone.open(LIST);
    await chooseLayoutMenuItem(app, 'Rename');
    await getTextbox(app, 'Name').fill(' Comics ');
    await phone.checkAccessibility();
    await getButton(app, 'Rename').click();
    await expect(getButton(app, 'Comics. 2 buttons. 1 key map')).toBeVisible();
  });

  test('a duplicate has the buttons but not their key maps', async ({ phone, app }) => {
    await phone.open(LIST);
    await getButton(app, 'Options for Reading').click();
    await phone.checkAccessibility();
    await getButton(app, 'Duplicate').click();
    await expect(getButton(app, 'Reading copy. 2 buttons. No key map yet')).toBeVisible();
  });

  test('the empty list and the empty editor have no axe violation', async ({ phone, app }) => {
    await phone.open({ path: '/floating', state: { accesses: [] } });
    await phone.checkAccessibility();
    await getButton(app, 'Create').click();
    await expect(app.getByText('No buttons yet')).toBeVisible();
    await phone.checkAccessibility();
  });
});

test.describe('editor', () => {
  // With the service off, no live button covers a control.
  const options = { ...EDITOR, state: { service: 'STOPPED' } };

  test("the panel sets a button's label, size, opacity, colour, shape and position", async ({
    phone,
    app,
  }) => {
    await phone.open(options);
    await phone.checkAccessibility();
    await getTextbox(app, 'Label').fill('🎮');
    await getTextbox(app, 'Size').fill('72');
    await getTextbox(app, 'Opacity').fill('40');
    await getTextbox(app, 'Colour hex code').fill('fa0');
    await app.getByRole('radio', { name: 'Rounded square' }).click();
    await getTextbox(app, 'From left').fill('12,5');

    const [button] = await saveAndReadButtons(phone, app);
    expect(button).toMatchObject({
      label: '🎮',
      sizeDp: 72,
      opacity: 0.4,
      color: '#FFAA00',
      shape: 'SQUARE',
      xPct: 0.125,
    });
  });

  test('dragging a slider past its end sets the maximum', async ({ phone, app, page }) => {
    await phone.open(options);
    const slider = app.getByRole('slider', { name: 'Size' });
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width + 20, y + height / 2, { steps: 8 });
    await page.mouse.up();
    await expect(getTextbox(app, 'Size')).toHaveValue('120');
  });

  test('a dragged button snaps in line with another', async ({ phone, app }) => {
    await phone.open(options);
    await dragButton(app, 'Up', 0.79, 0.8);
    const [play, up] = await saveAndReadButtons(phone, app);
    expect(up.xPct).toBe(play.xPct);
  });

  test('arrow keys and arrow buttons nudge a button by 1%', async ({ phone, app }) => {
    await phone.open(options);
    await getCanvasButton(app, 'Up').press('Enter');
    await getCanvasButton(app, 'Up').press('ArrowRight');
    await getCanvasButton(app, 'Up').press('ArrowRight');
    await getButton(app, 'Move down').click();
    const [, up] = await saveAndReadButtons(phone, app);
    expect(up).toMatchObject({ xPct: 0.32, yPct: 0.21 });
  });

  test('a label of more than 20 characters is not saved', async ({ phone, app }) => {
    await phone.open(options);
    await getTextbox(app, 'Label').fill('a'.repeat(21));
    await getButton(app, 'Save').click();
    await expect(app.getByRole('alert')).toHaveText('Use at most 20 characters');
    expect((await phone.readStoredData()).layouts).toEqual(data.layouts);
  });

  test('deleting a button names the key map that saving switches off', async ({ phone, app }) => {
    await phone.open(options);
    await getButton(app, 'Delete button').click();
    await expect(app.getByRole('status')).toContainText('Saving switches off “Music”.');
    await saveAndReadButtons(phone, app);
    expect((await phone.readStoredData()).keyMaps[0].enabled).toBe(false);
  });

  test('leaving with unsaved changes asks first', async ({ phone, app }) => {
    await phone.open({ ...options, ...LIST });
    await app.getByRole('button', { name: 'Reading. ' }).click();
    await getButton(app, 'Add button').click();
    await getButton(app, 'Back').click();
    await phone.checkAccessibility();
    await getButton(app, 'Keep editing').click();
    await expect(getCanvasButton(app, '1')).toBeVisible();

    await getButton(app, 'Back').click();
    await getButton(app, 'Discard').click();
    await expect(app.getByText('2 buttons')).toBeVisible();
  });
});

test.describe('preview', () => {
  test('it shows a button that has no key map until the editor closes', async ({ phone, app }) => {
    await phone.open(EDITOR);
    await app.getByRole('switch', { name: 'Preview' }).click();
    await expect(phone.getFloatingButton('Up')).toBeVisible();
    await getButton(app, 'Back').click();
    await expect(phone.getFloatingButton('Up')).toBeHidden();
  });

  test('it asks for the overlay permission, and starts once that is granted', async ({
    phone,
    app,
  }) => {
    await phone.open({ ...EDITOR, state: { accesses: [] } });
    await app.getByRole('switch', { name: 'Preview' }).click();
    await phone.checkAccessibility();
    await getButton(app, 'Open settings').click();
    expect((await phone.getState()).settingsPage).toBe('OVERLAY');
    await phone.setState({ accesses: ['OVERLAY'] });
    await expect(phone.getFloatingButton('Up')).toBeVisible();
  });

  test('it asks for the service, through the disclosure', async ({ phone, app }) => {
    await phone.open({ ...EDITOR, state: { service: 'STOPPED' } });
    await app.getByRole('switch', { name: 'Preview' }).click();
    await getButton(app, 'Turn on').click();
    await phone.checkAccessibility();
    await getButton(app, 'Agree and open settings').click();
    expect((await phone.getState()).settingsPage).toBe('ACCESSIBILITY');
  });
});

test('a layout whose imported id contains a percent escape opens', async ({ phone, app }) => {
  const layouts = [buildLayout('my%20layout', [buildButton('play')])];
  await phone.open({ data: buildAppData([], layouts), path: '/floating' });
  await app.getByRole('button', { name: /^Reading/ }).click();
  await expect(getCanvasButton(app, 'Play')).toBeVisible();
});

test('Save is refused while a field shows an error', async ({ phone, app }) => {
  await phone.open(EDITOR);
  await getTextbox(app, 'Size').fill('150');
  await getButton(app, 'Save').click();

  await expect(app.getByRole('status')).toContainText('Size: Enter a number from 32 to 120');
});

test('two deletions in a row can both be undone', async ({ phone, app }) => {
  await phone.open(EDITOR);
  await getButton(app, 'Delete button').click();
  await getButton(app, 'Delete button').click();
  await getButton(app, 'Undo').click();
  await getButton(app, 'Undo').click();

  const buttons = await saveAndReadButtons(phone, app);
  expect(buttons.map(({ id }) => id).sort()).toEqual(['play', 'up']);
});
