import { randomUUID } from 'node:crypto';

import { createTask, deleteTask, updateSession } from '@/lib/api/generated';

import { findButton, findText, pressButton } from '../support/actions';
import { expect } from '../support/fixtures';
import { test } from '../support/rooms';
import { captureScreen } from '../support/screenshots';

const LONG_TITLE =
  'Inspection of the north pier bearings and expansion joints after the March storm';

test('80-character titles', async ({ openApp, connectApi, session }) => {
  const { client, userId } = await connectApi('host');
  const task = { id: randomUUID(), title: LONG_TITLE, assigneeId: userId };
  const renameSession = (title: string) =>
    updateSession({ client, path: { session_id: session.id }, body: { title } });
  await renameSession(LONG_TITLE);
  await createTask({ client, body: task });

  const page = await openApp('host', '/my-tasks');
  await expect(findText(page, LONG_TITLE)).toHaveCount(2);
  await captureScreen(page, 'long-title-tasks');
  await deleteTask({ client, path: { task_id: task.id } });

  await page.goto('/sessions');
  await findButton(page, `Join ${LONG_TITLE}`).scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-title-sessions');
  await pressButton(page, `Join ${LONG_TITLE}`);
  await captureScreen(page, 'long-title-room');
  await page.getByRole('heading', { name: LONG_TITLE }).click();
  await captureScreen(page, 'long-title-room-expanded');
  await renameSession(session.title);
});
