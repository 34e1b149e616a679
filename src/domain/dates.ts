// A calendar date is a local `YYYY-MM-DD` string, which is independent of the time zone.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Inclusive bounds. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function toCalendarDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** The start of `date` in the current time zone. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function shiftDate(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** The `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: string, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

/** The seven days that contain `date`, in a sequence of weeks one of which ends on `today`. */
export function getWeekRange(date: string, today: string): DateRange {
  const weekOffset = Math.ceil(countDaysBetween(today, date) / 7);
  return getTrailingRange(shiftDate(today, weekOffset * 7), 7);
}

/** `pattern` is a date-fns format string. */
export function formatDate(date: string, pattern: string): string {
  return format(parseCalendarDate(date), pattern);
}

/** Formats with `pattern`, and appends the year when it differs from that of `today`. */
export function formatNearDate(date: string, today: string, pattern = 'EEE d MMM'): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? pattern : `${pattern} yyyy`);
}

/** "Today", "Yesterday", or the result of `formatNearDate`. */
export function formatRelativeDate(date: string, today: string, pattern?: string): string {
  if (date === today) return 'Today';
  return date === shiftDate(today, -1) ? 'Yesterday' : formatNearDate(date, today, pattern);
}
