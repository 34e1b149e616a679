import type {
  Catalog,
  CatalogClassification,
  CatalogTuple,
} from '../../src/database/catalog/catalogFormat';
import { SEARCH_TIERS, type SearchTier } from '../../src/database/schema/foods';
import type { Measures } from '../../src/domain/food';
import { createAliasLister } from './aliases';
import { classifyFood } from './classification/classifyFood';
import { readCommonFoods, type CommonFood } from './commonFoods';
import { parseMeasures } from './measures';
import type { FoodName } from './naming/foodName';
import { createFoodNamer } from './naming/nameFoods';
import { calculateComplexity, getSearchTier } from './searchPriority';
import { readUsdaFoods, type UsdaFood } from './usdaFoods';

interface CatalogEntry extends FoodName, Measures {
  food: UsdaFood;
  searchTier: SearchTier;
}

function createCommonEntry(commonFood: CommonFood, usdaFoods: UsdaFood[]): CatalogEntry {
  const food = usdaFoods.find(({ ndbNumber }) => ndbNumber === commonFood.ndbNumber);
  if (!food) throw new Error(`commonFoods.csv has an unknown ndbNumber ${commonFood.ndbNumber}`);
  const measures = parseMeasures(food);
  return {
    food,
    title: commonFood.title,
    qualifier: commonFood.qualifier,
    unitGrams: { ...measures.unitGrams, ...commonFood.unitGrams },
    pieceLabel: commonFood.pieceLabel ?? measures.pieceLabel,
    searchTier: SEARCH_TIERS.common,
  };
}

function createOtherEntries(commonFoods: CommonFood[], usdaFoods: UsdaFood[]): CatalogEntry[] {
  const commonNumbers = new Set(commonFoods.map((food) => food.ndbNumber));
  const nameFood = createFoodNamer(commonFoods);
  return (
    usdaFoods
      .filter((food) => !commonNumbers.has(food.ndbNumber))
      // When two foods shorten to the same name, the one with the shorter description gets it.
      .sort((first, second) => first.description.length - second.description.length)
      .map((food) => {
        const name = nameFood(food);
        const complexity = calculateComplexity(food, name);
        return {
          food,
          ...name,
          ...parseMeasures(food),
          searchTier: getSearchTier(food),
          complexity,
        };
      })
      .sort(
        (first, second) =>
          first.searchTier - second.searchTier || first.complexity - second.complexity,
      )
  );
}

/** Builds the content of foods.json from USDA's files and commonFoods.csv. */
export function buildCatalog(): Catalog {
  const usdaFoods = readUsdaFoods();
  const commonFoods = readCommonFoods();
  const listAliases = createAliasLister(commonFoods);
  const classifications: CatalogClassification[] = [];
  const indexesByClassification = new Map<string, number>();

  function internClassification(classification: CatalogClassification): number {
    const key = JSON.stringify(classification);
    const index = indexesByClassification.get(key) ?? classifications.push(classification) - 1;
    indexesByClassification.set(key, index);
    return index;
  }

  const foods = [
    ...commonFoods.map((commonFood) => createCommonEntry(commonFood, usdaFoods)),
    ...createOtherEntries(commonFoods, usdaFoods),
  ].map(({ food, title, qualifier, unitGrams, pieceLabel, searchTier }): CatalogTuple => [
    food.ndbNumber,
    food.description,
    title,
    qualifier,
    internClassification(classifyFood(food)),
    food.proteinPer100g,
    food.carbPer100g,
    food.fatPer100g,
    unitGrams.cup ?? 0,
    unitGrams.tbsp ?? 0,
    unitGrams.tsp ?? 0,
    unitGrams.piece ?? 0,
    pieceLabel ?? '',
    searchTier,
    ...listAliases(food, title),
  ]);
  return { classifications, foods };
}
