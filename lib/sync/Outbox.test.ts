import { MIB } from '@/constants/limits';
import { createFolder, updateFolder } from '@/lib/library/folderCommands';
import { respondWithError } from '@/testing/FakeServer';
import { advanceTime, TestPhone } from '@/testing/TestPhone';

const ONE_HOUR_MS = 3_600_000;

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

function refuseChunks(response) {
  const attemptTimes = [];
  phone.server.intercept = async (request, forward) => {
    if (!request.body?.chunk) return forward();
    attemptTimes.push(Date.now());
    return response;
  };
  return attemptTimes;
}

function getUploadState(assetId) {
  return phone.server.assets.get(assetId)?.uploadState;
}

it('retries after 5 s, 30 s and 2 min, and then no more', async () => {
  const attemptTimes = refuseChunks(respondWithError(500, 'internal_error'));

  await phone.addPhoto();
  await advanceTime(ONE_HOUR_MS);

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays).toEqual([5000, 30_000, 120_000]);
});

it.each([
  [507, 'storage_full'],
  [422, 'checksum_mismatch'],
])('keeps the file and the reason when chunks get %i %s', async (status, errorCode) => {
  refuseChunks(respondWithError(status, errorCode));

  const assetId = await phone.addPhoto({ bytes: Buffer.from('original') });
  await advanceTime(ONE_HOUR_MS);

  expect(phone.outboxEntries).toMatchObject([{ errorCode }]);
  expect(phone.readOriginal(assetId)).toEqual(Buffer.from('original'));
});

it('sends a failed upload again on Retry', async () => {
  refuseChunks(respondWithError(500, 'internal_error'));
  const assetId = await phone.addPhoto();
  await advanceTime(ONE_HOUR_MS);
  phone.server.setReachable(true);

  await phone.workspace.outbox.retryEntries([phone.outboxEntries[0].id]);
  await advanceTime();

  expect(getUploadState(assetId)).toBe('done');
});

it('uses up no retries while the server is unreachable', async () => {
  phone.server.setReachable(false);
  const assetId = await phone.addPhoto();
  await advanceTime(ONE_HOUR_MS / 4);

  phone.server.setReachable(true);
  await advanceTime(5000);

  expect(getUploadState(assetId)).toBe('done');
});

it('restores the retries after each confirmed chunk', async () => {
  let chunkCount = 0;
  phone.server.intercept = async (request, forward) =>
    request.body?.chunk && ++chunkCount % 4 !== 0
      ? respondWithError(500, 'internal_error')
      : forward();

  const assetId = await phone.addPhoto({ bytes: Buffer.alloc(3 * MIB) });
  await advanceTime(ONE_HOUR_MS);

  expect(getUploadState(assetId)).toBe('done');
});

it('uploads a photo while a large video is stalled', async () => {
  phone.server.intercept = (request, forward) =>
    request.body?.chunk?.length > 100 ? new Promise(() => {}) : forward();
  await phone.addPhoto({ fileName: 'video.mp4', bytes: Buffer.alloc(30 * MIB) });

  const photoId = await phone.addPhoto();

  expect(getUploadState(photoId)).toBe('done');
});

it('creates a queued folder before the asset inside it', async () => {
  await phone.setOnline(false);
  const id = await createFolder(phone.workspace, {
    storage: 'server',
    parentId: null,
    name: 'Pier',
    visibility: 'shared',
  });
  const assetId = await phone.addPhoto({ folder: { id, storage: 'server' } });

  await phone.setOnline(true);

  expect(getUploadState(assetId)).toBe('done');
});

it('sends unrelated writes past a rejected one', async () => {
  const deletedFolder = phone.server.addFolder();
  phone.server.folders.delete(deletedFolder.id);
  await phone.addPhoto({ folder: deletedFolder });

  const assetId = await phone.addPhoto();

  expect(getUploadState(assetId)).toBe('done');
});

it('holds a capture back when making its folder private was rejected', async () => {
  phone.server.addRoute('PATCH /folders/:id', () =>
    respondWithError(403, 'folder_has_foreign_items'),
  );
  await updateFolder(phone.workspace, phone.bin, { visibility: 'private' });

  await phone.addPhoto();

  expect(phone.server.assets.size).toBe(0);
});

describe('an upload that is limited to Wi-Fi', () => {
  let assetId: string;

  beforeEach(async () => {
    phone.workspace.preferences.setState({ isWifiOnly: true });
    phone.device.network.setCellular(true);
    assetId = await phone.addPhoto();
  });

  it('waits on a cellular network', () => {
    expect(getUploadState(assetId)).toBe('pending');
  });

  it('completes once the phone is on Wi-Fi', async () => {
    phone.device.network.setCellular(false);
    await advanceTime();

    expect(getUploadState(assetId)).toBe('done');
  });
});
