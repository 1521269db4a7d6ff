import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components';
import { radius, spacing } from '@/constants/theme';

interface FloatingButtonsProps {
  folderId: string;
  onImport(): void;
}

export function FloatingButtons({ folderId, onImport }: FloatingButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="add"
        tone="surface"
        label={t('importing.title')}
        style={styles.button}
        onPress={onImport}
      />
      <IconButton
        icon="camera"
        tone="live"
        size={60}
        label={t('capture.title')}
        style={styles.button}
        onPress={() => router.push({ pathname: '/capture', params: { folderId } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.lg,
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  button: {
    borderRadius: radius.full,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)',
  },
});
