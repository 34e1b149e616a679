import { parseNumberField, type FieldResult, type NumberRule } from './fieldSchemas';
import { roundTo } from './numbers';

export type UnitSystem = 'metric' | 'imperial';

export interface WeightEntry {
  id: string;
  date: string;
  weightKg: number;
}

export const KG_PER_POUND = 0.45359237;
export const WEIGHT_UNITS = { metric: 'kg', imperial: 'lb' } as const;

export const BODY_WEIGHT_RULES: Record<UnitSystem, NumberRule> = {
  metric: { min: 20, max: 400, unit: 'kg' },
  imperial: { min: 44.1, max: 881.8, unit: 'lb' },
};

export function convertFromKg(weightKg: number, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? weightKg : weightKg / KG_PER_POUND;
}

/** "80.0", for columns of weights. */
export function formatWeightNumber(weightKg: number, unitSystem: UnitSystem): string {
  return roundTo(convertFromKg(weightKg, unitSystem), 1).toFixed(1);
}

/** "80", for fields and sentences. */
export function formatWeightInput(weightKg: number, unitSystem: UnitSystem): string {
  return String(roundTo(convertFromKg(weightKg, unitSystem), 1));
}

/** "80 kg". */
export function formatWeight(weightKg: number, unitSystem: UnitSystem): string {
  return `${formatWeightInput(weightKg, unitSystem)} ${WEIGHT_UNITS[unitSystem]}`;
}

/** The difference between two weights as displayed, in the unit of `unitSystem`. */
export function getWeightChange(fromKg: number, toKg: number, unitSystem: UnitSystem): number {
  const getDisplayed = (weightKg: number) => roundTo(convertFromKg(weightKg, unitSystem), 1);
  return roundTo(getDisplayed(toKg) - getDisplayed(fromKg), 1);
}

/**
 * Parses a weight field to kilograms. Text equal to the rounded form of `exactKg` yields
 * `exactKg`, so that an unedited field does not change the stored value.
 */
export function parseWeightField(
  text: string,
  unitSystem: UnitSystem,
  exactKg: number | null,
  rules = BODY_WEIGHT_RULES,
): FieldResult {
  if (exactKg !== null && text === formatWeightInput(exactKg, unitSystem)) {
    return { value: exactKg };
  }
  const result = parseNumberField(text, rules[unitSystem]);
  const isImperial = unitSystem === 'imperial';
  return 'value' in result && isImperial ? { value: result.value * KG_PER_POUND } : result;
}
