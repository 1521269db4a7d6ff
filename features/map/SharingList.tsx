import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, ListRow } from '@/components';
import { spacing } from '@/constants/theme';
import { ShareLocationRow } from '@/features/location-sharing';
import { useWorkspace } from '@/features/workspace';
import type { Coordinates } from '@/lib/device/location';
import { joinDetails } from '@/lib/format';
import { measureDistanceM } from '@/lib/map/geometry';

import { openMember, watchStream } from './navigation';
import { describePresence, type LiveMember } from './useLiveMembers';

export const SHARING_ROW_HEIGHT = 56;

export interface SharingListProps {
  members: LiveMember[];
  /** The phone's position, from which distances are measured. */
  origin?: Coordinates;
}

function formatDistance(metres: number): string {
  return metres < 1000
    ? t('map.metresAway', { value: Math.round(metres) })
    : t('map.kilometresAway', { value: (metres / 1000).toFixed(metres < 10_000 ? 1 : 0) });
}

/** The members who share their location, followed by the member's own switch. */
export function SharingList({ members, origin }: SharingListProps): ReactNode {
  const workspace = useWorkspace();

  function renderRow(member: LiveMember): ReactNode {
    const { name, streamId, userId } = member;
    const isOther = userId !== workspace.userId;
    const distance = isOther && origin && formatDistance(measureDistanceM(origin, member));
    return (
      <View key={userId} style={styles.row}>
        <ListRow
          title={isOther ? name : t('common.you')}
          subtitle={joinDetails(describePresence(member), distance)}
          leading={<Avatar name={name} />}
          trailing={null}
          style={styles.member}
          onPress={() => openMember(userId)}
        />
        {isOther && streamId !== null && (
          <Button pill tone="live" label={t('map.watch')} onPress={() => watchStream(streamId)} />
        )}
      </View>
    );
  }

  return (
    <>
      {members.map(renderRow)}
      <ShareLocationRow />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SHARING_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  member: { flex: 1 },
});
