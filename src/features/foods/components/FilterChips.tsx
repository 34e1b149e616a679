import { Chip, ChipRow } from '../../../components/Chip';
import { CATEGORY_LABELS, ZONE_CLASS_BADGES } from '../../../components/labels';
import {
  CARB_ZONE_CLASSES,
  EMPTY_FOOD_FILTERS,
  hasFilters,
  MACROS,
  type FoodFilters,
} from '../../../domain/food';

interface FilterChipsProps {
  filters: FoodFilters;
  onChange: (filters: FoodFilters) => void;
  /** Puts the macro chips before the others, so that a preset macro is visible without scrolling. */
  isMacroFirst: boolean;
}

export function FilterChips({ filters, onChange, isMacroFirst }: FilterChipsProps) {
  function renderChip<Key extends keyof FoodFilters>(
    label: string,
    key: Key,
    value: FoodFilters[Key],
  ) {
    const isSelected = filters[key] === value;
    return (
      <Chip
        key={label}
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() =>
          onChange({ ...filters, [key]: isSelected ? EMPTY_FOOD_FILTERS[key] : value })
        }
      />
    );
  }

  const macroChips = MACROS.map((macro) => renderChip(CATEGORY_LABELS[macro], 'macro', macro));
  const labelChips = [
    renderChip('Paleo', 'isPaleoOnly', true),
    ...CARB_ZONE_CLASSES.map((zoneClass) =>
      renderChip(ZONE_CLASS_BADGES[zoneClass].label, 'zoneClass', zoneClass),
    ),
  ];

  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label="All"
        isSelected={!hasFilters(filters)}
        onPress={() => onChange(EMPTY_FOOD_FILTERS)}
      />
      {isMacroFirst ? [...macroChips, ...labelChips] : [...labelChips, ...macroChips]}
    </ChipRow>
  );
}
