import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge } from '@/components';
import { palette, radius } from '@/constants/theme';
import { useDevice } from '@/lib/device/DeviceContext';

import { openMember } from './navigation';
import { FLOATING_SHADOW } from './shadow';
import { describePresence, type LiveMember } from './useLiveMembers';

export function MemberMarker({ member }: { member: LiveMember }): ReactNode {
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  const { name, isStale, streamId, userId } = member;
  const isLive = streamId !== null;
  return (
    <Marker
      location={member}
      label={t('map.memberMarker', { name, presence: describePresence(member) })}
      contentKey={`${name}/${isLive}/${isStale}`}
      zIndex={isLive ? 2 : 1}
      onPress={() => openMember(userId)}
    >
      <View style={[styles.marker, isLive && styles.halo, isStale && styles.stale]}>
        <View style={[styles.avatar, isLive && styles.liveRing]}>
          <Avatar name={name} size={46} outlined />
        </View>
        <View style={styles.badge}>{isLive && <Badge tone="live" label={t('map.live')} />}</View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: { width: 62, height: 62, alignItems: 'center', justifyContent: 'center' },
  halo: { width: 84, height: 84, borderRadius: radius.full, backgroundColor: `${palette.live}4D` },
  stale: { opacity: 0.6 },
  avatar: { borderRadius: radius.full, boxShadow: FLOATING_SHADOW },
  liveRing: { padding: 4, backgroundColor: palette.live },
  badge: { position: 'absolute', bottom: 0 },
});
