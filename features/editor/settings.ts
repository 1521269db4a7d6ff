import { palette } from '@/constants/theme';

import type { Label } from './model/operations';

export const ANNOTATION_COLORS = [
  { name: 'red', value: '#FF5A5A' },
  { name: 'yellow', value: palette.yellow },
  { name: 'green', value: palette.success },
  { name: 'blue', value: palette.accent },
  { name: 'purple', value: '#B18CFF' },
  { name: 'white', value: palette.white },
  { name: 'black', value: palette.black },
] as const;

/** Sizes are as they appear on the screen, whatever the photo's resolution. */
export const STROKE_SIZE_RANGE = { min: 1, max: 50 };
export const LABEL_SIZE_RANGE = { min: 6, max: 96 };

export type Tool = 'brush' | 'eraser' | 'text' | 'crop' | 'adjust';

/** The state of the tools, which is not part of the edit or its history. */
export interface ToolSettings {
  tool: Tool;
  brushColor: string;
  brushSize: number;
  eraserSize: number;
  labelColor: string;
  selectedLabelId: string | null;
  /** The label whose text is being typed. */
  typedLabel: Label | null;
  isAspectLocked: boolean;
}

export const DEFAULT_SETTINGS: ToolSettings = {
  tool: 'brush',
  brushColor: ANNOTATION_COLORS[0].value,
  brushSize: 8,
  eraserSize: 28,
  labelColor: palette.yellow,
  selectedLabelId: null,
  typedLabel: null,
  isAspectLocked: false,
};
