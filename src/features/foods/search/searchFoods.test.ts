import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';

import { openTestDatabase } from '../../../../test/openTestDatabase';
import type { Database } from '../../../database/database';
import { foods } from '../../../database/schema/foods';
import { EMPTY_FOOD_FILTERS, type FoodFilters } from '../../../domain/food';
import { searchFoods } from './searchFoods';

const FOOD_COUNT = 8789;

let database: Database;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
});

function search(query: string, filters: Partial<FoodFilters> = {}, limit = 50, offset = 0) {
  const request = { query, filters: { ...EMPTY_FOOD_FILTERS, ...filters }, offset, limit };
  return database.read((session) => searchFoods(session, request));
}

async function searchAll(query: string, filters: Partial<FoodFilters> = {}) {
  return (await search(query, filters, FOOD_COUNT)).foods;
}

describe('the first food', () => {
  test.each([
    ['egg', 'usda-01123'],
    ['eggs', 'usda-01123'],
    ['strawberry', 'usda-09316'],
    ['chicken breast', 'usda-05064'],
    ['breast chicken', 'usda-05064'],
    ['JALAPEÑO', 'usda-11979'],
    ['broc', 'usda-11091'],
    ['courgette', 'usda-11477'],
    ['tinned salmon', 'usda-15260'],
    ['baked potato', 'usda-11674'],
    ['grilled salmon', 'usda-15209'],
    ['organic eggs', 'usda-01123'],
    ['gouda', 'usda-01022'],
    ['mcdonalds big mac', 'usda-21237'],
    ['2% milk', 'usda-01079'],
    ['"egg', 'usda-01123'],
    ['(raw', 'usda-09003'],
  ])('for %j is %s', async (query, expectedId) => {
    expect(await search(query, {}, 1)).toMatchObject({
      foods: [{ id: expectedId }],
      correctedQuery: null,
    });
  });
});

describe('ranking', () => {
  test('lists baby food after every generic food that is titled as the query', async () => {
    const names = (await searchAll('peaches')).map((food) => food.name);

    expect(names.findLastIndex((name) => name.startsWith('Peaches'))).toBeLessThan(
      names.findIndex((name) => name.startsWith('Babyfood')),
    );
  });

  test('lists a whole word before the same letters inside a common food', async () => {
    const { foods: page } = await search('eel', {}, 1);

    expect(page[0]?.title).toBe('Eel');
  });
});

describe('special characters', () => {
  test.each(['_', '*', "'; --", '\\', '🥦', '\0', '\ud83e'])(
    '%j matches no food',
    async (query) => {
      expect(await search(query)).toEqual({ foods: [], correctedQuery: null });
    },
  );

  test('2% matches only foods that have 2% in their description', async () => {
    const matches = await searchAll('2%');

    expect(matches.filter((food) => !food.name.includes('2%'))).toEqual([]);
  });

  test.each([
    ['one word', 'x'.repeat(5000)],
    ['distinct words', Array.from({ length: 1000 }, (_, index) => `zq${index}`).join(' ')],
  ])('a query of 5,000 characters as %s matches no food', async (_, query) => {
    expect((await search(query)).foods).toEqual([]);
  });

  test('no text causes an error', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (query) => {
      await search(query);
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test('any substring of a name finds its food', async () => {
    const allFoods = await searchAll('');
    const property = fc.asyncProperty(
      fc.constantFrom(...allFoods),
      fc.nat(),
      fc.integer({ min: 4, max: 30 }),
      async (food, seed, length) => {
        const start = seed % Math.max(1, food.name.length - length);
        const matches = await searchAll(food.name.slice(start, start + length));
        return matches.some((match) => match.id === food.id);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe('typo correction', () => {
  test.each([
    ['brocoli', 'broccoli', 'Broccoli'],
    ['chiken brest', 'chicken breast', 'Chicken breast'],
    ['mlik', 'milk', 'Milk'],
    ['cantelope', 'cantaloupe', 'Cantaloupe'],
    ['peanutbutter', 'peanut butter', 'Peanut butter'],
    ['cauliv', 'cauliflower', 'Cauliflower'],
  ])('searches %j as %j', async (query, correctedQuery, title) => {
    expect(await search(query, {}, 1)).toMatchObject({ foods: [{ title }], correctedQuery });
  });

  test('keeps a valid word whose foods the filters exclude', async () => {
    expect(await search('beer', { isPaleoOnly: true, macro: 'protein' })).toEqual({
      foods: [],
      correctedQuery: null,
    });
  });

  test('reports a correction whose foods the filters exclude', async () => {
    expect(await search('brocoli', { macro: 'fat', isPaleoOnly: true })).toEqual({
      foods: [],
      correctedQuery: 'broccoli',
    });
  });

  test('reports no correction when the corrected words match no food together', async () => {
    expect(await search('brocoli vodka')).toEqual({ foods: [], correctedQuery: null });
  });

  test('applies to later pages too', async () => {
    const { foods: page, correctedQuery } = await search('chiken', {}, 50, 50);

    expect([page.length, correctedQuery]).toEqual([50, 'chicken']);
  });
});

describe('filters', () => {
  test('Paleo and favorable combine with AND', async () => {
    const matches = await searchAll('', { isPaleoOnly: true, zoneClass: 'favorable' });
    const labels = matches.map((food) => `${food.isPaleo} ${food.category} ${food.zoneClass}`);

    expect(new Set(labels)).toEqual(new Set(['true carb favorable']));
  });

  test('a macro combines with the query', async () => {
    const { foods: page } = await search('almond', { macro: 'fat' });

    expect(new Set(page.map((food) => food.category))).toEqual(new Set(['fat']));
  });
});

describe('an empty query', () => {
  test('starts with the everyday Paleo foods', async () => {
    const { foods: page } = await search('  ', {}, 7);

    expect(page.map((food) => food.title)).toEqual([
      'Chicken breast',
      'Apple',
      'Almonds',
      'Salmon',
      'Sweet potato',
      'Egg',
      'Broccoli',
    ]);
  });

  test('lists a favorite first', async () => {
    await database.write((session) =>
      session.update(foods).set({ favorite: true }).where(eq(foods.id, 'usda-21237')),
    );

    expect((await search('', {}, 1)).foods).toMatchObject([{ id: 'usda-21237' }]);
  });

  test('lists common Paleo foods, then other common foods, then the rest', async () => {
    const ids = (await searchAll('')).map((food) => food.id);
    const [tahini, milk, eel] = ['usda-12166', 'usda-01077', 'usda-15025'];

    expect(ids.filter((id) => [eel, milk, tahini].includes(id))).toEqual([tahini, milk, eel]);
  });
});

describe('paging', () => {
  async function listPagedIds(query: string, limit: number) {
    const ids: string[] = [];
    for (let offset = 0; ids.length === offset; offset += limit) {
      const { foods: page } = await search(query, {}, limit, offset);
      ids.push(...page.map((food) => food.id));
    }
    return ids;
  }

  test('reaches every food once', async () => {
    const ids = await listPagedIds('', 500);

    expect([ids.length, new Set(ids).size]).toEqual([8789, 8789]);
  });

  test('yields the matches of a query in the order of one large page', async () => {
    const expectedIds = (await searchAll('chicken')).map((food) => food.id);

    expect(await listPagedIds('chicken', 50)).toEqual(expectedIds);
  });
});
