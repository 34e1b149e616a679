// Every later release must keep these tests passing, with the fixture unchanged.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { openSqlJsConnection } from '../dev/fakes/sqlJsConnection';
import { openDatabase } from '../src/database/openDatabase';
import { getFood } from '../src/features/foods/foodRepository';
import { getDay } from '../src/features/log/logRepository';
import { listMeals } from '../src/features/plan/mealRepository';
import { getProfile } from '../src/features/profile/profileRepository';
import { listItems } from '../src/features/shopping/shoppingRepository';
import { getLatestWeight } from '../src/features/weight/weightRepository';
import { listResults } from '../src/features/workouts/workoutRepository';

describe.each([
  ['as stored', 'SELECT 1'],
  ['with an update of the bundled content', "UPDATE content_versions SET version = 'outdated'"],
])('schema version 1, opened %s', (_description, preparation) => {
  let connection;
  let database;

  beforeAll(async () => {
    connection = await openSqlJsConnection(
      gunzipSync(readFileSync('test/fixtures/schema-1.db.gz')),
    );
    await connection.executeScript(preparation);
    database = await openDatabase(connection);
  });

  test.each([
    ['profile', 1],
    ['allotments', 1],
    ['meals', 5],
    ['planned_foods', 15],
    ['meal_notes', 30],
    ['log_entries', 456],
    ['weight_entries', 11],
    ['shopping_items', 9],
    ['workout_results', 12],
  ])('keeps all rows of %s', async (table, rowCount) => {
    expect(await connection.queryRows(`SELECT count(*) FROM ${table}`, [])).toEqual([[rowCount]]);
  });

  test.each([
    ['the profile', getProfile, { sex: 'male', weightKg: 80, bodyFatPct: 20, allotmentBlocks: 14 }],
    ['a favorite', (session) => getFood(session, 'usda-01123'), { favorite: true }],
    [
      'a custom food',
      (session) => getFood(session, 'user-fixture'),
      { name: 'Home jerky 🥩', proteinPer100g: 20, unitGrams: { piece: 12 } },
    ],
    [
      'a planned meal',
      listMeals,
      {
        0: {
          name: 'Breakfast',
          timeMinutes: 420,
          reminderOn: true,
          foods: { 0: { blocks: 4, food: { id: 'usda-01123' } } },
        },
      },
    ],
    [
      'a logged day',
      (session) => getDay(session, '2027-01-09'),
      {
        entries: {
          0: { unit: 'piece', blocks: 4, food: { title: 'Egg' }, meal: { name: 'Breakfast' } },
        },
        notes: [{ text: 'Full until bedtime. More broccoli next time.' }],
      },
    ],
    ['a weight', getLatestWeight, { date: '2027-01-10', weightKg: 80 }],
    ['a shopping item', listItems, { 1: { name: 'Apple', unit: 'piece', checked: true } }],
    [
      'a workout result',
      (session) => listResults(session, 'benchmark-fran'),
      { 0: { date: '2027-01-08', score: { type: 'time', totalSeconds: 348 } } },
    ],
  ])('reads %s', async (_record, read, expectedFields) => {
    expect(await database.read(read)).toMatchObject(expectedFields);
  });
});
