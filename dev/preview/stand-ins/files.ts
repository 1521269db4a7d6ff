import type { FileStore } from '@/lib/device/files';

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
  return response.blob();
}

/** An object URL has no file name, so the fragment carries it. */
function createTemporaryUri(blob: Blob, fileName: string): string {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

export function readTemporaryFileName(uri: string): string {
  return decodeURIComponent(new URL(uri).hash.slice(1));
}

/** Keeps the document directory in Cache Storage. As on iOS, URIs change between launches. */
export async function openBrowserFiles(): Promise<FileStore> {
  const cache = await caches.open('documents');
  const files = new Map<string, { blob: Blob; uri: string }>();

  async function loadFile(path: string): Promise<void> {
    const blob = await (await cache.match(`/${path}`))?.blob();
    if (blob) files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  for (const request of await cache.keys()) await loadFile(new URL(request.url).pathname.slice(1));

  return {
    getUri: (path) => files.get(path)?.uri ?? '',
    hasFile: (path) => files.has(path),
    getSize: async (uri) => (await fetchBlob(uri)).size,
    async storeFile(sourceUri, path) {
      await cache.put(`/${path}`, new Response(await fetchBlob(sourceUri)));
      await loadFile(path);
    },
    async readRange(path, offset, length) {
      const blob = files.get(path)?.blob ?? new Blob();
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },
    async deleteFile(path) {
      await cache.delete(`/${path}`);
      files.delete(path);
    },
    writeTemporaryFile: async (fileName, bytes) =>
      createTemporaryUri(new Blob([new Uint8Array(bytes)]), fileName),
    copyToTemporaryFile: async (sourceUri, fileName) =>
      createTemporaryUri(await fetchBlob(sourceUri), fileName),
    downloadFile: async (url, fileName, headers) =>
      createTemporaryUri(await fetchBlob(url, headers), fileName),
    // The browser revokes object URLs when the page unloads.
    deleteExpiredTemporaryFiles: () => Promise.resolve(),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
