import {
  type ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { AppError } from '@/lib/errors';

import type { DeviceCalendar } from '../calendar';

async function findWritableCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  // Android has no default calendar.
  const calendars = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
  const calendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!calendar) throw new AppError('no_calendar');
  return calendar;
}

export const nativeCalendar: DeviceCalendar = {
  async addEntry(entry) {
    const isWriteOnly = Platform.OS === 'ios';
    const { granted } = await requestCalendarPermissions(isWriteOnly);
    if (granted) await (await findWritableCalendar()).addEventWithForm(entry);
    return granted;
  },
};
