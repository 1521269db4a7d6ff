import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { DateField } from '@/components';

interface DayFieldProps {
  label: string;
  value: string | null;
  onChange(day: string): void;
}

/** A `DateField` whose value is a day as YYYY-MM-DD. */
export function DayField({ label, value, onChange }: DayFieldProps): ReactNode {
  return (
    <DateField
      label={label}
      value={value ? dayjs(value).toDate() : null}
      onChange={(date) => onChange(dayjs(date).format('YYYY-MM-DD'))}
    />
  );
}
