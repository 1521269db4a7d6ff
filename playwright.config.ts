import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/chromium';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SCREENSHOT_BROWSER = getChromiumOptions('bridge-1');

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  // The tests share one demo organisation.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...[PHONE, SMALL_PHONE].flatMap((viewport) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `screens-${colorScheme}-${viewport.width}`,
        testMatch: '*.screens.ts',
        use: { viewport, colorScheme, deviceScaleFactor: 2, launchOptions: SCREENSHOT_BROWSER },
      })),
    ),
  ],
});
