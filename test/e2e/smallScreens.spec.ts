import {
  buildAction,
  buildAppData,
  buildButton,
  buildKeyMap,
  buildLayout,
} from '../support/builders';
import { expectNothingClipped } from './support/clipping';
import { expect, test } from './support/fixture';

const LONG_NAME = 'Collect every daily reward and then return to the main menu of the game';

const data = buildAppData(
  [
    buildKeyMap({
      name: LONG_NAME,
      keys: ['button:collect', 'MEDIA_PLAY_PAUSE', 'BUTTON_L1', 'VOLUME_UP', 'ASSIST'],
      actions: Array.from({ length: 100 }, () => buildAction('MEDIA_NEXT')),
      loop: { stopOnRelease: false },
    }),
  ],
  [buildLayout('game', [buildButton('collect', { label: 'Collect every reward' })], LONG_NAME)],
);

for (const [description, options] of [
  ['at 320 dp', { sizeDp: { width: 320, height: 568 } }],
  ['in landscape', { state: { rotationDegrees: 90 } }],
]) {
  for (const path of ['/onboarding', '/', '/floating', '/layout/game']) {
    test(`nothing on ${path} is clipped ${description}`, async ({ phone, app, page }) => {
      await phone.open({ path, data, ...options });
      await expect(app.getByRole('heading', { level: 1 })).toBeVisible();
      await expectNothingClipped(page);
    });
  }
}

test('a tap above a sheet of maximum height closes it', async ({ phone, app, page }) => {
  await phone.openFreshInstall({ sizeDp: { width: 320, height: 568 } });
  await app.getByRole('button', { name: 'Accessibility service' }).click();
  await app.getByRole('button', { name: 'Not now' }).hover();
  await page.getByRole('dialog').click({ position: { x: 160, y: 48 } });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('in landscape, the list keeps its height', () => {
  async function expectAboveList(app, buttonName) {
    const button = await app.getByRole('button', { name: buttonName, exact: true }).boundingBox();
    const list = await app.getByTestId('key-map-list').boundingBox();
    expect(button.y + button.height).toBeLessThanOrEqual(list.y);
  }

  test.beforeEach(({ phone }) => phone.open({ data, state: { rotationDegrees: 90 } }));

  test('because Create is above it', ({ app }) => expectAboveList(app, 'Create'));

  test('because the selection tools are above it', async ({ app }) => {
    await app.getByRole('button', { name: 'Select key maps' }).click();
    await expectAboveList(app, 'Delete');
  });
});
