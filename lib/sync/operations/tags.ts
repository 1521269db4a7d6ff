import { deleteTag, setTag } from '@/lib/api';
import { getErrorCode } from '@/lib/errors';
import { LIBRARY_QUERIES } from '@/lib/workspace/invalidation';

import type { OperationHandlers } from '../types';

/** A null `value` removes the tag. */
export type TagOperation = {
  type: 'tag.set';
  assetId: string;
  title: string;
  attributeId: string;
  value: string | null;
};

export const tagHandlers: OperationHandlers<TagOperation> = {
  'tag.set': {
    describe: ({ assetId, attributeId, title }) => ({
      subjectId: `tag:${assetId}:${attributeId}`,
      dependencyIds: [assetId],
      label: title,
    }),
    async send({ assetId, attributeId, value }, { client }) {
      const path = { asset_id: assetId, attribute_id: attributeId };
      try {
        await (value === null
          ? deleteTag({ client, path })
          : setTag({ client, path, body: { value } }));
      } catch (error) {
        // Deleting an attribute removes its tags, including those that are still queued.
        if (getErrorCode(error) !== 'attribute_not_found') throw error;
      }
    },
    invalidates: LIBRARY_QUERIES,
  },
};
