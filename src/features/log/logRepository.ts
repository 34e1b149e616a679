import { nanoid } from '@reduxjs/toolkit';
import { between, desc, eq, inArray } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { foodColumns, foods } from '../../database/schema/foods';
import { logEntries } from '../../database/schema/logEntries';
import { getNextSortKey } from '../../database/sortKey';
import type { DateRange } from '../../domain/dates';
import type { Food } from '../../domain/food';
import {
  getFoodSnapshot,
  isMealLogged,
  measurePortion,
  type DayEntry,
  type EntryFields,
  type LogEntry,
} from '../../domain/foodLog';
import type { MealSnapshot } from '../../domain/meal';
import { listPlannedPortions, type FoodPortion } from '../../domain/plannedFoods';
import { listFoodUnits } from '../../domain/units';
import { listNotes } from '../notes/noteRepository';
import { getMeal } from '../plan/mealRepository';
import { getAllotmentOn } from '../profile/profileRepository';

/** Recent foods come from this many of the latest entries, so the cost is independent of history. */
const RECENT_ENTRY_COUNT = 150;
const RECENT_FOOD_COUNT = 20;

function toMealColumns(meal: MealSnapshot | null) {
  return {
    mealId: meal?.id ?? null,
    mealName: meal?.name ?? null,
    mealTimeMinutes: meal?.timeMinutes ?? null,
  };
}

function toLogEntry({
  mealId,
  mealName,
  mealTimeMinutes,
  ...row
}: typeof logEntries.$inferSelect): LogEntry {
  const hasMeal = mealId !== null && mealName !== null && mealTimeMinutes !== null;
  return {
    ...row,
    meal: hasMeal ? { id: mealId, name: mealName, timeMinutes: mealTimeMinutes } : null,
  };
}

async function listEntries(session: Session, date: string): Promise<DayEntry[]> {
  const rows = await session
    .select({ entry: logEntries, storedFoodId: foods.id })
    .from(logEntries)
    .leftJoin(foods, eq(foods.id, logEntries.foodId))
    .where(eq(logEntries.date, date))
    .orderBy(logEntries.sortKey);
  return rows.map((row) => ({
    ...toLogEntry(row.entry),
    isFoodRemoved: row.storedFoodId === null,
  }));
}

export async function getDay(session: Session, date: string) {
  return {
    date,
    entries: await listEntries(session, date),
    notes: await listNotes(session, { startDate: date, endDate: date }),
    allotmentBlocks: await getAllotmentOn(session, date),
  };
}

export async function listLoggedDates(session: Session, range: DateRange): Promise<string[]> {
  const rows = await session
    .selectDistinct({ date: logEntries.date })
    .from(logEntries)
    .where(between(logEntries.date, range.startDate, range.endDate));
  return rows.map((row) => row.date);
}

/** The most recently logged foods that still exist, each with its last amount and unit. */
export async function listRecentPortions(session: Session): Promise<FoodPortion[]> {
  const entries = await session
    .select({
      foodId: logEntries.foodId,
      amount: logEntries.amount,
      unit: logEntries.unit,
      grams: logEntries.grams,
    })
    .from(logEntries)
    .orderBy(desc(logEntries.sortKey))
    .limit(RECENT_ENTRY_COUNT);
  const latestEntries = entries
    .filter((entry, index) => entries.findIndex(({ foodId }) => foodId === entry.foodId) === index)
    .slice(0, RECENT_FOOD_COUNT);
  const storedFoods = await session
    .select(foodColumns)
    .from(foods)
    .where(
      inArray(
        foods.id,
        latestEntries.map((entry) => entry.foodId),
      ),
    );

  return latestEntries.flatMap(({ foodId, amount, unit, grams }) => {
    const food = storedFoods.find(({ id }) => id === foodId);
    if (!food) return [];
    // An edit of a custom food may have removed the unit.
    const hasUnit = listFoodUnits(food).includes(unit);
    return { food, quantity: hasUnit ? { amount, unit } : { amount: grams, unit: 'g' } };
  });
}

export async function insertEntry(session: Session, { meal, ...entry }: LogEntry): Promise<void> {
  await session.insert(logEntries).values({ ...entry, ...toMealColumns(meal) });
}

/** Returns the id of the new entry. */
export async function createEntry(
  session: Session,
  fields: EntryFields & { food: Food; isFromPlan?: boolean },
) {
  const { food, quantity, date, meal, isFromPlan = false } = fields;
  const id = nanoid();
  await insertEntry(session, {
    ...measurePortion(food, quantity),
    id,
    date,
    meal,
    isFromPlan,
    foodId: food.id,
    food: getFoodSnapshot(food),
    sortKey: await getNextSortKey(session, logEntries.sortKey),
  });
  return id;
}

/** Measures the new quantity against the entry's own food snapshot. */
export async function updateEntry(
  session: Session,
  { entry, fields }: { entry: LogEntry; fields: EntryFields },
) {
  const { quantity, date, meal } = fields;
  const isFromPlan = entry.isFromPlan && date === entry.date && meal?.id === entry.meal?.id;
  await session
    .update(logEntries)
    .set({ ...measurePortion(entry.food, quantity), ...toMealColumns(meal), date, isFromPlan })
    .where(eq(logEntries.id, entry.id));
}

/** Returns the deleted entries, which `insertEntry` restores. */
export async function deleteEntries(session: Session, ids: string[]): Promise<LogEntry[]> {
  const rows = await session.delete(logEntries).where(inArray(logEntries.id, ids)).returning();
  return rows.map(toLogEntry);
}

/** Returns the ids of the new entries: none if the meal has already been logged on `date`. */
export async function logPlannedMeal(
  session: Session,
  { mealId, date }: { mealId: string; date: string },
) {
  if (isMealLogged(await listEntries(session, date), mealId)) return [];
  const meal = await getMeal(session, mealId);
  const entryIds: string[] = [];
  for (const portion of listPlannedPortions(meal.foods)) {
    entryIds.push(await createEntry(session, { ...portion, date, meal, isFromPlan: true }));
  }
  return entryIds;
}
