import { buildAction, buildKeyMap } from '../support/builders';
import { getSheet, openActionsTab, pickAction } from './support/actions';
import { getButton, getRadio, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

const CAUSE = "A fingerprint swipe can't be held.";

function openSwipeKeyMap(phone, action = buildAction('HOME')) {
  return openActionsTab(phone, [buildKeyMap({ keys: ['swipe:UP'], actions: [action] })]);
}

test('a loop on a fingerprint swipe runs until the next swipe', async ({ phone, app }) => {
  await openSwipeKeyMap(phone, buildAction('TAP', { x: 5, y: 5 }, { delayAfterMs: 100 }));
  await app.getByRole('switch', { name: 'Loop the whole macro' }).check();
  await saveKeyMap(app, phone);

  await phone.swipeFingerprint('UP');
  await phone.advance(450);
  await phone.swipeFingerprint('UP');
  await phone.advance(1000);

  // Rounds start at 0, 100, 200, 300 and 400 ms.
  expect(await phone.getGestures()).toHaveLength(5);
});

test('Switch layer offers Toggle in place of Hold', async ({ phone, page }) => {
  await openSwipeKeyMap(phone);
  const form = await pickAction(page, 'Switch layer');

  await expect(getRadio(form, 'Toggle')).toBeChecked();
  await expect(getRadio(form, 'Hold')).toBeHidden();
  await expect(form).toContainText(CAUSE);
  await phone.checkAccessibility();
});

test('the flashlight says why it has no "Only while held"', async ({ phone, page }) => {
  await openSwipeKeyMap(phone);
  const form = await pickAction(page, 'Flashlight toggle');

  await expect(form).toContainText(CAUSE);
  await expect(form.getByRole('switch')).toBeHidden();
});

test('an earlier "Only while held" can be turned off from its warning', async ({
  phone,
  app,
  page,
}) => {
  await openSwipeKeyMap(phone, buildAction('FLASHLIGHT', { whileHeld: true }));
  await getButton(app, 'Change').click();
  const form = getSheet(page, 'Flashlight toggle');
  await form.getByRole('switch', { name: 'Only while held' }).click();
  await getButton(form, 'Done').click();
  await saveKeyMap(app, phone);

  await phone.swipeFingerprint('UP');

  expect((await phone.getState()).isFlashlightOn).toBe(true);
});
