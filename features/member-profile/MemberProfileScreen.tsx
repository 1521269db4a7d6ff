import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackButton,
  Button,
  EmptyState,
  Header,
  ListRow,
  OverlayHeader,
  ProfileLayout,
  QueryPlaceholder,
  Screen,
  Section,
} from '@/components';
import { spacing } from '@/constants/theme';
import { openChannel, useDirectChannel } from '@/features/chat';
import { describePresence, MiniMap, useLiveMembers, watchStream } from '@/features/map';
import { useMembers, useWorkspace } from '@/features/workspace';
import type { MemberRead } from '@/lib/api';

function MemberProfile({ member }: { member: MemberRead }): ReactNode {
  const { t } = useTranslation();
  const isOwn = useWorkspace().userId === member.userId;
  const directChannel = useDirectChannel(openChannel);
  const position = useLiveMembers().members.find(({ userId }) => userId === member.userId);
  const streamId = position?.streamId;
  return (
    <Screen>
      <ProfileLayout name={member.displayName} role={member.role}>
        {!isOwn && (
          <View style={styles.actions}>
            <Button
              icon="chatbubble-ellipses"
              label={t('chat.message')}
              loading={directChannel.isPending}
              style={styles.action}
              onPress={() => directChannel.mutate(member.userId)}
            />
            {!!streamId && (
              <Button
                tone="live"
                icon="radio-outline"
                label={t('map.watch')}
                style={styles.action}
                onPress={() => watchStream(streamId)}
              />
            )}
          </View>
        )}
        <Section title={t('map.lastPosition')}>
          {position ? (
            <>
              <MiniMap location={position} />
              <ListRow
                icon="time-outline"
                title={describePresence(position)}
                value={t('map.accuracy', { metres: Math.ceil(position.accuracyM) })}
              />
            </>
          ) : (
            <ListRow icon="location-outline" color="onSurfaceVariant" title={t('map.notSharing')} />
          )}
        </Section>
      </ProfileLayout>
      <OverlayHeader>
        <BackButton tone="surface" />
      </OverlayHeader>
    </Screen>
  );
}

export function MemberProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ userId: string }>();
  const query = useMembers();
  const member = query.data?.find(({ userId }) => userId === params.userId);
  if (member) return <MemberProfile member={member} />;
  return (
    <Screen>
      <Header title={t('profile.title')} />
      {query.data ? (
        <EmptyState icon="person-outline" title={t('errors.unknown_member')} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1 },
});
