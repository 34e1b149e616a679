import pluralize from 'pluralize';

import { convertBlocksToGrams } from './blocks';
import { parseNumberField, type FieldResult } from './fieldSchemas';
import { HOUSEHOLD_UNITS, type FoodUnit, type Measures, type Nutrition } from './food';
import { formatNumber, roundTo } from './numbers';

/** `kg` and `lb` are offered for shopping items only. */
export type Unit = FoodUnit | 'kg' | 'lb';

export interface Quantity<QuantityUnit extends Unit = FoodUnit> {
  amount: number;
  unit: QuantityUnit;
}

const MIN_AMOUNT = 0.01;
const MAX_PORTION_GRAMS = 10_000;
const GRAMS_PER_OUNCE = 28.35;
const NO_BREAK_SPACE = '\u00a0';

/** Pieces this heavy, such as eggs, are counted even when the amount would fill a cup. */
const MIN_LARGE_PIECE_GRAMS = 40;

/** A calculated amount is rounded to a fraction only below the fraction's `maxAmount`. */
const FRACTIONS = [
  { value: 0, symbol: '', maxAmount: Infinity },
  { value: 1 / 8, symbol: '⅛', maxAmount: 1 },
  { value: 1 / 4, symbol: '¼', maxAmount: 4 },
  { value: 1 / 3, symbol: '⅓', maxAmount: 4 },
  { value: 1 / 2, symbol: '½', maxAmount: 10 },
  { value: 2 / 3, symbol: '⅔', maxAmount: 4 },
  { value: 3 / 4, symbol: '¾', maxAmount: 4 },
  { value: 1, symbol: '', maxAmount: Infinity },
];

export function listFoodUnits(food: Measures): FoodUnit[] {
  return ['g', 'oz', ...HOUSEHOLD_UNITS.filter((unit) => food.unitGrams[unit] !== undefined)];
}

function getGramsPerUnit(food: Measures, unit: FoodUnit): number {
  if (unit === 'g') return 1;
  if (unit === 'oz') return GRAMS_PER_OUNCE;
  const grams = food.unitGrams[unit];
  if (grams === undefined) throw new Error(`unitGrams has no entry for unit ${unit}`);
  return grams;
}

export function convertToGrams(food: Measures, { amount, unit }: Quantity): number {
  return roundTo(amount * getGramsPerUnit(food, unit), 6);
}

export function convertFromGrams(food: Measures, grams: number, unit: FoodUnit): Quantity {
  return { amount: grams / getGramsPerUnit(food, unit), unit };
}

export function convertQuantity(food: Measures, quantity: Quantity, unit: FoodUnit): Quantity {
  return unit === quantity.unit
    ? quantity
    : convertFromGrams(food, convertToGrams(food, quantity), unit);
}

/** `grams` in the household unit that is easiest to measure; null when none is practical. */
function findHouseholdQuantity(food: Measures, grams: number): Quantity | null {
  const hasLargePiece = (food.unitGrams.piece ?? 0) >= MIN_LARGE_PIECE_GRAMS;
  const candidates = [
    { unit: 'piece', min: 0.45, max: hasLargePiece ? 40 : 0 },
    { unit: 'cup', min: 0.22, max: 16 },
    { unit: 'piece', min: 0.45, max: 40 },
    { unit: 'tbsp', min: 0.95, max: 8 },
    { unit: 'tsp', min: 0.22, max: 12 },
    { unit: 'piece', min: 0.22, max: 1 },
    { unit: 'tbsp', min: 0.22, max: 1 },
  ] as const;
  const match = candidates.find(({ unit, min, max }) => {
    const amount = grams / (food.unitGrams[unit] ?? NaN);
    return amount >= min && amount <= max;
  });
  return match ? convertFromGrams(food, grams, match.unit) : null;
}

/** `grams` in a household unit where one is practical, otherwise in grams. */
export function getPreferredQuantity(food: Measures, grams: number): Quantity {
  return findHouseholdQuantity(food, grams) ?? { amount: grams, unit: 'g' };
}

