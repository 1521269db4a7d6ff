import { enqueueOperation } from '@/lib/sync/entries';
import type { Workspace } from '@/lib/workspace/Workspace';

import type { LibraryAsset, TagValues } from './types';

/** Returns `tags` with one attribute set, or removed when `value` is null. */
export function applyTag(tags: TagValues, attributeId: string, value: string | null): TagValues {
  const otherTags = Object.entries(tags).filter(([id]) => id !== attributeId);
  return Object.fromEntries(value === null ? otherTags : [...otherTags, [attributeId, value]]);
}

/** Sets one tag on every asset, or removes it when `value` is null. */
export function tagAssets(
  { userData }: Workspace,
  assets: LibraryAsset[],
  attributeId: string,
  value: string | null,
): Promise<void> {
  return userData.runTransaction((transaction) => {
    for (const { id, title, storage, tags } of assets) {
      transaction.updateRow('assets', id, { tags: applyTag(tags, attributeId, value) });
      if (storage === 'server') {
        enqueueOperation(transaction, { type: 'tag.set', assetId: id, title, attributeId, value });
      }
    }
  });
}
