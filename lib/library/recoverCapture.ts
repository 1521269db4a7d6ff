import dayjs from 'dayjs';

import type { CameraFile } from '@/lib/device/camera';
import type { Workspace } from '@/lib/workspace/Workspace';

import { addAsset } from './addAsset';
import { getOrCreateLocalBin } from './recovery';

/**
 * Adds a file that the camera wrote but no asset refers to, and returns the asset's id. The folder
 * that the member had chosen is unknown, so the asset is local.
 */
export async function recoverCapture(
  workspace: Workspace,
  { uri, extension, createdAt }: CameraFile,
): Promise<string> {
  // Rejects for a recording that ended before the recorder first wrote its index.
  if (extension !== 'jpg') await workspace.device.video.extractFrame(uri, 0);
  const folderId = await workspace.userData.runTransaction(getOrCreateLocalBin);
  return addAsset(
    workspace,
    {
      uri,
      fileName: `recovered-${dayjs(createdAt).format('YYYYMMDD-HHmmss')}.${extension}`,
      capturedAt: createdAt,
      isCaptureTimeEstimated: false,
      location: null,
      locationSource: 'device',
    },
    { storage: 'local', folderId, ancestorIds: [] },
  );
}
