import type { Food } from '../../domain/food';
import type { SearchTier } from '../schema/foods';

/** The fields that many foods have in common. foods.json stores each distinct set once. */
export type CatalogClassification = Pick<
  Food,
  'foodGroup' | 'category' | 'zoneClass' | 'isPaleo' | 'paleoReason' | 'zoneReason' | 'isCooked'
>;

/** A flat tuple of primitives, which Hermes stores most compactly. An unknown unit weighs 0. */
export type CatalogTuple = [
  ndbNumber: string,
  name: string,
  title: string,
  qualifier: string,
  classificationIndex: number,
  proteinPer100g: number,
  carbPer100g: number,
  fatPer100g: number,
  cupGrams: number,
  tbspGrams: number,
  tspGrams: number,
  pieceGrams: number,
  pieceLabel: string,
  searchTier: SearchTier,
  ...aliases: string[],
];

/** The content of foods.json. `foods` is ordered by search rank. */
export interface Catalog {
  classifications: CatalogClassification[];
  foods: CatalogTuple[];
}
