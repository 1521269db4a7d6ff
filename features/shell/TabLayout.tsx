import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTotalUnreadCount } from '@/features/chat';
import { useOrganisation } from '@/features/workspace';

import { type Tab, TabBar } from './TabBar';

export function TabLayout(): ReactNode {
  const { t } = useTranslation();
  const permissions = useOrganisation()?.permissions ?? [];
  const unreadCount = useTotalUnreadCount();
  const tabs: Tab[] = [
    { route: '(library)', label: t('library.title'), icon: 'albums-outline', activeIcon: 'albums' },
    {
      route: 'sessions',
      label: t('sessions.title'),
      icon: 'videocam-outline',
      activeIcon: 'videocam',
    },
    {
      route: 'chat',
      label: t('chat.title'),
      icon: 'chatbubble-ellipses-outline',
      activeIcon: 'chatbubble-ellipses',
      badgeCount: unreadCount,
    },
    { route: 'map', label: t('map.title'), icon: 'map-outline', activeIcon: 'map' },
    {
      route: 'plan',
      label: t('plan.title'),
      icon: 'calendar-outline',
      activeIcon: 'calendar',
      permission: 'plan.manage',
    },
    {
      route: 'profile',
      label: t('profile.title'),
      icon: 'person-circle-outline',
      activeIcon: 'person-circle',
    },
  ];
  const isAllowed = (tab: Tab): boolean => !tab.permission || permissions.includes(tab.permission);

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs.filter(isAllowed)} />}
    >
      {tabs.map((tab) => (
        <Tabs.Protected key={tab.route} guard={isAllowed(tab)}>
          <Tabs.Screen name={tab.route} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
