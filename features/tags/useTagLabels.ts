import { useAttributes } from '@/features/workspace';
import { resolveTags } from '@/lib/library/assetFilter';
import type { TagValues } from '@/lib/library/types';

import { formatTag } from './tagValues';

/** Short labels for a tile or a row. A number or a date means nothing without its attribute. */
export function useTagLabels(tags: TagValues): string[] {
  return resolveTags(tags, useAttributes()).map(({ attribute, value }) =>
    attribute.type === 'number' || attribute.type === 'date' ? formatTag(attribute, value) : value,
  );
}
