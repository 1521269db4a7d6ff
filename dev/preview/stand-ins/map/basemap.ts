import type { CSSProperties } from 'react';

import type { Camera } from './camera';

const MIN_TILE_SIZE = 420;
/** The drawing grows by this factor while zooming in, and then starts again. */
const TILE_ZOOM_RANGE = 2;

const LIGHT_COLORS = {
  land: '#F1EDE2',
  town: '#E9E4D6',
  forest: '#D5E8CC',
  water: '#BED5FF',
  road: '#FFFFFF',
};
const DARK_COLORS = {
  land: '#141517',
  town: '#1A1B1E',
  forest: '#17281F',
  water: '#24406F',
  road: '#383A3F',
};

/** An invented landscape whose edges match, so that it repeats without a seam. */
function drawTile({ land, town, forest, water, road }: typeof LIGHT_COLORS): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 1000">
    <path fill="${land}" d="M0 0h1000v1000H0z"/>
    <g fill="${forest}">
      <path d="M40 120C120 40 300 60 330 190S250 400 130 380 -10 200 40 120z"/>
      <path d="M690 640C760 560 930 580 960 700S900 930 780 910 630 720 690 640z"/>
      <path d="M720 90C780 40 900 60 910 140S830 260 760 230 680 130 720 90z"/>
      <path d="M90 800C140 750 240 780 250 850S170 950 110 920 60 840 90 800z"/>
    </g>
    <g fill="${town}">
      <path d="M262 470l110-14 8 70-108 22zM282 600l96-22 12 110-92 16z"/>
      <path d="M690 330l110-8 6 110-112 10zM836 320l84-6 6 128-84-8z"/>
    </g>
    <path fill="${water}" d="M790 740c30-30 90-14 92 26s-46 66-82 48-30-52-10-74z"/>
    <g fill="none" stroke-linecap="square">
      <path stroke="${water}" stroke-width="34" d="M560 0C560 140 460 220 480 400S640 600 600 760 560 900 560 1000"/>
      <g stroke="${road}">
        <path stroke-width="11" d="M0 540C140 540 200 600 400 540S700 450 820 490 920 540 1000 540"/>
        <path stroke-width="9" d="M210 0C210 200 230 420 260 640S210 880 210 1000"/>
        <path stroke-width="4.5" d="M0 280L420 230 700 300 1000 280M0 740L300 730 640 850 760 960 1000 740"/>
        <path stroke-width="4.5" d="M820 0L812 300 826 490 660 620 690 880 820 1000M400 0L380 330 410 720 400 1000"/>
        <path stroke-width="2.5" d="M0 60L400 90 812 30 1000 60M70 0L100 540 40 740 70 1000M240 440L670 380 660 50M940 284L946 534"/>
      </g>
    </g>
  </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

const LIGHT_TILE = drawTile(LIGHT_COLORS);
const DARK_TILE = drawTile(DARK_COLORS);

export function buildBasemapStyle({ x, y, worldSize }: Camera, isDark: boolean): CSSProperties {
  const level = Math.floor(Math.log(worldSize / MIN_TILE_SIZE) / Math.log(TILE_ZOOM_RANGE));
  const tileSize = worldSize / TILE_ZOOM_RANGE ** level;
  const formatOffset = (centre: number): string =>
    `calc(50% - ${(centre * worldSize) % tileSize}px)`;
  return {
    backgroundImage: isDark ? DARK_TILE : LIGHT_TILE,
    backgroundSize: `${tileSize}px ${tileSize}px`,
    backgroundPosition: `${formatOffset(x)} ${formatOffset(y)}`,
  };
}
