import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { respondWithPage } from '@/testing/FakeServer';
import { renderApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-03-10T12:00'));
  phone = await TestPhone.start();
  phone.server.organisation.permissions.push('plan.manage');
});

function openAgendaWith(route: string, fields: object) {
  const { organisation, userId } = phone.server;
  const item = {
    id: randomUUID(),
    orgId: organisation.id,
    ownerId: userId,
    title: 'Survey',
    ...fields,
  };
  phone.server.addRoute(route, () => respondWithPage([item]));
  return renderApp(phone.device, '/plan');
}

it.each([
  ['2027-03-10T14:00', '2027-03-10T15:00', '14:00', 'Until 15:00'],
  ['2027-03-10T22:00', '2027-03-11T04:00', '22:00', 'Until Tomorrow 04:00'],
  ['2027-03-09T22:00', '2027-03-10T04:00', '22:00', 'Yesterday · Until Today 04:00'],
])(
  'shows an event from %s to %s as %s beside "%s"',
  async (start, end, expectedTime, expectedDetails) => {
    await openAgendaWith('GET /events', {
      start: dayjs(start).toISOString(),
      end: dayjs(end).toISOString(),
      sessionId: null,
    });

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
    expect(screen.getByText(expectedDetails)).toBeOnTheScreen();
  },
);

it('shows a task with Due in place of a time', async () => {
  await openAgendaWith('GET /tasks', { due: '2027-03-10', status: 'open', assigneeId: null });

  expect(screen.getByText('Due')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Survey' })).toBeOnTheScreen();
});
