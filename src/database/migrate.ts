import { sql } from 'drizzle-orm';

import type { Database } from './database';

export class UnsupportedSchemaVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
  }
}

/**
 * Applies each pending migration, a list of SQL statements, in its own transaction.
 * `user_version` holds the number of migrations applied.
 */
export async function applyMigrations(database: Database, migrations: string[][]): Promise<void> {
  const [storedVersion] = await database.read((session) =>
    session.get<[number]>(sql`PRAGMA user_version`),
  );
  if (storedVersion > migrations.length) {
    throw new UnsupportedSchemaVersionError(storedVersion, migrations.length);
  }
  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await database.write(async (session) => {
      for (const statement of statements) await session.run(sql.raw(statement));
      await session.run(sql.raw(`PRAGMA user_version = ${storedVersion + offset + 1}`));
    });
  }
}
