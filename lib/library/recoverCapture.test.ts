import { TestPhone } from '@/testing/TestPhone';

const createdAt = new Date('2027-01-09T10:30:00Z');

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

async function writeRecording() {
  const uri = await phone.device.files.writeTemporaryFile('a.mov', Buffer.from('fragments'));
  return { uri, extension: 'mov', createdAt };
}

it('stores an interrupted recording as a local video', async () => {
  await phone.runtime.recoverCaptures([await writeRecording()]);

  const assetId = phone.workspace.lastRecoveredAssetId.getState();
  expect(phone.getAsset(assetId)).toMatchObject({
    kind: 'video',
    storage: 'local',
    capturedAt: createdAt.toISOString(),
  });
  expect(String(phone.readOriginal(assetId))).toBe('fragments');
});

describe('a recording that does not decode', () => {
  beforeEach(() => {
    jest.spyOn(phone.device.video, 'extractFrame').mockRejectedValueOnce(new Error('No track.'));
  });

  it('stays in the camera directory', async () => {
    const recording = await writeRecording();

    await phone.runtime.recoverCaptures([recording]);

    expect([...phone.device.files.temporaryFiles.keys()]).toEqual([recording.uri]);
  });

  it('does not stop the recovery of the next one', async () => {
    await phone.runtime.recoverCaptures([await writeRecording(), await writeRecording()]);

    expect(phone.deviceAssets).toHaveLength(1);
  });
});

it('skips a file that an asset has yet to move', async () => {
  jest.spyOn(phone.device.files, 'storeFile').mockRejectedValue(new Error('ENOSPC'));
  await Promise.allSettled([phone.addPhoto()]);
  const [{ sourceUri }] = phone.deviceAssets;

  await phone.runtime.recoverCaptures([{ uri: sourceUri, extension: 'jpg', createdAt }]);

  expect(phone.deviceAssets).toHaveLength(1);
});
