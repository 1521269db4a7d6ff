import { MIB } from '@/constants/limits';
import { cancelUpload, deleteAsset } from '@/lib/api';
import { ignoreNotFound } from '@/lib/api/errors';
import { getErrorCode } from '@/lib/errors';
import { LIBRARY_QUERIES } from '@/lib/workspace/invalidation';

import type { OperationHandlers } from '../types';

const MAX_SMALL_UPLOAD_BYTES = 25 * MIB;

export type UploadOperation =
  | { type: 'upload.send'; assetId: string; title: string; sizeBytes: number }
  | { type: 'upload.cancel'; assetId: string; title: string };

/** An operation that needs the asset's file on the server lists this among its dependencies. */
export function getUploadSubjectId(assetId: string): string {
  return `upload:${assetId}`;
}

export const uploadHandlers: OperationHandlers<UploadOperation> = {
  'upload.send': {
    describe: ({ assetId, title, sizeBytes }) => ({
      subjectId: getUploadSubjectId(assetId),
      dependencyIds: [assetId],
      lane: sizeBytes > MAX_SMALL_UPLOAD_BYTES ? 'largeUploads' : 'smallUploads',
      label: title,
    }),
    async send({ assetId }, { deviceFiles, uploader, userData, signal, resetFailureCount }) {
      const asset = await deviceFiles.storeOriginal(assetId);
      await uploader.uploadFile(asset, {
        signal,
        onChunkConfirmed: resetFailureCount,
        onFileConfirmed: () =>
          userData.runTransaction((transaction) => {
            if (signal.aborted) return;
            transaction.updateRow('assets', assetId, { uploadedAt: Date.now() });
          }),
      });
    },
    invalidates: LIBRARY_QUERIES,
  },
  'upload.cancel': {
    describe: ({ assetId, title }) => ({ subjectId: assetId, label: title }),
    async send({ assetId }, { client }) {
      const request = { client, path: { asset_id: assetId } };
      try {
        await cancelUpload(request).catch(ignoreNotFound);
      } catch (error) {
        if (getErrorCode(error) !== 'upload_finished') throw error;
        // The last chunk arrived first. A finished upload can be cancelled once it is in the trash.
        await deleteAsset(request);
        await cancelUpload(request);
      }
    },
    invalidates: LIBRARY_QUERIES,
  },
};
