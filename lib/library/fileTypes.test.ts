import { MAX_FILE_BYTES } from '@/constants/limits';

import { classifyFile } from './fileTypes';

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
