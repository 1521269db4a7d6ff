import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, typography } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useColors } from './theme';
import { showErrorToast } from './Toast';

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  /** A rejection is shown as a toast. */
  onPress(): unknown;
}

type ShowMenu = (title: string, actions: (MenuAction | false | null | undefined)[]) => void;

/** Returns a function that shows the platform's action sheet. Falsy actions are omitted. */
export function useActionMenu(): ShowMenu {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const theme = useTheme();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();

  return (title, optionalActions) => {
    const actions = optionalActions.filter((action) => !!action);
    const items = [
      ...actions,
      { label: t('common.cancel'), icon: 'close', destructive: false } as const,
    ];
    showActionSheetWithOptions(
      {
        title,
        options: items.map((item) => item.label),
        icons: items.map((item) => (
          <ThemeProvider key={item.label} theme={theme}>
            <Icon name={item.icon} color={item.destructive ? 'error' : 'onSurface'} />
          </ThemeProvider>
        )),
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: items.flatMap((item, index) => (item.destructive ? [index] : [])),
        destructiveColor: colors.error,
        userInterfaceStyle: theme.dark ? 'dark' : 'light',
        textStyle: { ...typography.body, color: colors.onSurface },
        titleTextStyle: { ...typography.subheading, color: colors.onSurface },
        containerStyle: {
          padding: spacing.xs,
          paddingBottom: bottom + spacing.sm,
          borderTopLeftRadius: radius.sheet,
          borderTopRightRadius: radius.sheet,
          backgroundColor: colors.background,
        },
      },
      async (index = actions.length) => {
        try {
          await actions[index]?.onPress();
        } catch (error) {
          showErrorToast(error);
        }
      },
    );
  };
}
