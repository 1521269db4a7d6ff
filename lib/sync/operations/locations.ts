import { t } from 'i18next';

import { updateMe } from '@/lib/api';

import type { OperationHandlers } from '../types';

export type LocationOperation = { type: 'location.share'; shareLocation: boolean };

export const locationHandlers: OperationHandlers<LocationOperation> = {
  'location.share': {
    describe: () => ({ subjectId: 'location-sharing', label: t('map.shareMyLocation') }),
    send: ({ shareLocation }, { client }) => updateMe({ client, body: { shareLocation } }),
    invalidates: ['getMe'],
  },
};
