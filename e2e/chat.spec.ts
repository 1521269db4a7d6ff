import type { Page, WebSocketRoute } from '@playwright/test';

import { addChannel, postMessage } from '@/dev/chatApi';

import {
  chooseMenuItem,
  confirmDialog,
  createUniqueName,
  disconnectServer,
  findButton,
  findText,
  findTile,
  longPress,
  pressButton,
} from './support/actions';
import { expect, test as base } from './support/fixtures';

interface Group {
  name: string;
  path: string;
  /** Posts as `analyst`. */
  postMessage(body: string): Promise<unknown>;
}

const test = base.extend<{ group: Group }>({
  async group({ connectApi }, provide) {
    const analyst = await connectApi('analyst');
    const name = createUniqueName('Crew');
    const channelId = await addChannel(analyst, 'group', name, [await connectApi('field')]);
    await provide({
      name,
      path: `/channels/${channelId}`,
      postMessage: (body) => postMessage(analyst, channelId, body),
    });
  },
});

function findInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

async function sendMessage(page: Page, body: string) {
  await findInput(page).fill(body);
  await pressButton(page, 'Send');
}

test('acceptance 9: a field member cannot type in a broadcast', async ({ openApp }) => {
  const page = await openApp('field', '/chat');

  await pressButton(page, /^Site announcements/);

  await expect(findInput(page)).toBeDisabled();
  await expect(findText(page, 'Only hosts and admins can post')).toBeVisible();
});

test('a message and its deletion reach another member', async ({ openApp, group }) => {
  const sender = await openApp('field', group.path);
  const reader = await openApp('analyst', group.path);

  await sendMessage(sender, 'Wrong channel');
  await expect(findText(reader, 'Wrong channel')).toBeVisible();
  await longPress(findText(sender, 'Wrong channel'));
  await chooseMenuItem(sender, 'Delete');
  await confirmDialog(sender, 'Delete');

  await expect(findText(reader, 'Message deleted')).toBeVisible();
  await expect(findText(reader, 'Wrong channel')).toBeHidden();
});

test('a message written offline is sent after a restart', async ({ openApp, apiUrl, group }) => {
  const page = await openApp('field', group.path);
  await expect(findText(page, 'No messages yet')).toBeVisible();
  const reconnectServer = await disconnectServer(page, apiUrl);

  await sendMessage(page, 'No signal here');
  await expect(findText(page, 'Sending')).toBeVisible();
  await page.reload();
  await expect(findText(page, 'Sending')).toBeVisible();
  await reconnectServer();

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(findText(page, 'No signal here')).toHaveCount(1);
});

test('messages that the socket lost appear after it reconnects', async ({ openApp, group }) => {
  const page = await openApp('field', group.path);
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/\/ws$/, (socket) => {
    sockets.push(socket);
    socket.connectToServer().onMessage((frame) => {
      if (!frame.includes('chat.message')) socket.send(frame);
    });
  });
  await page.reload();
  await expect(findText(page, 'No messages yet')).toBeVisible();

  await group.postMessage('Lost in transit');
  await sockets.at(-1).close();

  await expect(findText(page, 'Lost in transit')).toHaveCount(1);
});

test('loading older messages keeps the scroll position', async ({ openApp, group }) => {
  for (let number = 1; number <= 70; number += 1) await group.postMessage(`Reading ${number}.`);
  const page = await openApp('field', group.path);
  const heldRoutes = [];
  await page.route(/before=/, (route) => void heldRoutes.push(route));
  const oldestOfFirstPage = findText(page, 'Reading 11.');
  await expect(async () => {
    await page.getByRole('log').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(oldestOfFirstPage).toBeInViewport({ timeout: 500 });
    expect(heldRoutes).toHaveLength(1);
  }).toPass();
  const expectedBox = await oldestOfFirstPage.boundingBox();

  await heldRoutes[0].continue();

  await expect(findText(page, 'Reading 1.')).toBeAttached();
  expect(await oldestOfFirstPage.boundingBox()).toEqual(expectedBox);
});

test('a private asset is sent as a shared copy whose card opens', async ({
  openApp,
  group,
  bin,
}) => {
  const sender = await openApp('field', group.path);

  await pressButton(sender, 'Send an asset');
  await chooseMenuItem(sender, 'Choose from the Library');
  await findTile(sender, 'Old quarry').click();
  await pressButton(sender, new RegExp(`^${bin.name}`));
  await confirmDialog(sender, 'Share');

  const reader = await openApp('analyst', group.path);
  await findTile(reader, 'Old quarry').click();
  await expect(findText(reader, bin.name)).toBeVisible();
});

test('a member creates, renames, extends and leaves a group', async ({ openApp }) => {
  const name = createUniqueName('Lift');
  const page = await openApp('field', '/chat');

  await pressButton(page, 'New chat');
  await pressButton(page, /^New group/);
  await page.getByRole('textbox', { name: 'Group name' }).fill('Draft');
  await page.getByRole('checkbox', { name: /Anika Nair/ }).click();
  await pressButton(page, 'Create');
  await pressButton(page, 'Members');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await expect(findText(page, name)).toBeVisible();
  await pressButton(page, 'Add people');
  await page.getByRole('checkbox', { name: /Sam Hartley/ }).click();
  await pressButton(page, 'Add to group');
  await expect(findText(page, 'Group · 3 members')).toBeVisible();
  await pressButton(page, 'Leave group');
  await confirmDialog(page, 'Leave group');

  await expect(findButton(page, 'New chat')).toBeVisible();
  await expect(findText(page, name)).toBeHidden();
});
