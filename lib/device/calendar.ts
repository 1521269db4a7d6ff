export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
}

export interface DeviceCalendar {
  /** Shows the system's prefilled event form. Resolves with false when access is denied. */
  addEntry(entry: CalendarEntry): Promise<boolean>;
}
