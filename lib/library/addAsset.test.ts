import { MAX_FILE_BYTES } from '@/constants/limits';
import { advanceTime, TestPhone } from '@/testing/TestPhone';

import { classifyFile } from './fileTypes';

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

it.each([
  ['IMG_0001.HEIC', undefined, 'photo'],
  ['교량 "north" pier.MOV', 'application/octet-stream', 'video'],
  ['report.v2.docx', undefined, 'document'],
  ['scan', 'application/pdf', 'document'],
])('classifies %s, reported as %s, as a %s', (fileName, mime, expected) => {
  expect(classifyFile({ fileName, mime, sizeBytes: 1 }).kind).toBe(expected);
});

it.each([
  ['archive.zip', 1, 'unsupported_file_type'],
  ['drawing.svg', 1, 'unsupported_file_type'],
  ['video.mp4', MAX_FILE_BYTES + 1, 'file_too_large'],
  ['photo.jpg', 0, 'file_empty'],
])('refuses %s of %i bytes with %s', (fileName, sizeBytes, expected) => {
  expect(() => classifyFile({ fileName, sizeBytes })).toThrow(expected);
});
