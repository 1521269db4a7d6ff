import dayjs from 'dayjs';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/constants/theme';
import { toDayString } from '@/lib/format';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** Days are YYYY-MM-DD. */
interface MonthCalendarProps {
  /** Any day of the month to show. */
  month: string;
  selectedDay: string | null;
  /** Renders what a day's cell shows below its number. */
  renderDayContent?(day: string): ReactNode;
  onChangeMonth(month: string): void;
  onSelectDay(day: string): void;
}

/** The library memoises its cells, so they get their state from context instead of props. */
const CalendarContext = createContext<MonthCalendarProps | null>(null);

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const firstDay = dayjs(props.month).startOf('month');

  function moveMonth(offset: number): void {
    props.onChangeMonth(toDayString(firstDay.add(offset, 'month')));
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="subheading" role="heading" style={styles.cell}>
          {firstDay.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-back"
          tone="plain"
          label={t('common.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          tone="plain"
          label={t('common.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </View>
      <CalendarContext value={props}>
        <Calendar
          initialDate={toDayString(firstDay)}
          firstDay={MONDAY}
          theme={CALENDAR_THEME}
          style={styles.calendar}
          customHeader={WeekdayNames}
          dayComponent={DayCell}
        />
      </CalendarContext>
    </View>
  );
}

function WeekdayNames(): ReactNode {
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          color="onSurfaceVariant"
          centered
          compact
          style={styles.cell}
        >
          {
            dayjs()
              .day(MONDAY + index)
              .format('dd')[0]
          }
        </Text>
      ))}
    </View>
  );
}

function DayCell({ date }: { date?: DateData }): ReactNode {
  const calendar = use(CalendarContext);
  if (!date || !calendar) return null;
  const day = date.dateString;
  const isSelected = day === calendar.selectedDay;
  const isInMonth = dayjs(day).isSame(calendar.month, 'month');
  const monthColor = isInMonth ? 'onSurface' : 'onSurfaceVariant';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={dayjs(day).format('dddd D MMMM YYYY')}
      style={[styles.day, isSelected && styles.selectedDay]}
      onPress={() => calendar.onSelectDay(day)}
    >
      <Text
        variant={isInMonth ? 'bodyStrong' : 'body'}
        color={day === toDayString(new Date()) ? 'primary' : monthColor}
        centered
        compact
      >
        {date.day}
      </Text>
      {calendar.renderDayContent?.(day)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  calendar: { marginHorizontal: -spacing.md },
  weekdays: { marginBottom: spacing.xs },
  day: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: palette.transparent,
  },
  selectedDay: { borderColor: palette.accent },
});
