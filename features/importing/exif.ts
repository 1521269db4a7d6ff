import { z } from 'zod';

import type { Coordinates } from '@/lib/device/location';

const gpsSchema = z.object({
  GPSLatitude: z.number().min(-90).max(90),
  GPSLongitude: z.number().min(-180).max(180),
  GPSLatitudeRef: z.string().optional(),
  GPSLongitudeRef: z.string().optional(),
});

const timeSchema = z.object({
  DateTimeOriginal: z.string(),
  OffsetTimeOriginal: z.string().default(''),
});

export function readExifLocation(exif: unknown): Coordinates | null {
  const { data } = gpsSchema.safeParse(exif);
  if (!data) return null;
  return {
    lat: data.GPSLatitudeRef === 'S' ? -Math.abs(data.GPSLatitude) : data.GPSLatitude,
    lng: data.GPSLongitudeRef === 'W' ? -Math.abs(data.GPSLongitude) : data.GPSLongitude,
  };
}

/** A time without a UTC offset is read in the device's zone. */
export function readExifTime(exif: unknown): Date | undefined {
  const { data } = timeSchema.safeParse(exif);
  if (!data) return undefined;
  const isoTime = data.DateTimeOriginal.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  const time = new Date(isoTime + data.OffsetTimeOriginal.trim());
  return Number.isNaN(time.getTime()) ? undefined : time;
}
