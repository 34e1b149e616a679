export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // Adding 0 converts negative zero to zero.
  return Math.round(value * factor) / factor + 0;
}

export function clampNumber(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Inclusive bounds. */
export interface NumberRange {
  min: number;
  max: number;
}

/** Formats without trailing zeros. A positive value that would round to zero reads "<0.1". */
export function formatNumber(value: number, decimalCount = 1): string {
  const rounded = roundTo(value, decimalCount);
  if (rounded === 0 && value > 1e-9) return `<${10 ** -decimalCount}`;
  return String(rounded).replace('-', '−');
}

export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

/** `formatCount(2, 'meal')` is "2 meals". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
