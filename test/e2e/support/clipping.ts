import { expect, type Page } from '@playwright/test';

import { APP_SELECTOR } from './PhoneDriver';

/** Runs in the page. Content of a list that scrolls sideways is meant to extend past the edge. */
function findClippedElements(appSelector: string): string[] {
  const screen = document.querySelector('[data-testid="phone-screen"]').getBoundingClientRect();

  function isClipped(element: Element): boolean {
    const { left, right, width } = element.getBoundingClientRect();
    const exceedsBounds = (bounds: DOMRect) => left < bounds.left - 1 || right > bounds.right + 1;
    if (width === 0) return false;
    for (
      let parent = element.parentElement;
      !parent.matches(appSelector);
      parent = parent.parentElement
    ) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (overflowX === 'hidden' && exceedsBounds(parent.getBoundingClientRect())) return true;
    }
    return exceedsBounds(screen);
  }

  const textsAndControls = `:is(${appSelector}) :is([dir="auto"], button, input, [role="radio"])`;
  return [...document.querySelectorAll(textsAndControls)]
    .filter(isClipped)
    .map((element) => element.getAttribute('aria-label') ?? element.textContent);
}

/** Fails if a text or control extends past the side of the screen, or of a parent that crops it. */
export async function expectNothingClipped(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(findClippedElements, APP_SELECTOR)).toEqual([]);
}
