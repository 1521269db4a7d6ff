import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, createThemedStyles, Icon, type IconName, Text, Touchable } from '@/components';
import type { Permission } from '@/lib/api';
import { formatBadgeCount } from '@/lib/format';

export interface Tab {
  route: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  /** Members without it neither see the tab nor reach its route. */
  permission?: Permission;
  badgeCount?: number;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const styles = useStyles();

  function openTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ route, label, icon, activeIcon, badgeCount = 0 }) => {
        const isActive = state.routes[state.index]?.name === route;
        const color = isActive ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => openTab(route)}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            <Text variant={isActive ? 'smallStrong' : 'small'} color={color} compact>
              {label}
            </Text>
            {badgeCount > 0 && (
              <Badge tone="primary" label={formatBadgeCount(badgeCount)} style={styles.badge} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '56%',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
  },
}));
