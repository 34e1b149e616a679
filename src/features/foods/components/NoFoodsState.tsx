import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { hasFilters, type FoodFilters } from '../../../domain/food';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface NoFoodsStateProps {
  filters: FoodFilters;
  onClearFilters: () => void;
  onSearchOnline: () => void;
  onCreateFood: () => void;
}

export function NoFoodsState({
  filters,
  onClearFilters,
  onSearchOnline,
  onCreateFood,
}: NoFoodsStateProps) {
  const isOnline = useIsOnline();
  const isContradictory =
    filters.zoneClass !== null && filters.macro !== null && filters.macro !== 'carb';
  return (
    <EmptyState
      icon="magnify"
      title="No foods match. Clear filters or search online."
      hint={isContradictory ? 'Zone classes apply to carbs only.' : undefined}
    >
      {hasFilters(filters) && <Button label="Clear filters" onPress={onClearFilters} />}
      {isOnline && (
        <Button label="Search online" icon="web" variant="secondary" onPress={onSearchOnline} />
      )}
      <Button label="Add a custom food" icon="plus" variant="secondary" onPress={onCreateFood} />
    </EmptyState>
  );
}
