import { setAppState } from '@/testing/appState';
import { advanceTime, TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

it('keeps the port and sub-path of the base URL', () => {
  expect(phone.server.sockets[0].url).toMatch(/^wss:\/\/.+:8443\/fieldroom\/ws$/);
});

it('reconnects after the socket closes', async () => {
  phone.server.sockets[0].close(1006);

  await advanceTime(1000);

  expect(phone.server.sockets).toHaveLength(2);
});

it('stays connected while heartbeats are answered', async () => {
  await advanceTime(120_000);

  expect(phone.server.sockets).toHaveLength(1);
});

it('reconnects when a heartbeat gets no reply', async () => {
  phone.server.sockets[0].isResponsive = false;

  await advanceTime(31_000);

  expect(phone.server.sockets).toHaveLength(2);
});

it('reconnects with a new token after the token expires', async () => {
  phone.server.sockets[0].close(4401);

  await advanceTime(1000);

  expect(phone.server.sockets[1].sentEvents[0]).toMatchObject({ type: 'auth', token: 'access-1' });
});

it('skips the backoff when the network changes', async () => {
  phone.server.sockets[0].close(1006);

  phone.device.network.setCellular(true);
  await advanceTime(0);

  expect(phone.server.sockets).toHaveLength(2);
});

it('skips the backoff when the app returns to the foreground', async () => {
  phone.server.sockets[0].close(1006);

  await setAppState('active');
  await advanceTime(0);

  expect(phone.server.sockets).toHaveLength(2);
});

it('ignores an event type that it does not know', () => {
  const listener = jest.fn();
  phone.workspace.socket.subscribe(listener);

  phone.server.publishEvent({ type: 'future.event' });

  expect(listener).not.toHaveBeenCalled();
});
