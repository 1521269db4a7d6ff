import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components';
import { spacing } from '@/constants/theme';
import { FilterChips, type FilterControls } from '@/features/tags';
import { hasCriteria } from '@/lib/library/assetFilter';

const MAP_LAYERS = ['all', 'people', 'assets'] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

interface MapFilterBarProps {
  layer: MapLayer;
  controls: FilterControls;
  onLayerChange(layer: MapLayer): void;
}

export function MapFilterBar({ layer, controls, onLayerChange }: MapFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {MAP_LAYERS.map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === layer}
          label={t(`map.layers.${option}`)}
          tone={option === layer ? 'inverse' : 'surface'}
          onPress={() => {
            void selectionAsync();
            onLayerChange(option);
          }}
        />
      ))}
      {layer !== 'people' && (
        <>
          <Chip
            icon="options-outline"
            label={t('tags.filter')}
            tone={hasCriteria(controls.filter) ? 'primary' : 'surface'}
            onPress={controls.openSheet}
          />
          <FilterChips controls={controls} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
