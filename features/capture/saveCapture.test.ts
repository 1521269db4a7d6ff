import { advanceTime, TestPhone } from '@/testing/TestPhone';

import { attachLatePosition, LATE_POSITION_WINDOW_MS } from './saveCapture';

let phone: TestPhone;
let assetId: string;

beforeEach(async () => {
  phone = await TestPhone.start();
  assetId = await phone.addPhoto();
  attachLatePosition(phone.workspace, assetId);
});

async function emitPosition(fields = {}) {
  phone.device.location.emitPosition({ lat: 55.5, lng: -4.25, ...fields });
  await advanceTime();
}

it('attaches a position that arrives just after the shutter', async () => {
  await emitPosition();

  expect(phone.server.assets.get(assetId)).toMatchObject({ lat: 55.5, lng: -4.25 });
});

it('ignores a stale position', async () => {
  await emitPosition({ timestamp: Date.now() - 300_000 });

  expect(phone.server.assets.get(assetId).lat).toBeNull();
});

it('ignores a position that arrives long after the shutter', async () => {
  await advanceTime(LATE_POSITION_WINDOW_MS);

  await emitPosition();

  expect(phone.server.assets.get(assetId).lat).toBeNull();
});
