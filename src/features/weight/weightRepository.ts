import { nanoid } from '@reduxjs/toolkit';
import { desc, eq, gte, lt, or } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { weightEntries } from '../../database/schema/weightEntries';
import type { WeightEntry } from '../../domain/bodyWeight';
import { sampleWeights } from '../../domain/weightTrend';

export const WEIGHT_PAGE_SIZE = 30;

/** The newest entries dated before `beforeDate`, or the newest of all when it is null. */
export function listWeightPage(
  session: Session,
  beforeDate: string | null,
): Promise<WeightEntry[]> {
  return session
    .select()
    .from(weightEntries)
    .where(beforeDate === null ? undefined : lt(weightEntries.date, beforeDate))
    .orderBy(desc(weightEntries.date))
    .limit(WEIGHT_PAGE_SIZE);
}

/** The chart points from `startDate` on, or over all entries when it is null, oldest first. */
export async function listChartWeights(
  session: Session,
  startDate: string | null,
): Promise<WeightEntry[]> {
  const entries = await session
    .select()
    .from(weightEntries)
    .where(startDate === null ? undefined : gte(weightEntries.date, startDate))
    .orderBy(weightEntries.date);
  return sampleWeights(entries);
}

export async function getLatestWeight(session: Session): Promise<WeightEntry | null> {
  return (
    (await session.select().from(weightEntries).orderBy(desc(weightEntries.date)).limit(1).get()) ??
    null
  );
}

export async function getWeightOn(session: Session, date: string): Promise<WeightEntry | null> {
  return (
    (await session.select().from(weightEntries).where(eq(weightEntries.date, date)).get()) ?? null
  );
}

/** Replaces the entry with the same `id` and any entry with the same date. */
export async function saveWeight(
  session: Session,
  entry: Omit<WeightEntry, 'id'> & { id?: string },
) {
  const { id = nanoid(), date, weightKg } = entry;
  await session
    .delete(weightEntries)
    .where(or(eq(weightEntries.id, id), eq(weightEntries.date, date)));
  await session.insert(weightEntries).values({ id, date, weightKg });
}

/** Keeps an entry that has been saved for the same date since the deletion. */
export async function restoreWeight(session: Session, entry: WeightEntry): Promise<void> {
  await session.insert(weightEntries).values(entry).onConflictDoNothing();
}

export async function deleteWeight(session: Session, id: string): Promise<void> {
  await session.delete(weightEntries).where(eq(weightEntries.id, id));
}
