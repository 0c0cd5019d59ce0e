import { LRUCache } from 'lru-cache';

/** Creating a format costs far more than using it. Swedish formats dates as ISO 8601 does. */
const dateFormats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
});

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    dateFormats.memo(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** The `YYYY-MM-DD` date that a clock in `timeZone` shows at `instant`. */
export function getCalendarDateInTimeZone(instant: Date, timeZone: string): string {
  return dateFormats.memo(timeZone).format(instant);
}
