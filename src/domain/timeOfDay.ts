// A time of day is a count of minutes since local midnight, from 0 to 1439.
import { format } from 'date-fns/format';

export const MINUTES_PER_DAY = 1440;

export function getTimeMinutes(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}

export function splitTime(timeMinutes: number) {
  return { hour: Math.floor(timeMinutes / 60), minute: timeMinutes % 60 };
}

/** The time on a fixed date without a daylight-saving transition, so that every time exists. */
export function convertTimeToDate(timeMinutes: number): Date {
  return new Date(2026, 0, 15, 0, timeMinutes);
}

export function formatTime(timeMinutes: number, uses24HourClock: boolean): string {
  return format(convertTimeToDate(timeMinutes), uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "19 min", "6 h" or "2 h 5 min". */
export function formatDuration(minuteCount: number): string {
  const { hour, minute } = splitTime(minuteCount);
  if (hour === 0) return `${minute} min`;
  return minute === 0 ? `${hour} h` : `${hour} h ${minute} min`;
}
