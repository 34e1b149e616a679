import { useState } from 'react';

import { LargeHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { formatCount } from '../../../domain/numbers';
import { usePreference } from '../../../store/store';
import { FoodBrowser } from '../components/FoodBrowser';
import { useCountFoodsQuery } from '../foodsApi';
import { useFoodActions } from '../useFoodActions';

export function FoodsScreen() {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = usePreference('foodFilters');
  const { data: foodCount } = useCountFoodsQuery();
  const { createFood, searchOnline } = useFoodActions(undefined);
  return (
    <Screen>
      <LargeHeader
        overline={foodCount ? `${formatCount(foodCount, 'food')}, all offline` : 'All offline'}
        title="Foods"
      >
        <IconButton icon="web" label="Online search" onPress={() => searchOnline(query)} />
        <IconButton icon="plus" label="New food" onPress={createFood} />
      </LargeHeader>
      <FoodBrowser
        query={query}
        filters={filters}
        onQueryChange={setQuery}
        onFiltersChange={setFilters}
      />
    </Screen>
  );
}
