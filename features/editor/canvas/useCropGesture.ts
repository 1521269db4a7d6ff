import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { Zoom } from '@/lib/zoom';

import { dragCrop, findCropHandle } from '../model/crop';
import type { EditOperation } from '../model/operations';
import type { Editor } from '../useEditor';
import { type Drag, useDraftGesture } from './useDraftGesture';

export function useCropGesture(editor: Editor, zoom: SharedValue<Zoom>): PanGesture {
  const { crop, sourceSize } = editor.edit;
  const { tool, isAspectLocked } = editor.settings;

  function buildOperation({ start, translation, pointSize }: Drag): EditOperation | null {
    'worklet';
    const handle = findCropHandle(crop, start, (MIN_TOUCH_SIZE / 2) * pointSize);
    if (!handle) return null;
    const rect = dragCrop(crop, { handle, translation, isAspectLocked }, sourceSize);
    const isMoved = rect.x !== crop.x || rect.y !== crop.y;
    const isResized = rect.width !== crop.width || rect.height !== crop.height;
    return isMoved || isResized ? { type: 'crop', rect } : null;
  }

  const gesture = useDraftGesture(editor, zoom, { buildOperation, onFinish: editor.dispatch });
  return gesture.enabled(tool === 'crop');
}
