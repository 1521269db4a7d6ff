import { addServer, findButton, findText, pressButton, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('servers and sign-in', async ({ openApp, apiUrl }) => {
  const page = await openApp(null);
  await expect(findText(page, 'No servers yet')).toBeVisible();
  await captureScreen(page, 'servers-empty');

  await addServer(page, 'ftp://fieldroom');
  await captureScreen(page, 'add-server-error');
  await pressButton(page, 'Back');

  await addServer(page, apiUrl);
  await expect(findButton(page, 'Sign in with SSO')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await signIn(page, 'admin');
  await expect(findText(page, 'Harbour Rescue')).toBeVisible();
  await captureScreen(page, 'organisations');

  await page.getByRole('radio', { name: 'Northfield Energy' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile');

  await pressButton(page, /^Server/);
  await captureScreen(page, 'servers');
});
