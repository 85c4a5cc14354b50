import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { APP_SELECTOR, PhoneDriver } from './PhoneDriver';

/** The development server's build of Reanimated reports the setting that these tests turn on. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled on this device.';

/** Collects console errors and warnings, page errors, and requests beyond the app's own files. */
function collectProblems(page: Page, baseURL: string): string[] {
  const problems: string[] = [];
  const checkUrl = (url: string) => {
    const { protocol, host } = new URL(url);
    if (protocol === 'data:' || protocol === 'blob:' || host === new URL(baseURL).host) return;
    problems.push(`request: ${url}`);
  };
  page.on('request', (request) => checkUrl(request.url()));
  page.on('websocket', (socket) => checkUrl(socket.url()));
  page.on('pageerror', (error) => problems.push(`page error: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    const type = message.type();
    if (message.text().startsWith(REDUCED_MOTION_NOTICE)) return;
    if (type === 'error' || type === 'warning') problems.push(`console ${type}: ${message.text()}`);
  });
  return problems;
}

export const test = base.extend<{ phone: PhoneDriver; app: Locator }>({
  page: async ({ page, baseURL }, provide) => {
    const problems = collectProblems(page, baseURL);
    // On the development server, an edit to any file would otherwise reload the page mid-test.
    await page.routeWebSocket('**/hot', () => {});
    await provide(page);
    expect(problems, 'console messages, page errors and external requests').toEqual([]);
  },
  phone: ({ page }, provide) => provide(new PhoneDriver(page)),
  app: ({ page }, provide) => provide(page.locator(APP_SELECTOR)),
});

export { expect };
