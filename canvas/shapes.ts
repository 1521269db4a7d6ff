import Konva from 'konva';
import { getStroke } from 'perfect-freehand';

import { darkColors, palette } from '@/constants/theme';

import type { Shape } from './types';

export const FONT_FAMILY = 'Pretendard';
const HIGHLIGHTER_OPACITY = 0.4;
const ARROW_HEAD_RATIO = 3;
const HIT_WIDTH_RATIO = 5;

/** An image's node is a grey rectangle until it receives its bitmap. */
export function createNode(shape: Shape): Konva.Shape {
  switch (shape.kind) {
    case 'pen':
    case 'highlighter': {
      const isPen = shape.kind === 'pen';
      const outline = getStroke(shape.points, {
        size: shape.size,
        thinning: isPen ? 0.3 : 0,
        last: true,
      });
      return new Konva.Line({
        points: outline.flat(),
        closed: true,
        fill: shape.color,
        opacity: isPen ? 1 : HIGHLIGHTER_OPACITY,
        hitStrokeWidth: isPen ? shape.size * HIT_WIDTH_RATIO : 0,
      });
    }
    case 'arrow':
      return new Konva.Arrow({
        points: [...shape.start, ...shape.end],
        fill: shape.color,
        stroke: shape.color,
        strokeWidth: shape.size,
        hitStrokeWidth: shape.size * HIT_WIDTH_RATIO,
        pointerLength: shape.size * ARROW_HEAD_RATIO,
        pointerWidth: shape.size * ARROW_HEAD_RATIO,
        lineCap: 'round',
        lineJoin: 'round',
      });
    case 'text':
      return new Konva.Text({
        x: shape.position[0],
        y: shape.position[1],
        text: shape.text,
        fill: shape.color,
        fontFamily: `${FONT_FAMILY}, sans-serif`,
        fontSize: shape.size,
        lineHeight: 1.2,
        // The outline keeps the text readable on a photo.
        stroke: palette.ink,
        strokeWidth: shape.size / 5,
        lineJoin: 'round',
        fillAfterStrokeEnabled: true,
      });
    case 'image':
      return new Konva.Image({
        x: shape.position[0],
        y: shape.position[1],
        width: shape.width,
        height: shape.height,
        image: undefined,
        fill: darkColors.surfaceVariant,
        cornerRadius: 16,
      });
  }
}
