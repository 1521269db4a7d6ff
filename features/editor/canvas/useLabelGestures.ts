import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/point';
import type { Zoom } from '@/lib/zoom';

import { mapToSource, type Rect } from '../model/geometry';
import { findLabel, findLabelAt, type Label } from '../model/operations';
import { applyZoom } from '../model/zoom';
import { LABEL_FONT_SIZE } from '../rendering/labels';
import { LABEL_SIZE_RANGE } from '../settings';
import type { Editor } from '../useEditor';
import { type Drag, useDraftGesture } from './useDraftGesture';

/** In screen points: how far a touch may miss a label, and how far a tap may move. */
const TOUCH_SLOP = 8;

function clampToRect(point: Point, { x, y, width, height }: Rect): Point {
  'worklet';
  return { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) };
}

/** A tap adds, selects or edits a label, a drag moves it, and a pinch scales the selected one. */
export function useLabelGestures(editor: Editor, zoom: SharedValue<Zoom>): ComposedGesture {
  const { edit, projection, draft, settings, dispatch, updateSettings } = editor;
  const isEnabled = settings.tool === 'text';
  const selectedLabel = findLabel(edit, settings.selectedLabelId);

  function handleTap(touch: Point): void {
    const view = applyZoom(projection, zoom.get());
    const point = mapToSource(view, touch);
    const label = findLabelAt(edit, point, TOUCH_SLOP / view.scale);
    if (label !== selectedLabel) updateSettings({ selectedLabelId: label?.id ?? null });
    else if (label) updateSettings({ typedLabel: label });
    else editor.startLabel(clampToRect(point, edit.crop));
  }

  function moveLabel({ start, translation, points, pointSize }: Drag): Label | null {
    'worklet';
    const label = findLabelAt(edit, start, TOUCH_SLOP * pointSize);
    if (!label || points.length === 1) return null;
    const center = { x: label.center.x + translation.x, y: label.center.y + translation.y };
    return { ...label, center: clampToRect(center, edit.crop) };
  }

  function scaleLabel(label: Label, factor: number): Label {
    'worklet';
    const unscaledSize = LABEL_FONT_SIZE * projection.scale;
    const { min, max } = LABEL_SIZE_RANGE;
    return { ...label, scale: clamp(label.scale * factor, min / unscaledSize, max / unscaledSize) };
  }

  function commitLabel(label: Label): void {
    dispatch(label);
    updateSettings({ selectedLabelId: label.id });
  }

  const pan = useDraftGesture(editor, zoom, { buildOperation: moveLabel, onFinish: commitLabel })
    .enabled(isEnabled)
    .minDistance(TOUCH_SLOP);
  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(TOUCH_SLOP)
    .onEnd(({ x, y }) => scheduleOnRN(handleTap, { x, y }));
  const pinch = Gesture.Pinch()
    .enabled(selectedLabel !== undefined)
    .onUpdate(({ scale }) => selectedLabel && draft.set(scaleLabel(selectedLabel, scale)))
    .onEnd(
      ({ scale }) => selectedLabel && scheduleOnRN(commitLabel, scaleLabel(selectedLabel, scale)),
    );
  return Gesture.Simultaneous(pan, tap, pinch);
}
