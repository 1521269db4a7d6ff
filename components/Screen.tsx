import type { PropsWithChildren, ReactNode } from 'react';
import { type ScrollViewProps, View, type ViewProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, spacing } from '@/constants/theme';

import { createThemedStyles } from './theme';

interface ScreenProps extends ViewProps {
  /** Lets the content extend under the status bar. */
  edgeToEdge?: boolean;
}

export function Screen({ edgeToEdge, style, ...props }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, !edgeToEdge && { paddingTop: top }, style]} {...props} />;
}

/** Returns a style that fills a scroll view within the page margin and above the home indicator. */
export function useContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: bottom + spacing.page };
}

/** Scrolling content with the page margin. It keeps the focused field above the keyboard. */
export function ScreenContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CONTROL_HEIGHT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useContentStyle(), contentContainerStyle]}
      {...props}
    />
  );
}

/** Holds a screen's main action above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + spacing.page }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { gap: spacing.md, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
}));
