import type { Catalog, CatalogTuple } from '../../src/database/catalog/catalogFormat';
import { SEARCH_TIERS } from '../../src/database/schema/foods';
import { classifyFood } from './classification/classifyFood';
import { readCommonFoods } from './commonFoods';
import { parseMeasures } from './measures';
import { nameFood } from './naming/nameFoods';
import { readUsdaFoods } from './usdaFoods';

export function buildCatalog(): Catalog {
  const commonFoods = readCommonFoods();
  const classificationKeys: string[] = [];
  const entries = readUsdaFoods().map((food) => {
    const index = commonFoods.findIndex((common) => common.ndbNumber === food.ndbNumber);
    const common = commonFoods[index];
    const { title, qualifier } = common ?? nameFood(food);
    const key = JSON.stringify(classifyFood(food));
    if (!classificationKeys.includes(key)) classificationKeys.push(key);
    const measures = parseMeasures(food);
    const {
      cup = 0,
      tbsp = 0,
      tsp = 0,
      piece = 0,
    } = { ...measures.unitGrams, ...common?.unitGrams };
    const tuple: CatalogTuple = [
      food.ndbNumber,
      food.description,
      title,
      qualifier,
      classificationKeys.indexOf(key),
      food.proteinPer100g,
      food.carbPer100g,
      food.fatPer100g,
      cup,
      tbsp,
      tsp,
      piece,
      common?.pieceLabel ?? measures.pieceLabel ?? '',
      common ? SEARCH_TIERS.common : SEARCH_TIERS.generic,
    ];
    return { tuple, order: common ? index : 1000 + food.description.length };
  });
  return {
    classifications: classificationKeys.map((key) => JSON.parse(key)),
    foods: entries.sort((first, second) => first.order - second.order).map((entry) => entry.tuple),
  };
}
