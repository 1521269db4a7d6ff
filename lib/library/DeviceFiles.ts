import type { Device } from '@/lib/device';
import type { Thumbnail } from '@/lib/device/thumbnails';
import { AppError } from '@/lib/errors';
import { SerialQueue } from '@/lib/SerialQueue';
import type { UserDataStore } from '@/lib/storage/UserDataStore';

import type { DeviceAsset } from './types';

export function listFilePaths(asset: DeviceAsset): string[] {
  return asset.thumbnailPath ? [asset.filePath, asset.thumbnailPath] : [asset.filePath];
}

/** Keeps the files in the document directory consistent with the `assets` table. */
export class DeviceFiles {
  private readonly pendingMoves = new Map<string, Promise<void>>();
  /** Decoding several full-size photos at once would exhaust memory. */
  private readonly thumbnailQueue = new SerialQueue();

  constructor(
    private readonly device: Pick<Device, 'files' | 'thumbnails' | 'video'>,
    private readonly userData: UserDataStore,
  ) {}

  getOriginalUri(asset: DeviceAsset): string {
    return asset.sourceUri ?? this.device.files.getUri(asset.filePath);
  }

  /** Finishes the moves and thumbnails that a previous launch left incomplete. */
  async resumeInterruptedWork(): Promise<void> {
    const assets = [...this.userData.getData().assets.values()];
    const incomplete = assets.filter((asset) => asset.sourceUri || !asset.thumbnailPath);
    await Promise.allSettled(incomplete.map((asset) => this.prepareFiles(asset.id)));
  }

  /** Resolves when the original is stored. The thumbnail follows in the background. */
  async prepareFiles(assetId: string): Promise<void> {
    const asset = await this.storeOriginal(assetId);
    if (asset.kind === 'document' || asset.thumbnailPath) return;
    // A file that the phone cannot decode shows a placeholder, and is still uploaded.
    void Promise.allSettled([this.thumbnailQueue.runTask(() => this.createThumbnail(asset))]);
  }

  /** Moves the original to its `filePath` unless it is there, and returns the asset. */
  async storeOriginal(assetId: string): Promise<DeviceAsset> {
    const asset = this.userData.getData().assets.get(assetId);
    if (!asset) throw new AppError('file_missing');
    const move =
      this.pendingMoves.get(assetId) ??
      this.moveOriginal(asset).finally(() => this.pendingMoves.delete(assetId));
    this.pendingMoves.set(assetId, move);
    await move;
    return asset;
  }

  /** Deletes the files of `removedAssets` that no remaining row refers to. */
  async deleteUnreferencedFiles(removedAssets: DeviceAsset[]): Promise<void> {
    const referencedPaths = new Set(
      [...this.userData.getData().assets.values()].flatMap(listFilePaths),
    );
    for (const path of removedAssets.flatMap(listFilePaths)) {
      if (!referencedPaths.has(path)) await this.device.files.deleteFile(path);
    }
  }

  private async moveOriginal({ id, sourceUri, filePath }: DeviceAsset): Promise<void> {
    if (!this.device.files.hasFile(filePath)) {
      if (!sourceUri) throw new AppError('file_missing');
      await this.device.files
        .storeFile(sourceUri, filePath)
        .catch((cause: unknown) => Promise.reject(new AppError('file_not_stored', { cause })));
    }
    if (sourceUri) {
      await this.userData.runTransaction((transaction) =>
        transaction.updateRow('assets', id, { sourceUri: null }),
      );
    }
  }

  private async renderThumbnail(asset: DeviceAsset): Promise<Partial<Thumbnail> & { uri: string }> {
    const { files, thumbnails, video } = this.device;
    const uri = files.getUri(asset.filePath);
    if (asset.clip) return { uri: await video.extractFrame(uri, asset.clip.startSeconds) };
    return asset.kind === 'photo'
      ? thumbnails.createPhotoThumbnail(uri)
      : thumbnails.createVideoThumbnail(uri);
  }

  private async createThumbnail(asset: DeviceAsset): Promise<void> {
    const thumbnail = await this.renderThumbnail(asset);
    const thumbnailPath = `thumbnails/${asset.id}.jpg`;
    await this.device.files.storeFile(thumbnail.uri, thumbnailPath);
    await this.userData.runTransaction((transaction) =>
      transaction.updateRow('assets', asset.id, { thumbnailPath, ...thumbnail.source }),
    );
  }
}
