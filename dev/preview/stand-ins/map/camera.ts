import type { Coordinates } from '@/lib/device/location';
import type { Region } from '@/lib/device/map';
import { clampLatitude, type Size, toRadians, wrapLongitude } from '@/lib/map/geometry';
import type { Point } from '@/lib/point';

const MIN_WORLD_SIZE = 1024;
const MAX_WORLD_SIZE = 2 ** 28;

/** The centre in Web Mercator units from 0 to 1, and the width of the world in pixels. */
export interface Camera extends Point {
  worldSize: number;
}

function projectLatitude(lat: number): number {
  return 0.5 - Math.asinh(Math.tan(toRadians(clampLatitude(lat)))) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  const worldSize = Math.min(Math.max(camera.worldSize * factor, MIN_WORLD_SIZE), MAX_WORLD_SIZE);
  return { ...camera, worldSize };
}

export function panCamera({ x, y, worldSize }: Camera, offset: Point): Camera {
  return {
    x: x - offset.x / worldSize,
    y: Math.min(Math.max(y - offset.y / worldSize, 0), 1),
    worldSize,
  };
}

export function fitCamera({ lat, lng, latDelta, lngDelta }: Region, size: Size): Camera {
  const ySpan = projectLatitude(lat - latDelta / 2) - projectLatitude(lat + latDelta / 2);
  const worldSize = Math.min((size.width * 360) / lngDelta, size.height / ySpan);
  return zoomCamera({ x: lng / 360 + 0.5, y: projectLatitude(lat), worldSize }, 1);
}

export function getVisibleRegion({ x, y, worldSize }: Camera, size: Size): Region {
  const halfHeight = size.height / worldSize / 2;
  return {
    lat: unprojectLatitude(y),
    lng: wrapLongitude((x - 0.5) * 360),
    latDelta: unprojectLatitude(y - halfHeight) - unprojectLatitude(y + halfHeight),
    lngDelta: (size.width / worldSize) * 360,
  };
}

/** Returns the pixels from the centre of the map to the nearest copy of `location`. */
export function getPixelOffset({ x, y, worldSize }: Camera, location: Coordinates): Point {
  return {
    x: (wrapLongitude(location.lng - (x - 0.5) * 360) / 360) * worldSize,
    y: (projectLatitude(location.lat) - y) * worldSize,
  };
}
