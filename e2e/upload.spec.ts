import { buffer } from 'node:stream/consumers';

import { generatePanningVideo } from '@/dev/demo-data/media';

import {
  addServer,
  chooseMenuItem,
  disconnectServer,
  findButton,
  findText,
  findTile,
  importFiles,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { generatePhoto } from './support/media';

test('a colleague sees an imported photo without a refresh and downloads the same bytes', async ({
  openApp,
  apiUrl,
  bin,
}) => {
  const photo = await generatePhoto('Harbour');
  const analyst = await openApp('analyst', bin.path);
  await expect(findText(analyst, 'No assets yet – capture or import')).toBeVisible();
  const field = await openApp(null);
  await addServer(field, apiUrl);
  await signIn(field, 'field');
  await pressButton(field, 'Show tree');
  await pressButton(field, new RegExp(`^${bin.name}`));

  await importFiles(field, [photo]);

  const tile = findButton(analyst, 'Harbour, Photo, Has location');
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 504);
  await tile.click();
  await pressButton(analyst, 'More');
  const download = analyst.waitForEvent('download');
  await chooseMenuItem(analyst, 'Share or save file');
  expect((await buffer(await (await download).createReadStream())).equals(photo.buffer)).toBe(true);
});

test('acceptance 8: a video imported offline is pending, then uploads when back online', async ({
  openApp,
  bin,
}) => {
  const page = await openApp('field', bin.path);
  await expect(findText(page, 'No assets yet')).toBeVisible();
  await page.context().setOffline(true);

  await importFiles(page, [await generatePanningVideo('forest-1', 1)]);
  await expect(findButton(page, 'forest-1, Video, Pending')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(bin.listAssets).toMatchObject([{ kind: 'video', uploadState: 'done' }]);
});

test('an import survives a restart without the server and uploads once', async ({
  openApp,
  apiUrl,
  bin,
}) => {
  const page = await openApp('field', bin.path);
  await expect(findText(page, 'No assets yet')).toBeVisible();
  const reconnectServer = await disconnectServer(page, apiUrl);
  await importFiles(page, [await generatePhoto('Culvert')]);
  await expect(findText(page, 'Imported to')).toBeVisible();

  await page.reload();
  await expect(findText(page, 'Offline – showing cached data')).toBeVisible();
  await expect(findTile(page, 'Culvert')).toContainText('Pending');
  await reconnectServer();

  await expect.poll(bin.listAssets).toMatchObject([{ title: 'Culvert', uploadState: 'done' }]);
});

test('an unsupported file is refused with its name and the reason', async ({ openApp, bin }) => {
  const page = await openApp('field', bin.path);
  const archive = { name: 'site.zip', mimeType: 'application/zip', buffer: Buffer.from('PK') };

  await importFiles(page, [archive], 'Documents and files');

  await expect(page.getByRole('dialog')).toContainText(/site\.zip.*Only photos, videos/);
});
