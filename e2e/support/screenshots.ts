import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const ANIMATION_DURATION_MS = 900;

/** Saves `screenshots/<theme and size>/<name>.png` and reports serious accessibility faults. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  const directory = test.info().project.name.replace('screens-', '');
  await page.screenshot({ path: `screenshots/${directory}/${name}.png` });

  // A phone scrolls by touch, so a scrollable region needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
  expect.soft(faults, `accessibility of ${name}`).toEqual([]);
}
