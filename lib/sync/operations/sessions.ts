import { createSharedItem } from '@/lib/api';

import type { OperationHandlers } from '../types';
import { getUploadSubjectId } from './uploads';

export interface SessionOperation {
  type: 'session.share';
  sessionId: string;
  sessionTitle: string;
  assetId: string;
}

export const sessionHandlers: OperationHandlers<SessionOperation> = {
  'session.share': {
    describe: ({ sessionId, sessionTitle, assetId }) => ({
      subjectId: `${sessionId}:${assetId}`,
      dependencyIds: [assetId, getUploadSubjectId(assetId)],
      label: sessionTitle,
    }),
    send: ({ sessionId, assetId }, { client }) =>
      createSharedItem({ client, path: { session_id: sessionId }, body: { assetId } }),
    invalidates: ['listSharedItems'],
  },
};
