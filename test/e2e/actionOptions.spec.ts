import { buildAction, buildButton, buildKeyMap, buildLayout } from '../support/builders';
import {
  getActionRows,
  getPickerRow,
  getSheet,
  getTextbox,
  openActionOptions,
  openActionsTab,
  openTestLog,
  pickAction,
} from './support/actions';
import { getButton, openTab, recordKeys, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

const STOP_REPEAT_LABEL = 'Stop repeating when trigger released';
const FLOATING_EXPLANATION = 'Android ends your touch on a floating button';

const buildTap = (overrides = {}) => buildAction('TAP', { x: 540, y: 1200 }, overrides);
const getSwitch = (scope, name) => scope.getByRole('switch', { name });

async function openLoopSheet(page) {
  await getSwitch(page, 'Loop the whole macro').check();
  await getButton(page, /^Loop options/).click();
  return getSheet(page, 'Loop options');
}

test('acceptance 5: three actions with 500 ms delays run in order, 500 ms apart', async ({
  phone,
  app,
  page,
}) => {
  const labels = ['Play', 'Next track', 'Pause'];
  await phone.open();
  await getButton(app, 'Create').click();
  await recordKeys(app, phone, ['VOLUME_DOWN']);
  await openTab(app, 'Actions');
  for (const [index, label] of labels.entries()) {
    await pickAction(page, label);
    const options = await openActionOptions(page, index);
    await getTextbox(options, 'Delay after the action').fill('500');
    await getButton(options, 'Done').click();
  }
  await saveKeyMap(app, phone);

  await phone.pressKey('VOLUME_DOWN');
  await phone.advance(2000);
  await openTestLog(app);
  await expect(app.getByTestId('log-step')).toHaveText([
    /^\+0 ms\s*Play$/,
    /^\+500 ms\s*Next track$/,
    /^\+1000 ms\s*Pause$/,
  ]);
});

test('acceptance 6: a tap that repeats every 100 ms runs 10 times and stops on release', async ({
  phone,
  app,
  page,
}) => {
  const tap = buildTap({ repeatIntervalMs: 500, stopRepeatOnRelease: false });
  await openActionsTab(phone, [buildKeyMap({ actions: [tap] })]);
  const options = await openActionOptions(page);
  await getSwitch(options, /^Repeat/).check();
  await getTextbox(options, 'Repeat interval').fill('100');
  await getSwitch(options, STOP_REPEAT_LABEL).check();
  await getButton(options, 'Done').click();
  await expect(getActionRows(app)).toContainText('every 100 ms while held');
  await saveKeyMap(app, phone);

  await phone.pressKey('VOLUME_DOWN', { holdMs: 999 });
  await phone.advance(2000);
  expect(await phone.getGestures()).toHaveLength(10);
});

test('every option is stored, with numbers as people type them', async ({ phone, app, page }) => {
  await openActionsTab(phone, [
    buildKeyMap({ actions: [buildAction('KEY_EVENT', { keyCode: 24 })] }),
  ]);
  const options = await openActionOptions(page);
  await getTextbox(options, 'Delay after the action').fill('1 000');
  await getSwitch(options, 'Hold down').check();
  await getSwitch(options, /^Repeat/).check();
  await getTextbox(options, 'Repeat interval').fill('0500');
  await getTextbox(options, 'Repeat limit').fill('7');
  await getSwitch(options, STOP_REPEAT_LABEL).uncheck();
  await getButton(options, 'Done').click();

  const [{ actions }] = await saveKeyMap(app, phone);
  expect(actions[0]).toMatchObject({
    delayAfterMs: 1000,
    holdDown: true,
    repeat: true,
    repeatIntervalMs: 500,
    repeatLimit: 7,
    stopRepeatOnRelease: false,
  });
});

test('only a key event offers Hold down', async ({ phone, page }) => {
  await openActionsTab(phone, [buildKeyMap()]);
  const options = await openActionOptions(page);
  await expect(options.getByRole('switch')).toHaveText(['Repeat']);
});

test('closing the options keeps valid input', async ({ phone, app, page }) => {
  await openActionsTab(phone, [buildKeyMap()]);
  await getTextbox(await openActionOptions(page), 'Delay after the action').fill('750');
  await phone.pressBack();

  const [{ actions }] = await saveKeyMap(app, phone);
  expect(actions[0].delayAfterMs).toBe(750);
});

test('closing the options asks before it discards invalid input', async ({ phone, app, page }) => {
  await openActionsTab(phone, [buildKeyMap()]);
  const options = await openActionOptions(page);
  await getTextbox(options, 'Delay after the action').clear();
  await getTextbox(options, 'Delay after the action').pressSequentially('70000');
  await expect(options.getByRole('alert')).toHaveText('Enter a number from 0 to 60,000');
  await getButton(options, 'Close').click();
  await getButton(app, 'Discard').click();

  const [{ actions }] = await saveKeyMap(app, phone);
  expect(actions[0].delayAfterMs).toBe(0);
});

test('a loop of three rounds runs the whole macro three times, in order', async ({
  phone,
  app,
  page,
}) => {
  const actions = ['MEDIA_NEXT', 'MEDIA_PREVIOUS'].map((type) =>
    buildAction(type, {}, { delayAfterMs: 100 }),
  );
  await openActionsTab(phone, [buildKeyMap({ actions })]);
  const sheet = await openLoopSheet(page);
  await getTextbox(sheet, 'Loop limit').fill('3');
  await getSwitch(sheet, 'Stop looping when trigger released').uncheck();
  await getButton(sheet, 'Done').click();
  await expect(getButton(app, /^Loop options/)).toContainText('3 rounds');
  await saveKeyMap(app, phone);

  await phone.pressKey('VOLUME_DOWN');
  await phone.advance(5000);
  const commands = (await phone.getCalls()).map(({ call }) => call.command);
  expect(commands).toEqual(['NEXT', 'PREVIOUS', 'NEXT', 'PREVIOUS', 'NEXT', 'PREVIOUS']);
});

test('turning the loop off removes it', async ({ phone, app }) => {
  await openActionsTab(phone, [buildKeyMap({ loop: { limit: 5, stopOnRelease: true } })]);
  await getSwitch(app, 'Loop the whole macro').uncheck();
  const [keyMap] = await saveKeyMap(app, phone);
  expect(keyMap.loop).toBeUndefined();
});

test.describe('with a floating button as the trigger', () => {
  function openWithAction(phone, action) {
    const layouts = [buildLayout('layout', [buildButton('play')])];
    return openActionsTab(phone, [buildKeyMap({ keys: ['button:play'], actions: [action] })], {
      layouts,
    });
  }

  test('a repeating tap does not stop on release, and the options say why', async ({
    phone,
    app,
    page,
  }) => {
    await openWithAction(phone, buildTap());
    const options = await openActionOptions(page);
    await getSwitch(options, /^Repeat/).check();
    await expect(options).toContainText(FLOATING_EXPLANATION);
    await expect(getSwitch(options, STOP_REPEAT_LABEL)).toBeHidden();
    await getButton(options, 'Done').click();

    const [{ actions }] = await saveKeyMap(app, phone);
    expect(actions[0]).toMatchObject({ repeat: true, stopRepeatOnRelease: false });
  });

  test('a loop of taps does not stop on release, and its sheet says why', async ({
    phone,
    app,
    page,
  }) => {
    await openWithAction(phone, buildTap());
    const sheet = await openLoopSheet(page);
    await expect(sheet).toContainText(FLOATING_EXPLANATION);
    await getButton(sheet, 'Done').click();

    const [{ loop }] = await saveKeyMap(app, phone);
    expect(loop).toEqual({ stopOnRelease: false });
  });

  test('an action that touches nothing can still stop on release', async ({ phone, page }) => {
    await openWithAction(phone, buildAction('VOLUME_UP', {}, { repeat: true }));
    await expect(getSwitch(await openActionOptions(page), STOP_REPEAT_LABEL)).toBeChecked();
  });

  test('the picker refuses a held touch and says why', async ({ phone, app, page }) => {
    const label = 'Touch while the trigger is held';
    await openWithAction(phone, buildTap());
    await pickAction(page, label);
    await expect(getPickerRow(page, label)).toContainText('Not for floating buttons');
    await expect(app.getByRole('status')).toContainText(FLOATING_EXPLANATION);
    await expect(getSheet(page, label)).toBeHidden();
  });

  test('a held touch that was added earlier is flagged on its row', async ({ phone, app }) => {
    await openWithAction(phone, buildAction('TOUCH_HOLD', { x: 1, y: 1 }));
    await expect(app.getByText(FLOATING_EXPLANATION)).toBeVisible();
  });
});
