import { nanoid } from '@reduxjs/toolkit';
import { and, between, eq } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { mealNotes } from '../../database/schema/mealNotes';
import type { DateRange } from '../../domain/dates';
import type { MealNote } from '../../domain/meal';

/** In date order, and in meal time order within a date. */
export function listNotes(
  session: Session,
  { startDate, endDate }: DateRange,
): Promise<MealNote[]> {
  return session
    .select({
      date: mealNotes.date,
      text: mealNotes.text,
      meal: {
        id: mealNotes.mealId,
        name: mealNotes.mealName,
        timeMinutes: mealNotes.mealTimeMinutes,
      },
    })
    .from(mealNotes)
    .where(between(mealNotes.date, startDate, endDate))
    .orderBy(mealNotes.date, mealNotes.mealTimeMinutes);
}

/** Blank text deletes the note. An existing note keeps its stored meal name and time. */
export async function saveNote(session: Session, { date, meal, text }: MealNote): Promise<void> {
  if (text.trim() === '') {
    await session
      .delete(mealNotes)
      .where(and(eq(mealNotes.date, date), eq(mealNotes.mealId, meal.id)));
    return;
  }
  await session
    .insert(mealNotes)
    .values({
      id: nanoid(),
      date,
      text,
      mealId: meal.id,
      mealName: meal.name,
      mealTimeMinutes: meal.timeMinutes,
    })
    .onConflictDoUpdate({ target: [mealNotes.date, mealNotes.mealId], set: { text } });
}
