// Usage: npm run docs:images
// Writes the README's pictures to docs/images, from the simulator with its sample key maps.
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { lightTheme } from '../../contexts/theme';
import playwrightConfig from '../../playwright.config';
import { setColorScheme, type ColorScheme } from '../../test/e2e/support/accessibility';
import { PROJECT_ROOT } from './kotlin/paths';
import { serveBuild } from './serveBuild';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'docs/images');
/** Longer than the phone's volume bar, toasts and touch marks stay visible. */
const POPUP_TIMEOUT_MS = 4000;
const SCREEN_CAPTURE_DELAY_MS = 5000;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

function advanceClock(page: Page, durationMs: number) {
  return page.evaluate(async (durationMs) => {
    await window.knurlSimulator.waitUntilSettled();
    await window.knurlSimulator.advance(durationMs);
  }, durationMs);
}

async function holdKey(page: Page, keyName: string, holdMs: number) {
  await getButton(page, keyName).hover();
  await page.mouse.down();
  await advanceClock(page, holdMs);
  await page.mouse.up();
  await advanceClock(page, 1000);
}

async function capturePhone(page: Page, colorScheme: ColorScheme): Promise<Buffer> {
  await setColorScheme(page, colorScheme);
  await page.waitForTimeout(POPUP_TIMEOUT_MS);
  return page.getByTestId('phone-screen').screenshot();
}

async function captureTriggerTab(page: Page): Promise<Buffer> {
  await getButton(page, /^Flashlight\./).click();
  const image = await capturePhone(page, 'light');
  await getButton(page, 'Save').click();
  return image;
}

async function captureTestLog(page: Page): Promise<Buffer> {
  await holdKey(page, 'Button A', 80);
  await holdKey(page, 'Volume down', 320);
  await holdKey(page, 'Volume down', 600);
  await page.getByRole('tab', { name: 'Test log' }).click();
  return capturePhone(page, 'dark');
}

async function attachAppScreenshot(page: Page, appName: string) {
  await getButton(page, 'Screenshot').click();
  await getButton(page, /^Capture another app/).click();
  await getButton(page, appName).click();
  await advanceClock(page, SCREEN_CAPTURE_DELAY_MS);
}

async function captureLayoutEditor(page: Page): Promise<Buffer> {
  await page.getByRole('tab', { name: 'Floating' }).click();
  await getButton(page, /^One thumb\./).click();
  await attachAppScreenshot(page, 'Music');
  const image = await capturePhone(page, 'light');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Key maps' }).click();
  return image;
}

async function captureTapForm(page: Page): Promise<Buffer> {
  await getButton(page, /^Mine while held\./).click();
  await page.getByRole('tab', { name: 'Actions' }).click();
  await page.getByTestId('action-row').first().click();
  await getButton(page, /^Edit Tap/).click();
  await attachAppScreenshot(page, 'Star Miner');
  const image = await capturePhone(page, 'dark');
  await page.goto('/');
  return image;
}

async function writeImageRow(page: Page, images: Buffer[], fileName: string) {
  const imageTags = images.map(
    (image) =>
      `<img style="border-radius: 36px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const style = `display: flex; gap: 24px; width: max-content; padding: 24px; background: ${lightTheme.colors.line}`;
  await page.goto('about:blank');
  await page.setContent(`<main style="${style}">${imageTags.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
}

async function renderImages(page: Page) {
  await page.addInitScript("window.knurlSetup = { clock: 'fake' }");
  await page.goto('/');
  await getButton(page, 'Load sample key maps').click();
  await getButton(page, /^Flashlight\./).waitFor();

  const screens = [
    await capturePhone(page, 'light'),
    await captureTriggerTab(page),
    await captureLayoutEditor(page),
    await captureTapForm(page),
    await captureTestLog(page),
  ];

  await page.getByRole('tab', { name: 'Key maps' }).click();
  await page.mouse.move(0, 0);
  await setColorScheme(page, 'light');
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'simulator.png') });
  await writeImageRow(page, screens, 'screens.png');
}

async function runScript() {
  const { launchOptions, viewport } = playwrightConfig.use ?? {};
  const baseURL = process.env.KNURL_URL ?? (await serveBuild());
  const browser = await chromium.launch(launchOptions);
  try {
    await renderImages(await browser.newPage({ baseURL, viewport, reducedMotion: 'reduce' }));
  } finally {
    await browser.close();
  }
}

runScript().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
