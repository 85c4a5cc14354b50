import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export type ColorScheme = 'light' | 'dark';

/** Resolves once the page has drawn in `colorScheme` and its transitions have finished. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await window.knurlSimulator.waitUntilSettled();
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
  });
}

/** Fails on any axe violation inside `selector`, in the dark scheme or the light one. */
export async function expectNoViolations(page: Page, selector: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    const { violations } = await new AxeBuilder({ page })
      .include(selector)
      .setLegacyMode()
      .analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
    expect(descriptions, `axe violations in the ${colorScheme} scheme`).toEqual([]);
  }
}
