import type { Measures, UnitGrams } from '../../src/domain/food';
import { parsePiece } from './measuresPiece';
import { parseVolumes } from './measuresVolume';
import type { UsdaFood } from './usdaFoods';

function roundGrams(grams: number): number {
  return Number(grams.toFixed(2));
}

/** Returns the grams in one of each household unit that USDA's measures of `food` establish. */
export function parseMeasures(food: UsdaFood): Measures {
  const piece = parsePiece(food);
  const entries = Object.entries({ ...parseVolumes(food), ...(piece && { piece: piece.grams }) });
  const unitGrams: UnitGrams = Object.fromEntries(
    entries.map(([unit, grams]) => [unit, roundGrams(grams)]),
  );
  return { unitGrams, pieceLabel: piece?.label ?? null };
}
