import { findButton, findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('calendar and tasks', async ({ openApp }) => {
  const page = await openApp('admin', '/plan?tab=tasks');
  await expect(findText(page, 'Book the crane')).toBeAttached();
  await captureScreen(page, 'tasks');

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(findText(page, 'Safety talk')).toBeVisible();
  await captureScreen(page, 'calendar');
  await findText(page, 'Photograph the north pier').scrollIntoViewIfNeeded();
  await captureScreen(page, 'agenda');

  await pressButton(page, 'New event');
  await captureScreen(page, 'event-form');
  await pressButton(page, /^Start time/);
  await captureScreen(page, 'time-picker');
});

test('my tasks', async ({ openApp }) => {
  const page = await openApp('field', '/my-tasks');
  await expect(findText(page, 'Overdue')).toBeVisible();
  await captureScreen(page, 'my-tasks');
});

test('administration', async ({ openApp }) => {
  const page = await openApp('admin', '/profile');
  for (const [title, name] of [
    ['Activity log', 'activity'],
    ['Folder sharing', 'folder-sharing'],
  ]) {
    await pressButton(page, title);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^Members and roles/);
  await expect(findButton(page, /^jonas/)).toBeVisible();
  await captureScreen(page, 'members');
  await pressButton(page, 'Invite');
  await captureScreen(page, 'invite');
});
