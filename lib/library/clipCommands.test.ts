import { randomUUID } from 'node:crypto';

import { advanceTime, TestPhone, toDestination } from '@/testing/TestPhone';

import { deleteAssets, moveAssets } from './assetCommands';
import { addClip, listUnsentSources, uploadSources } from './clipCommands';
import { exportOriginal, selectRemovableCopies } from './deviceCopies';

const VIDEO = { fileName: 'video.mp4', bytes: Buffer.from('video') };
const RANGE = { startSeconds: 1, endSeconds: 3 };

let phone: TestPhone;
let localBin;

beforeEach(async () => {
  phone = await TestPhone.start();
  localBin = await phone.addLocalFolder('Drafts');
});

async function addVideoAndClip(folder, sourceFields = {}) {
  const sourceId = await phone.addPhoto({ ...VIDEO, folder });
  const source = { ...phone.getAsset(sourceId), ...sourceFields };
  const clip = { title: 'Clip', ...RANGE };
  return { sourceId, clipId: await addClip(phone.workspace, source, clip, toDestination(folder)) };
}

async function moveToServer(...assetIds) {
  const assets = assetIds.map((id) => phone.getAsset(id));
  const privateBin = phone.server.addFolder({ visibility: 'private' });
  const sources = listUnsentSources(phone.workspace.userData.getData(), assets, assets);
  await uploadSources(phone.workspace, sources, toDestination(privateBin));
  await moveAssets(phone.workspace, assets, toDestination(phone.bin));
  await advanceTime();
  return privateBin;
}

it('stores a local clip as a range of its source, with the source’s tags', async () => {
  const tags = { [randomUUID()]: 'High' };
  const { sourceId, clipId } = await addVideoAndClip(localBin, { tags });

  await phone.restart();

  expect(phone.getAsset(clipId).deviceCopy).toMatchObject({
    kind: 'clip',
    durationMs: 2000,
    tags,
    clip: { sourceAssetId: sourceId, ...RANGE },
    thumbnailPath: `thumbnails/${clipId}.jpg`,
  });
});

describe('a clip made offline, once the phone is online', () => {
  let sourceId;
  let clipId;

  beforeEach(async () => {
    await phone.setOnline(false);
    ({ sourceId, clipId } = await addVideoAndClip(phone.bin));
    await phone.setOnline(true);
  });

  it('is cut by the server from the uploaded source', () => {
    expect(phone.server.assets.get(clipId)).toMatchObject({ sourceAssetId: sourceId, ...RANGE });
  });

  it('is removed from the phone without the file of its source', () => {
    expect(phone.getAsset(clipId)).toBeUndefined();
    expect(phone.readOriginal(sourceId)).toEqual(VIDEO.bytes);
  });
});

it('uploads the source of a moved clip to the private bin', async () => {
  const { sourceId, clipId } = await addVideoAndClip(localBin);

  const privateBin = await moveToServer(clipId);

  expect(phone.server.assets.get(sourceId).folderId).toBe(privateBin.id);
  expect(phone.server.assets.get(clipId).folderId).toBe(phone.bin.id);
});

it('moves a clip that is listed before its source to the same folder', async () => {
  const { sourceId, clipId } = await addVideoAndClip(localBin);

  await moveToServer(clipId, sourceId);

  expect([...phone.server.assets.values()]).toMatchObject([
    { id: sourceId, folderId: phone.bin.id },
    { id: clipId, folderId: phone.bin.id },
  ]);
});

it('moves a clip whose source was deleted', async () => {
  const { sourceId, clipId } = await addVideoAndClip(localBin);
  await deleteAssets(phone.workspace, [phone.getAsset(sourceId)]);

  await moveToServer(clipId);

  const { sourceAssetId } = phone.server.assets.get(clipId);
  expect(phone.server.files.get(sourceAssetId)).toEqual(VIDEO.bytes);
});

it('makes a queued clip local when the upload of its source is deleted', async () => {
  await phone.setOnline(false);
  const { sourceId, clipId } = await addVideoAndClip(phone.bin);

  await deleteAssets(phone.workspace, [phone.getAsset(sourceId)]);

  expect(phone.getAsset(clipId).storage).toBe('local');
  expect(phone.readOriginal(clipId)).toEqual(VIDEO.bytes);
});

it('keeps the copy of an uploaded source while a local clip refers to it', async () => {
  const { sourceId } = await addVideoAndClip(localBin);

  await moveToServer(sourceId);

  expect(selectRemovableCopies(phone.workspace.userData.getData())).toEqual([]);
});

it('never exports the whole source as a local clip’s file', async () => {
  const { clipId } = await addVideoAndClip(localBin);

  await expect(exportOriginal(phone.workspace, phone.getAsset(clipId))).rejects.toThrow(
    'clip_is_local',
  );
});
