import { randomUUID } from 'node:crypto';

import { createEvent, createTask, listTasks } from '@/lib/api/generated';

import { createUniqueName, findButton, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('an event created in the calendar reaches a colleague', async ({ openApp }) => {
  const title = createUniqueName('Delivery');
  const [analyst, host] = [await openApp('analyst', '/plan'), await openApp('host', '/plan')];

  await pressButton(analyst, 'New event');
  await analyst.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(analyst, /^Start time/);
  await analyst.getByRole('radio', { name: '14', exact: true }).click();
  await pressButton(analyst, 'Use 14:00');
  await pressButton(analyst, 'Save');

  const details = findButton(host, new RegExp(`^${title}`));
  await expect(details).toContainText('Until 15:00');
  await expect(details.locator('..')).toContainText(`14:00${title}`);
});

// New York's clocks go forward on 14 March 2027, so the event ends there at midnight exactly.
for (const [timezoneId, expectedDays] of [
  ['America/New_York', ['13', '14']],
  ['Pacific/Auckland', ['14', '15']],
]) {
  test(`an overnight event and a due date land on the right days in ${timezoneId}`, async ({
    openApp,
    connectApi,
  }) => {
    const { client } = await connectApi('analyst');
    const [eventId, taskId] = [randomUUID(), randomUUID()];
    await createEvent({
      client,
      body: {
        id: eventId,
        title: 'Overnight',
        start: '2027-03-14T03:00:00Z',
        end: '2027-03-15T04:00:00Z',
      },
    });
    await createTask({
      client,
      body: { id: taskId, title: 'Deadline', due: '2027-03-20', status: 'done' },
    });
    const page = await openApp('analyst', '/', { timezoneId });
    await page.clock.setSystemTime('2027-03-10T12:00:00Z');

    await page.getByRole('tab', { name: 'Plan' }).click();

    const days = page.getByRole('radio');
    await expect(days.filter({ hasText: 'Overnight' })).toContainText(expectedDays);
    await expect(days.filter({ hasText: 'Overnight' })).toHaveCount(2);
    await expect(days.filter({ hasText: 'Deadline' })).toHaveText('20Deadline');
  });
}

test('an assigned task is announced to the field member', async ({ openApp }) => {
  const title = createUniqueName('Gate');
  const field = await openApp('field', '/my-tasks');
  const analyst = await openApp('analyst', '/plan?tab=tasks');

  await pressButton(analyst, 'New task');
  await analyst.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(analyst, /^Assignee/);
  await analyst.getByRole('radio', { name: 'Freya Murray' }).click();
  await pressButton(analyst, 'Save');

  await expect(findText(field, `New task for you: ${title}`)).toBeVisible();
  await expect(findButton(field, `Start ${title}`)).toBeVisible();
});

test('a task finished offline is done on the server later', async ({ openApp, connectApi }) => {
  const [analyst, field] = [await connectApi('analyst'), await connectApi('field')];
  const task = { id: randomUUID(), title: createUniqueName('Fence'), assigneeId: field.userId };
  await createTask({ client: analyst.client, body: task });
  const page = await openApp('field', '/my-tasks');
  await expect(findText(page, task.title)).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, `Start ${task.title}`);
  await pressButton(page, `Finish ${task.title}`);
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await listTasks({ client: field.client })).data.items)
    .toContainEqual(expect.objectContaining({ id: task.id, status: 'done' }));
});
