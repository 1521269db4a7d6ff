import { TestPhone } from '@/testing/TestPhone';

import { freeUpSpace, setKeptOffline } from './deviceCopies';

let phone: TestPhone;
let assetId: string;

beforeEach(async () => {
  phone = await TestPhone.start();
  assetId = await phone.addPhoto({ bytes: Buffer.from('original') });
});

it("keeps the phone's copy after the upload", () => {
  expect(String(phone.readOriginal(assetId))).toBe('original');
});

describe('freeUpSpace', () => {
  it('deletes a copy that the server still has', async () => {
    await freeUpSpace(phone.workspace);

    expect(phone.device.files.documents.size).toBe(0);
  });

  it('keeps a copy that is kept offline', async () => {
    await setKeptOffline(phone.workspace, phone.getAsset(assetId), true);

    await freeUpSpace(phone.workspace);

    expect(String(phone.readOriginal(assetId))).toBe('original');
  });

  it('deletes nothing while the server is unreachable', async () => {
    phone.server.setReachable(false);

    await expect(freeUpSpace(phone.workspace)).rejects.toThrow('server_unreachable');

    expect(String(phone.readOriginal(assetId))).toBe('original');
  });

  it('turns a capture that the server has lost into a local asset', async () => {
    phone.server.assets.clear();

    await freeUpSpace(phone.workspace);

    expect(phone.deviceAssets).toMatchObject([{ storage: 'local' }]);
  });
});
