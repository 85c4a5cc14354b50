import { readdirSync } from 'node:fs';
import path from 'node:path';

import { getButton } from './support/editor';
import { expect, test } from './support/fixture';

const ROUTE_DIRECTORY = path.join(__dirname, '../../app');
const EDITOR_PICKERS = [
  ['Trigger', 'Choose a key'],
  ['Actions', 'Add action'],
  ['Constraints', 'Add constraint'],
];
const SETUP_TOPIC_TITLES = ['Side key', 'Keyboard', 'Headset', 'Mouse'];

/** Returns a URL path for each route file. The id `new` opens an empty editor. */
function listRoutePaths(): string[] {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && path.basename(file) !== '_layout.tsx')
    .map((file) => file.replace('.tsx', '').replace('[id]', 'new').split(path.sep))
    .map((segments) => segments.filter((name) => name !== 'index' && !name.startsWith('(')))
    .map((segments) => `/${segments.join('/')}`);
}

// The fixture fails the test on a console error, a page error or an external request.
test('acceptance 12: every screen works offline, with no error and no network attempt', async ({
  phone,
  app,
  page,
  context,
}) => {
  const visitedPaths = new Set<string>();
  const failedUrls: string[] = [];
  const getTab = (name: string) => app.getByRole('tab', { name });
  const getRow = (title: string) => getButton(app, new RegExp(`^${title}`));
  const goBack = () => getButton(app, 'Back').click();

  async function expectScreen(title: string) {
    await expect(app.getByRole('heading', { level: 1, name: title })).toBeVisible();
    await phone.waitUntilSettled();
    visitedPaths.add(new URL(page.url()).pathname);
  }

  async function openScreen(control, title: string) {
    await control.click();
    await expectScreen(title);
  }

  await phone.openFreshInstall();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  page.on('requestfailed', (request) => failedUrls.push(request.url()));

  await expectScreen('Give every button');
  await openScreen(getButton(app, 'Continue'), 'Key maps');
  await openScreen(getButton(app, 'Create'), 'New key map');
  for (const [tabTitle, pickerTitle] of EDITOR_PICKERS) {
    await getTab(tabTitle).click();
    await openScreen(getButton(app, pickerTitle), pickerTitle);
    await getButton(app, 'Close').click();
  }
  await goBack();

  await openScreen(getTab('Floating'), 'Floating layouts');
  await openScreen(getButton(app, 'Create'), 'Layout 1');
  await goBack();

  await openScreen(getTab('Test log'), 'Test log');

  await openScreen(getTab('Settings'), 'Settings');
  for (const title of ['Restore', 'Screen reader help', 'About']) {
    await openScreen(getRow(title), title);
    await goBack();
  }
  await openScreen(getRow('Input set-up'), 'Input set-up');
  for (const title of SETUP_TOPIC_TITLES) {
    await openScreen(getRow(title), title);
    await goBack();
  }

  expect([...visitedPaths].sort()).toEqual(listRoutePaths().sort());
  expect(failedUrls).toEqual([]);
});
