import { PACKAGES } from '../stand-in/phone/apps';
import { buildAction, buildAppData, buildKeyMap } from '../support/builders';
import { getButton } from './support/editor';
import { expect, test } from './support/fixture';

const data = buildAppData([
  buildKeyMap({ name: 'Torch' }),
  buildKeyMap({
    name: 'Skip',
    keys: ['BUTTON_R1'],
    actions: [buildAction('MEDIA_NEXT')],
    constraints: [{ type: 'MEDIA_PLAYING' }],
  }),
  buildKeyMap({ name: 'Orphan', keys: ['button:deleted'], enabled: false }),
]);

async function runBulkCommand(app, command, titles) {
  await getButton(app, 'Select key maps').click();
  for (const title of titles) await app.getByRole('checkbox', { name: `${title}.` }).click();
  await getButton(app, command).click();
}

async function readSwitches(phone) {
  const { keyMaps } = await phone.readStoredData();
  return keyMaps.map(({ name, enabled }) => `${name} ${enabled ? 'on' : 'off'}`);
}

test('a row reads as its name, trigger, actions and constraints', async ({ phone, app }) => {
  await phone.open({ data });
  await expect(getButton(app, 'Torch. Volume down. Flashlight toggle. Always')).toBeVisible();
  await phone.checkAccessibility();
});

test('an unnamed key map shows which app it opens', async ({ phone, app }) => {
  const actions = [buildAction('OPEN_APP', { packageName: PACKAGES.music })];
  await phone.open({ data: buildAppData([buildKeyMap({ name: undefined, actions })]) });
  await expect(getButton(app, 'Open app. Music. Volume down. Always')).toContainText('Music');
});

test('an unnamed key map does not show the text that it types', async ({ phone, app }) => {
  const actions = [buildAction('TYPE_TEXT', { text: 'secret' })];
  await phone.open({ data: buildAppData([buildKeyMap({ name: undefined, actions })]) });
  await expect(getButton(app, 'Type text. Volume down. Always')).not.toContainText('secret');
});

test("a row's switch stops its key map from firing", async ({ phone, app }) => {
  await phone.open({ data });
  await app.getByRole('switch', { name: 'Torch' }).click();
  await phone.pressKey('VOLUME_DOWN');
  expect((await phone.getState()).isFlashlightOn).toBe(false);
});

test('nothing fires between Pause and Resume', async ({ phone, app }) => {
  await phone.open({ data });
  await getButton(app, 'Pause').click();
  await phone.pressKey('VOLUME_DOWN');
  expect((await phone.getState()).isFlashlightOn).toBe(false);

  await getButton(app, 'Resume').click();
  await phone.pressKey('VOLUME_DOWN');
  expect((await phone.getState()).isFlashlightOn).toBe(true);
});

test('selected key maps are disabled together', async ({ phone, app }) => {
  await phone.open({ data });
  await runBulkCommand(app, 'Disable', ['Torch', 'Skip']);
  expect(await readSwitches(phone)).toEqual(['Torch off', 'Skip off', 'Orphan off']);
});

test('enabling all skips a key map with a missing button and says so', async ({ phone, app }) => {
  await phone.open({
    data: buildAppData(data.keyMaps.map((keyMap) => ({ ...keyMap, enabled: false }))),
  });
  await getButton(app, 'Select key maps').click();
  await getButton(app, 'Select all').click();
  await phone.checkAccessibility();
  await getButton(app, 'Enable').click();
  await expect(app.getByRole('status')).toContainText("Can't turn on “Orphan”");
  expect(await readSwitches(phone)).toEqual(['Torch on', 'Skip on', 'Orphan off']);
});

test('a duplicate follows its original, switched off', async ({ phone, app }) => {
  await phone.open({ data });
  await runBulkCommand(app, 'Duplicate', ['Torch']);
  expect(await readSwitches(phone)).toEqual([
    'Torch on',
    'Torch copy off',
    'Skip on',
    'Orphan off',
  ]);
});

test('Undo restores deleted key maps exactly', async ({ phone, app }) => {
  await phone.open({ data });
  await runBulkCommand(app, 'Delete', ['Torch', 'Orphan']);
  expect(await readSwitches(phone)).toEqual(['Skip on']);
  await getButton(app, 'Undo').click();
  expect((await phone.readStoredData()).keyMaps).toEqual(data.keyMaps);
});

test('Select all during a search selects only the matches', async ({ phone, app }) => {
  await phone.open({ data });
  await getButton(app, 'Search').click();
  await app.getByRole('textbox').fill('next track');
  await expect(app.getByRole('switch')).toHaveCount(1);
  await getButton(app, 'Select key maps').click();
  await getButton(app, 'Select all').click();
  await getButton(app, 'Delete').click();
  expect(await readSwitches(phone)).toEqual(['Torch on', 'Orphan off']);
});

test('a search with no match says so', async ({ phone, app }) => {
  await phone.open({ data });
  await getButton(app, 'Search').click();
  await app.getByRole('textbox').fill('zebra');
  await expect(app.getByText('No key maps match')).toBeVisible();
  await phone.checkAccessibility();
});

test('Back ends multi-select', async ({ phone, app }) => {
  await phone.open({ data });
  await getButton(app, 'Select key maps').click();
  await phone.pressBack();
  await expect(app.getByRole('heading', { name: 'Key maps' })).toBeVisible();
});

test('Fix on a row that needs an access opens its settings page', async ({ phone, app }) => {
  await phone.open({ data, state: { accesses: ['OVERLAY'] } });
  await getButton(app, 'Fix Skip').click();
  expect((await phone.getState()).settingsPage).toBe('LISTENER');
});

test('a list of 1,000 key maps renders only the rows near the screen', async ({ phone, app }) => {
  await phone.open({ data: buildAppData(Array.from({ length: 1000 }, () => buildKeyMap())) });
  await expect(app.getByRole('switch').first()).toBeVisible();
  expect(await app.getByRole('switch').count()).toBeLessThan(30);
});

// FlatList renders every remaining row if its render window ends between two cells.
test("the list's cells have no gap between them", async ({ phone, app }) => {
  await phone.open({ data: buildAppData([buildKeyMap(), buildKeyMap()]) });
  const [header, firstCell, secondCell] = await app
    .getByTestId('key-map-list')
    .locator(':scope > div > div')
    .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().toJSON()));
  expect([firstCell.top, secondCell.top]).toEqual([header.bottom, firstCell.bottom]);
});

test.describe('ideas', () => {
  async function saveIdea(phone, app, name) {
    await phone.open();
    await app.getByRole('button', { name }).click();
    await getButton(app, 'Save').click();
    await expect(app.getByRole('switch', { name })).toBeChecked();
  }

  test('the loop idea repeats its taps while the key is held', async ({ phone, app }) => {
    await saveIdea(phone, app, 'Tap loop');
    // It fires at 500 ms and a round lasts 600 ms, so the release falls in the second round.
    await phone.pressKey('VOLUME_UP', { holdMs: 1200 });
    await phone.advance(5000);
    expect(await phone.getGestures()).toHaveLength(4);
  });

  test("Home shows the layer idea's layer until one of its key maps fires", async ({
    phone,
    app,
  }) => {
    await saveIdea(phone, app, 'Music layer');
    await phone.pressKey('VOLUME_UP', { holdMs: 600 });
    await expect(app.getByText('Active layer: Music')).toBeVisible();

    await phone.pressKey('VOLUME_DOWN');
    expect((await phone.getState()).playingApp).toBe(PACKAGES.music);
    await expect(app.getByText('Active layer: Music')).toBeHidden();
  });
});
