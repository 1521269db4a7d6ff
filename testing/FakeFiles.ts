import { randomUUID } from 'node:crypto';

import type { FileStore } from '@/lib/device/files';

export class FakeFiles implements FileStore {
  documentDirectory = 'file:///documents/';
  /** By path. */
  readonly documents = new Map<string, Uint8Array>();
  /** By URI. */
  readonly temporaryFiles = new Map<string, Uint8Array>();

  readUri(uri: string) {
    return (
      this.temporaryFiles.get(uri) ?? this.documents.get(uri.replace(this.documentDirectory, ''))
    );
  }

  getUri = (path) => this.documentDirectory + path;
  hasFile = (path) => this.documents.has(path);
  getSize = async (uri) => this.readUri(uri).length;
  readRange = async (path, offset, length) =>
    this.documents.get(path).subarray(offset, offset + length);
  deleteFile = async (path) => void this.documents.delete(path);
  copyToTemporaryFile = (sourceUri, fileName) =>
    this.writeTemporaryFile(fileName, this.readUri(sourceUri));
  downloadFile = (url, fileName) => this.writeTemporaryFile(fileName, Buffer.from(url));
  deleteExpiredTemporaryFiles = jest.fn();
  getFreeBytes = async () => 2 ** 34;

  storeFile = async (sourceUri, path) => {
    this.documents.set(path, this.readUri(sourceUri));
    this.temporaryFiles.delete(sourceUri);
  };

  writeTemporaryFile = async (fileName, bytes) => {
    const uri = `file:///cache/${randomUUID()}/${fileName}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  };
}
