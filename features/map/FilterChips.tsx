import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components';
import { spacing } from '@/constants/theme';

import { MAP_FILTERS, type MapFilter } from './filters';

interface FilterChipsProps {
  value: MapFilter;
  onChange(filter: MapFilter): void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {MAP_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          aria-checked={filter === value}
          label={t(`map.filters.${filter}`)}
          tone={filter === value ? 'inverse' : 'surface'}
          onPress={() => {
            void selectionAsync();
            onChange(filter);
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
