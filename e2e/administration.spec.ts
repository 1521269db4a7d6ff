import {
  addServer,
  confirmDialog,
  findButton,
  findText,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('an invited user joins, gains a tab with a new role, and is removed', async ({
  openApp,
  apiUrl,
}) => {
  const admin = await openApp('admin', '/members');
  const user = await openApp(null);

  await test.step('invitation', async () => {
    await pressButton(admin, 'Invite');
    await admin.getByRole('textbox', { name: 'Email' }).fill(' Nonmember@Example.com ');
    await pressButton(admin.getByRole('dialog'), 'Invite');
    await pressButton(admin, 'Copy invitation link');
    await addServer(user, apiUrl);
    await signIn(user, 'nonmember');
    await expect(user.getByRole('tab', { name: 'Profile' })).toBeVisible();
    await expect(user.getByRole('tab', { name: 'Plan' })).toBeHidden();
  });

  await test.step('role change', async () => {
    await pressButton(admin, /^Noah Berg/);
    await admin.getByRole('radio', { name: /^Analyst/ }).click();
    await pressButton(admin, 'Change role');
    await expect(user.getByRole('tab', { name: 'Plan' })).toBeVisible();
  });

  await test.step('removal', async () => {
    await pressButton(admin, /^Noah Berg/);
    await pressButton(admin, 'Remove from organisation');
    await confirmDialog(admin, 'Remove');
    await expect(findText(user, 'Not a member of any organisation')).toBeVisible();
  });
});

test('an activity entry opens its target', async ({ openApp, bin }) => {
  await bin.addAsset('Sluice gate');
  const page = await openApp('admin', '/activity');

  await findButton(page, /^Freya Murray added “Sluice gate”/)
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Sluice gate' })).toBeVisible();
});
