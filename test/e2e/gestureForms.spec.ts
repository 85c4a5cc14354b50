import { buildKeyMap } from '../support/builders';
import { getSheet, getTextbox, openActionsTab, pickAction } from './support/actions';
import { getButton, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

/** Two dp of the small canvas, in pixels of the screen. */
const TOLERANCE_PX = 20;

async function moveToFraction(scope, xFraction: number, yFraction: number) {
  const canvas = scope.getByTestId('point-canvas');
  const { width, height } = await canvas.boundingBox();
  await canvas.hover({ position: { x: width * xFraction, y: height * yFraction } });
}

async function touchCanvas(scope, xFraction: number, yFraction: number) {
  await moveToFraction(scope, xFraction, yFraction);
  await scope.page().mouse.down();
  await scope.page().mouse.up();
}

async function expectPointNear(form, label: string, expectedPoint: { X: number; Y: number }) {
  for (const [axis, expectedValue] of Object.entries(expectedPoint)) {
    const input = getTextbox(form, `${label} ${axis}`);
    await expect
      .poll(async () => Math.abs(Number(await input.inputValue()) - expectedValue))
      .toBeLessThan(TOLERANCE_PX);
  }
}

async function choosePicture(form, size: { width: number; height: number }) {
  const page = form.page();
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, ...size } });
  await getButton(form, 'Screenshot').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a picture/).click();
  await (await fileChooser).setFiles({ name: 'game.png', mimeType: 'image/png', buffer });
  await expect(getSheet(page, 'Use a screenshot')).toBeHidden();
}

test.beforeEach(({ phone }) => openActionsTab(phone, [buildKeyMap()]));

test('two touches place the start and the end of a swipe', async ({ page }) => {
  const form = await pickAction(page, 'Swipe');
  await touchCanvas(form, 0.5, 0.75);
  await touchCanvas(form, 0.25, 0.25);
  await expectPointNear(form, 'Start', { X: 540, Y: 1800 });
  await expectPointNear(form, 'End', { X: 270, Y: 600 });
});

test('a point dragged off the canvas stays on the screen', async ({ page }) => {
  const form = await pickAction(page, 'Tap');
  await moveToFraction(form, 0.5, 0.5);
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 1, 0, { steps: 5 });
  await page.mouse.up();
  await expect(getTextbox(form, 'Point X')).toHaveValue('1079');
  await expect(getTextbox(form, 'Point Y')).toHaveValue('0');
});

test('a point can be placed on the enlarged canvas', async ({ page }) => {
  const form = await pickAction(page, 'Tap');
  await getButton(form, 'Enlarge').click();
  const enlargedView = getSheet(page, 'Place on the screen');
  await touchCanvas(enlargedView, 0.75, 0.5);
  await getButton(enlargedView, 'Done').click();
  await expectPointNear(form, 'Point', { X: 810, Y: 1200 });
});

test('a pinch draws the path of each finger', async ({ page }) => {
  const form = await pickAction(page, 'Pinch');
  await touchCanvas(form, 0.5, 0.5);
  await getTextbox(form, 'Fingers').fill('3');
  await expect(form.getByTestId('finger-path')).toHaveCount(3);
});

test('each touch away from the others adds a point to a multiple tap', async ({ page }) => {
  const form = await pickAction(page, 'Tap several points at once');
  await touchCanvas(form, 0.25, 0.25);
  await touchCanvas(form, 0.75, 0.75);
  await expectPointNear(form, 'Point 1', { X: 270, Y: 600 });
  await expectPointNear(form, 'Point 2', { X: 810, Y: 1800 });
});

test('a typed point outside the screen is an error at once', async ({ page }) => {
  const form = await pickAction(page, 'Tap');
  await getTextbox(form, 'Point X').fill('1080');
  await getTextbox(form, 'Point Y').fill('2399');
  await expect(form.getByRole('alert')).toHaveText('This is outside the screen. Use 0 to 1079');
});

test("a scaled landscape screenshot gives pixels of the phone's own landscape screen", async ({
  phone,
  app,
  page,
}) => {
  const form = await pickAction(page, 'Tap');
  await choosePicture(form, { width: 800, height: 360 });
  await touchCanvas(form, 0.75, 0.5);
  await expectPointNear(form, 'Point', { X: 1800, Y: 540 });
  await getButton(form, 'Add').click();

  const [{ actions }] = await saveKeyMap(app, phone);
  expect(actions[1].params.screen).toEqual({ width: 2400, height: 1080 });
});

test('a cropped screenshot gets a warning', async ({ page }) => {
  const form = await pickAction(page, 'Tap');
  await choosePicture(form, { width: 360, height: 400 });
  await expect(form).toContainText('not the shape of the screen');
});

test('a captured screenshot stays for the next action', async ({ phone, app, page }) => {
  const form = await pickAction(page, 'Tap');
  await getButton(form, 'Screenshot').click();
  await getButton(app, /^Capture another app/).click();
  await phone.advance(5000);
  await touchCanvas(form, 0.5, 0.5);
  await getButton(form, 'Add').click();

  const nextForm = await pickAction(page, 'Swipe');
  await expect(nextForm.getByTestId('point-canvas').locator('img')).toBeAttached();
});
