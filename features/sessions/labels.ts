import dayjs from 'dayjs';
import { t } from 'i18next';

import type { SessionRead } from '@/lib/api';
import { formatDateTime } from '@/lib/format';

/** Formats as "12 min ago" or "in 4 hours". `now` is in epoch milliseconds. */
export function formatRelativeTime(time: string, now: number): string {
  const direction = dayjs(time).isAfter(now) ? 'future' : 'past';
  for (const unit of ['day', 'hour', 'minute'] as const) {
    const count = Math.abs(dayjs(time).diff(now, unit, true));
    if (count >= 1) return t(`sessions.${direction}.${unit}`, { count: Math.round(count) });
  }
  return t('sessions.justNow');
}

export function describeStart({ startsAt, hostName }: SessionRead): string {
  return t('sessions.startAndHost', { time: formatDateTime(startsAt), name: hostName });
}
