import { createClip } from '@/lib/api';
import type { AssetFields, ClipRange } from '@/lib/library/types';
import { LIBRARY_QUERIES } from '@/lib/workspace/invalidation';

import type { OperationHandlers } from '../types';
import { getUploadSubjectId } from './uploads';

export interface ClipOperation {
  type: 'clip.create';
  clip: AssetFields;
  range: ClipRange;
  /** The clip's folder and its ancestors. */
  folderIds: string[];
}

export const clipHandlers: OperationHandlers<ClipOperation> = {
  'clip.create': {
    describe: ({ clip, range: { sourceAssetId }, folderIds }) => ({
      subjectId: clip.id,
      dependencyIds: [...folderIds, sourceAssetId, getUploadSubjectId(sourceAssetId)],
      label: clip.title,
    }),
    async send(
      { clip: { id, title, folderId }, range },
      { client, deviceFiles, userData, signal },
    ) {
      const { sourceAssetId, ...times } = range;
      const body = { id, title, folderId, ...times };
      await createClip({ client, path: { asset_id: sourceAssetId }, body });
      // The phone's row holds the source's file, which is not the original of the server's clip.
      const localClip = userData.getData().assets.get(id);
      if (!localClip || signal.aborted) return;
      await userData.runTransaction((transaction) => transaction.deleteRow('assets', id));
      await deviceFiles.deleteUnreferencedFiles([localClip]);
    },
    invalidates: LIBRARY_QUERIES,
  },
};
