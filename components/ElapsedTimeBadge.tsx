import { type ReactNode } from 'react';

import { formatDuration } from '@/lib/format';
import { useNow } from '@/lib/useNow';

import { Badge } from './Badge';

/** A coral pill that counts up from `startTime`, in epoch milliseconds. */
export function ElapsedTimeBadge({
  label,
  startTime,
}: {
  label: string;
  startTime: number;
}): ReactNode {
  const elapsedMs = Math.max(useNow(1000) - startTime, 0);
  return <Badge tone="live" icon="ellipse" label={`${label} ${formatDuration(elapsedMs)}`} />;
}
