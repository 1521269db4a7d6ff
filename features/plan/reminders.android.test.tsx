import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { FakeLibraryServer } from '@/testing/FakeLibraryServer';
import { buildLiveSession } from '@/testing/fakeRoom';
import { respondWithPage } from '@/testing/FakeServer';
import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;
let sessions;
const start = dayjs().add(1, 'day').startOf('hour');

beforeEach(async () => {
  phone = await TestPhone.start();
  const schedule = { state: 'scheduled', startsAt: start.toISOString(), startedAt: null };
  sessions = [{ ...buildLiveSession(phone.server), ...schedule }];
  phone.server.addRoute('GET /sessions', () => respondWithPage(sessions));
  await renderApp(phone.device, '/my-tasks');
  await pressButton(/^Inspection/);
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

it('cancels the reminder at sign-out', async () => {
  await act(() => phone.workspace.auth.signOut());
  await settleApp();

  expect(phone.device.reminders.cancelReminder).toHaveBeenCalledWith(sessions[0].id);
});

it('keeps the reminder after a switch to another server', async () => {
  await act(() => phone.signIn(new FakeLibraryServer()));
  await settleApp();

  expect(phone.device.reminders.cancelReminder).not.toHaveBeenCalled();
});
