import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from 'i18next';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Linking, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { describeError } from '@/lib/errors';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const TAB_BAR_CLEARANCE = 76;

interface Toast {
  message: string;
  action?: { label: string; onPress(): unknown };
}

const useToast = create<Toast | null>(() => null);

export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState({ message, action }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  void notificationAsync(NotificationFeedbackType.Error);
  showToast(describeError(error));
}

/** Reports a denied permission and offers the system settings. */
export function showSettingsToast(message: string): void {
  showToast(message, { label: t('common.openSettings'), onPress: () => Linking.openSettings() });
}

function hideToast(): void {
  useToast.setState(null, true);
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.host, { bottom: Math.max(keyboardHeight, bottom) + TAB_BAR_CLEARANCE }]}>
      <Animated.View
        key={message}
        role="status"
        entering={FadeInDown.duration(180)}
        style={[styles.toast, !action && styles.passThrough]}
      >
        <Text variant="label" color="inverseOnSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    borderRadius: 24,
    backgroundColor: colors.inverseSurface,
  },
  passThrough: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
