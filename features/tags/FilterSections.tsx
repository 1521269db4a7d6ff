import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ChipGroup, Columns, DayField, OptionChip, Section } from '@/components';
import { spacing } from '@/constants/theme';
import { useAttributes } from '@/features/workspace';
import { zAssetKind } from '@/lib/api/generated/zod.gen';
import { type AssetFilter, SORT_FIELDS } from '@/lib/library/assetFilter';
import { applyTag } from '@/lib/library/tags';

import { describeSortOrder } from './sortOrder';
import { TagValueList } from './TagValueList';

export interface FilterProps {
  filter: AssetFilter;
  /** A map has no order and shows only located assets, so those options are left out. */
  isForMap?: boolean;
  onChange(changes: Partial<AssetFilter>): void;
}

export function TagFilterSection({ filter: { tags }, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('tags.title')}>
      <TagValueList
        tagSets={[tags]}
        onChange={(attributeId, value) => onChange({ tags: applyTag(tags, attributeId, value) })}
      />
    </Section>
  );
}

export function ContentSection({
  filter: { kinds, isLocated },
  isForMap,
  onChange,
}: FilterProps): ReactNode {
  const { t } = useTranslation();
  const locationOptions = isForMap ? [] : [true, false];
  return (
    <Section title={t(isForMap ? 'tags.kind' : 'tags.kindAndLocation')}>
      <ChipGroup>
        {zAssetKind.options.map((kind) => (
          <OptionChip
            key={kind}
            role="checkbox"
            label={t(`assets.kinds.${kind}`)}
            selected={kinds.includes(kind)}
            onPress={() =>
              onChange({
                kinds: kinds.includes(kind)
                  ? kinds.filter((other) => other !== kind)
                  : [...kinds, kind],
              })
            }
          />
        ))}
        {locationOptions.map((value) => (
          <OptionChip
            key={String(value)}
            role="checkbox"
            label={t(value ? 'assets.located' : 'assets.noLocation')}
            selected={isLocated === value}
            onPress={() => onChange({ isLocated: isLocated === value ? null : value })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function DateRangeSection({ filter: { from, to }, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('tags.captured')}>
      <View style={styles.dates}>
        <Columns>
          <DayField
            label={t('tags.from')}
            value={from}
            onChange={(day) => onChange({ from: day, to: to && to < day ? day : to })}
          />
          <DayField
            label={t('tags.to')}
            value={to}
            onChange={(day) => onChange({ to: day, from: from && from > day ? day : from })}
          />
        </Columns>
      </View>
    </Section>
  );
}

export function SortSection({
  filter: { sortKey, isDescending },
  onChange,
}: FilterProps): ReactNode {
  const { t } = useTranslation();
  const attributes = useAttributes();
  const options = [
    ...SORT_FIELDS.map((id) => ({ id, name: t(`tags.sort.${id}.name`) })),
    ...attributes,
  ];
  const directionButton = (
    <Button
      pill
      tone="link"
      icon="swap-vertical"
      label={describeSortOrder(sortKey, isDescending, attributes)}
      style={styles.direction}
      onPress={() => onChange({ isDescending: !isDescending })}
    />
  );
  return (
    <Section title={t('tags.sortBy')} action={directionButton}>
      <ChipGroup>
        {options.map(({ id, name }) => (
          <OptionChip
            key={id}
            label={name}
            selected={id === sortKey}
            onPress={() => onChange({ sortKey: id, isDescending: id !== 'title' })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  dates: { paddingVertical: spacing.xs },
  direction: { maxWidth: '70%' },
});
