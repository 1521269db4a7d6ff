import {
  type AssetCreate,
  copyAsset,
  createAsset,
  deleteAsset,
  restoreAsset,
  updateAsset,
} from '@/lib/api';
import { ignoreNotFound } from '@/lib/api/errors';
import type { AssetFields } from '@/lib/library/types';
import { LIBRARY_QUERIES } from '@/lib/workspace/invalidation';

import type { OperationHandlers } from '../types';
import { getUploadSubjectId } from './uploads';

export type AssetChanges = Partial<
  Pick<AssetFields, 'title' | 'folderId' | 'lat' | 'lng' | 'locationSource'>
>;

export type AssetOperation =
  // `folderIds` is the folder and its ancestors: if making one private fails, the asset must wait.
  | { type: 'asset.create'; body: AssetCreate; folderIds: string[] }
  // `ancestorIds` is the ancestors of the destination folder, for the same reason.
  | { type: 'asset.update'; asset: AssetFields; changes: AssetChanges; ancestorIds?: string[] }
  | { type: 'asset.copy'; sourceId: string; copy: AssetFields; ancestorIds?: string[] }
  | { type: 'asset.delete'; asset: AssetFields }
  | { type: 'asset.restore'; asset: AssetFields };

export const assetHandlers: OperationHandlers<AssetOperation> = {
  'asset.create': {
    describe: ({ body, folderIds }) => ({
      subjectId: body.id,
      dependencyIds: [...folderIds, body.versionOf],
      label: body.title,
    }),
    send: ({ body }, { client }) => createAsset({ client, body }),
    invalidates: [],
  },
  'asset.update': {
    describe: ({ asset, changes, ancestorIds = [] }) => ({
      subjectId: asset.id,
      dependencyIds: [...ancestorIds, changes.folderId],
      label: asset.title,
    }),
    send: ({ asset, changes }, { client }) =>
      updateAsset({ client, path: { asset_id: asset.id }, body: changes }),
    invalidates: LIBRARY_QUERIES,
  },
  'asset.copy': {
    describe: ({ sourceId, copy, ancestorIds = [] }) => ({
      subjectId: copy.id,
      dependencyIds: [...ancestorIds, copy.folderId, sourceId, getUploadSubjectId(sourceId)],
      label: copy.title,
    }),
    send: ({ sourceId, copy: { id, folderId } }, { client }) =>
      copyAsset({ client, path: { asset_id: sourceId }, body: { id, folderId } }),
    invalidates: LIBRARY_QUERIES,
  },
  'asset.delete': {
    describe: ({ asset }) => ({ subjectId: asset.id, label: asset.title }),
    send: ({ asset }, { client }) =>
      deleteAsset({ client, path: { asset_id: asset.id } }).catch(ignoreNotFound),
    invalidates: LIBRARY_QUERIES,
  },
  'asset.restore': {
    describe: ({ asset }) => ({ subjectId: asset.id, label: asset.title }),
    send: ({ asset }, { client }) =>
      restoreAsset({ client, path: { asset_id: asset.id }, body: {} }),
    invalidates: LIBRARY_QUERIES,
  },
};
