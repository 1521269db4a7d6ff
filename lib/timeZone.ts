import { getCalendars } from 'expo-localization';

/** Returns the device's IANA time zone. Android can report an offset such as GMT+03:00 instead. */
export function getTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && !timeZone.includes(':') ? timeZone : 'UTC';
}
