import type { ArrowShape, StrokeShape } from '@/lib/api';
import type { CanvasTool } from '@/lib/canvasBridge';

import type { CanvasDocument } from './CanvasDocument';
import { generateId } from './generateId';
import { type Drag, interpolatePoint, measureDistance } from './gestures';
import type { Scene } from './Scene';
import type { Element, Point } from './types';
import type { Viewport } from './Viewport';

/** In screen pixels, so that a tool feels the same at every zoom. */
export const TOOL_SIZES = { pen: 5, highlighter: 22, arrow: 4, text: 18 };
const MAX_STROKE_POINTS = 1000;
const ERASER_STEP = 4;
const TAP_DISTANCE = 8;

interface ToolContext {
  canvasDocument: CanvasDocument;
  scene: Scene;
  viewport: Viewport;
  color: string;
  /** Shows the cursor and the draft to every participant. */
  showPointer(position: Point, draft: Element | null): void;
  requestText(position: Point): void;
}

function startDrawing(
  kind: 'pen' | 'highlighter' | 'arrow',
  start: Point,
  context: ToolContext,
): Drag {
  const { canvasDocument, viewport, color, showPointer } = context;
  const size = TOOL_SIZES[kind] / viewport.scale;
  let position = viewport.toCanvasPoint(start);

  function createDraft(): { id: string; shape: StrokeShape | ArrowShape } {
    return {
      id: generateId(),
      shape:
        kind === 'arrow'
          ? { kind, color, size, start: position, end: position }
          : { kind, color, size, points: [position] },
    };
  }

  let draft = createDraft();
  return {
    move(_from, to) {
      if (draft.shape.kind !== 'arrow' && draft.shape.points.length === MAX_STROKE_POINTS) {
        canvasDocument.addElement(draft);
        draft = createDraft();
      }
      position = viewport.toCanvasPoint(to);
      if (draft.shape.kind === 'arrow') draft.shape.end = position;
      else draft.shape.points.push(position);
      showPointer(position, draft);
    },
    finish(end) {
      if (kind === 'arrow' && measureDistance(start, end) < TAP_DISTANCE) {
        showPointer(position, null);
      } else canvasDocument.addElement(draft);
    },
    cancel: () => showPointer(position, null),
  };
}

/** A drag erases the drawings that it crosses. Only a tap erases an image. */
function startErasing(
  start: Point,
  { canvasDocument, scene, viewport, showPointer }: ToolContext,
): Drag {
  let isTap = true;
  return {
    move(from, to) {
      const origin = isTap ? start : from;
      isTap &&= measureDistance(start, to) < TAP_DISTANCE;
      if (isTap) return;
      const stepCount = Math.ceil(measureDistance(origin, to) / ERASER_STEP);
      for (let step = 0; step < stepCount; step += 1) {
        const element = scene.findElementAt(interpolatePoint(origin, to, step / stepCount));
        if (element && element.shape.kind !== 'image') canvasDocument.eraseElement(element);
      }
      showPointer(viewport.toCanvasPoint(to), null);
    },
    finish() {
      const element = isTap && scene.findElementAt(start);
      if (element) canvasDocument.eraseElement(element);
    },
  };
}

export function startToolDrag(tool: CanvasTool, start: Point, context: ToolContext): Drag {
  switch (tool) {
    case 'pan':
      return { move: (from, to) => context.viewport.transformView(from, to) };
    case 'text':
      return { finish: (point) => context.requestText(context.viewport.toCanvasPoint(point)) };
    case 'eraser':
      return startErasing(start, context);
    default:
      return startDrawing(tool, start, context);
  }
}
