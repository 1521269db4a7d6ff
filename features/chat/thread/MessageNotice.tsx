import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, type IconName, Text } from '@/components';
import { spacing } from '@/constants/theme';

/** Replaces content that is deleted or out of the member's reach. */
export function MessageNotice({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Card style={styles.notice}>
      <Icon name={icon} size={15} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant">
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 9,
  },
});