/** The grams that make `blocks` of `food`, or 100 g of a food without blocks. */
export function getDefaultQuantity(food: Nutrition, blocks: number): Quantity {
  return { amount: convertBlocksToGrams(food, blocks) || 100, unit: 'g' };
}

/** True for an amount with at most two decimals, which a calculation rarely yields. */
function isTypedAmount(amount: number): boolean {
  return roundTo(amount, 2) === amount;
}

/** Rounds a calculated amount to a common fraction, and keeps a typed amount exact. */
function formatWithFraction(amount: number): { text: string; value: number } {
  const whole = Math.floor(amount);
  const getDistance = (value: number) => Math.abs(whole + value - amount);
  const fraction = FRACTIONS.filter(({ maxAmount }) => amount < maxAmount).reduce(
    (nearest, candidate) =>
      getDistance(candidate.value) < getDistance(nearest.value) ? candidate : nearest,
  );
  if (amount < 0.1 || (isTypedAmount(amount) && getDistance(fraction.value) > 0.005)) {
    return { text: formatNumber(amount, 2), value: amount };
  }
  const value = whole + fraction.value;
  return { text: `${Math.floor(value) || ''}${fraction.symbol}`, value };
}

/** The rounded number and the unit's name, such as "1½" and "large eggs". */
export function getQuantityParts({ amount, unit }: Quantity<Unit>, pieceLabel: string | null) {
  if (unit === 'g') return { number: formatNumber(amount, amount < 10 ? 1 : 0), unitName: unit };
  if (unit === 'oz' || unit === 'kg' || unit === 'lb') {
    return { number: formatNumber(amount, amount < 1 || unit !== 'oz' ? 2 : 1), unitName: unit };
  }
  const { text, value } = formatWithFraction(amount);
  const noun = unit === 'piece' ? (pieceLabel ?? unit) : unit;
  const isPlural = value > 1 && (unit === 'piece' || unit === 'cup');
  return { number: text, unitName: isPlural ? pluralize(noun) : noun };
}

export function formatQuantity(quantity: Quantity<Unit>, pieceLabel: string | null): string {
  const { number, unitName } = getQuantityParts(quantity, pieceLabel);
  return `${number} ${unitName}`;
}

export function formatGrams(grams: number): string {
  return formatQuantity({ amount: grams, unit: 'g' }, null);
}

/** "¾ cup · 125 g", or "125 g" when `quantity` is in grams. */
export function formatPortion(food: Measures, quantity: Quantity): string {
  const text = formatQuantity(quantity, food.pieceLabel);
  const gramsText = formatGrams(convertToGrams(food, quantity)).replace(' ', NO_BREAK_SPACE);
  return quantity.unit === 'g' ? text : `${text} · ${gramsText}`;
}

/** The initial text of an amount field. */
export function formatAmountInput({ amount, unit }: Quantity<Unit>): string {
  const gramDecimalCount = amount < 10 ? 1 : 0;
  const decimalCount = unit === 'g' && !isTypedAmount(amount) ? gramDecimalCount : 2;
  return String(Math.max(MIN_AMOUNT, roundTo(amount, decimalCount)));
}

/**
 * Parses an amount field. Text equal to the rounded form of `exact` yields `exact.amount`, so
 * that an unedited field does not change the stored value.
 */
export function parseAmountField(
  text: string,
  field: { unit: Unit; max: number; exact: Quantity<Unit> | null },
): FieldResult {
  const { unit, max, exact } = field;
  const unitName = unit === 'cup' || unit === 'piece' ? pluralize(unit) : unit;
  const result = parseNumberField(text, { min: MIN_AMOUNT, max, unit: unitName });
  const isUnedited = exact?.unit === unit && text === formatAmountInput(exact);
  return isUnedited && 'value' in result ? { value: exact.amount } : result;
}

/** The largest amount of `unit` in one portion of `food`. */
export function getMaxAmount(food: Measures, unit: FoodUnit): number {
  return Math.ceil(MAX_PORTION_GRAMS / getGramsPerUnit(food, unit));
}
