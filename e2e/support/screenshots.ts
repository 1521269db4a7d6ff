import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const ANIMATION_DURATION_MS = 900;
/** Chromium's own reports of a refused request and of software rendering. */
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource|GL Driver Message|software WebGL/;

async function listAccessibilityFaults(page: Page): Promise<string[]> {
  // A phone scrolls by touch, so a scrollable region needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
}

async function listConsoleWarnings(page: Page): Promise<string[]> {
  return (await page.consoleMessages())
    .filter((message) => ['warning', 'error'].includes(message.type()))
    .map((message) => message.text())
    .filter((text) => !BROWSER_MESSAGE_PATTERN.test(text));
}

/**
 * Saves `screenshots/<theme and size>/<name>.png`, and fails the test on a serious accessibility
 * fault or a console warning.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() => {
    // A lazy image outside the viewport would never complete.
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
  const directory = test.info().project.name.replace('screens-', '');
  await page.screenshot({ path: `screenshots/${directory}/${name}.png` });

  expect.soft(await listAccessibilityFaults(page), `accessibility of ${name}`).toEqual([]);
  expect.soft(await listConsoleWarnings(page), `console of ${name}`).toEqual([]);
}
