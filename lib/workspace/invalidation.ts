import type { ServerEvent } from '@/lib/api';

import type { QueryName } from './QueryInvalidator';

/** Every query whose result depends on an asset or a folder. */
export const LIBRARY_QUERIES: QueryName[] = [
  'getAsset',
  'getPlaybackSources',
  'getProcessingStatus',
  'listActivity',
  'listAssets',
  'listAssetVersions',
  'listFolderTree',
  'listMapAssets',
  'listMapClusters',
  'listRecordings',
  'listSessions',
  'listSharedItems',
  'listTrashedAssets',
  'listTrashedFolders',
  'searchAssets',
];

export const ATTRIBUTE_QUERIES: QueryName[] = [
  'listAttributes',
  'listAttributeUsage',
  ...LIBRARY_QUERIES,
];

export const CHANNEL_QUERIES: QueryName[] = ['getChannel', 'listChannels'];

const SESSION_QUERIES: QueryName[] = ['getSession', 'listSessions'];

/** The queries that each socket event makes stale. */
export const QUERIES_BY_EVENT: Partial<Record<ServerEvent['type'], QueryName[]>> = {
  'asset.updated': LIBRARY_QUERIES,
  'attribute.updated': ATTRIBUTE_QUERIES,
  'channel.updated': CHANNEL_QUERIES,
  'chat.message': CHANNEL_QUERIES,
  'chat.message_deleted': CHANNEL_QUERIES,
  'event.updated': ['listEvents'],
  'folder.updated': LIBRARY_QUERIES,
  'location.removed': ['listPositions'],
  'member.updated': [
    'getMe',
    'listInvitations',
    'listMembers',
    'listOrganisations',
    'listTasks',
    ...CHANNEL_QUERIES,
    ...LIBRARY_QUERIES,
  ],
  'room.presence': SESSION_QUERIES,
  'session.updated': [...SESSION_QUERIES, 'listEvents', 'listRecordings', 'listSharedItems'],
  'stream.state': ['getStream', 'listSessions', 'listStreams'],
  'task.updated': ['listTasks'],
};
