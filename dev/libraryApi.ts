import { createHash, randomUUID } from 'node:crypto';

import { toFormData } from 'axios';

import {
  type AssetCreate,
  createAsset,
  createFolder,
  type FolderCreate,
  getAsset,
  getProcessingStatus,
} from '@/lib/api/generated';
import { MAX_CHUNK_BYTES } from '@/lib/sync/ChunkSizer';

import { waitUntil } from './backend/processes';
import type { ApiMember } from './identity/signIn';

const TRANSCODE_TIMEOUT_MS = 600_000;

export interface MediaFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Creates a folder, by default a shared bin, and returns its id. */
export async function addFolder(
  { client }: ApiMember,
  name: string,
  fields: Partial<FolderCreate> = {},
): Promise<string> {
  const { data } = await createFolder({
    client,
    body: { id: randomUUID(), name, visibility: 'shared', ...fields },
  });
  return data.id;
}

/** Uploads `file` as a new asset and returns its id. */
export async function uploadAsset(
  { client, headers }: ApiMember,
  file: MediaFile,
  fields: Pick<AssetCreate, 'folderId' | 'title'> & Partial<AssetCreate>,
): Promise<string> {
  const body = {
    id: randomUUID(),
    fileName: file.name,
    mime: file.mimeType,
    sizeBytes: file.buffer.length,
    ...fields,
  };
  await createAsset({ client, body });
  for (let offset = 0; offset < file.buffer.length; offset += MAX_CHUNK_BYTES) {
    const bytes = file.buffer.subarray(offset, offset + MAX_CHUNK_BYTES);
    // The generated client takes a Blob, which Node copies several times.
    const form = toFormData({ offset, sha256: createHash('sha256').update(bytes).digest('hex') });
    form.append('chunk', bytes, 'chunk');
    await client.instance.post(`/assets/${body.id}/upload`, form, { headers });
  }
  return body.id;
}

export function waitUntilProcessed({ client }: ApiMember, assetId: string): Promise<void> {
  return waitUntil(`asset ${assetId} is processed`, async () => {
    const { data } = await getAsset({ client, path: { asset_id: assetId } });
    return data.processingState !== 'pending';
  });
}

export function waitUntilTranscoded({ client }: ApiMember, assetId: string): Promise<void> {
  async function isTranscoded(): Promise<boolean> {
    const { data } = await getProcessingStatus({ client, path: { asset_id: assetId } });
    return data.state === 'done';
  }
  return waitUntil(`asset ${assetId} is transcoded`, isTranscoded, TRANSCODE_TIMEOUT_MS);
}
