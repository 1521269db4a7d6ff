import { addChannel, postMessage } from '@/dev/chatApi';

import {
  chooseMenuItem,
  disconnectServer,
  findText,
  findTile,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('channel list, broadcast and banner', async ({ openApp, connectApi }) => {
  const page = await openApp('field', '/chat');
  await expect(findText(page, 'Ridge crew')).toBeVisible();
  await captureScreen(page, 'chat-list');

  await pressButton(page, /^Site announcements/);
  await expect(findText(page, 'Gusts of 45 knots')).toBeVisible();
  await captureScreen(page, 'chat-broadcast');

  const analyst = await connectApi('analyst');
  const channelId = await addChannel(analyst, 'direct', '', [await connectApi('field')]);
  await postMessage(analyst, channelId, 'That one is perfect, thank you.');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'chat-banner');
});

test('group thread', async ({ openApp, apiUrl }) => {
  const page = await openApp('host', '/chat');
  await pressButton(page, /^Ridge crew/);
  await expect(findTile(page, 'Turbine 4 blade')).toBeVisible();
  await captureScreen(page, 'chat-thread');

  await pressButton(page, 'Send an asset');
  await captureScreen(page, 'chat-attachment-menu');
  await chooseMenuItem(page, 'Choose from the Library');
  await captureScreen(page, 'chat-asset-picker');
  await pressButton(page, 'Close');

  await pressButton(page, 'Members');
  await captureScreen(page, 'chat-members');
  await pressButton(page, 'Back');

  await disconnectServer(page, apiUrl);
  await page.getByRole('textbox', { name: 'Message' }).fill('Session starts in five.');
  await pressButton(page, 'Send');
  await expect(findText(page, 'Offline')).toBeVisible();
  await captureScreen(page, 'chat-offline');
});

test('capture from the composer', async ({ openApp }) => {
  const page = await openApp('host', '/chat');
  await pressButton(page, /^Ridge crew/);
  await pressButton(page, 'Send an asset');
  await chooseMenuItem(page, 'Take a photo or video');
  await pressButton(page, 'Take photo');
  await expect(findText(page, 'Send to this chat?')).toBeVisible();
  await captureScreen(page, 'chat-capture');
});

test('new chat', async ({ openApp }) => {
  const page = await openApp('host', '/channels/new');
  await expect(findText(page, 'Freya Murray')).toBeVisible();
  await captureScreen(page, 'chat-new');

  await pressButton(page, /^New group/);
  await page.getByRole('textbox', { name: 'Group name' }).fill('Crane lift');
  await page.getByRole('checkbox', { name: /Freya Murray/ }).click();
  await captureScreen(page, 'chat-new-group');
});
