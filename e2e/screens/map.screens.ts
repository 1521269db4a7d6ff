import { randomUUID } from 'node:crypto';

import { sharePosition } from '@/dev/chatApi';
import { DEMO_POSITIONS } from '@/dev/demo-data/chat';
import { createPing, createStream, stopStream } from '@/lib/api/generated';

import { chooseMenuItem, findButton, findText, findTile, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('map and member profile', async ({ openApp, connectApi }) => {
  const { client } = await connectApi('field2');
  const streamId = randomUUID();
  await createStream({ client, body: { id: streamId, withLocation: true } });
  const at = new Date().toISOString();
  await createPing({ client, body: { ...DEMO_POSITIONS.field2, accuracyM: 5, at, streamId } });
  await sharePosition(await connectApi('host2'), DEMO_POSITIONS.host2);
  const page = await openApp('analyst', '/map');
  await expect(findText(page, 'LIVE').first()).toBeVisible();
  await captureScreen(page, 'map');

  await pressButton(page, /people sharing/);
  await captureScreen(page, 'map-sharing');

  await pressButton(page, /^Tomás Okafor Streaming/);
  await captureScreen(page, 'member-profile');
  await stopStream({ client, path: { stream_id: streamId } });
});

test('pin of an asset', async ({ openApp }) => {
  const page = await openApp('field');
  await findTile(page, 'Turbine 4 blade').click();
  await findText(page, 'From the phone’s position').scrollIntoViewIfNeeded();
  await captureScreen(page, 'map-asset-location');

  await pressButton(page, 'Change pin');
  await chooseMenuItem(page, 'Move pin');
  await expect(findButton(page, 'Save location')).toBeVisible();
  await captureScreen(page, 'map-location-picker');
});
