import { readMigrationFiles } from 'drizzle-orm/migrator';

import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { createDatabase } from './database';
import { applyMigrations, UnsupportedSchemaVersionError } from './migrate';
import bundledMigrations from './migrations/statements.json';
import { openDatabase } from './openDatabase';

const FIRST_MIGRATION = ['CREATE TABLE items (value)', 'INSERT INTO items VALUES (1)'];

async function openAtVersionOne() {
  const connection = await openSqlJsConnection();
  const database = createDatabase(connection);
  await applyMigrations(database, [FIRST_MIGRATION]);
  const readState = () =>
    connection.queryRows('SELECT value, user_version FROM items, pragma_user_version', []);
  return { connection, database, readState };
}

test('only pending migrations are applied', async () => {
  const { database, readState } = await openAtVersionOne();
  await applyMigrations(database, [FIRST_MIGRATION, ['UPDATE items SET value = value + 10']]);
  expect(await readState()).toEqual([[11, 2]]);
});

test('a migration that fails part-way leaves the data and the version unchanged', async () => {
  const { database, readState } = await openAtVersionOne();
  await expect(
    applyMigrations(database, [FIRST_MIGRATION, ['DELETE FROM items', 'NOT SQL']]),
  ).rejects.toThrow();
  expect(await readState()).toEqual([[1, 1]]);
});

test('a database from a newer version is refused and not modified', async () => {
  const { connection } = await openAtVersionOne();
  await connection.executeScript('PRAGMA user_version = 999');
  const expectedBytes = connection.exportBytes();
  await expect(openDatabase(connection)).rejects.toThrow(UnsupportedSchemaVersionError);
  expect(connection.exportBytes()).toEqual(expectedBytes);
});

test('the bundled statements equal the migration files', () => {
  const migrationFiles = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });
  expect(bundledMigrations).toEqual(
    migrationFiles.map((file) => file.sql.map((statement) => statement.trim())),
  );
});
