import { readIllustration } from '@/dev/demo-data/media';

import {
  chooseMenuItem,
  disconnectServer,
  findButton,
  findText,
  findTile,
  longPress,
  pickFiles,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('library, folder and asset', async ({ openApp }) => {
  const page = await openApp('field');
  await expect(findTile(page, 'Turbine 4 blade')).toBeVisible();
  await captureScreen(page, 'library');

  await pressButton(page, 'Show tree');
  await pressButton(page, 'Expand Ridge wind farm');
  await captureScreen(page, 'folder-tree');

  await pressButton(page, /^Turbine 4/);
  await captureScreen(page, 'folder');

  await pressButton(page, 'More');
  await captureScreen(page, 'folder-menu');
  await chooseMenuItem(page, 'New folder');
  await captureScreen(page, 'new-folder');
  await pressButton(page, 'Close');

  await longPress(findTile(page, 'Leading edge'));
  await captureScreen(page, 'selection');
  await pressButton(page, 'Cancel');

  await findTile(page, 'Turbine 4 blade').click();
  await captureScreen(page, 'asset-detail');

  await pressButton(page, 'View full screen');
  await captureScreen(page, 'viewer');
});

test('documents', async ({ openApp }) => {
  const page = await openApp('analyst', '/folders');
  await pressButton(page, 'Expand Ridge wind farm');
  await pressButton(page, /^Reports/);
  await findTile(page, 'Shift handover').click();
  await expect(findText(page, 'Gate code')).toBeVisible();
  await captureScreen(page, 'asset-text');

  await pressButton(page, 'Back');
  await findTile(page, 'Inspection report').click();
  await pressButton(page, 'Move');
  await captureScreen(page, 'folder-picker');
});

test('capture', async ({ openApp }) => {
  const page = await openApp('field', '/capture');
  await expect(findButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'capture');

  const deniedPage = await openApp('field', '/capture', { permissions: [] });
  await expect(findText(deniedPage, 'Camera access is off')).toBeVisible();
  await captureScreen(deniedPage, 'capture-denied');
});

test('offline import, uploads and storage', async ({ openApp, apiUrl }) => {
  const page = await openApp('field');
  await page.getByRole('tab', { name: 'Local' }).click();
  await captureScreen(page, 'library-empty');
  await page.getByRole('tab', { name: 'Server' }).click();

  await pickFiles(page, await Promise.all(['forest-3', 'bridge-5'].map(readIllustration)));
  await captureScreen(page, 'import');
  await disconnectServer(page, apiUrl);
  await pressButton(page.getByRole('dialog'), 'Import');
  await expect(findText(page, '2 files imported')).toBeVisible();
  await expect(findText(page, 'Offline – showing cached data')).toBeVisible();
  await captureScreen(page, 'library-offline');

  await pressButton(page, /uploads waiting/);
  await captureScreen(page, 'uploads');

  await page.goto('/storage');
  await expect(findButton(page, 'Free up space')).toBeVisible();
  await captureScreen(page, 'storage');
});

test('trash', async ({ openApp }) => {
  const page = await openApp('field', '/trash');
  await expect(page.getByRole('heading', { name: 'Trash', exact: true })).toBeVisible();
  await captureScreen(page, 'trash');
});
