import {
  addServer,
  confirmDialog,
  findButton,
  findText,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install shows an empty server list with Add server', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await expect(findText(page, 'No servers yet')).toBeVisible();
  await expect(findButton(page, 'Add server')).toBeEnabled();
});

test('a user without a membership is told so', async ({ openApp, apiUrl }) => {
  const page = await openApp(null);
  await addServer(page, apiUrl);

  await signIn(page, 'nonmember');

  await expect(findText(page, 'Not a member of any organisation')).toBeVisible();
});

test('another user can sign in after a sign-out', async ({ openApp, apiUrl }) => {
  const page = await openApp(null);
  await addServer(page, apiUrl);
  await signIn(page, 'field');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await signIn(page, 'analyst');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByRole('heading', { name: 'Anika Nair' })).toBeVisible();
});

test('acceptance 11: after an organisation switch the Library shows only its folders', async ({
  openApp,
}) => {
  const page = await openApp('admin');
  await expect(findButton(page, 'Show tree')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /^Organisation/);
  await page.getByRole('radio', { name: 'Harbour Rescue' }).click();

  await expect(findButton(page, /^Harbour approaches/)).toBeVisible();
  await expect(findButton(page, /\d+ items?$/)).toHaveCount(1);
});

test('a swipe removes a server', async ({ openApp }) => {
  const page = await openApp('field', '/servers');
  await findButton(page, /^Head office/).hover();
  const { y } = (await findButton(page, /^Head office/).boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(30, y + 30, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Remove');
  await confirmDialog(page, 'Remove');

  await expect(findText(page, 'No servers yet')).toBeVisible();
});
