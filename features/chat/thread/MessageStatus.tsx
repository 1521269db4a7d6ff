import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, showErrorToast, Text, Touchable } from '@/components';
import { spacing } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import type { ThreadMessage } from '@/lib/chat/mergeMessages';
import { formatTime } from '@/lib/format';

/** The time beside a bubble, or the state of a message that has not been sent. */
export function MessageStatus({
  message,
  isOwn,
}: {
  message: ThreadMessage;
  isOwn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const { pending, createdAt } = message;

  if (pending?.state === 'failed') {
    return (
      <Touchable
        hitSlop={spacing.md}
        style={styles.failure}
        onPress={() => outbox.retryEntries([pending.entryId]).catch(showErrorToast)}
      >
        <Text variant="small" color="error" compact>
          {t('chat.failed')}
        </Text>
        <Text variant="smallStrong" color="error" compact>
          {t('common.retry')}
        </Text>
      </Touchable>
    );
  }
  const isQueued = pending?.state === 'queued';
  return (
    <View style={styles.status}>
      <Text variant="small" color="onSurfaceVariant" compact>
        {isQueued ? t('chat.sending') : formatTime(createdAt)}
      </Text>
      {isOwn && !isQueued && (
        <View accessible role="img" aria-label={t('chat.sent')}>
          <Icon name="checkmark" size={13} color="onSurfaceVariant" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  failure: { alignItems: 'flex-end' },
});
