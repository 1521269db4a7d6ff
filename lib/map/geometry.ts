import type { Bounds } from '@/lib/api';
import type { Coordinates } from '@/lib/device/location';
import type { Region } from '@/lib/device/map';

const EARTH_RADIUS_M = 6_371_000;
const MAX_MERCATOR_LATITUDE = 85;
const MIN_SPAN_DEGREES = 0.0005;
const DEFAULT_SPAN_DEGREES = 0.01;
/** Leaves room for markers and controls around fitted bounds. */
const FIT_MARGIN_FACTOR = 1.5;
const QUERY_STEPS_PER_VIEWPORT = 4;

export const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };
const WORLD_REGION: Region = { lat: 20, lng: 0, latDelta: 100, lngDelta: 120 };

export interface Size {
  width: number;
  height: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function clampLatitude(lat: number): number {
  return Math.min(Math.max(lat, -MAX_MERCATOR_LATITUDE), MAX_MERCATOR_LATITUDE);
}

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function getLongitudeSpan({ west, east }: Pick<Bounds, 'west' | 'east'>): number {
  return east - west + (west > east ? 360 : 0);
}

export function containsLocation(bounds: Bounds, { lat, lng }: Coordinates): boolean {
  const lngOffset = getLongitudeSpan({ west: bounds.west, east: lng });
  return lat >= bounds.south && lat <= bounds.north && lngOffset <= getLongitudeSpan(bounds);
}

/** Returns the narrowest bounds around `locations`, which may cross the antimeridian. */
export function computeBounds(locations: Coordinates[]): Bounds {
  const latitudes = locations.map(({ lat }) => lat);
  const longitudes = [...new Set(locations.map(({ lng }) => lng))].sort((a, b) => a - b);
  const [narrowest] = longitudes
    .map((west, index) => ({ west, east: longitudes.at(index - 1) ?? west }))
    .sort((a, b) => getLongitudeSpan(a) - getLongitudeSpan(b));
  if (!narrowest) return WORLD_BOUNDS;
  return { ...narrowest, south: Math.min(...latitudes), north: Math.max(...latitudes) };
}

export function fitBounds(bounds: Bounds, minSpanDegrees = MIN_SPAN_DEGREES): Region {
  const addMargin = (span: number): number => Math.max(span * FIT_MARGIN_FACTOR, minSpanDegrees);
  const lngSpan = getLongitudeSpan(bounds);
  const lat = clampLatitude((bounds.south + bounds.north) / 2);
  return {
    lat,
    lng: wrapLongitude(bounds.west + lngSpan / 2),
    // The native maps reject a region that reaches past a pole or around the globe.
    latDelta: Math.min(addMargin(bounds.north - bounds.south), 2 * (90 - Math.abs(lat))),
    lngDelta: Math.min(addMargin(lngSpan), 359),
  };
}

/** Returns a region that shows `locations` and their surroundings. */
export function fitLocations(locations: Coordinates[]): Region {
  if (locations.length === 0) return WORLD_REGION;
  return fitBounds(computeBounds(locations), DEFAULT_SPAN_DEGREES);
}

function snapOutwards(centre: number, span: number): [number, number] {
  const step =
    2 ** Math.ceil(Math.log2(Math.max(span, MIN_SPAN_DEGREES) / QUERY_STEPS_PER_VIEWPORT));
  return [
    Math.floor((centre - span / 2) / step) * step,
    Math.ceil((centre + span / 2) / step) * step,
  ];
}

/** Returns bounds that cover `region` and stay the same over a small pan, so that they cache. */
export function getQueryBounds({ lat, lng, latDelta, lngDelta }: Region): Bounds {
  // In the Mercator projection, more than half of `latDelta` lies on the equator's side.
  const [south, north] = snapOutwards(lat, latDelta * (1 + latDelta / 90));
  const [west, east] = snapOutwards(lng, lngDelta);
  const latitudes = { south: Math.max(south, -90), north: Math.min(north, 90) };
  if (east - west >= 360) return { ...WORLD_BOUNDS, ...latitudes };
  return { west: wrapLongitude(west), east: wrapLongitude(east), ...latitudes };
}

/** The haversine distance. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}
