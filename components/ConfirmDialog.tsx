import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';

import { spacing } from '@/constants/theme';

import { Button } from './Button';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

const useConfirmation = create<(Confirmation & { resolve(isConfirmed: boolean): void }) | null>(
  () => null,
);

/** Resolves with true when the user confirms. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss();
  useConfirmation.getState()?.resolve(false);
  return new Promise((resolve) => useConfirmation.setState({ ...confirmation, resolve }, true));
}

export function confirmDeletion(name: string): Promise<boolean> {
  return confirmAction({
    title: t('common.deleteTitle', { name }),
    message: t('common.deleteMessage'),
    confirmLabel: t('common.delete'),
    destructive: true,
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    destructive: true,
  });
}

export function ConfirmDialogHost(): ReactNode {
  const confirmation = useConfirmation();
  if (!confirmation) return null;

  function closeDialog(isConfirmed: boolean): void {
    useConfirmation.setState(null, true);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <Dialog visible style={styles.dialog} onDismiss={() => closeDialog(false)}>
      <ScrollView
        role="alertdialog"
        aria-label={confirmation.title}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading" centered>
          {confirmation.title}
        </Text>
        <Text color="onSurfaceVariant" centered style={styles.message}>
          {confirmation.message}
        </Text>
        <Button
          label={confirmation.confirmLabel}
          tone={confirmation.destructive ? 'danger' : 'primary'}
          onPress={() => closeDialog(true)}
        />
        <Button label={t('common.cancel')} tone="neutral" onPress={() => closeDialog(false)} />
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  message: { marginBottom: spacing.md },
});
