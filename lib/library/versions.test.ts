import { respondWithProblem } from '@/testing/FakeServer';
import { advanceTime, TestPhone, toDestination } from '@/testing/TestPhone';

import { deleteAssets, moveAssets } from './assetCommands';
import { discardEntry } from './recovery';

let phone: TestPhone;
let originalId: string;
let editId: string;

beforeEach(async () => {
  phone = await TestPhone.start();
});

function addEdit() {
  const version = { versionOf: originalId, versionNumber: 2 };
  return phone.addPhoto({ bytes: Buffer.from('edited'), version });
}

async function moveAsset(assetId, folder) {
  await moveAssets(phone.workspace, [phone.getAsset(assetId)], toDestination(folder));
  await advanceTime();
}

it('uploads the edit when a failed version stack moves to another folder', async () => {
  phone.server.folders.delete(phone.bin.id);
  originalId = await phone.addPhoto();
  editId = await addEdit();

  await moveAsset(editId, phone.server.addFolder());

  expect(phone.server.assets.get(editId)).toMatchObject({
    versionOf: originalId,
    uploadState: 'done',
  });
});

it('sends no bytes of an original while the move of its version stack is refused', async () => {
  await phone.setOnline(false);
  originalId = await phone.addPhoto();
  const privateFolder = phone.server.addFolder({ visibility: 'private' });
  await moveAsset(await addEdit(), privateFolder);
  phone.server.addRoute('PATCH /assets/:id', () => respondWithProblem(404, 'folder_not_found'));

  await phone.setOnline(true);

  expect(phone.server.listRequests('POST', '/upload')).toEqual([]);
});

it('keeps the version stack when the upload of its original is stopped', async () => {
  await phone.setOnline(false);
  originalId = await phone.addPhoto();
  editId = await addEdit();

  await discardEntry(phone.workspace, phone.outboxEntries[1]);

  expect(phone.getAsset(editId)).toMatchObject({ storage: 'local', versionOf: originalId });
});

describe('an edit of an uploaded original, after its own upload is stopped', () => {
  beforeEach(async () => {
    originalId = await phone.addPhoto();
    await phone.setOnline(false);
    editId = await addEdit();
    await discardEntry(phone.workspace, phone.outboxEntries.at(-1));
    await phone.setOnline(true);
  });

  it('is not deleted with the original', async () => {
    await deleteAssets(phone.workspace, [phone.getAsset(originalId)]);

    expect(phone.deviceAssets).toMatchObject([{ id: editId }]);
  });

  it('is not uploaded when the original moves', async () => {
    await moveAsset(originalId, phone.server.addFolder());

    expect(phone.server.assets.has(editId)).toBe(false);
  });

  // The server stores a version in the folder of its original, which is shared here.
  it('moves to a private folder without versionOf', async () => {
    await moveAsset(editId, phone.server.addFolder({ visibility: 'private' }));

    expect(phone.server.assets.get(editId).versionOf).toBeNull();
  });
});
