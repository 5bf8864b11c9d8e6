const MILLISECONDS_PER_DAY = 86_400_000;

/** Reads an ISO 8601 timestamp, or a date without a time as that day in the device's zone. */
export function parseDate(text: string): Date {
  return new Date(text.includes('T') ? text : `${text}T00:00:00`);
}

/** Returns how many calendar days `date` lies before `now`, in the device's time zone. */
export function countDaysBefore(date: Date, now: Date): number {
  const getDayNumber = (day: Date): number =>
    Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) / MILLISECONDS_PER_DAY;
  return getDayNumber(now) - getDayNumber(date);
}

/** Formats the day and month, and adds the year when it is not that of `now`. */
export function formatDate(date: Date, locale: string, now: Date): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(locale, { day: 'numeric', month: 'long', year });
}

export function formatShortDate(date: Date, locale: string): string {
  return date.toLocaleDateString(locale, { day: 'numeric', month: 'short' });
}
