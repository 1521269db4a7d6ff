import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { spacing } from '@/constants/theme';
import type { Point } from '@/lib/point';

import { fitRegion, type Projection, type Size, toRect } from './model/geometry';
import {
  type EditHistory,
  EMPTY_HISTORY,
  type HistoryAction,
  reduceHistory,
} from './model/history';
import { buildEdit, type Edit, type EditOperation } from './model/operations';
import { DEFAULT_SETTINGS, type ToolSettings } from './settings';
import type { EditorSource } from './source';

export interface Editor {
  source: EditorSource;
  history: EditHistory;
  edit: Edit;
  settings: ToolSettings;
  /** The projection of the photo on the canvas, before any zoom. */
  projection: Projection;
  /** The operation in progress, which the canvas shows without a React render. */
  draft: SharedValue<EditOperation | null>;
  /** True while a finger is on the canvas. */
  isTouching: SharedValue<boolean>;
  dispatch(action: HistoryAction): void;
  updateSettings(changes: Partial<ToolSettings>): void;
  setCanvasSize(size: Size): void;
  /** Asks for the text of a new label at `center`. */
  startLabel(center: Point): void;
}

function mergeSettings(settings: ToolSettings, changes: Partial<ToolSettings>): ToolSettings {
  return { ...settings, ...changes };
}

export function useEditor(source: EditorSource): Editor {
  const [history, dispatch] = useReducer(reduceHistory, EMPTY_HISTORY);
  const [settings, updateSettings] = useReducer(mergeSettings, DEFAULT_SETTINGS);
  const [canvasSize, setCanvasSize] = useState({ width: 0, height: 0 });
  const draft = useSharedValue<EditOperation | null>(null);
  const isTouching = useSharedValue(false);
  const edit = useMemo(() => buildEdit(source.sourceSize, history.applied), [source, history]);
  const projection =
    settings.tool === 'crop'
      ? fitRegion(toRect(edit.sourceSize), edit.quarterTurns, canvasSize, spacing.xl)
      : fitRegion(edit.crop, edit.quarterTurns, canvasSize);

  // A finished draft stays on the canvas until the edit includes it, so that it never flickers.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isTouching.get()) draft.set(null);
    });
  }, [edit, draft, isTouching]);

  function startLabel(center: Point): void {
    updateSettings({
      typedLabel: {
        type: 'label',
        id: randomUUID(),
        text: '',
        color: settings.labelColor,
        center,
        size: { width: 0, height: 0 },
        scale: 1 / projection.scale,
        quarterTurns: edit.quarterTurns,
      },
    });
  }

  return {
    source,
    history,
    edit,
    settings,
    projection,
    draft,
    isTouching,
    dispatch,
    updateSettings,
    setCanvasSize,
    startLabel,
  };
}
