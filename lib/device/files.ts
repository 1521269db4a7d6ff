/**
 * A `path` is relative to the app's document directory, which iOS relocates on update. Only paths
 * are stored; a `uri` is absolute and valid for the current launch.
 */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): boolean;
  getSize(uri: string): Promise<number>;
  /** Atomically moves a temporary file, or copies any other, to `path`. */
  storeFile(sourceUri: string, path: string): Promise<void>;
  readRange(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  deleteFile(path: string): Promise<void>;
  /** Returns the URI of a temporary file that holds `bytes`. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Returns the URI of a temporary copy named `fileName`. */
  copyToTemporaryFile(sourceUri: string, fileName: string): Promise<string>;
  /** Returns the URI of a temporary file that holds the response. Rejects unless it is a 2xx. */
  downloadFile(url: string, fileName: string, headers: Record<string, string>): Promise<string>;
  /** Deletes the temporary files that are over a day old, except those in `retainedUris`. */
  deleteExpiredTemporaryFiles(retainedUris: string[]): Promise<void>;
  getFreeBytes(): Promise<number>;
}
