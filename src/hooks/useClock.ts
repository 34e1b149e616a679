import { useCallback, useSyncExternalStore } from 'react';

import { toCalendarDate } from '../domain/dates';
import { formatTime, getTimeMinutes } from '../domain/timeOfDay';
import type { Clock } from '../services/clock';
import { useServices } from '../services/ServicesContext';
import { addResumeListener } from './addResumeListener';

const MS_PER_MINUTE = 60_000;

/** Reads a primitive value from the clock again at the start of every minute and on resume. */
function useClockValue<Value>(getValue: (clock: Clock) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function updateAndReschedule() {
        onChange();
        clearTimeout(timer);
        const delayMs = MS_PER_MINUTE - (clock.getNow().getTime() % MS_PER_MINUTE);
        timer = setTimeout(updateAndReschedule, delayMs);
      }
      updateAndReschedule();
      const removeResumeListener = addResumeListener(updateAndReschedule);
      return () => {
        clearTimeout(timer);
        removeResumeListener();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock));
}

export function useToday(): string {
  return useClockValue((clock) => toCalendarDate(clock.getNow()));
}

export function useNowMinutes(): number {
  return useClockValue((clock) => getTimeMinutes(clock.getNow()));
}

/** Returns a formatter that follows the device's 12- or 24-hour setting. */
export function useFormatTime(): (timeMinutes: number) => string {
  const uses24HourClock = useClockValue((clock) => clock.uses24HourClock());
  return (timeMinutes) => formatTime(timeMinutes, uses24HourClock);
}
