import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { NO_ZOOM } from '@/lib/zoom';

import { toRect } from '../model/geometry';
import { applyOperation, findLabel } from '../model/operations';
import { applyZoom } from '../model/zoom';
import { drawCropOverlay, drawSelection } from '../rendering/overlays';
import { applyProjection, drawEdit, prepareResources } from '../rendering/renderer';
import type { Editor } from '../useEditor';
import { useCropGesture } from './useCropGesture';
import { useLabelGestures } from './useLabelGestures';
import { useStrokeGesture } from './useStrokeGesture';
import { useZoomGesture } from './useZoomGesture';

export function EditorCanvas({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { source, edit, projection, draft } = editor;
  const { tool, selectedLabelId } = editor.settings;
  const isCropping = tool === 'crop';
  const zoom = useSharedValue(NO_ZOOM);
  const gesture = Gesture.Simultaneous(
    useStrokeGesture(editor, zoom),
    useLabelGestures(editor, zoom),
    useCropGesture(editor, zoom),
    useZoomGesture(editor, zoom),
  );
  const resources = useMemo(
    () => prepareResources(edit.annotations, source.image, source.fonts),
    [edit.annotations, source],
  );

  useEffect(() => zoom.set(NO_ZOOM), [zoom, isCropping, edit.quarterTurns]);

  const picture = useDerivedValue(() => {
    const operation = draft.get();
    const shownEdit = operation ? applyOperation(edit, operation) : edit;
    const view = applyZoom(projection, zoom.get());
    const selectedLabel = findLabel(shownEdit, selectedLabelId);
    const visibleRegion = isCropping ? toRect(edit.sourceSize) : shownEdit.crop;
    return createPicture((canvas) => {
      applyProjection(canvas, view);
      drawEdit(canvas, { ...shownEdit, crop: visibleRegion }, resources);
      if (isCropping) drawCropOverlay(canvas, shownEdit.crop, view.scale);
      if (selectedLabel) drawSelection(canvas, selectedLabel, view.scale);
    });
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('editor.canvas')}
        style={styles.canvas}
        onLayout={({ nativeEvent }) => editor.setCanvasSize(nativeEvent.layout)}
      >
        <Canvas style={styles.canvas}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
