import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDay, formatTime, toDayString } from '@/lib/format';

import { Button } from './Button';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';
import { Section } from './Section';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface PickerFieldProps<Value> {
  label: string;
  value: Value;
  error?: string;
  onChange(value: Date): void;
}

/** Changes the day of `value` and keeps its time, which is midnight when `value` is null. */
export function DateField({
  label,
  value,
  error,
  onChange,
}: PickerFieldProps<Date | null>): ReactNode {
  const { t } = useTranslation();
  const [browsedMonth, setBrowsedMonth] = useState<string | null>(null);
  return (
    <PickerField
      label={label}
      error={error}
      icon="calendar-outline"
      text={value ? formatDay(value) : t('common.chooseDate')}
    >
      {(closePicker) => (
        <MonthCalendar
          month={browsedMonth ?? toDayString(value ?? new Date())}
          selectedDay={value && toDayString(value)}
          onChangeMonth={setBrowsedMonth}
          onSelectDay={(day) => {
            closePicker();
            setBrowsedMonth(null);
            onChange(
              dayjs(day)
                .hour(value?.getHours() ?? 0)
                .minute(value?.getMinutes() ?? 0)
                .toDate(),
            );
          }}
        />
      )}
    </PickerField>
  );
}

/** A `DateField` whose value is a day as YYYY-MM-DD. */
export function DayField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string | null;
  onChange(day: string): void;
}): ReactNode {
  return (
    <DateField
      label={label}
      value={value ? dayjs(value).toDate() : null}
      onChange={(date) => onChange(toDayString(date))}
    />
  );
}

/** Changes the time of `value` and keeps its day. */
export function TimeField({ label, value, error, onChange }: PickerFieldProps<Date>): ReactNode {
  const { t } = useTranslation();
  const time = dayjs(value).startOf('minute');
  return (
    <PickerField label={label} error={error} icon="time-outline" text={formatTime(value)}>
      {(closePicker) => (
        <>
          <NumberGrid
            title={t('common.hour')}
            options={HOURS}
            value={time.hour()}
            onChange={(hour) => onChange(time.hour(hour).toDate())}
          />
          <NumberGrid
            title={t('common.minute')}
            options={MINUTES}
            value={time.minute()}
            onChange={(minute) => onChange(time.minute(minute).toDate())}
          />
          <Button label={t('common.useTime', { time: formatTime(value) })} onPress={closePicker} />
        </>
      )}
    </PickerField>
  );
}

interface NumberGridProps {
  title: string;
  options: number[];
  value: number;
  onChange(value: number): void;
}

function NumberGrid({ title, options, value, onChange }: NumberGridProps): ReactNode {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option) => (
          <Button
            key={option}
            pill
            role="radio"
            aria-checked={option === value}
            tone={option === value ? 'primary' : 'plain'}
            label={String(option).padStart(2, '0')}
            style={styles.option}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '16.66%', paddingHorizontal: 0 },
});
