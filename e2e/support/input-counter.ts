import type { Page } from '@playwright/test';

/** Counts the taps and key presses that reach the page from now until it reloads. */
export async function startInputCounter(page: Page) {
  const counts = await page.evaluateHandle(() => {
    const inputCounts = { tapCount: 0, keyboardInputCount: 0 };
    addEventListener('pointerdown', () => inputCounts.tapCount++, { capture: true });
    addEventListener('input', () => inputCounts.keyboardInputCount++, { capture: true });
    return inputCounts;
  });
  return { getCounts: () => counts.jsonValue() };
}
