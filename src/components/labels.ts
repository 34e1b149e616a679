import type { UnitSystem } from '../domain/bodyWeight';
import type { CarbZoneClass, Category } from '../domain/food';
import type { Tone } from '../theme';
import type { Option } from './SegmentedControl';

export const CATEGORY_LABELS: Record<Category, string> = {
  protein: 'Protein',
  carb: 'Carbs',
  fat: 'Fat',
  mixed: 'Mixed',
};

export const ZONE_CLASS_BADGES: Record<CarbZoneClass, { label: string; tone: Tone }> = {
  favorable: { label: 'Favorable', tone: 'success' },
  moderate: { label: 'Moderate', tone: 'warning' },
  unfavorable: { label: 'Unfavorable', tone: 'danger' },
};

export const UNIT_SYSTEM_OPTIONS: Option<UnitSystem>[] = [
  { value: 'metric', label: 'kg' },
  { value: 'imperial', label: 'lb' },
];
