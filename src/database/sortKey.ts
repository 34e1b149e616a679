import { max } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Session } from './database';

/** A value greater than every value of the integer `column`. */
export async function getNextSortKey(session: Session, column: SQLiteColumn): Promise<number> {
  const row = await session
    .select({ lastKey: max(column) })
    .from(column.table)
    .get();
  return Number(row?.lastKey) + 1;
}
