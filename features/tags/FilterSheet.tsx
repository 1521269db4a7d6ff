import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Columns, Sheet } from '@/components';
import { DEFAULT_FILTER } from '@/lib/library/assetFilter';

import {
  ContentSection,
  DateRangeSection,
  type FilterProps,
  SortSection,
  TagFilterSection,
} from './FilterSections';

/** Each change applies to the list at once. */
export function FilterSheet({ onClose, ...props }: FilterProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { isForMap, onChange } = props;
  return (
    <Sheet title={t(isForMap ? 'tags.filter' : 'tags.filterAndSort')} onClose={onClose}>
      <View>
        <TagFilterSection {...props} />
        <ContentSection {...props} />
        <DateRangeSection {...props} />
        {!isForMap && <SortSection {...props} />}
      </View>
      <Columns>
        <Button tone="neutral" label={t('tags.reset')} onPress={() => onChange(DEFAULT_FILTER)} />
        <Button label={t('common.done')} onPress={onClose} />
      </Columns>
    </Sheet>
  );
}
