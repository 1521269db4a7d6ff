import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Card, Icon, type IconName, Text } from '@/components';
import { spacing } from '@/constants/theme';

interface MessageNoticeProps {
  icon: IconName;
  text: string;
  onLongPress?(): void;
}

/** Replaces content that is deleted or that the member may not see. */
export function MessageNotice({ icon, text, onLongPress }: MessageNoticeProps): ReactNode {
  return (
    <Pressable style={styles.target} onLongPress={onLongPress}>
      <Card style={styles.notice}>
        <Icon name={icon} size={15} color="onSurfaceVariant" />
        <Text variant="caption" color="onSurfaceVariant">
          {text}
        </Text>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', flexShrink: 1 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 9 },
});
