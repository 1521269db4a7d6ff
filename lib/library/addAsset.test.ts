import { advanceTime, TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

it('keeps two files with one name apart', async () => {
  await phone.addPhoto({ fileName: 'IMG_1.JPG', bytes: Buffer.from('first') });
  await phone.addPhoto({ fileName: 'IMG_1.JPG', bytes: Buffer.from('second') });

  expect([...phone.server.files.values()].map(String)).toEqual(['first', 'second']);
});

it('finishes a file move that a restart interrupted', async () => {
  jest.spyOn(phone.device.files, 'storeFile').mockReturnValueOnce(new Promise(() => {}));
  void phone.addPhoto({ bytes: Buffer.from('original') });
  await advanceTime();

  await phone.restart();

  expect([...phone.server.files.values()].map(String)).toEqual(['original']);
});

it('opens and uploads an asset after the document directory moves', async () => {
  await phone.setOnline(false);
  const assetId = await phone.addPhoto({ bytes: Buffer.from('original') });

  phone.device.files.documentDirectory = 'file:///moved/';
  await phone.restart();
  await phone.setOnline(true);

  expect(String(phone.readOriginal(assetId))).toBe('original');
  expect(String(phone.server.files.get(assetId))).toBe('original');
});

it.each([
  [{ lat: 0, lng: 0 }, null],
  [{ lat: 51.5, lng: 0 }, 51.5],
])('stores location %j as latitude %s', async (location, expected) => {
  expect(phone.getAsset(await phone.addPhoto({ location })).lat).toBe(expected);
});
