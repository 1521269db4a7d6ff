import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { respondWithPage } from '@/testing/FakeServer';
import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;
let sessions;
const start = dayjs().add(1, 'day').startOf('hour');

beforeEach(async () => {
  phone = await TestPhone.start();
  const id = randomUUID();
  sessions = [
    {
      ...{
        id,
        orgId: id,
        hostId: id,
        channelId: id,
        title: 'Briefing',
        hostName: 'Sam',
        state: 'scheduled',
        startsAt: start.toISOString(),
      },
      ...{
        startedAt: null,
        endedAt: null,
        canvasUrl: '',
        recording: false,
        recordingStartedAt: null,
        streamCount: 0,
        coverAssetId: null,
        participants: [],
      },
    },
  ];
  phone.server.addRoute('GET /sessions', () => respondWithPage(sessions));
  await renderApp(phone.device, '/my-tasks');
  await pressButton(/^Briefing/);
  fireEvent.press(screen.getByText('Remind me'));
  await settleApp();
});

async function replaceSessions(updatedSessions) {
  const [{ id }] = sessions;
  sessions = updatedSessions;
  act(() => phone.server.publishEvent({ type: 'session.updated', sessionId: id }));
  await settleApp();
}

it('schedules a reminder ten minutes before the session', () => {
  expect(phone.device.reminders.scheduleReminder).toHaveBeenLastCalledWith(
    expect.objectContaining({ date: start.subtract(10, 'minute').toDate() }),
  );
});

it('moves the reminder with its session', async () => {
  await replaceSessions([{ ...sessions[0], startsAt: start.add(1, 'hour').toISOString() }]);

  expect(phone.device.reminders.scheduleReminder).toHaveBeenLastCalledWith(
    expect.objectContaining({ date: start.add(50, 'minute').toDate() }),
  );
});

it('cancels the reminder of a cancelled session', async () => {
  await replaceSessions([]);

  expect(phone.device.reminders.cancelReminder).toHaveBeenCalled();
});
