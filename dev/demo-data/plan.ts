import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { createEvent, createInvitation, createTask, type TaskStatus } from '@/lib/api/generated';
import { toDayString } from '@/lib/format';

import type { Team } from './team';

const EVENTS = [
  { title: 'Survey of the south bank', inDays: -4, hour: 9, hours: 6 },
  { title: 'Safety talk', inDays: 0, hour: 16, hours: 1 },
  { title: 'Crane on site', inDays: 11, hour: 7, hours: 34 },
  { title: 'Audit of Line 12', inDays: 18, hour: 10, hours: 5 },
];

const TASKS: { title: string; assignee: keyof Team; dueInDays: number; status: TaskStatus }[] = [
  { title: 'Photograph the north pier', assignee: 'field2', dueInDays: 0, status: 'doing' },
  { title: 'Measure the track washout', assignee: 'field', dueInDays: -1, status: 'open' },
  { title: 'Check the lightning receptor', assignee: 'field', dueInDays: 3, status: 'doing' },
  { title: 'Report on blade erosion', assignee: 'analyst', dueInDays: 6, status: 'open' },
  { title: 'Book the crane', assignee: 'host', dueInDays: -2, status: 'done' },
];

export async function loadPlan(team: Team): Promise<void> {
  const { client } = team.analyst;
  for (const { title, inDays, hour, hours } of EVENTS) {
    const start = dayjs().add(inDays, 'day').hour(hour).startOf('hour');
    await createEvent({
      client,
      body: {
        id: randomUUID(),
        title,
        start: start.toISOString(),
        end: start.add(hours, 'hour').toISOString(),
      },
    });
  }
  for (const { title, assignee, dueInDays, status } of TASKS) {
    const due = toDayString(dayjs().add(dueInDays, 'day'));
    await createTask({
      client,
      body: { id: randomUUID(), title, assigneeId: team[assignee].userId, due, status },
    });
  }
  await createInvitation({
    client: team.admin.client,
    body: { id: randomUUID(), email: 'jonas.weber@example.com', role: 'field' },
  });
}
