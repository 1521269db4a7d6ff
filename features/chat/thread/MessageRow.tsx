import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Chip, createThemedStyles, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { formatDay } from '@/lib/format';

import { MessageBubble } from './MessageBubble';
import { MessageStatus } from './MessageStatus';
import type { ThreadRow } from './threadRows';

const AVATAR_SIZE = 36;

function UnreadDivider(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="labelStrong" color="primary">
        {t('chat.newMessages')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

export const MessageRow = memo(function MessageRow(row: ThreadRow): ReactNode {
  const styles = useStyles();
  const { message, isOwn, startsGroup } = row;
  const showsSender = startsGroup && !isOwn;
  return (
    <View>
      {row.startsDay && <Chip label={formatDay(message.createdAt)} style={styles.day} />}
      {row.startsUnread && <UnreadDivider />}
      <View style={[styles.row, startsGroup && styles.groupStart]}>
        <View style={styles.avatar}>
          {showsSender && <Avatar name={message.userName} size={AVATAR_SIZE} />}
        </View>
        <View style={styles.content}>
          {showsSender && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {message.userName}
            </Text>
          )}
          <View style={[styles.line, isOwn && styles.ownLine]}>
            <MessageBubble message={message} isOwn={isOwn} />
            <View style={[styles.status, isOwn && styles.ownStatus]}>
              {(row.endsGroup || message.pending) && (
                <MessageStatus message={message} isOwn={isOwn} />
              )}
            </View>
          </View>
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  day: { alignSelf: 'center', marginTop: spacing.sm },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.lg },
  rule: { flex: 1, height: 1, backgroundColor: colors.primaryContainer },
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  groupStart: { marginTop: spacing.md },
  avatar: { width: AVATAR_SIZE },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  status: { minWidth: 40 },
  ownStatus: { alignItems: 'flex-end' },
}));
