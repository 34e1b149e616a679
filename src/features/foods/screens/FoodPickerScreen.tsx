import { useState } from 'react';

import { BackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { EMPTY_FOOD_FILTERS, type FoodFilters } from '../../../domain/food';
import type { ScreenProps } from '../../../navigation/routes';
import { FoodBrowser } from '../components/FoodBrowser';
import { useFoodActions } from '../useFoodActions';

/** Foods in pick mode. Its filters are separate from those of the Foods tab and do not persist. */
export function FoodPickerScreen({ route }: ScreenProps<'FoodPicker'>) {
  const { target } = route.params;
  const { createFood } = useFoodActions(target);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<FoodFilters>({
    ...EMPTY_FOOD_FILTERS,
    macro: target.type === 'meal' ? target.macro : null,
  });
  return (
    <Screen>
      <BackHeader title={target.type === 'meal' ? `Add to ${target.meal.name}` : 'Log a food'}>
        <IconButton icon="plus" label="New food" onPress={createFood} />
      </BackHeader>
      <FoodBrowser
        query={query}
        filters={filters}
        target={target}
        onQueryChange={setQuery}
        onFiltersChange={setFilters}
      />
    </Screen>
  );
}
