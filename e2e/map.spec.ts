import { sharePosition } from '@/dev/chatApi';
import { SITES } from '@/dev/demo-data/libraryContent';
import { listAttributes, setTag, updateAsset, updateMe } from '@/lib/api/generated';

import { chooseMenuItem, findButton, findText, findTile, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

/** Far from the demo assets, and 200 m west of the antimeridian. */
const TAVEUNI = { geolocation: { latitude: -16.8, longitude: 179.998, accuracy: 4 } };

test('acceptance 2: a captured photo has a pin and shows on the Map', async ({ openApp, bin }) => {
  const page = await openApp('field', bin.path, TAVEUNI);
  await pressButton(page, 'Capture');
  await expect(findText(page, 'Located')).toBeVisible();

  await pressButton(page, 'Take photo');
  await pressButton(page, 'Back to camera');
  await pressButton(page, 'Close');

  await expect(findButton(page, /Photo, Has location/)).toBeVisible();
  await expect
    .poll(bin.listAssets)
    .toMatchObject([{ lat: -16.8, lng: 179.998, processingState: 'done' }]);
  const [asset] = await bin.listAssets();
  await page.goto('/map');
  await pressButton(page, 'Centre on me');
  await pressButton(page, asset.title);
  await expect(page).toHaveURL(`/asset/${asset.id}`);
});

test('assets at one point across the antimeridian open as a list', async ({
  openApp,
  connectApi,
  bin,
}) => {
  const { client } = await connectApi('field');
  for (const title of ['Reef north', 'Reef south']) {
    const path = { asset_id: await bin.addAsset(title) };
    await updateAsset({ client, path, body: { lat: -16.8, lng: -179.999 } });
  }
  const page = await openApp('analyst', '/map', TAVEUNI);

  await Promise.all([
    page.waitForResponse(/clusters\?west=179/),
    pressButton(page, 'Centre on me'),
  ]);
  await pressButton(page, '2 assets');

  await expect(findTile(page, 'Reef north')).toBeVisible();
  await expect(findTile(page, 'Reef south')).toBeVisible();
});

test('a tag filter narrows the markers', async ({ openApp, connectApi, bin }) => {
  const { client } = await connectApi('field');
  const assetIds = [await bin.addAsset('Cracked pile'), await bin.addAsset('Sound pile')];
  for (const asset_id of assetIds) {
    await updateAsset({ client, path: { asset_id }, body: { lat: -16.8, lng: 179.998 } });
  }
  const priority = (await listAttributes({ client })).data.items.find(
    ({ name }) => name === 'Priority',
  );
  await setTag({
    client,
    path: { asset_id: assetIds[0], attribute_id: priority.id },
    body: { value: 'High' },
  });
  const page = await openApp('analyst', '/map', TAVEUNI);
  await pressButton(page, 'Centre on me');

  await pressButton(page, 'Filter');
  await pressButton(page, /^Priority/);
  await page.getByRole('dialog').getByText('High', { exact: true }).click();
  await pressButton(page, 'Done');

  await expect(findButton(page, 'Cracked pile')).toBeVisible();
});

test('the sharing switch adds and removes a marker for others', async ({ openApp }) => {
  const viewer = await openApp('analyst', '/map');
  const sharer = await openApp('field', '/profile');
  const sharingSwitch = sharer.getByRole('switch', { name: 'Share my location' });
  const marker = findButton(viewer, /^Freya Murray on the map/);

  await sharingSwitch.click();
  await expect(marker).toBeVisible();
  await sharingSwitch.click();

  await expect(marker).toBeHidden();
});

test('a member’s marker leads to a direct chat', async ({ openApp, connectApi }) => {
  const admin = await connectApi('admin');
  await sharePosition(admin, SITES.harbour);
  const page = await openApp('analyst', '/map');

  await pressButton(page, /^Olivia Adeyemi on the map/);
  await pressButton(page, 'Message');

  await expect(findText(page, 'Direct message')).toBeVisible();
  await updateMe({ client: admin.client, body: { shareLocation: false } });
});

test('the owner places a pin by dragging the map and removes it', async ({ openApp, bin }) => {
  const page = await openApp('field', `/asset/${await bin.addAsset('Culvert')}`);

  await pressButton(page, 'Add pin');
  await pressButton(page, 'Centre on me');
  await expect(findText(page, '55.68210, -4.27930')).toBeVisible();
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(300, 300, { steps: 20 });
  await page.mouse.up();
  await expect(findText(page, /55\.68210, -4\.28[34]/)).toBeVisible();
  await pressButton(page, 'Save location');

  await expect
    .poll(bin.listAssets)
    .toMatchObject([{ lng: expect.closeTo(-4.284, 2), locationSource: 'manual' }]);
  await pressButton(page, 'Change pin');
  await chooseMenuItem(page, 'Remove pin');
  await expect.poll(bin.listAssets).toMatchObject([{ lat: null }]);
});
