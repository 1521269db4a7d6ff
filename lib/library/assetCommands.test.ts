import { advanceTime, TestPhone, toDestination } from '@/testing/TestPhone';

import { copyAsset, deleteAssets, moveAssets } from './assetCommands';
import { moveFolderToServer } from './folderCommands';
import { mergeFolders } from './mergeFolders';
import { discardEntry } from './recovery';

let phone: TestPhone;
let localBin;

beforeEach(async () => {
  phone = await TestPhone.start();
  localBin = await phone.addLocalFolder('Drafts');
});

async function moveAsset(assetId, folder) {
  await moveAssets(phone.workspace, [phone.getAsset(assetId)], toDestination(folder));
  await advanceTime();
}

it('never uploads a local asset', async () => {
  await phone.addPhoto({ folder: localBin });

  expect(phone.server.assets.size).toBe(0);
});

it('uploads a local asset that moves to the server', async () => {
  const assetId = await phone.addPhoto({ folder: localBin });

  await moveAsset(assetId, phone.bin);

  expect(phone.server.assets.get(assetId)).toMatchObject({
    folderId: phone.bin.id,
    uploadState: 'done',
  });
});

it('uploads a local folder with its subfolders and assets', async () => {
  const child = await phone.addLocalFolder('Pier', localBin.id);
  const assetId = await phone.addPhoto({ folder: child });
  const tree = mergeFolders({
    fetched: [],
    fetchedAt: 0,
    pending: [],
    userData: phone.workspace.userData.getData(),
    userId: '',
  });

  await moveFolderToServer(phone.workspace, tree, localBin, {
    parentId: null,
    visibility: 'private',
  });
  await advanceTime();

  expect(phone.server.folders.get(child.id)).toMatchObject({
    parentId: localBin.id,
    visibility: 'private',
  });
  expect(phone.server.assets.get(assetId)).toMatchObject({
    folderId: child.id,
    uploadState: 'done',
  });
});

it('moves an asset to a private folder before any of its bytes are sent', async () => {
  await phone.setOnline(false);
  await moveAsset(await phone.addPhoto(), phone.server.addFolder({ visibility: 'private' }));

  await phone.setOnline(true);

  const writes = phone.server.requests.filter(({ method }) => method !== 'GET');
  expect(writes.map(({ method }) => method)).toEqual(['POST', 'PATCH', 'POST']);
});

describe('an upload whose folder was deleted meanwhile', () => {
  let assetId;

  beforeEach(async () => {
    phone.server.folders.delete(phone.bin.id);
    assetId = await phone.addPhoto({ bytes: Buffer.from('original') });
  });

  it('stays queued with its reason', () => {
    expect(phone.outboxEntries[0].errorCode).toBe('folder_not_found');
  });

  it('completes after a move to another folder', async () => {
    await moveAsset(assetId, phone.server.addFolder());

    expect(String(phone.server.files.get(assetId))).toBe('original');
    expect(phone.outboxEntries).toEqual([]);
  });

  it('becomes a local asset when it is stopped', async () => {
    await discardEntry(phone.workspace, phone.outboxEntries[1]);

    expect(phone.getAsset(assetId).storage).toBe('local');
    expect(String(phone.readOriginal(assetId))).toBe('original');
  });
});

it('keeps the file of a local copy when its source is deleted', async () => {
  const source = phone.getAsset(
    await phone.addPhoto({ folder: localBin, bytes: Buffer.from('original') }),
  );
  const copyId = await copyAsset(phone.workspace, source, toDestination(localBin));

  await deleteAssets(phone.workspace, [source]);

  expect(String(phone.readOriginal(copyId))).toBe('original');
});

it('deletes the files of the last asset that refers to them', async () => {
  const asset = phone.getAsset(await phone.addPhoto({ folder: localBin }));

  await deleteAssets(phone.workspace, [asset]);

  expect(phone.device.files.documents.size).toBe(0);
});

it('does not upload an asset that was deleted while it was queued', async () => {
  await phone.setOnline(false);
  await deleteAssets(phone.workspace, [phone.getAsset(await phone.addPhoto())]);

  await phone.setOnline(true);

  expect(phone.server.listRequests('POST', '/upload')).toEqual([]);
  expect(phone.server.assets.size).toBe(0);
});
