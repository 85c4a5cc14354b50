import { buildAction, buildKeyMap } from '../support/builders';
import {
  chooseOption,
  getActionRows,
  getSheet,
  getTextbox,
  openActionOptions,
  openActionsTab,
  pickAction,
} from './support/actions';
import { getButton, getRadio, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

async function openForm({ phone, page }, label: string) {
  await openActionsTab(phone, [buildKeyMap()]);
  return pickAction(page, label);
}

test('an error appears beside its field after a submit, and is announced', async ({
  phone,
  page,
}) => {
  const message = 'Enter an action, or a package and a class';
  const form = await openForm({ phone, page }, 'Send intent');
  await getButton(form, 'Add').click();
  await expect(form.getByRole('alert')).toHaveText(message);
  expect(await phone.getAnnouncements()).toContain(`Action: ${message}`);
});

test('closing a form asks before it discards typed text', async ({ phone, app, page }) => {
  const form = await openForm({ phone, page }, 'Type text');
  await form.getByRole('textbox').fill('Dear Sam');
  await phone.pressBack();
  await getButton(app, 'Keep editing').click();
  await expect(form.getByRole('textbox')).toHaveValue('Dear Sam');
});

test('closing an untouched form returns to the picker', async ({ phone, page }) => {
  const form = await openForm({ phone, page }, 'Type text');
  await getButton(form, 'Close').click();
  await expect(form).toBeHidden();
  await expect(getTextbox(page, 'Search actions')).toHaveValue('Type text');
});

test('an existing action opens with its values, and keeps its options', async ({
  phone,
  app,
  page,
}) => {
  const action = buildAction('TYPE_TEXT', { text: ' Hi ' }, { delayAfterMs: 300 });
  await openActionsTab(phone, [buildKeyMap({ actions: [action] })]);
  const options = await openActionOptions(page);
  await getButton(options, /^Edit Type text/).click();
  const form = getSheet(page, 'Type text');
  await expect(form.getByRole('textbox')).toHaveValue(' Hi ');
  await form.getByRole('textbox').fill(' Bye\n');
  await getButton(form, 'Done').click();
  await getButton(options, 'Done').click();

  const [{ actions }] = await saveKeyMap(app, phone);
  expect(actions).toEqual([{ ...action, params: { text: ' Bye\n' } }]);
});

test('a cleared number is an error, not the default', async ({ phone, page }) => {
  const form = await openForm({ phone, page }, 'Wait');
  await getTextbox(form, 'Duration').clear();
  await getButton(form, 'Add').click();
  await expect(form.getByRole('alert')).toContainText('Enter a whole number');
});

test('an invalid value in a field that is hidden again does not block the form', async ({
  phone,
  app,
  page,
}) => {
  const form = await openForm({ phone, page }, 'Pause all other key maps');
  await getTextbox(form, 'Resume after').fill('soon');
  await getRadio(form, 'Resume').click();
  await getButton(form, 'Add').click();
  await expect(getActionRows(app)).toHaveCount(2);
});

test("an extra's value must fit its type", async ({ phone, page }) => {
  const form = await openForm({ phone, page }, 'Send intent');
  await getRadio(form, 'VIEW').click();
  await getButton(form, 'Add extra').click();
  await getTextbox(form, 'Extra 1 key').fill('count');
  await getTextbox(form, 'Extra 1 value').fill('three');
  await chooseOption(form, 'Extra 1 type', 'Long');
  await getButton(form, 'Add').click();
  await expect(form.getByRole('alert')).toContainText('whole number');
});

test('the key form names a typed key code, and takes modifiers', async ({ phone, app, page }) => {
  const form = await openForm({ phone, page }, 'Send key');
  await getTextbox(form, 'Key code').fill('31');
  await expect(getButton(form, 'Key: C')).toBeVisible();
  await form.getByRole('checkbox', { name: 'Ctrl' }).check();
  await getButton(form, 'Add').click();
  await expect(getActionRows(app).last()).toContainText('Ctrl + C');
});

test('the app list is searched by name', async ({ phone, app, page }) => {
  const form = await openForm({ phone, page }, 'Open app');
  await getButton(form, /^App:/).click();
  await getTextbox(app, 'Search apps').fill(' MINER');
  await expect(getSheet(page, 'Choose an app').getByRole('radio')).toHaveText(['Star Miner']);
});

test('running a key map that runs this one is refused', async ({ phone, page }) => {
  const caller = buildKeyMap({
    name: 'Caller',
    actions: [buildAction('RUN_KEYMAP', { keyMapIds: ['edited'] })],
  });
  await openActionsTab(phone, [buildKeyMap({ id: 'edited' }), caller]);
  const form = await pickAction(page, 'Run another key map');
  await chooseOption(form, 'Key maps', 'Caller');
  await getButton(getSheet(page, 'Key maps'), 'Done').click();
  await getButton(form, 'Add').click();
  await expect(form.getByRole('alert')).toHaveText(
    'This would never end: it runs “Caller”, which runs this key map',
  );
});

test('a key map that is not saved yet can switch itself off', async ({ phone, app, page }) => {
  await phone.open({ path: '/keymap/new?tab=actions' });
  const form = await pickAction(page, 'Enable or disable key map');
  await chooseOption(form, 'Key map', 'This key map');
  await getButton(form, 'Add').click();
  await expect(getActionRows(app)).toContainText('This key map');
  await expect(app.getByText('was deleted')).toBeHidden();
});
