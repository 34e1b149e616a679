import { sql } from 'drizzle-orm';

import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { createDatabase } from './database';

const insertValue = (session, value) => session.run(sql`INSERT INTO items VALUES (${value})`);
const listValues = (session) => session.all(sql`SELECT value FROM items`);

async function openItemsDatabase() {
  const connection = await openSqlJsConnection();
  await connection.executeScript('CREATE TABLE items (value)');
  return createDatabase(connection);
}

async function insertAndFail(session) {
  await insertValue(session, 'rolled back');
  throw new Error('expected failure');
}

test('a failed write is rolled back and rejects with its error', async () => {
  const database = await openItemsDatabase();
  await expect(database.write(insertAndFail)).rejects.toThrow('expected failure');
  expect(await database.read(listValues)).toEqual([]);
});

test('a failed write does not affect a concurrent write', async () => {
  const database = await openItemsDatabase();
  await Promise.allSettled([
    database.write(insertAndFail),
    database.write((session) => insertValue(session, 'kept')),
  ]);
  expect(await database.read(listValues)).toEqual([['kept']]);
});

test('a concurrent read does not see uncommitted rows', async () => {
  const database = await openItemsDatabase();
  const [, read] = await Promise.allSettled([
    database.write(insertAndFail),
    database.read(listValues),
  ]);
  expect(read.value).toEqual([]);
});
