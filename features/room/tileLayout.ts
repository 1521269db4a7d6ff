const TILE_GAP = 8;
const COLUMN_COUNT = 2;
/** Part of a further row stays in view, which shows that the grid scrolls. */
const MAX_VISIBLE_ROWS = 3.25;

export interface Size {
  width: number;
  height: number;
}

interface TileFrame extends Size {
  left: number;
  top: number;
}

/** Returns the share of the viewport's height for a full-width first tile, or 0 for none. */
function getLeadFraction(tileCount: number, isFirstEnlarged: boolean): number {
  if (tileCount === 1) return 1;
  if (isFirstEnlarged) return 0.76;
  return { 2: 0.5, 3: 0.58, 5: 0.4 }[tileCount] ?? 0;
}

/** Arranges the tiles in two columns. Those that do not fit continue below `viewport`. */
export function layoutTiles(
  tileCount: number,
  viewport: Size,
  isFirstEnlarged: boolean,
): TileFrame[] {
  const leadFraction = getLeadFraction(tileCount, isFirstEnlarged);
  const gridCount = leadFraction > 0 ? tileCount - 1 : tileCount;
  const visibleRowCount = isFirstEnlarged
    ? 1
    : Math.min(Math.ceil(gridCount / COLUMN_COUNT), MAX_VISIBLE_ROWS);
  // Each cell includes one gap, so the area that they share is one gap larger than the viewport.
  const leadHeight = (viewport.height + TILE_GAP) * leadFraction;
  const rowHeight = (viewport.height + TILE_GAP - leadHeight) / visibleRowCount;
  const columnWidth = (viewport.width + TILE_GAP) / Math.min(gridCount, COLUMN_COUNT);

  const grid = Array.from({ length: gridCount }, (_, index) => ({
    left: (index % COLUMN_COUNT) * columnWidth,
    top: leadHeight + Math.floor(index / COLUMN_COUNT) * rowHeight,
    width: columnWidth - TILE_GAP,
    height: rowHeight - TILE_GAP,
  }));
  const lead = { left: 0, top: 0, width: viewport.width, height: leadHeight - TILE_GAP };
  return leadFraction > 0 ? [lead, ...grid] : grid;
}

export function isFrameVisible(
  { top, height }: TileFrame,
  viewport: Size,
  scrollOffset: number,
): boolean {
  return top < scrollOffset + viewport.height && top + height > scrollOffset;
}
