import { openTestDatabase } from '../../../test/openTestDatabase';
import type { Database, SqlConnection } from '../database';
import { importFoodCatalog } from './importFoodCatalog';

let database: Database;
let connection: SqlConnection;

beforeEach(async () => {
  ({ database, connection } = await openTestDatabase());
});

async function queryValue(statement: string): Promise<unknown> {
  return (await connection.queryRows(statement, []))[0]?.[0];
}

/** Leaves the database as an earlier catalog version with a different title for the egg would. */
function simulateEarlierCatalog(): Promise<void> {
  return connection.executeScript(`
    UPDATE content_versions SET version = 'earlier' WHERE name = 'foods';
    UPDATE foods SET title = 'Earlier egg' WHERE id = 'usda-01123';`);
}

function insertUserFood(): Promise<void> {
  return connection.executeScript(`
    CREATE TEMP TABLE user_food AS SELECT * FROM foods WHERE id = 'usda-01123';
    UPDATE user_food SET id = 'custom-1', source = 'custom', name = 'Biltong', title = 'Biltong',
      qualifier = '', piece_label = NULL, search_text = ' earlier ';
    INSERT INTO foods SELECT * FROM user_food;`);
}

test('the first launch imports all 8,789 foods', async () => {
  expect(await queryValue("SELECT count(*) FROM foods WHERE source = 'bundled'")).toBe(8789);
});

test('an up-to-date launch writes nothing', async () => {
  await connection.executeScript('PRAGMA query_only = ON');

  await expect(importFoodCatalog(database)).resolves.toBeUndefined();
});

describe('a catalog update', () => {
  beforeEach(simulateEarlierCatalog);

  test('replaces the data of a bundled food', async () => {
    await importFoodCatalog(database);

    expect(await queryValue("SELECT title FROM foods WHERE id = 'usda-01123'")).toBe('Egg');
  });

  test('keeps favorites', async () => {
    await connection.executeScript("UPDATE foods SET favorite = 1 WHERE id = 'usda-01123'");

    await importFoodCatalog(database);

    expect(await queryValue('SELECT group_concat(id) FROM foods WHERE favorite')).toBe(
      'usda-01123',
    );
  });

  test('keeps a user food and derives its search columns again', async () => {
    await insertUserFood();

    await importFoodCatalog(database);

    expect(await queryValue("SELECT search_text FROM foods WHERE id = 'custom-1'")).toBe(
      ' biltong ',
    );
  });

  test('keeps rows that reference a food', async () => {
    await connection.executeScript(`
      CREATE TABLE food_references (food_id TEXT REFERENCES foods (id) ON DELETE CASCADE);
      INSERT INTO food_references VALUES ('usda-01123');`);

    await importFoodCatalog(database);

    expect(await queryValue('SELECT food_id FROM food_references')).toBe('usda-01123');
  });

  describe('that fails after the foods are written', () => {
    beforeEach(async () => {
      await connection.executeScript(`
        CREATE TRIGGER fail_insert BEFORE INSERT ON search_dictionary
        BEGIN SELECT RAISE(ABORT, 'simulated failure'); END`);
      await expect(importFoodCatalog(database)).rejects.toThrow();
    });

    test('leaves the foods as they were', async () => {
      expect(await queryValue("SELECT title FROM foods WHERE id = 'usda-01123'")).toBe(
        'Earlier egg',
      );
    });

    test('succeeds on the next attempt', async () => {
      await connection.executeScript('DROP TRIGGER fail_insert');

      await importFoodCatalog(database);

      expect(await queryValue("SELECT title FROM foods WHERE id = 'usda-01123'")).toBe('Egg');
    });
  });
});
