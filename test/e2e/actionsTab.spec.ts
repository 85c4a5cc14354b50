import { buildAction, buildKeyMap } from '../support/builders';
import {
  expectActionLabels,
  getActionRows,
  openActionOptions,
  openActionsTab,
  getSheet,
  getTextbox,
} from './support/actions';
import { getButton, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

const buildMacro = (overrides = {}) =>
  buildKeyMap({
    actions: ['BACK', 'HOME', 'RECENTS'].map((type) => buildAction(type, {}, overrides)),
  });

/** Drags a row by its handle until it covers the row at `toIndex`. */
async function dragRow(page, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const { x, y, width, height } = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-action')).toBeVisible();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
  await expect.poll(async () => (await handles.nth(toIndex).boundingBox()).y).not.toBe(y);
  await page.mouse.up();
}

test('dragging a row by its handle reorders the macro', async ({ phone, app, page }) => {
  await openActionsTab(phone, [buildMacro()]);
  await dragRow(page, 0, 2);
  await expectActionLabels(app, ['Home', 'Recent apps', 'Back']);
  await dragRow(page, 1, 0);
  await expectActionLabels(app, ['Recent apps', 'Home', 'Back']);

  const [{ actions }] = await saveKeyMap(app, phone);
  expect(actions.map(({ type }) => type)).toEqual(['RECENTS', 'HOME', 'BACK']);
});

test('a tap on a handle leaves the rows usable', async ({ phone, app, page }) => {
  await openActionsTab(phone, [buildMacro()]);
  await app.getByTestId('drag-handle').first().click();
  await expect(await openActionOptions(page, 1)).toContainText('Home');
});

test('an action can be moved with the keyboard alone', async ({ phone, app, page }) => {
  await openActionsTab(phone, [buildMacro()]);
  await getActionRows(app).first().press('Enter');
  await getButton(app, 'Move down').press('Enter');
  await page.keyboard.press('Escape');

  await expectActionLabels(app, ['Home', 'Back', 'Recent apps']);
  await expect(getActionRows(app).nth(1)).toBeFocused();
  expect(await phone.getAnnouncements()).toContain('Moved Back to position 2 of 3');
});

test('a duplicate follows its original and has the options just entered', async ({
  phone,
  app,
  page,
}) => {
  await openActionsTab(phone, [buildMacro()]);
  const options = await openActionOptions(page, 1);
  await getTextbox(options, 'Delay after the action').fill('250');
  await getButton(options, 'Duplicate').click();

  await expectActionLabels(app, ['Back', 'Home', 'Home', 'Recent apps']);
  await expect(app.getByText('wait 250 ms')).toHaveCount(2);
});

test('Undo puts a deleted action back at its index', async ({ phone, app, page }) => {
  await openActionsTab(phone, [buildMacro()]);
  await getButton(await openActionOptions(page, 1), 'Delete').click();
  await expectActionLabels(app, ['Back', 'Recent apps']);
  await getButton(app, 'Undo').click();
  await expectActionLabels(app, ['Back', 'Home', 'Recent apps']);
});

test('delays are shown between rows, and not after the last one', async ({ phone, app }) => {
  await openActionsTab(phone, [buildMacro({ delayAfterMs: 1200 })]);
  await expect(app.getByText('wait 1.2 s')).toHaveCount(2);
});

test.describe('a macro of 100 actions', () => {
  const LIMIT_MESSAGE = 'A key map can hold up to 100 actions.';

  test.beforeEach(({ phone }) =>
    openActionsTab(phone, [
      buildKeyMap({ actions: Array.from({ length: 100 }, () => buildAction('HOME')) }),
    ]),
  );

  test('can be reordered by dragging after scrolling', async ({ phone, app, page }) => {
    await getActionRows(app)
      .nth(8)
      .evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await dragRow(page, 8, 6);
    await expect.poll(() => phone.getAnnouncements()).toContain('Moved Home to position 7 of 100');
  });

  test('keeps the dragged row in view while the list scrolls by several screens', async ({
    app,
    page,
  }) => {
    const firstRow = getActionRows(app).first();
    const handle = app.getByTestId('drag-handle').nth(8);
    await handle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await handle.hover();
    await page.mouse.down();
    const { x, y, width, height } = await app.first().boundingBox();
    await page.mouse.move(x + width / 2, y + height - 50, { steps: 8 });

    await expect.poll(async () => (await firstRow.boundingBox()).y).toBeLessThan(y - 4 * height);
    await expect(page.getByTestId('dragged-action')).toBeInViewport();
  });

  test('refuses a duplicate', async ({ app, page }) => {
    await getButton(await openActionOptions(page), 'Duplicate').click();
    await expect(app.getByRole('status')).toContainText(LIMIT_MESSAGE);
    await expect(app.getByRole('tab', { name: 'Actions' })).toContainText('100');
  });

  test('disables Add action and says why', async ({ app }) => {
    await expect(getButton(app, 'Add action')).toBeDisabled();
    await expect(app.getByText(LIMIT_MESSAGE)).toBeAttached();
  });
});

test('a row that lacks an access leads to its settings page', async ({ phone, app }) => {
  const keyMap = buildKeyMap({ actions: [buildAction('MEDIA_SEEK_BY')] });
  await openActionsTab(phone, [keyMap], { state: { accesses: [] } });
  await expect(app.getByText('Notification access')).toBeVisible();
  await getButton(app, 'Grant').click();
  await phone.grantInSettings();
  await expect(getActionRows(app)).toBeVisible();
  await expect(app.getByText('Notification access')).toBeHidden();
});

test('a row with an error leads to its form', async ({ phone, app, page }) => {
  await openActionsTab(phone, [buildKeyMap({ actions: [buildAction('TAP', { x: 5000, y: 10 })] })]);
  await expect(app.getByText('outside the screen')).toBeVisible();
  await getButton(app, 'Change').click();
  await getTextbox(app, 'Point X').fill('500');
  await getButton(getSheet(page, 'Tap'), 'Done').click();
  await expect(getActionRows(app)).toContainText('(500, 10)');
  await expect(app.getByText('outside the screen')).toBeHidden();
});
