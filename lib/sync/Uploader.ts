import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { type Client, getUpload, type UploadProgress } from '@/lib/api';
import type { Authorize } from '@/lib/api/client';
import { ApiError, hasStatus, NetworkError } from '@/lib/api/errors';
import { zUploadProgress } from '@/lib/api/generated/zod.gen';
import type { Device } from '@/lib/device';
import { AppError, getErrorCode } from '@/lib/errors';
import type { DeviceAsset } from '@/lib/library/types';

import { ChunkSizer } from './ChunkSizer';

const CHUNK_TIMEOUT_MS = 60_000;

interface UploaderOptions {
  baseUrl: string;
  client: Client;
  authorize: Authorize;
  device: Pick<Device, 'files' | 'network'>;
}

interface UploadControls {
  signal: AbortSignal;
  onChunkConfirmed(): Promise<void>;
  /** Runs while the upload still has a `progress` entry, so it never shows as pending again. */
  onFileConfirmed(): Promise<void>;
}

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Sends a file in checksummed chunks, one in memory at a time, from the server's offset. */
export class Uploader {
  /** The confirmed bytes of each running upload, by asset id. */
  readonly progress = createStore<Record<string, number | undefined>>(() => ({}));
  private readonly chunkSizer = new ChunkSizer();

  constructor(private readonly options: UploaderOptions) {}

  async uploadFile(asset: DeviceAsset, controls: UploadControls): Promise<void> {
    this.chunkSizer.resetLimit();
    try {
      let progress = await this.fetchProgress(asset);
      while (progress.uploadState !== 'done') {
        if (controls.signal.aborted) throw new AppError('upload_aborted');
        this.progress.setState({ [asset.id]: progress.offset });
        progress = await this.advanceUpload(asset, progress.offset, controls);
      }
      await controls.onFileConfirmed();
    } finally {
      this.progress.setState({ [asset.id]: undefined });
    }
  }

  private async fetchProgress(asset: DeviceAsset): Promise<UploadProgress> {
    const { data } = await getUpload({ client: this.options.client, path: { asset_id: asset.id } });
    return data;
  }

  private async advanceUpload(
    asset: DeviceAsset,
    offset: number,
    controls: UploadControls,
  ): Promise<UploadProgress> {
    const length = Math.min(this.chunkSizer.sizeBytes, asset.sizeBytes - offset);
    const bytes = await this.options.device.files.readRange(asset.filePath, offset, length);
    if (bytes.length !== length) throw new AppError('file_missing');
    const startTime = Date.now();
    try {
      const progress = await this.sendChunk(asset.id, offset, bytes, controls.signal);
      this.chunkSizer.recordSuccess(length, Date.now() - startTime);
      await controls.onChunkConfirmed();
      return progress;
    } catch (error) {
      if (controls.signal.aborted || !this.recoverFromError(error, length)) throw error;
      return this.fetchProgress(asset);
    }
  }

  /** Returns true when the upload can continue at once, from the server's offset. */
  private recoverFromError(error: unknown, chunkBytes: number): boolean {
    if (getErrorCode(error) === 'upload_offset_mismatch') return true;
    const isBodyLimit = hasStatus(error, 413, 502);
    return (
      (isBodyLimit || error instanceof NetworkError) &&
      this.chunkSizer.reduceSize(chunkBytes, { isBodyLimit })
    );
  }

  private async sendChunk(
    assetId: string,
    offset: number,
    bytes: Uint8Array<ArrayBuffer>,
    signal: AbortSignal,
  ): Promise<UploadProgress> {
    const { authorize, baseUrl, device } = this.options;
    const fields = { offset: String(offset), sha256: await computeSha256(bytes) };
    return authorize(async (headers) => {
      const response = await device.network
        .postForm({
          url: `${baseUrl}/assets/${assetId}/upload`,
          headers,
          fields,
          file: { fieldName: 'chunk', bytes },
          signal: AbortSignal.any([signal, AbortSignal.timeout(CHUNK_TIMEOUT_MS)]),
        })
        .catch((cause: unknown) => Promise.reject(new NetworkError(cause)));
      if (response.status !== 200) throw new ApiError(response.status, response.body);
      return zUploadProgress.parse(JSON.parse(response.body));
    });
  }
}
