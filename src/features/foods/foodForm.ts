import { nanoid } from '@reduxjs/toolkit';

import { hasBlocks, mapMacros, type MacroTotals } from '../../domain/blocks';
import {
  createFormSchema,
  parseNameField,
  parseOptionalNumberField,
  type FieldResult,
} from '../../domain/fieldSchemas';
import type { CarbZoneClass, Category, Food } from '../../domain/food';
import { roundTo, sumBy } from '../../domain/numbers';
import { MAX_FOOD_NAME_LENGTH, suggestCategory } from '../../domain/userFood';

/** A stored food to edit, or the known fields of a new one. */
export type FoodDraft = Partial<Food>;

export interface FoodValues {
  name: string;
  protein: string;
  carb: string;
  fat: string;
  /** Holds no value; it names the error that concerns the three macros together. */
  macroTotal?: never;
  isPaleo: boolean;
  /** Null follows the suggestion from the macros. */
  category: Category | null;
  zoneClass: CarbZoneClass | null;
  cupGrams: string;
  pieceGrams: string;
}

const MACRO_RULE = { min: 0, max: 100, unit: 'g' };
const UNIT_WEIGHT_RULE = { min: 0.1, max: 5000, unit: 'g' };

export function getFoodValues(draft: FoodDraft): FoodValues {
  const values: FoodValues = {
    name: draft.name ?? '',
    protein: String(draft.proteinPer100g ?? ''),
    carb: String(draft.carbPer100g ?? ''),
    fat: String(draft.fatPer100g ?? ''),
    isPaleo: draft.isPaleo ?? false,
    category: null,
    zoneClass: draft.zoneClass === 'none' ? null : (draft.zoneClass ?? null),
    cupGrams: String(draft.unitGrams?.cup ?? ''),
    pieceGrams: String(draft.unitGrams?.piece ?? ''),
  };
  // A stored category that equals the suggestion keeps following the macros.
  return draft.category && draft.category !== getCategory(values)
    ? { ...values, category: draft.category }
    : values;
}

/** A blank or invalid field counts as 0. */
function readMacros(values: FoodValues): MacroTotals {
  return mapMacros((macro) => {
    const result = parseOptionalNumberField(values[macro], MACRO_RULE, 0);
    return 'value' in result ? result.value : 0;
  });
}

export function getCategory(values: FoodValues): Category {
  return values.category ?? suggestCategory(readMacros(values));
}

export function createFoodSchema(draft: FoodDraft) {
  return createFormSchema<FoodValues, Food>((values, readField) => {
    const name = readField('name', parseNameField(values.name, MAX_FOOD_NAME_LENGTH));
    const macros = mapMacros((macro) =>
      readField(macro, parseOptionalNumberField(values[macro], MACRO_RULE, 0)),
    );
    const totalGrams = roundTo(sumBy(Object.values(readMacros(values)), Number), 2);
    if (totalGrams > MACRO_RULE.max) {
      readField('macroTotal', {
        message: `The three add up to ${totalGrams} g. The most is 100 g.`,
      });
    }
    const category = getCategory(values);
    const nutrition = {
      proteinPer100g: macros.protein,
      carbPer100g: macros.carb,
      fatPer100g: macros.fat,
    };
    const hasBlocksAs = (candidate: Category) => hasBlocks({ ...nutrition, category: candidate });
    if (!hasBlocksAs(category) && hasBlocksAs('mixed')) {
      readField('category', {
        message: `This food has too little ${category} to make a block. Choose another category.`,
      });
    }
    const zoneClass: FieldResult<CarbZoneClass> = values.zoneClass
      ? { value: values.zoneClass }
      : { message: 'Choose a zone class for this carb.' };
    const readUnitWeight = (fieldName: 'cupGrams' | 'pieceGrams') =>
      readField(
        fieldName,
        parseOptionalNumberField(values[fieldName], UNIT_WEIGHT_RULE, undefined),
      );

    return {
      id: `user-${nanoid()}`,
      source: 'custom',
      externalId: null,
      favorite: false,
      ...draft,
      name,
      title: name,
      qualifier: '',
      foodGroup: 'other',
      category,
      zoneClass: category === 'carb' ? readField('zoneClass', zoneClass) : 'none',
      isPaleo: values.isPaleo,
      paleoReason: null,
      zoneReason: null,
      isCooked: false,
      ...nutrition,
      unitGrams: {
        ...draft.unitGrams,
        cup: readUnitWeight('cupGrams'),
        piece: readUnitWeight('pieceGrams'),
      },
      pieceLabel: null,
    };
  });
}
