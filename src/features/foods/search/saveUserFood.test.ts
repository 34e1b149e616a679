import { openTestDatabase } from '../../../../test/openTestDatabase';
import type { Database } from '../../../database/database';
import { EMPTY_FOOD_FILTERS, type Food } from '../../../domain/food';
import { saveUserFood } from './saveUserFood';
import { searchFoods } from './searchFoods';

let database: Database;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
});

async function saveFoodNamed(name: string): Promise<Food> {
  const food: Food = {
    id: 'custom-1',
    name,
    title: name,
    qualifier: '',
    foodGroup: 'other',
    category: 'protein',
    zoneClass: 'none',
    isPaleo: false,
    paleoReason: null,
    zoneReason: null,
    isCooked: false,
    proteinPer100g: 20,
    carbPer100g: 1,
    fatPer100g: 2.5,
    unitGrams: { cup: 200 },
    pieceLabel: null,
    source: 'custom',
    externalId: null,
    favorite: false,
  };
  await database.write((session) => saveUserFood(session, food));
  return food;
}

function searchFirst(query: string) {
  return database.read((session) =>
    searchFoods(session, { query, filters: EMPTY_FOOD_FILTERS, offset: 0, limit: 1 }),
  );
}

test.each([
  ["Grandma's meatballs", 'meatball grandmas'],
  ['Борщ', 'БОРЩ'],
  ['麻婆豆腐', '豆腐'],
  ['🍕 night', '🍕'],
  ['***', '*'],
  ['Chicken breast', 'chicken breast'],
  ['Biltong', ''],
])('a food named %j is the first result for %j', async (name, query) => {
  const food = await saveFoodNamed(name);

  expect((await searchFirst(query)).foods).toEqual([food]);
});

test('a typo is corrected to a word of a user food', async () => {
  await saveFoodNamed('Kombucha');

  expect((await searchFirst('kombuca')).correctedQuery).toBe('kombucha');
});

test('saving the same id again replaces the searchable name', async () => {
  await saveFoodNamed('Biltong');

  await saveFoodNamed('Kombucha');

  expect((await searchFirst('biltong')).foods).toEqual([]);
});
