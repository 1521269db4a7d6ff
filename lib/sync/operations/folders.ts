import {
  createFolder,
  deleteFolder,
  type FolderCreate,
  restoreFolder,
  updateFolder,
  type Visibility,
} from '@/lib/api';
import { ignoreNotFound } from '@/lib/api/errors';
import { LIBRARY_QUERIES } from '@/lib/workspace/invalidation';

import type { OperationHandlers } from '../types';

export interface FolderChanges {
  name?: string;
  parentId?: string | null;
  visibility?: Visibility;
}

export type FolderOperation =
  | { type: 'folder.create'; body: FolderCreate }
  | { type: 'folder.update'; folderId: string; name: string; changes: FolderChanges }
  | { type: 'folder.delete'; folderId: string; name: string }
  | { type: 'folder.restore'; folderId: string; name: string };

export const folderHandlers: OperationHandlers<FolderOperation> = {
  'folder.create': {
    describe: ({ body }) => ({
      subjectId: body.id,
      dependencyIds: [body.parentId],
      label: body.name,
    }),
    send: ({ body }, { client }) => createFolder({ client, body }),
    invalidates: LIBRARY_QUERIES,
  },
  'folder.update': {
    describe: ({ folderId, name, changes }) => ({
      subjectId: folderId,
      dependencyIds: [changes.parentId],
      label: name,
    }),
    send: ({ folderId, changes }, { client }) =>
      updateFolder({ client, path: { folder_id: folderId }, body: changes }),
    invalidates: LIBRARY_QUERIES,
  },
  'folder.delete': {
    describe: ({ folderId, name }) => ({ subjectId: folderId, label: name }),
    send: ({ folderId }, { client }) =>
      deleteFolder({ client, path: { folder_id: folderId } }).catch(ignoreNotFound),
    invalidates: LIBRARY_QUERIES,
  },
  'folder.restore': {
    describe: ({ folderId, name }) => ({ subjectId: folderId, label: name }),
    send: ({ folderId }, { client }) => restoreFolder({ client, path: { folder_id: folderId } }),
    invalidates: LIBRARY_QUERIES,
  },
};
