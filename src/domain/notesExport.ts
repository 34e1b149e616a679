import { formatBlocks } from './blocks';
import { formatDate, type DateRange } from './dates';
import type { Meal, MealNote } from './meal';

interface ExportSource {
  range: DateRange;
  /** In date and time order. */
  notes: MealNote[];
  meals: Meal[];
  formatTime: (timeMinutes: number) => string;
}

export function getExportSubject({ startDate, endDate }: DateRange): string {
  const dates = [...new Set([startDate, endDate])].map((date) => formatDate(date, 'd MMM yyyy'));
  return `Cairn meal notes, ${dates.join(' to ')}`;
}

/** The plain-text body: each day's notes, then the current plan. User text is copied verbatim. */
export function buildExportBody({ range, notes, meals, formatTime }: ExportSource): string {
  const noteSections = notes.flatMap(({ date, meal, text }, index) => {
    const section = `${formatTime(meal.timeMinutes)} ${meal.name}\n${text}`;
    const isNewDay = date !== notes[index - 1]?.date;
    return isNewDay ? [`== ${formatDate(date, 'EEEE d MMMM yyyy')} ==`, section] : [section];
  });
  const planSections = meals.map((meal) =>
    [`${formatTime(meal.timeMinutes)} ${meal.name}, ${formatBlocks(meal.blocks)}`, meal.notes]
      .filter(Boolean)
      .join('\n'),
  );
  return [
    getExportSubject(range),
    ...(notes.length > 0 ? noteSections : ['No meal notes were written on these days.']),
    ...(meals.length > 0 ? ['== Current plan ==', ...planSections] : []),
  ].join('\n\n');
}
