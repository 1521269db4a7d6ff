import { findButton, findTile, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('search, filter and tags', async ({ openApp }) => {
  const page = await openApp('analyst');
  await pressButton(page, 'Search');
  await captureScreen(page, 'search-start');

  await page.getByRole('textbox', { name: 'Search' }).fill('blade');
  await expect(findButton(page, /^Leading edge/).first()).toBeVisible();
  await captureScreen(page, 'search');

  await pressButton(page, 'Filter and sort');
  await pressButton(page, 'Priority');
  await captureScreen(page, 'filter');
  await pressButton(page, /^From/);
  await captureScreen(page, 'date-picker');
});

test('tag editor and attributes', async ({ openApp }) => {
  const page = await openApp('admin');
  await findTile(page, 'Turbine 4 blade').first().click();
  await pressButton(page, 'Add tag');
  await pressButton(page, 'Damage (cm)');
  await captureScreen(page, 'tag-editor');

  await page.goto('/plan?tab=attributes');
  await expect(findButton(page, 'New attribute')).toBeVisible();
  await captureScreen(page, 'attributes');
  await pressButton(page, /^Priority/);
  await captureScreen(page, 'attribute-editor');
});
