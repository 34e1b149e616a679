import type { UnitGrams } from '../../src/domain/food';
import type { UsdaFood, UsdaMeasure } from './usdaFoods';

type VolumeUnit = 'cup' | 'tbsp' | 'tsp';

interface Volume {
  unit: VolumeUnit;
  gramsPerUnit: number;
}

const TEASPOONS_PER_TABLESPOON = 3;

const USDA_UNITS: Record<string, { unit: VolumeUnit; countPerUnit: number }> = {
  cup: { unit: 'cup', countPerUnit: 1 },
  'fl oz': { unit: 'cup', countPerUnit: 8 },
  ml: { unit: 'cup', countPerUnit: 236.6 },
  milliliter: { unit: 'cup', countPerUnit: 236.6 },
  quart: { unit: 'cup', countPerUnit: 0.25 },
  tbsp: { unit: 'tbsp', countPerUnit: 1 },
  tablespoon: { unit: 'tbsp', countPerUnit: 1 },
  tsp: { unit: 'tsp', countPerUnit: 1 },
  teaspoon: { unit: 'tsp', countPerUnit: 1 },
};

const UNIT_NAMES = Object.keys(USDA_UNITS).join('|');

/** "2 tbsp, chopped" */
const LEADING_VOLUME = new RegExp(String.raw`^([\d.]+) (${UNIT_NAMES})s?\b`);

/** "1 serving, 1/2 cup", "1 can, or bottle (12 fl oz)" */
const CONTAINED_VOLUME = new RegExp(
  String.raw`^1 (?:serving|can|bottle|glass|jigger|cocktail|bowl|oz|individual)\b[a-z ,(=]*([\d./]+) (${UNIT_NAMES})s?\b`,
);

/** The volume is that of the food in another state (in the shell, dry, prepared), or is not level. */
const UNUSABLE_VOLUME =
  /yields?$|\bmakes?\b|\bwith \d+ fl oz water|\bplus\b|\brounded\b|\bheaping\b|\bpoured from box/;

/** Parses a decimal such as ".5" or a fraction such as "1/2". */
function parseCount(text: string): number {
  const [numerator, denominator = '1'] = text.split('/');
  return Number(numerator) / Number(denominator);
}

function parseVolume(measure: UsdaMeasure, pattern: RegExp): Volume[] {
  const description = measure.description.toLowerCase();
  const [, countText, unitName = ''] = pattern.exec(description) ?? [];
  const usdaUnit = USDA_UNITS[unitName];
  if (!countText || !usdaUnit || UNUSABLE_VOLUME.test(description)) return [];

  const gramsPerUnit = (measure.grams / parseCount(countText)) * usdaUnit.countPerUnit;
  return [{ unit: usdaUnit.unit, gramsPerUnit }];
}

/** True for liquid cream measured after whipping, and for a powder measured after mixing. */
function measuresPreparedForm(measure: UsdaMeasure, food: UsdaFood): boolean {
  if (/\bwhipping\b/.test(food.description)) return /, +whipped$/.test(measure.description);
  const isPowder = /\bpowder\b/.test(food.description) && !/\bprepared\b/.test(food.description);
  return isPowder && /\b(?:fl oz|ml)\b/.test(measure.description);
}

/** Where several measures give the same unit, USDA's first one is used. */
export function parseVolumes(food: UsdaFood): UnitGrams {
  const measures = food.measures.filter((measure) => !measuresPreparedForm(measure, food));
  const volumes = [LEADING_VOLUME, CONTAINED_VOLUME].flatMap((pattern) =>
    measures.flatMap((measure) => parseVolume(measure, pattern)),
  );

  const unitGrams: UnitGrams = {};
  for (const { unit, gramsPerUnit } of volumes) unitGrams[unit] ??= gramsPerUnit;
  if (unitGrams.tbsp) unitGrams.tsp ??= unitGrams.tbsp / TEASPOONS_PER_TABLESPOON;
  if (unitGrams.tsp) unitGrams.tbsp ??= unitGrams.tsp * TEASPOONS_PER_TABLESPOON;
  return unitGrams;
}
