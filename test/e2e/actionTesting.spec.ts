import { buildAction, buildKeyMap } from '../support/builders';
import {
  getSheet,
  getTextbox,
  openActionOptions,
  openActionsTab,
  openTestLog,
  pickAction,
} from './support/actions';
import { getButton, openTab } from './support/editor';
import { expect, test } from './support/fixture';

const buildMediaMacro = () =>
  buildKeyMap({ actions: [buildAction('MEDIA_PLAY'), buildAction('MEDIA_NEXT')] });
const buildEndlessMacro = () =>
  buildKeyMap({
    actions: [buildAction('MEDIA_NEXT', {}, { repeat: true, stopRepeatOnRelease: false })],
  });

async function getMediaCommands(phone) {
  return (await phone.getCalls()).map(({ call }) => call.command);
}

test('Test macro runs every action and shows what ran', async ({ phone, app }) => {
  await openActionsTab(phone, [buildMediaMacro()]);
  await getButton(app, 'Test macro').click();
  await phone.advance(1000);
  expect(await getMediaCommands(phone)).toEqual(['PLAY', 'NEXT']);
  await expect(app.getByTestId('log-step')).toHaveText([/Play$/, /Next track$/]);
});

test('Test action runs only that action', async ({ phone, page }) => {
  await openActionsTab(phone, [buildMediaMacro()]);
  await getButton(await openActionOptions(page, 1), 'Test action').click();
  await phone.advance(1000);
  expect(await getMediaCommands(phone)).toEqual(['NEXT']);
});

test('Stop test ends a repeat', async ({ phone, app }) => {
  await openActionsTab(phone, [buildEndlessMacro()]);
  await getButton(app, 'Test macro').click();
  await phone.advance(250);
  await getButton(app, 'Stop test').click();
  await phone.advance(1000);
  expect(await getMediaCommands(phone)).toHaveLength(3);
});

test('leaving the tab ends its test', async ({ phone, app }) => {
  await openActionsTab(phone, [buildEndlessMacro()]);
  await getButton(app, 'Test macro').click();
  await expect(getButton(app, 'Stop test')).toBeVisible();
  await openTab(app, 'Trigger');
  await phone.advance(1000);
  expect(await getMediaCommands(phone)).toHaveLength(1);
});

test('a test with the service off offers to turn it on', async ({ phone, app }) => {
  await openActionsTab(phone, [buildMediaMacro()], { state: { service: 'STOPPED' } });
  await getButton(app, 'Test macro').click();
  await expect(app.getByText('Turn on the service to test actions')).toBeVisible();
  await getButton(app, 'Turn on').click();
  await expect(getButton(app, 'Agree and open settings')).toBeVisible();
});

test('a tap is tested on a screen that covers the editor', async ({ phone, app, page }) => {
  await openActionsTab(phone, [
    buildKeyMap({ actions: [buildAction('TAP', { x: 540, y: 1200 })] }),
  ]);
  await getButton(app, 'Test macro').click();
  await expect.poll(() => phone.getGestures()).toHaveLength(1);
  await expect(getSheet(page, 'Test screen')).toBeVisible();
});

test('typing is tested in a focused practice field', async ({ phone, app }) => {
  await openActionsTab(phone, [
    buildKeyMap({ actions: [buildAction('TYPE_TEXT', { text: 'Hi' })] }),
  ]);
  await getButton(app, 'Test macro').click();
  await expect(getTextbox(app, 'Practice field')).toBeFocused();
});

test('the Test log names the actions of a draft that was never saved', async ({
  phone,
  app,
  page,
}) => {
  await phone.open();
  await getButton(app, 'Create').click();
  await openTab(app, 'Actions');
  await pickAction(page, 'Next track');
  await getButton(app, 'Test macro').click();
  await phone.advance(1000);
  await getButton(app, 'Back').click();
  await getButton(app, 'Discard').click();

  await openTestLog(app);
  await expect(app.getByRole('article').getByText('Test', { exact: true })).toBeVisible();
  await expect(app.getByTestId('log-step')).toHaveText([/Next track$/]);
});
