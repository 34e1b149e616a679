import type { WeightEntry } from './bodyWeight';
import { getTrailingRange } from './dates';

export const WEIGHT_RANGES = ['7d', '30d', '1y', 'all'] as const;
export type WeightRange = (typeof WEIGHT_RANGES)[number];

const RANGE_DAY_COUNTS = { '7d': 7, '30d': 30, '1y': 365 };
const MAX_CHART_POINTS = 122;

/** Null for the range without a lower bound. */
export function getRangeStartDate(range: WeightRange, today: string): string | null {
  return range === 'all' ? null : getTrailingRange(today, RANGE_DAY_COUNTS[range]).startDate;
}

/**
 * At most `MAX_CHART_POINTS` of `entries`, which are in date order: the first, the last, the
 * lowest, the highest, and evenly spaced ones between. Every chart point is a real entry.
 */
export function sampleWeights(entries: WeightEntry[]): WeightEntry[] {
  const stride = Math.ceil(entries.length / (MAX_CHART_POINTS - 3));
  const weights = entries.map((entry) => entry.weightKg);
  const requiredIndexes = [
    entries.length - 1,
    weights.indexOf(Math.min(...weights)),
    weights.indexOf(Math.max(...weights)),
  ];
  return entries.filter((_, index) => index % stride === 0 || requiredIndexes.includes(index));
}

/** Whole-number bounds around `values`, at least 2 apart so that a constant series is centered. */
export function getChartDomain(values: number[]): [number, number] {
  const min = Math.floor(Math.min(...values) - 0.2);
  const max = Math.ceil(Math.max(...values) + 0.2);
  return [min, Math.max(max, min + 2)];
}
