import { findButton, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('capture works without the location permission', async ({ openApp, bin }) => {
  const page = await openApp('field', bin.path, { permissions: ['camera'] });
  await pressButton(page, 'Capture');

  await pressButton(page, 'Take photo');

  await expect.poll(bin.listAssets).toMatchObject([{ lat: null, uploadState: 'done' }]);
});

test('a recorded video reaches the server', async ({ openApp, bin }) => {
  const page = await openApp('field', bin.path);
  await pressButton(page, 'Capture');
  await page.getByRole('tab', { name: 'Video' }).click();

  await pressButton(page, 'Start recording');
  await expect(findText(page, /REC 0:0[3-9]/)).toBeVisible();
  await pressButton(page, 'Stop recording');

  await expect.poll(bin.listAssets).toMatchObject([{ kind: 'video', processingState: 'done' }]);
});

test('the first capture goes to the private default bin', async ({ openApp }) => {
  const page = await openApp('host2');
  await pressButton(page, 'Capture');

  await pressButton(page, 'Take photo');

  await expect(findText(page, 'Not shared with your team')).toBeVisible();
  await expect(findText(page, 'My captures')).toBeVisible();
});

test('a denied camera offers the settings', async ({ openApp }) => {
  const page = await openApp('field', '/capture', { permissions: [] });

  await expect(findButton(page, 'Open settings')).toBeVisible();
});
