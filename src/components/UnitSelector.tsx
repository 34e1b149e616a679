import type { FoodUnit, Measures } from '../domain/food';
import { listFoodUnits } from '../domain/units';
import { SegmentedControl } from './SegmentedControl';

interface UnitSelectorProps {
  food: Measures;
  unit: FoodUnit;
  onChange: (unit: FoodUnit) => void;
}

/** Offers only the units that `food` has. */
export function UnitSelector({ food, unit, onChange }: UnitSelectorProps) {
  const options = listFoodUnits(food).map((value) => ({ value, label: value }));
  return <SegmentedControl label="Unit" options={options} value={unit} onChange={onChange} />;
}
