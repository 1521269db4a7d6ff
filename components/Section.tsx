import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { Text } from './Text';
import { createThemedStyles } from './theme';

interface SectionTitleProps {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {action}
    </View>
  );
}

/** A title over a rule, followed by its content. */
export function Section({ children, ...props }: PropsWithChildren<SectionTitleProps>): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <SectionTitle {...props} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  content: { paddingTop: spacing.xs, borderTopWidth: 1, borderColor: colors.onSurfaceVariant },
}));
