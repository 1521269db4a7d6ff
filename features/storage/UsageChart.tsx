import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, ListRow } from '@/components';
import { radius, spacing } from '@/constants/theme';
import { formatBytes } from '@/lib/format';

interface UsageCategory {
  label: string;
  color: string;
  bytes: number;
}

/** A stacked bar with its legend. */
export function UsageChart({ categories }: { categories: UsageCategory[] }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.bar}>
        {categories.map(({ label, color, bytes }) => (
          <View key={label} style={{ flexGrow: bytes, backgroundColor: color }} />
        ))}
      </View>
      {categories.map(({ label, color, bytes }) => (
        <ListRow
          key={label}
          title={label}
          value={formatBytes(bytes)}
          leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
          style={styles.legend}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: 14,
    flexDirection: 'row',
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.outlineVariant,
  },
  legend: { minHeight: 40 },
  swatch: { width: 12, height: 12, borderRadius: radius.full },
}));
