import { buildKeyMap } from '../support/builders';
import {
  expectActionLabels,
  getPickerRow,
  getTextbox,
  openActionsTab,
  pickAction,
} from './support/actions';
import { getButton, getRadio, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

async function openPicker({ phone, app }, query = '', state = {}) {
  await openActionsTab(phone, [buildKeyMap()], { state });
  await getButton(app, 'Add action').click();
  await getTextbox(app, 'Search actions').fill(query);
}

test('the picker offers twelve categories', async ({ phone, app }) => {
  await openPicker({ phone, app });
  await expect(app.getByRole('radiogroup', { name: 'Category' }).getByRole('radio')).toHaveText([
    'All',
    'Apps',
    'Navigation',
    'Media',
    'Volume',
    'Display',
    'Connectivity',
    'Keyboard input',
    'Screen tap/gesture',
    'Intent',
    'Text',
    'Accessibility',
    'Other',
  ]);
});

test('a category lists only its own actions', async ({ phone, app, page }) => {
  await openPicker({ phone, app });
  await getRadio(app, 'Volume').click();
  await expect(getPickerRow(page, 'Set volume')).toBeVisible();
  await expect(getPickerRow(page, 'Open app')).toBeHidden();
});

test('a new category starts at the top of the list', async ({ phone, app, page }) => {
  await openPicker({ phone, app });
  await getPickerRow(page, 'New calendar event').scrollIntoViewIfNeeded();
  await getRadio(app, 'Media').click();
  await expect(getPickerRow(page, 'Play/Pause')).toBeInViewport();
});

test('the search forgives a typing mistake', async ({ phone, app, page }) => {
  await openPicker({ phone, app }, 'flashlihgt');
  await expect(getPickerRow(page, 'Flashlight toggle')).toBeVisible();
});

test('the first search result follows the search field in the focus order', async ({
  phone,
  app,
  page,
}) => {
  await openPicker({ phone, app }, 'Flashlight toggle');
  await expect(getRadio(app, 'All')).toBeHidden();
  // The rows for a query render later than the search field.
  await getPickerRow(page, 'Flashlight toggle').waitFor();
  await getButton(app, 'Clear search').press('Tab');
  await expect(getPickerRow(page, 'Flashlight toggle')).toBeFocused();
});

test('a search with no match says so, and offers the categories', async ({ phone, app }) => {
  await openPicker({ phone, app }, 'qqqqqq');
  await expect(app.getByText('No actions found')).toBeVisible();
  await expect(getRadio(app, 'Media')).toBeVisible();
});

for (const [label, state, badge] of [
  ['Skip seconds', { accesses: [] }, 'Needs access'],
  ['D-pad move', { apiLevel: 30 }, 'Needs Android 13'],
  ['Switch Wi-Fi (Android 8-9)', { apiLevel: 30 }, 'Up to Android 9'],
  ['Split screen', {}, 'Depends on your phone'],
]) {
  test(`"${label}" has the badge "${badge}"`, async ({ phone, app, page }) => {
    await openPicker({ phone, app }, label, state);
    await expect(getPickerRow(page, label)).toContainText(badge);
  });
}

test('an action that this Android version lacks is not added', async ({ phone, app, page }) => {
  await openPicker({ phone, app }, 'D-pad centre', { apiLevel: 30 });
  await getPickerRow(page, 'D-pad centre').click();
  await expect(app.getByRole('status')).toContainText('It needs Android 13 or later.');
  await expectActionLabels(app, ['Flashlight toggle']);
});

test('an action with no fields is added in one tap, with the default delay', async ({
  phone,
  app,
  page,
}) => {
  const keyMap = buildKeyMap();
  await openActionsTab(phone, [keyMap], {
    data: { keyMaps: [keyMap], settings: { defaultDelayMs: 40 } },
  });
  await pickAction(page, 'Home');
  const [{ actions }] = await saveKeyMap(app, phone);
  expect(actions[1]).toMatchObject({ type: 'HOME', delayAfterMs: 40 });
});
