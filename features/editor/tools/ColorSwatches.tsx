import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components';
import { darkColors, MIN_TOUCH_SIZE, palette, radius, spacing } from '@/constants/theme';

import { ANNOTATION_COLORS } from '../settings';

interface ColorSwatchesProps {
  color: string;
  onChange(color: string): void;
}

export function ColorSwatches({ color, onChange }: ColorSwatchesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.color')} style={styles.swatches}>
      {ANNOTATION_COLORS.map(({ name, value }) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={value === color}
          aria-label={t(`editor.colors.${name}`)}
          style={[styles.ring, value === color && styles.selectedRing]}
          onPress={() => onChange(value)}
        >
          <View style={[styles.swatch, { backgroundColor: value }]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: spacing.xs },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: palette.transparent,
  },
  selectedRing: { borderColor: palette.white },
  swatch: {
    flex: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.full,
    borderColor: darkColors.outlineVariant,
  },
});
