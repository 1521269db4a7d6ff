import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { FakeChannel } from '@/testing/FakeChannel';
import { respondWithError, respondWithPage } from '@/testing/FakeServer';
import { pressButton, renderApp, settleApp } from '@/testing/renderApp';
import { TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;
let channel: FakeChannel;

beforeEach(async () => {
  phone = await TestPhone.start();
  channel = new FakeChannel(phone.server);
});

function openThread() {
  return renderApp(phone.device, `/channels/${channel.id}`);
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function receiveMessage() {
  act(() => void channel.publishMessage());
  await settleApp();
}

it('disables the input of a broadcast for a field member', async () => {
  channel = new FakeChannel(phone.server, 'broadcast');

  await openThread();

  expect(screen.getByLabelText('Message')).toBeDisabled();
});

it('counts unread messages on the tab until the thread is read', async () => {
  channel.storeMessages(2);
  await renderApp(phone.device, '/chat');
  expect(screen.getByRole('tab', { name: /Chat/ })).toHaveTextContent(/Chat2$/);

  await pressButton(/^Ridge crew, 2 unread/);
  await pressButton('Back');

  expect(screen.getByRole('tab', { name: /Chat/ })).toHaveTextContent(/Chat$/);
});

it('opens the thread from the banner of a message for another screen', async () => {
  await renderApp(phone.device, '/profile');

  await receiveMessage();
  await pressButton(/^Ridge crew, Anika Nair: Reading 1/);

  expect(screen.getByText('Reading 1')).toBeOnTheScreen();
});

it('shows no banner for the open thread', async () => {
  await openThread();

  await receiveMessage();

  expect(screen.getByText('Reading 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dismiss')).toBeNull();
});

it('marks a message as read when it arrives in the open thread', async () => {
  await openThread();

  await receiveMessage();

  expect(channel.lastReadSequence).toBe(1);
});

it('opens a channel outside the member’s list', async () => {
  phone.server.addRoute('GET /channels', () => respondWithPage([]));
  channel.storeMessage();

  await openThread();

  expect(screen.getByText('Reading 1')).toBeOnTheScreen();
});

it('shows no banner for a channel outside the member’s list', async () => {
  phone.server.addRoute('GET /channels', () => respondWithPage([]));
  await renderApp(phone.device, '/profile');

  await receiveMessage();

  expect(screen.queryByLabelText('Dismiss')).toBeNull();
});

it('marks a refused message as not sent and retries it', async () => {
  await openThread();
  phone.server.intercept = async ({ method }, forward) =>
    method === 'POST' ? respondWithError(403, 'permission_denied') : forward();
  typeMessage('Hello');
  await pressButton('Send');
  phone.server.setReachable(true);

  await pressButton(/Not sent/);

  expect(channel.messages).toMatchObject([{ body: 'Hello' }]);
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
});

it('refuses an overlong message and keeps its text', async () => {
  const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);
  await openThread();

  typeMessage(text);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

it('keeps a draft after the member leaves the thread', async () => {
  await renderApp(phone.device, '/chat');
  await pressButton(/^Ridge crew/);
  typeMessage('Half a thought');

  await pressButton('Back');
  await pressButton(/^Ridge crew/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});
