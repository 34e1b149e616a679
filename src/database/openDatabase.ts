import { importFoodCatalog } from './catalog/importFoodCatalog';
import { createDatabase, type Database, type SqlConnection } from './database';
import { applyMigrations } from './migrate';
import migrations from './migrations/statements.json';
import { importWorkouts } from './workouts/importWorkouts';

/** Brings the schema and the bundled content up to date. Safe to call again after a failure. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.executeScript('PRAGMA foreign_keys = ON');
  const database = createDatabase(connection);
  await applyMigrations(database, migrations);
  await importFoodCatalog(database);
  await importWorkouts(database);
  return database;
}
