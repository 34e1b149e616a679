import type { Measures } from '../../src/domain/food';
import type { UsdaFood } from './usdaFoods';

export function parseMeasures(food: UsdaFood): Measures {
  const cup = food.measures.find((measure) => measure.description.startsWith('1 cup'));
  return { unitGrams: cup ? { cup: cup.grams } : {}, pieceLabel: null };
}
