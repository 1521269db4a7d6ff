import { respondWithError } from '@/testing/FakeServer';
import { advanceTime, TestPhone, toDestination } from '@/testing/TestPhone';

import { copyAsset, moveAssets } from './assetCommands';
import { updateFolder } from './folderCommands';
import { discardEntry } from './recovery';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
  phone.server.addRoute('PATCH /folders/:id', () =>
    respondWithError(403, 'folder_has_foreign_items'),
  );
});

async function discardFailedEntry() {
  await advanceTime();
  await discardEntry(
    phone.workspace,
    phone.outboxEntries.find(({ errorCode }) => errorCode),
  );
  await advanceTime();
}

describe('when the server refuses to make a folder private', () => {
  const makeBinPrivate = () => updateFolder(phone.workspace, phone.bin, { visibility: 'private' });

  it('makes a later capture local once the change is discarded', async () => {
    await makeBinPrivate();
    const assetId = await phone.addPhoto();

    await discardFailedEntry();

    expect(phone.getAsset(assetId).storage).toBe('local');
  });

  it('uploads an earlier capture', async () => {
    await phone.setOnline(false);
    const assetId = await phone.addPhoto();
    await makeBinPrivate();

    await discardEntry(phone.workspace, phone.outboxEntries.at(-1));
    await phone.setOnline(true);

    expect(phone.server.assets.get(assetId).uploadState).toBe('done');
  });

  describe.each([
    ['move', (asset, destination) => moveAssets(phone.workspace, [asset], destination)],
    ['copy', (asset, destination) => copyAsset(phone.workspace, asset, destination)],
  ])('a later %s of a private asset into its subfolder', (_name, transferAsset) => {
    let subfolder;

    function listSubfolderAssets() {
      return [...phone.server.assets.values()].filter(({ folderId }) => folderId === subfolder.id);
    }

    beforeEach(async () => {
      subfolder = phone.server.addFolder({ parentId: phone.bin.id });
      const folder = phone.server.addFolder({ visibility: 'private' });
      const asset = phone.getAsset(await phone.addPhoto({ folder }));
      await makeBinPrivate();
      await transferAsset(asset, { ...toDestination(subfolder), ancestorIds: [phone.bin.id] });
      await advanceTime();
    });

    it('is not sent', () => {
      expect(listSubfolderAssets()).toEqual([]);
    });

    it('is discarded with the change', async () => {
      await discardFailedEntry();

      expect(listSubfolderAssets()).toEqual([]);
      expect(phone.outboxEntries).toEqual([]);
    });
  });
});

it('uploads a capture once a refused rename of its folder is discarded', async () => {
  await updateFolder(phone.workspace, phone.bin, { name: 'Pier' });
  const assetId = await phone.addPhoto();

  await discardFailedEntry();

  expect(phone.server.assets.get(assetId).uploadState).toBe('done');
});

it('makes a queued capture local once its refused move is discarded', async () => {
  const privateBin = phone.server.addFolder({ visibility: 'private' });
  await phone.setOnline(false);
  const assetId = await phone.addPhoto();
  await moveAssets(phone.workspace, [phone.getAsset(assetId)], toDestination(privateBin));
  phone.server.addRoute('PATCH /assets/:id', () => respondWithError(404, 'folder_not_found'));
  await phone.setOnline(true);

  await discardFailedEntry();

  expect(phone.getAsset(assetId).storage).toBe('local');
});
