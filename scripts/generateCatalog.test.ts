import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Food } from '../src/domain/food';
import { buildCatalog } from './catalog/buildCatalog';
import { CATALOG_DIRECTORY, formatCatalogFiles } from './catalog/catalogFiles';
import { readCommonFoods } from './catalog/commonFoods';
import { findFoods, openCatalogDatabase } from './catalog/openCatalogDatabase';
import { readUsdaFoods } from './catalog/usdaFoods';

test('the generated files are up to date; if not, run `npm run catalog:generate`', () => {
  const staleFileNames = Object.entries(formatCatalogFiles(buildCatalog()))
    .filter(([fileName, text]) => readFileSync(join(CATALOG_DIRECTORY, fileName), 'utf8') !== text)
    .map(([fileName]) => fileName);

  expect(staleFileNames).toEqual([]);
});

test('commonFoods.csv gives every piece both a weight and a label', () => {
  const incompleteFoods = readCommonFoods().filter(
    (food) => (food.unitGrams.piece === undefined) !== (food.pieceLabel === null),
  );

  expect(incompleteFoods).toEqual([]);
});

describe('the imported catalog', () => {
  let foods: Food[];

  beforeAll(async () => {
    foods = await findFoods(await openCatalogDatabase(), '', Number.MAX_SAFE_INTEGER);
  });

  test("has USDA's description and macros for every food, unaltered", () => {
    const formatValues = (food: Pick<Food, 'proteinPer100g' | 'carbPer100g' | 'fatPer100g'>) =>
      `${food.proteinPer100g} ${food.carbPer100g} ${food.fatPer100g}`;

    expect(foods.map((food) => `${food.id} ${food.name} ${formatValues(food)}`).sort()).toEqual(
      readUsdaFoods().map(
        (food) => `usda-${food.ndbNumber} ${food.description} ${formatValues(food)}`,
      ),
    );
  });

  test('gives no two foods the same title and qualifier', () => {
    const names = foods.map((food) => `${food.title}|${food.qualifier}`.toLowerCase());

    expect(new Set(names).size).toBe(8789);
  });

  test('titles no food by its USDA class', () => {
    const classTitles =
      /^(Fish|Crustaceans|Mollusks|Nuts|Seeds|Spices|Game meat|Beverages|Snacks|Cereals|Babyfood|Fast foods|Restaurant)$/i;

    expect(foods.filter((food) => classTitles.test(food.title)).map((food) => food.name)).toEqual(
      [],
    );
  });

  test('has no word of four or more capitals except acronyms', () => {
    const words = foods.flatMap(
      (food) => `${food.title} ${food.qualifier}`.match(/[A-Z]{4,}/g) ?? [],
    );

    expect(new Set(words)).toEqual(new Set(['USDA', 'NFSMI']));
  });

  test('has the curated piece of a common food', () => {
    expect(foods.find((food) => food.id === 'usda-01123')).toMatchObject({
      title: 'Egg',
      unitGrams: { piece: 50 },
      pieceLabel: 'large egg',
    });
  });
});
