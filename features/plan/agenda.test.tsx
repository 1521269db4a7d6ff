import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { respondWithPage } from '@/testing/FakeServer';
import { renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-03-10T12:00'));
  phone = await TestPhone.start();
  phone.server.organisation.permissions.push('plan.manage');
});

function serveItems(path: string, items: object[]) {
  const { organisation, userId } = phone.server;
  const defaults = { orgId: organisation.id, ownerId: userId, title: 'Survey' };
  const rows = items.map((item) => ({ id: randomUUID(), ...defaults, ...item }));
  phone.server.addRoute(`GET ${path}`, () => respondWithPage(rows));
}

function buildFourHourEvent(localStart: string) {
  const start = dayjs(localStart);
  return { start: start.toISOString(), end: start.add(4, 'hour').toISOString(), sessionId: null };
}

it.each([
  ['2027-03-10T14:00', '14:00', 'Until 18:00'],
  ['2027-03-10T22:00', '22:00', 'Until Tomorrow 02:00'],
  ['2027-03-09T22:00', '22:00', 'Yesterday · Until Today 02:00'],
])('shows an event at %s as %s beside "%s"', async (start, expectedTime, expectedDetails) => {
  serveItems('/events', [buildFourHourEvent(start)]);

  await renderApp(phone.device, '/plan');

  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  expect(screen.getByText(expectedDetails)).toBeOnTheScreen();
});

it('shows a task with Due instead of a time', async () => {
  serveItems('/tasks', [{ due: '2027-03-10', status: 'open', assigneeId: null }]);

  await renderApp(phone.device, '/plan');

  expect(screen.getByText('Due')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Survey' })).toBeOnTheScreen();
});

it('gives each day of upcoming events one heading', async () => {
  const starts = ['2027-03-10T14:00', '2027-03-10T15:00', '2027-03-11T08:00'];
  serveItems('/events', starts.map(buildFourHourEvent));

  await renderApp(phone.device, '/my-tasks');

  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  expect(screen.getAllByRole('heading', { name: 'Tomorrow' })).toHaveLength(1);
});

it('shows the tasks that a role change makes visible', async () => {
  await renderApp(phone.device, '/plan');
  serveItems('/tasks', [{ due: '2027-03-10', status: 'open', assigneeId: null }]);

  act(() =>
    phone.server.publishEvent({
      type: 'member.updated',
      userId: phone.server.userId,
      role: 'analyst',
    }),
  );
  await settleApp();

  expect(screen.getByRole('button', { name: 'Start Survey' })).toBeOnTheScreen();
});
