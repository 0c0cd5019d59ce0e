export function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The `YYYY-MM-DD` date that a clock in `timeZone` shows at `instant`. */
export function getCalendarDateInTimeZone(instant: Date, timeZone: string): string {
  // Swedish formats dates as ISO 8601 does.
  return instant.toLocaleDateString('sv-SE', { timeZone });
}
