import {
  confirmDialog,
  createUniqueName,
  findButton,
  findText,
  findTile,
  longPress,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function chooseValue(page, attributeName, choice) {
  await pressButton(page.getByRole('dialog'), new RegExp(`^${attributeName}`));
  await page.getByRole('radio', { name: choice, exact: true }).click();
  await pressButton(page, 'Close');
}

test('acceptance 6: filtering by Priority = High lists only matching assets', async ({
  openApp,
  bin,
}) => {
  await Promise.all(['Crack', 'Paint'].map((title) => bin.addAsset(title)));
  const page = await openApp('analyst', bin.path);
  await findTile(page, 'Crack').click();
  await pressButton(page, 'Add tag');
  await chooseValue(page, 'Priority', 'High');
  await pressButton(page, 'Back');

  await pressButton(page, 'Filter and sort');
  await chooseValue(page, 'Priority', 'High');

  await expect(findTile(page, 'Crack')).toContainText('High');
  await expect(findTile(page, 'Paint')).toBeHidden();
});

test('a selection is tagged at once', async ({ openApp, bin }) => {
  await Promise.all(['Crack', 'Paint'].map((title) => bin.addAsset(title)));
  const page = await openApp('field', bin.path);
  await longPress(findTile(page, 'Crack'));
  await page.getByRole('checkbox', { name: 'Paint' }).click();

  await pressButton(page, 'Tag');
  await chooseValue(page, 'Priority', 'Low');

  await expect
    .poll(bin.listAssets)
    .toMatchObject([{ tags: [{ value: 'Low' }] }, { tags: [{ value: 'Low' }] }]);
});

test('a value of the wrong type names the attribute and the type', async ({ openApp, bin }) => {
  const page = await openApp('field', `/asset/${await bin.addAsset('Crack')}`);
  await pressButton(page, 'Add tag');
  await pressButton(page, 'Damage (cm)');

  await page.getByRole('textbox', { name: 'Damage (cm)' }).fill('deep');
  await pressButton(page, 'Apply');

  await expect(findText(page, 'Damage (cm) takes a number')).toBeVisible();
});

test('deleting an attribute confirms with the number of its tags', async ({ openApp, bin }) => {
  const name = createUniqueName('Weather');
  const admin = await openApp('admin', '/plan?tab=attributes');
  await pressButton(admin, 'New attribute');
  await admin.getByRole('textbox', { name: 'Name' }).fill(name);
  await admin.getByRole('textbox', { name: 'New choice' }).fill('Rain');
  await pressButton(admin, 'Save');
  const field = await openApp('field', `/asset/${await bin.addAsset('Crack')}`);
  await pressButton(field, 'Add tag');
  await chooseValue(field, name, 'Rain');
  await expect.poll(bin.listAssets).toMatchObject([{ tags: [{ value: 'Rain' }] }]);

  await pressButton(admin, new RegExp(`^${name}`));
  await pressButton(admin, 'Delete attribute');
  await expect(admin.getByRole('alertdialog')).toContainText('1 tag will be deleted');
  await confirmDialog(admin, 'Delete');

  await expect(findButton(field, `${name}: Rain`)).toBeHidden();
});

test('a folder is sorted from its order chip', async ({ openApp, bin }) => {
  await bin.addAsset('Anchor');
  await bin.addAsset('Bolt');
  const page = await openApp('field', bin.path);

  await pressButton(page, 'Newest');
  await page.getByRole('radio', { name: 'Title' }).click();
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: ', Photo' })).toContainText(['Anchor', 'Bolt']);
});
