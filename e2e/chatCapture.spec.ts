import { addChannel } from '@/dev/chatApi';

import {
  chooseMenuItem,
  confirmDialog,
  createUniqueName,
  disconnectServer,
  findText,
  findTile,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a photo taken offline from the composer reaches a colleague', async ({
  openApp,
  connectApi,
  apiUrl,
  bin,
}) => {
  const [analyst, field] = [await connectApi('analyst'), await connectApi('field')];
  const path = `/channels/${await addChannel(analyst, 'group', createUniqueName('Crew'), [field])}`;
  const sender = await openApp('field', path);
  await expect(findText(sender, 'No messages yet')).toBeVisible();
  await pressButton(sender, 'Send an asset');
  await chooseMenuItem(sender, 'Take a photo or video');
  const reconnectServer = await disconnectServer(sender, apiUrl);

  await pressButton(sender, 'Take photo');
  await pressButton(sender.getByRole('dialog'), 'Send');
  await pressButton(sender, new RegExp(`^${bin.name}`));
  await confirmDialog(sender, 'Share');
  await expect(findText(sender, 'Sending')).toBeVisible();
  await reconnectServer();

  await expect.poll(bin.listAssets).toMatchObject([{ kind: 'photo', uploadState: 'done' }]);
  const [{ title }] = await bin.listAssets();
  await expect(findTile(await openApp('analyst', path), title)).toBeVisible();
});
