import type { DeviceCalendar } from '@/lib/device/calendar';

import { browserSharing } from './downloads';

function formatUtcTime(date: Date): string {
  return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Downloads the entry as an iCalendar file. */
export const browserCalendar: DeviceCalendar = {
  async addEntry({ title, startDate, endDate }) {
    const event = [
      `SUMMARY:${title.replace(/[\\,;]/g, '\\$&').replace(/\s/g, ' ')}`,
      `DTSTART:${formatUtcTime(startDate)}`,
      `DTEND:${formatUtcTime(endDate)}`,
    ];
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'BEGIN:VEVENT',
      ...event,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    await browserSharing.openFile(
      `${URL.createObjectURL(new Blob([lines.join('\r\n')]))}#event.ics`,
      'text/calendar',
    );
    return true;
  },
};
