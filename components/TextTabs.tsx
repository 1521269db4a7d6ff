import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { Badge } from './Badge';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface TextTabsProps<Value> {
  tabs: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  disabled?: boolean;
  onChange(value: Value): void;
}

export function TextTabs<Value extends string>({
  tabs,
  value,
  disabled,
  onChange,
}: TextTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          disabled={disabled}
          style={styles.target}
          onPress={() => {
            void selectionAsync();
            onChange(tab.value);
          }}
        >
          <View style={[styles.tab, tab.value === value && styles.selectedTab]}>
            <Text
              variant="bodyStrong"
              color={tab.value === value ? 'onSurface' : 'onSurfaceVariant'}
              compact
              style={styles.label}
            >
              {tab.label}
            </Text>
            {!!tab.badgeCount && <Badge tone="primary" label={String(tab.badgeCount)} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: 'row', gap: spacing.page },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  tab: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.onSurface },
  label: { fontSize: 16 },
}));
