// A calendar date is a `YYYY-MM-DD` string. It never passes through a local time zone.

const MILLISECONDS_PER_DAY = 86_400_000;

export const MONTH_ABBREVIATIONS = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
] as const;

export function toUtcCalendarDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** The date that the device's clock shows at `instant`. */
export function toLocalCalendarDate(instant: Date): string {
  return toUtcCalendarDate(
    new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())),
  );
}

export function addDays(calendarDate: string, dayCount: number): string {
  return toUtcCalendarDate(new Date(Date.parse(calendarDate) + dayCount * MILLISECONDS_PER_DAY));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** "Nov 19" */
export function formatMonthAndDay(calendarDate: string): string {
  const utcDate = new Date(calendarDate);
  return `${MONTH_ABBREVIATIONS[utcDate.getUTCMonth()]} ${utcDate.getUTCDate()}`;
}

/** "Nov 19, 2022" */
export function formatDate(calendarDate: string): string {
  return `${formatMonthAndDay(calendarDate)}, ${calendarDate.slice(0, 4)}`;
}

/** Within the past half year, a date without its year cannot be misread. */
export const MAX_RECENT_AGE_DAYS = 183;

export function formatRecentDate(calendarDate: string, today: string): string {
  const isRecent = countDaysBetween(calendarDate, today) <= MAX_RECENT_AGE_DAYS;
  return isRecent ? formatMonthAndDay(calendarDate) : formatDate(calendarDate);
}
