import { asc, desc, gte, lt, lte } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { logEntries } from '../../database/schema/logEntries';
import { allotments, profile } from '../../database/schema/profile';
import { EMPTY_PROFILE, type Profile } from '../../domain/allotment';
import { shiftDate, toCalendarDate } from '../../domain/dates';

const PROFILE_ID = 1;

export async function getProfile(session: Session): Promise<Profile> {
  const { sex, weightKg, bodyFatPct, activityFactor, unitSystem } = profile;
  const row = await session
    .select({ sex, weightKg, bodyFatPct, activityFactor, unitSystem })
    .from(profile)
    .get();
  const allotment = await session
    .select()
    .from(allotments)
    .orderBy(desc(allotments.startDate))
    .limit(1)
    .get();
  return { ...EMPTY_PROFILE, ...row, allotmentBlocks: allotment?.blocks ?? null };
}

/** The allotment in force on `date`. A date before the first allotment uses the first. */
export async function getAllotmentOn(session: Session, date: string): Promise<number | null> {
  const allotment =
    (await session
      .select()
      .from(allotments)
      .where(lte(allotments.startDate, date))
      .orderBy(desc(allotments.startDate))
      .limit(1)
      .get()) ??
    (await session.select().from(allotments).orderBy(asc(allotments.startDate)).limit(1).get());
  return allotment?.blocks ?? null;
}

/** Stores the allotment of `date` in a row of its own, since it may derive from a later row. */
async function recordAllotmentOn(session: Session, date: string): Promise<void> {
  const blocks = await getAllotmentOn(session, date);
  if (blocks !== null)
    await session.insert(allotments).values({ startDate: date, blocks }).onConflictDoNothing();
}

/** A changed allotment takes effect on the date of `now`; earlier days keep theirs. */
export async function updateProfile(session: Session, changes: Partial<Profile>, now: Date) {
  const stored = await getProfile(session);
  const updated = { ...stored, ...changes };
  if (JSON.stringify(updated) === JSON.stringify(stored)) return;

  const { allotmentBlocks, ...fields } = updated;
  const row = { ...fields, id: PROFILE_ID, updatedAt: now.getTime() };
  await session.insert(profile).values(row).onConflictDoUpdate({ target: profile.id, set: row });

  if (allotmentBlocks === null || allotmentBlocks === stored.allotmentBlocks) return;
  const startDate = toCalendarDate(now);
  const earlierEntry = await session
    .select({ id: logEntries.id })
    .from(logEntries)
    .where(lt(logEntries.date, startDate))
    .limit(1)
    .get();
  if (earlierEntry) await recordAllotmentOn(session, shiftDate(startDate, -1));
  // A later start date exists after travel westward across time zones.
  await session.delete(allotments).where(gte(allotments.startDate, startDate));
  await session.insert(allotments).values({ startDate, blocks: allotmentBlocks });
}
