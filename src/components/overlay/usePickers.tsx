import { parseCalendarDate, toCalendarDate } from '../../domain/dates';
import { convertTimeToDate, getTimeMinutes } from '../../domain/timeOfDay';
import { useServices } from '../../services/ServicesContext';
import { useOpenOverlay } from './OverlayProvider';

/** Functions that open the device's pickers. Each resolves to undefined when cancelled. */
export function usePickers() {
  const openOverlay = useOpenOverlay();
  const { DateTimePicker } = useServices();

  async function pickTime(timeMinutes: number) {
    const picked = await openOverlay<Date>((onClose) => (
      <DateTimePicker mode="time" value={convertTimeToDate(timeMinutes)} onClose={onClose} />
    ));
    return picked && getTimeMinutes(picked);
  }

  async function pickDate(date: string, maximumDate?: string) {
    const picked = await openOverlay<Date>((onClose) => (
      <DateTimePicker
        mode="date"
        value={parseCalendarDate(date)}
        maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
        onClose={onClose}
      />
    ));
    return picked && toCalendarDate(picked);
  }

  return { pickTime, pickDate };
}
