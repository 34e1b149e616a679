import type { Food } from '../../domain/food';
import type { Catalog } from './catalogFormat';
import { deriveSearchColumns, type SearchColumns } from './searchColumns';

/** The columns of `foods` that the catalog determines. */
export type CatalogRow = Omit<Food, 'favorite' | 'externalId'> & SearchColumns;

export function decodeCatalog(catalog: Catalog): CatalogRow[] {
  return catalog.foods.map((tuple, index) => {
    const [
      ndbNumber,
      name,
      title,
      qualifier,
      classificationIndex,
      proteinPer100g,
      carbPer100g,
      fatPer100g,
      cup,
      tbsp,
      tsp,
      piece,
      pieceLabel,
      searchTier,
      ...aliases
    ] = tuple;
    const classification = catalog.classifications[classificationIndex];
    if (!classification) {
      throw new Error(`classificationIndex ${classificationIndex} of ${ndbNumber} is out of range`);
    }
    const unitEntries = Object.entries({ cup, piece, tbsp, tsp }).filter(([, grams]) => grams > 0);
    const food = {
      id: `usda-${ndbNumber}`,
      name,
      title,
      qualifier,
      ...classification,
      proteinPer100g,
      carbPer100g,
      fatPer100g,
      unitGrams: Object.fromEntries(unitEntries),
      pieceLabel: pieceLabel || null,
      source: 'bundled' as const,
    };
    return {
      ...food,
      ...deriveSearchColumns(food, { aliases, searchTier, searchRank: index + 1 }),
    };
  });
}
