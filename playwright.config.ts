import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;
const BUILD_URL = `http://127.0.0.1:${PORT}`;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `undefined` if there is none, in which case Playwright uses its own download. */
function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? [])[0]
  );
}

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.KNURL_URL ?? BUILD_URL,
    viewport: { width: 1440, height: 960 },
    actionTimeout: 30_000,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.KNURL_URL
    ? undefined
    : {
        command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
        url: BUILD_URL,
      },
});
