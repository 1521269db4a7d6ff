import dayjs from 'dayjs';

import type { AssetKind, AttributeRead, ListAssetsData } from '@/lib/api';
import { getTimeZone } from '@/lib/timeZone';

import type { LibraryAsset, TagValues } from './types';

export const SORT_FIELDS = ['capturedAt', 'title', 'sizeBytes'] as const;

export interface AssetFilter {
  tags: TagValues;
  kinds: AssetKind[];
  isLocated: boolean | null;
  /** Inclusive days in the device's zone, as YYYY-MM-DD. */
  from: string | null;
  to: string | null;
  /** One of `SORT_FIELDS`, or the id of an attribute. */
  sortKey: string;
  isDescending: boolean;
}

export const DEFAULT_FILTER: AssetFilter = {
  tags: {},
  kinds: [],
  isLocated: null,
  from: null,
  to: null,
  sortKey: 'capturedAt',
  isDescending: true,
};

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function hasCriteria({ tags, kinds, isLocated, from, to }: AssetFilter): boolean {
  return Object.keys(tags).length > 0 || kinds.length > 0 || (isLocated ?? from ?? to) !== null;
}

export function findSortField(sortKey: string): (typeof SORT_FIELDS)[number] {
  return SORT_FIELDS.find((field) => field === sortKey) ?? 'capturedAt';
}

/** Returns the tags in attribute order, without those of a deleted attribute or choice. */
export function resolveTags(
  tags: TagValues,
  attributes: AttributeRead[],
): { attribute: AttributeRead; value: string }[] {
  return attributes.flatMap((attribute) => {
    const value = tags[attribute.id];
    const isValid =
      value !== undefined && (attribute.type !== 'choice' || attribute.choices.includes(value));
    return isValid ? [{ attribute, value }] : [];
  });
}

export function buildFilterQuery(
  filter: AssetFilter,
  attributes: AttributeRead[],
): ListAssetsData['query'] {
  const { kinds, isLocated, from, to, sortKey, isDescending } = filter;
  const sortAttribute = attributes.find(({ id }) => id === sortKey);
  return {
    tag: resolveTags(filter.tags, attributes).map(
      ({ attribute, value }) => `${attribute.name}=${value}`,
    ),
    kind: kinds,
    located: isLocated,
    from,
    to,
    // Omitted when unused, so that the cached lists stay valid after the phone changes zone.
    timeZone: from || to ? getTimeZone() : undefined,
    sort:
      (isDescending ? '-' : '') +
      (sortAttribute ? `tag:${sortAttribute.name}` : findSortField(sortKey)),
  };
}

function compareTagValues(attribute: AttributeRead, a: string, b: string): number {
  if (attribute.type === 'number') return Number(a) - Number(b);
  if (attribute.type === 'choice') {
    return attribute.choices.indexOf(a) - attribute.choices.indexOf(b);
  }
  return collator.compare(a, b);
}

function buildComparator(
  { sortKey, isDescending }: AssetFilter,
  attributes: AttributeRead[],
): (a: LibraryAsset, b: LibraryAsset) => number {
  const direction = isDescending ? -1 : 1;
  const attribute = attributes.find(({ id }) => id === sortKey);
  return (a, b) => {
    if (sortKey === 'title') return direction * collator.compare(a.title, b.title);
    if (sortKey === 'sizeBytes') return direction * (a.sizeBytes - b.sizeBytes);
    if (!attribute) return direction * (Date.parse(a.capturedAt) - Date.parse(b.capturedAt));
    const [valueA, valueB] = [a.tags[sortKey], b.tags[sortKey]];
    // Untagged assets come last in both directions.
    if (valueA === undefined || valueB === undefined) {
      return Number(valueA === undefined) - Number(valueB === undefined);
    }
    return direction * compareTagValues(attribute, valueA, valueB);
  };
}

/** Applies `filter` on the phone, for local assets, queued writes and cached lists. */
export function applyFilter(
  assets: LibraryAsset[],
  filter: AssetFilter,
  attributes: AttributeRead[],
): LibraryAsset[] {
  const { kinds, isLocated, from, to } = filter;
  const tags = resolveTags(filter.tags, attributes);
  return assets
    .filter(
      (asset) =>
        tags.every(
          ({ attribute, value }) => asset.tags[attribute.id]?.toLowerCase() === value.toLowerCase(),
        ) &&
        (kinds.length === 0 || kinds.includes(asset.kind)) &&
        (isLocated === null || isLocated === (asset.lat !== null)) &&
        (from === null || !dayjs(asset.capturedAt).isBefore(from, 'day')) &&
        (to === null || !dayjs(asset.capturedAt).isAfter(to, 'day')),
    )
    .sort(buildComparator(filter, attributes));
}
