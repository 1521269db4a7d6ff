import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';
import type { Role } from '@/lib/api';

import { Avatar } from './Avatar';
import { Chip } from './Chip';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';

/** A member's avatar, name and role on a sand gradient, above a sheet that holds `children`. */
export function ProfileLayout({
  name,
  role,
  children,
}: PropsWithChildren<{ name: string; role?: Role }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <LinearGradient colors={[colors.background, colors.sand]} style={styles.identity}>
        <Avatar name={name} size={88} outlined />
        <Text variant="heading" role="heading" centered style={styles.name}>
          {name}
        </Text>
        {role && <Chip tone="surface" icon="shield-checkmark" label={t(`common.roles.${role}`)} />}
      </LinearGradient>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.page }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  identity: {
    alignItems: 'center',
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
    paddingBottom: radius.sheet + spacing.md,
  },
  name: { marginTop: spacing.sm },
  sheet: {
    flexGrow: 1,
    gap: spacing.sm,
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
