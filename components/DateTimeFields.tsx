import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

import { CONTROL_HEIGHT, spacing } from '@/constants/theme';
import { formatDay, formatTime } from '@/lib/format';

import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PICKER_LOCALE = 'en-GB';

registerTranslation(PICKER_LOCALE, enGB);

interface PickerFieldProps<Value> {
  label: string;
  value: Value;
  error?: string;
  onChange(value: Date): void;
}

interface PickerButtonProps {
  label: string;
  text: string;
  icon: IconName;
  error?: string;
  onPress(): void;
}

function PickerButton({ label, text, icon, error, onPress }: PickerButtonProps): ReactNode {
  return (
    <FieldFrame label={label} error={error}>
      <Touchable aria-label={`${label}, ${text}`} style={styles.button} onPress={onPress}>
        <Icon name={icon} size={18} color="onSurfaceVariant" />
        <Text numberOfLines={1}>{text}</Text>
      </Touchable>
    </FieldFrame>
  );
}

/** Changes the day of `value` and keeps its time, which is midnight when `value` is null. */
export function DateField({
  label,
  value,
  error,
  onChange,
}: PickerFieldProps<Date | null>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectDay({ date }: { date?: Date }): void {
    setIsOpen(false);
    if (!date) return;
    onChange(
      dayjs(date)
        .startOf('day')
        .hour(value?.getHours() ?? 0)
        .minute(value?.getMinutes() ?? 0)
        .toDate(),
    );
  }

  return (
    <>
      <PickerButton
        label={label}
        error={error}
        icon="calendar-outline"
        text={value ? formatDay(value) : t('common.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={PICKER_LOCALE}
          label={label}
          date={value ?? undefined}
          startWeekOnMonday
          allowEditing={false}
          onChange={selectDay}
          onConfirm={selectDay}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Changes the time of `value` and keeps its day. */
export function TimeField({ label, value, error, onChange }: PickerFieldProps<Date>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        error={error}
        icon="time-outline"
        text={formatTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={PICKER_LOCALE}
          label={label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          hours={value.getHours()}
          minutes={value.getMinutes()}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ hours, minutes }) => {
            setIsOpen(false);
            onChange(dayjs(value).hour(hours).minute(minutes).startOf('minute').toDate());
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT - 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
