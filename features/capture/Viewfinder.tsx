import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components';
import { spacing } from '@/constants/theme';
import type { CameraProps } from '@/lib/device/camera';
import { useDevice } from '@/lib/device/DeviceContext';

const ZOOM_STEP = 0.1;
const PINCH_SENSITIVITY = 0.4;

/** The camera with pinch and button zoom. `children` are status chips in its lower corner. */
export function Viewfinder({ children, ...cameraProps }: CameraProps): ReactNode {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const [zoom, setZoom] = useState(0);

  function changeZoom(delta: number): void {
    setZoom((current) => Math.min(Math.max(current + delta, 0), 1));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom((scaleChange - 1) * PINCH_SENSITIVITY));

  return (
    <View style={styles.viewfinder}>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Camera zoom={zoom} style={StyleSheet.absoluteFill} {...cameraProps} />
        </View>
      </GestureDetector>
      <View style={styles.status}>{children}</View>
      <View style={styles.zoom}>
        <IconButton
          icon="add"
          tone="overlay"
          label={t('capture.zoomIn')}
          disabled={zoom >= 1}
          onPress={() => changeZoom(ZOOM_STEP)}
        />
        <IconButton
          icon="remove"
          tone="overlay"
          label={t('capture.zoomOut')}
          disabled={zoom <= 0}
          onPress={() => changeZoom(-ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  status: { flex: 1, alignItems: 'flex-start' },
  zoom: { gap: spacing.sm },
});
