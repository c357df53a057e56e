// A calendar date is a "YYYY-MM-DD" string. It is converted in local time only, never through UTC,
// so it names the same day in every time zone.
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "22 Jan", or "22 Jan 2030" in another year. */
export function formatCalendarDate(calendarDate: string): string {
  const date = parseISO(calendarDate);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}
