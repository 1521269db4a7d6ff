import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, TabHeader, TextTabs } from '@/components';
import { spacing } from '@/constants/theme';
import { AttributeManager } from '@/features/attributes';
import { TaskBoard, TaskSheet } from '@/features/tasks';
import { OfflineBanner, useHasPermission } from '@/features/workspace';
import { toDayString } from '@/lib/format';

import { CalendarView } from './CalendarView';
import { EventSheet } from './EventSheet';

const TABS = ['calendar', 'tasks', 'attributes'] as const;

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const canManageAttributes = useHasPermission('attributes.manage');
  const params = useLocalSearchParams<{ tab?: string }>();
  const [selectedDay, setSelectedDay] = useState(() => toDayString(new Date()));
  const [isCreating, setIsCreating] = useState(false);
  const tabs = TABS.filter((name) => name !== 'attributes' || canManageAttributes);
  const tab = tabs.find((name) => name === params.tab) ?? 'calendar';

  return (
    <Screen>
      <TabHeader title={t('plan.title')}>
        {tab !== 'attributes' && (
          <IconButton
            icon="add"
            tone="inverse"
            label={t(tab === 'tasks' ? 'tasks.new' : 'plan.newEvent')}
            onPress={() => setIsCreating(true)}
          />
        )}
      </TabHeader>
      <OfflineBanner />
      <View style={styles.tabs}>
        <TextTabs
          tabs={tabs.map((value) => ({ value, label: t(`plan.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </View>
      {tab === 'calendar' && (
        <CalendarView selectedDay={selectedDay} onSelectDay={setSelectedDay} />
      )}
      {tab === 'tasks' && <TaskBoard />}
      {tab === 'attributes' && <AttributeManager />}
      {isCreating && tab === 'calendar' && (
        <EventSheet day={selectedDay} onClose={() => setIsCreating(false)} />
      )}
      {isCreating && tab === 'tasks' && <TaskSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.page },
});
