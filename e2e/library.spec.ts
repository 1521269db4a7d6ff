import { readIllustration } from '@/dev/demo-data/media';
import { addFolder } from '@/dev/libraryApi';

import {
  chooseMenuItem,
  confirmDialog,
  createUniqueName,
  disconnectServer,
  findButton,
  findText,
  findTile,
  importFiles,
  longPress,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function submitFolderForm(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Create folder');
}

test('a new folder appears for a colleague', async ({ openApp, bin }) => {
  const analyst = await openApp('analyst', bin.path);
  const field = await openApp('field', bin.path);

  await pressButton(field, 'More');
  await chooseMenuItem(field, 'New folder');
  await submitFolderForm(field, 'Gearbox');

  await expect(findButton(analyst, /^Gearbox/)).toBeVisible();
});

test('acceptance 3: New folder at depth 5 is blocked with the depth limit', async ({
  openApp,
  connectApi,
  bin,
}) => {
  const field = await connectApi('field');
  let parentId = bin.id;
  for (const depth of [1, 2, 3, 4, 5]) {
    parentId = await addFolder(field, `Level ${depth}`, { parentId });
  }
  const page = await openApp('field', `/folders/${parentId}`);

  await pressButton(page, 'More');
  await chooseMenuItem(page, 'New folder');

  await expect(findText(page, 'Folders can be nested at most 6 levels deep.')).toBeVisible();
});

test('a colleague loses a folder that becomes private', async ({ openApp, bin }) => {
  await bin.addAsset('Culvert');
  const analyst = await openApp('analyst', bin.path);
  await expect(findTile(analyst, 'Culvert')).toBeVisible();
  const field = await openApp('field', bin.path);

  await pressButton(field, 'More');
  await chooseMenuItem(field, 'Make private');
  await confirmDialog(field, 'Make private');

  await expect(findText(analyst, 'no longer shared with you')).toBeVisible();
});

test('a selection moves to another folder', async ({ openApp, connectApi, bin }) => {
  await addFolder(await connectApi('field'), 'Archive', { parentId: bin.id });
  await Promise.all(['First', 'Second', 'Third'].map((title) => bin.addAsset(title)));
  const page = await openApp('field', bin.path);

  await longPress(findTile(page, 'First'));
  await page.getByRole('checkbox', { name: 'Second' }).click();
  await pressButton(page, 'Move');
  await pressButton(page, `Expand ${bin.name}`);
  await pressButton(page.getByRole('dialog'), /^Archive/);

  await expect.poll(bin.listAssets).toMatchObject([{ title: 'Third' }]);
});

test('Undo brings a deleted asset back', async ({ openApp, bin }) => {
  await bin.addAsset('Culvert');
  const page = await openApp('field', bin.path);
  await findTile(page, 'Culvert').click();
  await pressButton(page, 'Delete');
  await expect(findText(page, 'No assets yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(findTile(page, 'Culvert')).toBeVisible();
  await expect.poll(bin.listAssets).toHaveLength(1);
});

test('a rename made offline shows at once and is sent later', async ({ openApp, apiUrl, bin }) => {
  const page = await openApp('field', `/asset/${await bin.addAsset('Culvert')}`);
  await pressButton(page, 'More');
  const reconnectServer = await disconnectServer(page, apiUrl);

  await chooseMenuItem(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Blocked culvert');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Blocked culvert' })).toBeVisible();
  await reconnectServer();

  await expect.poll(bin.listAssets).toMatchObject([{ title: 'Blocked culvert' }]);
});

test('a local folder moves to the server with its asset', async ({ openApp }) => {
  const name = createUniqueName('Drafts');
  const field = await openApp('field');
  await field.getByRole('tab', { name: 'Local' }).click();
  await pressButton(field, 'New folder');
  await submitFolderForm(field, name);
  await pressButton(field, new RegExp(`^${name}`));
  await importFiles(field, [await readIllustration('forest-1')]);

  await pressButton(field, 'More');
  await chooseMenuItem(field, 'Move to server');
  await pressButton(field, /^Top level/);
  await chooseMenuItem(field, 'Everyone in your organisation');

  const analyst = await openApp('analyst', '/folders');
  await expect(findButton(analyst, new RegExp(`^${name}`))).toContainText('1 item');
});

test('an asset that is kept offline can be saved without the server', async ({
  openApp,
  apiUrl,
  bin,
}) => {
  const page = await openApp('analyst', `/asset/${await bin.addAsset('Culvert')}`);
  await pressButton(page, 'More');
  await chooseMenuItem(page, 'Keep offline');
  await expect(findText(page, 'Available offline')).toBeVisible();
  await disconnectServer(page, apiUrl);
  await page.reload();

  await pressButton(page, 'More');
  const download = page.waitForEvent('download');
  await chooseMenuItem(page, 'Save to gallery');

  expect((await download).suggestedFilename()).toBe('forest-2.jpg');
});

test('a damaged file shows that its preview is unavailable', async ({ openApp, bin }) => {
  const damaged = {
    name: 'damaged.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from([0xff, 0xd8, 0xff, 0, 1]),
  };

  const page = await openApp('analyst', `/asset/${await bin.addAsset('Damaged', damaged)}`);

  await expect(findText(page, 'Preview unavailable')).toBeVisible();
});

test('a list loads thumbnails and never an original', async ({ openApp, bin }) => {
  await bin.addAsset('Culvert');
  const page = await openApp('analyst', bin.path);

  await expect(findTile(page, 'Culvert').locator('img')).toBeVisible();

  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(urls.filter((url) => /\/(file|preview)$/.test(url))).toEqual([]);
});

test('the viewer swipes to the next asset', async ({ openApp, bin }) => {
  await bin.addAsset('Older');
  const page = await openApp('analyst', `/asset/${await bin.addAsset('Newer')}/viewer`);
  await expect(page.locator('img:visible')).toHaveCount(2);

  await page.mouse.move(195, 400);
  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('heading', { name: 'Older' })).toBeVisible();
});
