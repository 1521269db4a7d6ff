import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '@/lib/errors';

import type { FileStore } from '../files';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** An app that received a shared file may read it after this app has restarted. */
const TEMPORARY_FILE_TTL_MS = 24 * 3_600_000;

function locateFile(path: string): File {
  return new File(Paths.document, path);
}

/** Each temporary file has its own directory, so that it can keep a name that users recognise. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(/[\\/:*?"<>|%#[\]]/g, '_'));
}

export const nativeFiles: FileStore = {
  getUri: (path) => locateFile(path).uri,
  hasFile: (path) => locateFile(path).exists,

  async getSize(uri) {
    // Despite its type, `size` is null when the file cannot be read.
    const { size } = new File(uri);
    if (!Number.isInteger(size)) throw new AppError('file_missing');
    return size;
  },

  async storeFile(sourceUri, path) {
    const destination = locateFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // A gallery original is copied first. The final rename is atomic, so `path` is never partial.
    const isTemporary = sourceUri.startsWith(Paths.cache.uri);
    const temporaryUri = isTemporary
      ? sourceUri
      : await nativeFiles.copyToTemporaryFile(sourceUri, destination.name);
    await new File(temporaryUri).move(destination, { overwrite: true });
  },

  async readRange(path, offset, length) {
    // `File.slice` would load the whole file.
    const handle = locateFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async deleteFile(path) {
    const file = locateFile(path);
    if (file.exists) file.delete();
  },

  async writeTemporaryFile(fileName, bytes) {
    const file = createTemporaryFile(fileName);
    file.write(bytes);
    return file.uri;
  },

  async copyToTemporaryFile(sourceUri, fileName) {
    const file = createTemporaryFile(fileName);
    await new File(sourceUri).copy(file);
    return file.uri;
  },

  async downloadFile(url, fileName, headers) {
    const file = await File.downloadFileAsync(url, createTemporaryFile(fileName), { headers });
    return file.uri;
  },

  async deleteExpiredTemporaryFiles(retainedUris) {
    const rootDirectory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
    if (!rootDirectory.exists) return;
    for (const directory of rootDirectory.list()) {
      const ageMs = Date.now() - (directory.info().modificationTime ?? 0);
      const isRetained = retainedUris.some((uri) => uri.includes(directory.name));
      if (ageMs > TEMPORARY_FILE_TTL_MS && !isRetained) directory.delete();
    }
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
