import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, IconButton, Text } from '@/components';
import { spacing } from '@/constants/theme';
import type { CanvasCommand, CanvasStatus } from '@/lib/canvasBridge';

interface CanvasOverlayProps {
  status: CanvasStatus;
  isReadOnly: boolean;
  sendCommand(command: CanvasCommand): void;
}

/** The buttons and notices above the drawing surface. */
export function CanvasOverlay({ status, isReadOnly, sendCommand }: CanvasOverlayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <View style={styles.buttons}>
        {status.canUndo && !isReadOnly && (
          <IconButton
            icon="arrow-undo"
            tone="overlay"
            label={t('common.undo')}
            style={styles.undo}
            onPress={() => sendCommand({ type: 'undo' })}
          />
        )}
        <IconButton
          icon="scan-outline"
          tone="overlay"
          label={t('canvas.fit')}
          onPress={() => sendCommand({ type: 'fitContent' })}
        />
        <IconButton
          icon="download-outline"
          tone="overlay"
          label={t('canvas.save')}
          disabled={status.isEmpty}
          onPress={() => sendCommand({ type: 'takeSnapshot' })}
        />
      </View>
      <View style={styles.hint}>
        {status.isLoaded && status.isEmpty && (
          <Text color="onSurfaceVariant" centered>
            {t(isReadOnly ? 'canvas.emptyReadOnly' : 'canvas.empty')}
          </Text>
        )}
      </View>
      {!status.isConnected && <Banner icon="sync" message={t('canvas.reconnecting')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: spacing.sm, pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  undo: { marginRight: 'auto' },
  hint: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl,
    pointerEvents: 'none',
  },
});
