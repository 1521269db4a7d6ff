import { Directory, File } from 'expo-file-system';

import { nativeFiles } from './files';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));

it.each([
  { ageHours: 25, retainedUris: [], deleteCount: 1 },
  { ageHours: 23, retainedUris: [], deleteCount: 0 },
  { ageHours: 25, retainedUris: ['file:///cache/temporary/5f1c/a.jpg'], deleteCount: 0 },
])(
  'deletes $deleteCount directories aged $ageHours hours when retaining $retainedUris',
  async ({ ageHours, retainedUris, deleteCount }) => {
    const modificationTime = Date.now() - ageHours * 3_600_000;
    const directory = { name: '5f1c', info: () => ({ modificationTime }), delete: jest.fn() };
    Directory.mockReturnValue({ exists: true, list: () => [directory] });

    await nativeFiles.deleteExpiredTemporaryFiles(retainedUris);

    expect(directory.delete).toHaveBeenCalledTimes(deleteCount);
  },
);

it('rejects getSize when the native size is null', async () => {
  File.mockReturnValue({ size: null });

  await expect(nativeFiles.getSize('file:///a.jpg')).rejects.toMatchObject({
    code: 'file_missing',
  });
});
