import {
  type SkCanvas,
  Skia,
  type SkParagraph,
  type SkTypeface,
  type SkTypefaceFontProvider,
  TextAlign,
} from '@shopify/react-native-skia';

import { fontFamilies, palette } from '@/constants/theme';

import type { Size } from '../model/geometry';
import type { Label } from '../model/operations';

/** Labels are laid out at this size and then scaled, so their line breaks never change. */
export const LABEL_FONT_SIZE = 18;
const MAX_LINE_WIDTH = 260;
const PADDING = { x: 12, y: 6 };
const CORNER_RADIUS = 8;

export function createLabelFonts(typeface: SkTypeface): SkTypefaceFontProvider {
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, fontFamilies.headingBold);
  return fonts;
}

/** A paragraph takes the glyphs that the app's font lacks from the system's fonts. */
function layOutText(text: string, color: string, fonts: SkTypefaceFontProvider): SkParagraph {
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fonts)
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies: [fontFamilies.headingBold],
      fontSize: LABEL_FONT_SIZE,
    })
    .addText(text)
    .build();
  paragraph.layout(MAX_LINE_WIDTH);
  return paragraph;
}

export function measureLabel(text: string, fonts: SkTypefaceFontProvider): Size {
  const paragraph = layOutText(text, palette.black, fonts);
  return {
    width: paragraph.getLongestLine() + 2 * PADDING.x,
    height: paragraph.getHeight() + 2 * PADDING.y,
  };
}

/** Draws the unscaled label around the origin. */
export function drawLabel(
  canvas: SkCanvas,
  { text, color, size: { width, height } }: Label,
  fonts: SkTypefaceFontProvider,
): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  const bounds = Skia.XYWHRect(-width / 2, -height / 2, width, height);
  canvas.drawRRect(Skia.RRectXY(bounds, CORNER_RADIUS, CORNER_RADIUS), paint);
  const textColor = color === palette.black ? palette.white : palette.black;
  layOutText(text, textColor, fonts).paint(canvas, -MAX_LINE_WIDTH / 2, PADDING.y - height / 2);
}
