import { randomUUID } from 'expo-crypto';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { Zoom } from '@/lib/zoom';

import type { Stroke } from '../model/operations';
import type { Editor } from '../useEditor';
import { type Drag, useDraftGesture } from './useDraftGesture';

export function useStrokeGesture(editor: Editor, zoom: SharedValue<Zoom>): PanGesture {
  const { tool, brushColor, brushSize, eraserSize } = editor.settings;
  const color = tool === 'eraser' ? null : brushColor;
  const size = tool === 'eraser' ? eraserSize : brushSize;

  function buildOperation({ points, pointSize }: Drag): Stroke {
    'worklet';
    return { type: 'stroke', id: 'draft', points, color, width: size * pointSize };
  }

  return useDraftGesture(editor, zoom, {
    buildOperation,
    onFinish: (stroke) => editor.dispatch({ ...stroke, id: randomUUID() }),
  }).enabled(tool === 'brush' || tool === 'eraser');
}
