import { findButton, findText, findTile, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { dragAcross } from '../support/gestures';
import { captureScreen } from '../support/screenshots';

const CIRCLE = Array.from({ length: 14 }, (_, index) => [
  0.54 + (0.13 + index / 400) * Math.cos(index / 2),
  0.38 + 0.1 * Math.sin(index / 2),
]);

test('editor', async ({ openApp }) => {
  const page = await openApp('field');
  await findTile(page, 'Turbine 4 blade').click();
  await findButton(page, 'Edit').first().click();
  const canvas = page.getByRole('img', { name: 'Photo being edited' });
  await dragAcross(canvas, CIRCLE, 1);

  await page.getByRole('radio', { name: 'Text' }).click();
  await canvas.click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Crack, 40 cm');
  await captureScreen(page, 'editor-text-sheet');
  await pressButton(page, 'Done');
  await dragAcross(canvas, [
    [0.5, 0.5],
    [0.3, 0.65],
  ]);
  await captureScreen(page, 'editor-text');

  await page.getByRole('radio', { name: 'Brush' }).click();
  await captureScreen(page, 'editor');

  await page.getByRole('radio', { name: 'Crop' }).click();
  await page.getByRole('radio', { name: '1:1' }).click();
  await dragAcross(canvas, [
    [0.5, 0.5],
    [0.42, 0.5],
  ]);
  await captureScreen(page, 'editor-crop');

  await pressButton(page, 'Rotate');
  await page.getByRole('radio', { name: 'Adjust' }).click();
  await page.getByRole('radio', { name: 'Saturation' }).click();
  await dragAcross(page.getByRole('slider'), [
    [0.5, 0.5],
    [0.85, 0.5],
  ]);
  await captureScreen(page, 'editor-adjust');
});

test('versions', async ({ openApp }) => {
  const page = await openApp('field');
  await findTile(page, 'Leading edge').click();
  await findButton(page, /^Original/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'asset-versions');
});

test('clip maker', async ({ openApp }) => {
  const page = await openApp('analyst');
  await findTile(page, 'Convoy at the bridge').click();
  await findButton(page, /^Haul route.*Frames/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'clip-detail');

  await pressButton(page, /^Haul route.*Frames/);
  await pressButton(page, 'Make clip');
  const filmstrip = page.getByRole('slider');
  await dragAcross(filmstrip, [
    [0.01, 0.5],
    [0.17, 0.5],
  ]);
  await dragAcross(filmstrip, [
    [0.99, 0.5],
    [0.6, 0.5],
  ]);
  await dragAcross(filmstrip, [[0.4, 0.5]]);
  await expect(filmstrip.locator('img')).toHaveCount(8);
  await captureScreen(page, 'clip-maker');

  await dragAcross(filmstrip, [[0.85, 0.5]]);
  await pressButton(page, /^Mark in/);
  await expect(findText(page, /^The out point/)).toBeVisible();
  await captureScreen(page, 'clip-invalid');
});
