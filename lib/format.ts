import dayjs, { type ConfigType } from 'dayjs';
import { t } from 'i18next';

import { GIB, KIB, MIB } from '@/constants/limits';
import type { Coordinates } from '@/lib/device/location';

const MAX_BADGE_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function formatBytes(bytes: number): string {
  if (bytes >= GIB) return t('common.gigabytes', { value: (bytes / GIB).toFixed(1) });
  if (bytes >= MIB) {
    return t('common.megabytes', { value: (bytes / MIB).toFixed(bytes < 10 * MIB ? 1 : 0) });
  }
  return t('common.kilobytes', { value: Math.ceil(bytes / KIB) });
}

/** Formats as m:ss, or h:mm:ss from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the day in the device's zone as YYYY-MM-DD. */
export function toDayString(time: ConfigType): string {
  return dayjs(time).format('YYYY-MM-DD');
}

export function formatDay(time: ConfigType): string {
  const day = dayjs(time);
  const today = dayjs();
  if (day.isSame(today, 'day')) return t('common.today');
  if (day.isSame(today.subtract(1, 'day'), 'day')) return t('common.yesterday');
  if (day.isSame(today.add(1, 'day'), 'day')) return t('common.tomorrow');
  return day.format(day.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

export function formatTime(time: ConfigType): string {
  return dayjs(time).format('HH:mm');
}

export function formatDateTime(time: ConfigType): string {
  return `${formatDay(time)} ${formatTime(time)}`;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
