import fc from 'fast-check';

import { MAX_PAGE_SIZE } from '@/constants/limits';
import { FakeChannel } from '@/testing/FakeChannel';
import { respondWithError } from '@/testing/FakeServer';
import { advanceTime, TestPhone } from '@/testing/TestPhone';

import { MessageHistory } from './MessageHistory';

let phone: TestPhone;
let channel: FakeChannel;

beforeEach(async () => {
  phone = await TestPhone.start();
  channel = new FakeChannel(phone.server);
});

async function openHistory() {
  const history = new MessageHistory(phone.workspace, channel.id);
  history.subscribeToEvents();
  await history.catchUp();
  return history;
}

function getMessages(history: MessageHistory) {
  return history.store.getState().messages;
}

async function reconnectSocket() {
  phone.server.sockets.at(-1).close(1006);
  await advanceTime(1000);
}

it('shows every message once and in order when a live one precedes the catch-up of a long gap', async () => {
  channel.storeMessages(3);
  const history = await openHistory();
  channel.storeMessages(2 * MAX_PAGE_SIZE + 50);
  phone.server.delayRequests(2000);
  await reconnectSocket();

  channel.publishMessage();
  const messagesBeforeCatchUp = getMessages(history);
  await advanceTime(10_000);

  expect(messagesBeforeCatchUp).toHaveLength(3);
  expect(getMessages(history)).toEqual(channel.messages);
});

it('converges however events are reordered, repeated or lost', async () => {
  const messageCount = 8;
  const deliveryOrders = fc.array(fc.nat(messageCount - 1), { maxLength: 16 });

  await fc.assert(
    fc.asyncProperty(deliveryOrders, async (indexes) => {
      channel = new FakeChannel(phone.server);
      const history = await openHistory();
      const messages = channel.storeMessages(messageCount);

      for (const index of [...indexes, messageCount - 1]) {
        phone.server.publishEvent({ type: 'chat.message', message: messages[index] });
      }
      await advanceTime();

      expect(getMessages(history)).toEqual(messages);
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('restarts at the newest page after a very long gap', async () => {
  const history = await openHistory();
  channel.storeMessages(1000);

  await reconnectSocket();

  expect(getMessages(history)).toEqual(channel.messages.slice(-60));
});

it('loads one older page for concurrent requests', async () => {
  channel.storeMessages(200);
  const history = await openHistory();

  await Promise.all([history.loadOlderMessages(), history.loadOlderMessages()]);

  expect(getMessages(history)).toEqual(channel.messages.slice(-120));
});

it('applies a deletion that it missed while disconnected', async () => {
  const [deleted] = channel.storeMessages(2);
  const history = await openHistory();
  Object.assign(deleted, { isDeleted: true, body: '' });

  await reconnectSocket();

  expect(getMessages(history).map(({ body }) => body)).toEqual(['', 'Reading 2']);
});

it('keeps a message deleted when its own event arrives after the deletion', async () => {
  const history = await openHistory();
  const message = channel.storeMessage();

  phone.server.publishEvent({
    type: 'chat.message_deleted',
    message: { ...message, isDeleted: true },
  });
  phone.server.publishEvent({ type: 'chat.message', message });

  expect(getMessages(history)).toMatchObject([{ isDeleted: true }]);
});

it('restores the messages offline after a restart', async () => {
  channel.storeMessages(3);
  await openHistory();
  await phone.setOnline(false);

  await phone.restart();

  expect(getMessages(await openHistory())).toEqual(channel.messages);
});

it('drops the cached messages of a channel that the member lost', async () => {
  channel.storeMessages(3);
  const history = await openHistory();
  phone.server.addRoute('GET /channels/.*', () => respondWithError(404, 'channel_not_found'));

  await history.catchUp();
  await phone.setOnline(false);

  expect(getMessages(await openHistory())).toBeNull();
});
