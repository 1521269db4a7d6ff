/** Every position and length is in source pixels, so crop and rotation never move an annotation. */
import type { Point } from '@/lib/point';

import { type Rect, rotateSize, type Size, toRect } from './geometry';

export interface Stroke {
  type: 'stroke';
  id: string;
  points: Point[];
  width: number;
  /** Null erases the annotations below the stroke. */
  color: string | null;
}

export interface Label {
  type: 'label';
  id: string;
  text: string;
  color: string;
  center: Point;
  /** The size of the laid-out text with its padding, before `scale`. */
  size: Size;
  scale: number;
  /** The rotation of the photo at which the label is upright. */
  quarterTurns: number;
}

export type Annotation = Stroke | Label;

export const ADJUSTMENT_NAMES = ['brightness', 'contrast', 'saturation'] as const;
export const MAX_ADJUSTMENT = 100;

export type AdjustmentName = (typeof ADJUSTMENT_NAMES)[number];
export type Adjustments = Record<AdjustmentName, number>;

/** An annotation replaces the one with the same id, and goes on top. */
export type EditOperation =
  | Annotation
  | { type: 'remove'; id: string }
  | { type: 'crop'; rect: Rect }
  | { type: 'rotate' }
  | { type: 'adjust'; name: AdjustmentName; value: number };

/** The result of a list of operations. */
export interface Edit {
  sourceSize: Size;
  /** From bottom to top. */
  annotations: Annotation[];
  crop: Rect;
  quarterTurns: number;
  adjustments: Adjustments;
}

export function applyOperation(edit: Edit, operation: EditOperation): Edit {
  'worklet';
  switch (operation.type) {
    case 'stroke':
    case 'label':
    case 'remove': {
      const others = edit.annotations.filter(({ id }) => id !== operation.id);
      return {
        ...edit,
        annotations: operation.type === 'remove' ? others : [...others, operation],
      };
    }
    case 'crop':
      return { ...edit, crop: operation.rect };
    case 'rotate':
      return { ...edit, quarterTurns: (edit.quarterTurns + 1) % 4 };
    case 'adjust':
      return { ...edit, adjustments: { ...edit.adjustments, [operation.name]: operation.value } };
  }
}

export function buildEdit(sourceSize: Size, operations: EditOperation[]): Edit {
  return operations.reduce<Edit>(applyOperation, {
    sourceSize,
    annotations: [],
    crop: toRect(sourceSize),
    quarterTurns: 0,
    adjustments: { brightness: 0, contrast: 0, saturation: 0 },
  });
}

export function getOutputSize({ crop, quarterTurns }: Edit): Size {
  return rotateSize(crop, quarterTurns);
}

export function getLabelBounds({ center, size, scale, quarterTurns }: Label): Rect {
  'worklet';
  const scaledSize = { width: size.width * scale, height: size.height * scale };
  const { width, height } = rotateSize(scaledSize, quarterTurns);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

function listLabels({ annotations }: Edit): Label[] {
  'worklet';
  return annotations.filter((annotation) => annotation.type === 'label');
}

export function findLabel(edit: Edit, labelId: string | null): Label | undefined {
  'worklet';
  return listLabels(edit).find(({ id }) => id === labelId);
}

/** Returns the topmost label within `tolerance` of `point`. */
export function findLabelAt(edit: Edit, point: Point, tolerance: number): Label | undefined {
  'worklet';
  return listLabels(edit).findLast((label) => {
    const { width, height } = getLabelBounds(label);
    return (
      Math.abs(point.x - label.center.x) <= width / 2 + tolerance &&
      Math.abs(point.y - label.center.y) <= height / 2 + tolerance
    );
  });
}
