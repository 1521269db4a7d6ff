import { confirmDialog, findButton, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

function typeQuery(page, text) {
  return page.getByRole('textbox', { name: 'Search' }).fill(text);
}

test("acceptance 7: search finds nothing in another member's private folder", async ({
  openApp,
}) => {
  const [owner, admin] = [await openApp('field', '/search'), await openApp('admin', '/search')];

  await typeQuery(owner, 'quarry');
  await typeQuery(admin, 'quarry');

  await expect(findButton(owner, /^Old quarry/)).toBeVisible();
  await expect(findText(admin, 'No results')).toBeVisible();
});

test('a word inside a PDF is found with a snippet and opens the asset', async ({ openApp }) => {
  const page = await openApp('analyst', '/search');

  await typeQuery(page, 'RECEPT');
  await pressButton(page, /lightning receptor/);

  await expect(page.getByRole('heading', { name: 'Inspection report' })).toBeVisible();
});

test('a recent search shows its cached results offline', async ({ openApp }) => {
  const page = await openApp('analyst', '/search');
  await typeQuery(page, 'insulator');
  await pressButton(page, /^Insulator string/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await page.context().setOffline(true);

  await pressButton(page, 'insulator');

  await expect(findText(page, 'Offline – showing cached data')).toBeVisible();
  await expect(findButton(page, /^Insulator string/)).toBeVisible();
});

test('a result from another organisation opens after a switch', async ({ openApp }) => {
  const page = await openApp('admin', '/search');
  await typeQuery(page, 'estuary');

  await page.getByRole('checkbox', { name: 'All my organisations' }).click();
  await pressButton(page, /^Estuary bridge/);
  await confirmDialog(page, 'Switch and open');

  await expect(page.getByRole('heading', { name: 'Estuary bridge' })).toBeVisible();
});
