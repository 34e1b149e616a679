import { Banner } from '../../../components/Banner';
import { SearchField } from '../../../components/form/SearchField';
import { QueryView } from '../../../components/QueryView';
import { Toolbar } from '../../../components/Screen';
import { ListGap, ScreenList } from '../../../components/ScreenList';
import { Text } from '../../../components/Text';
import { EMPTY_FOOD_FILTERS, hasFilters, type Food, type FoodFilters } from '../../../domain/food';
import type { Quantity } from '../../../domain/units';
import type { FoodTarget } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { useListRecentPortionsQuery } from '../../log/logApi';
import { useSearchFoodsInfiniteQuery } from '../foodsApi';
import { useFoodActions } from '../useFoodActions';
import { FilterChips } from './FilterChips';
import { FoodRow } from './FoodRow';
import { NoFoodsState } from './NoFoodsState';

/** A string is a section heading. */
type ListItem = string | { food: Food; quantity?: Quantity };

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : `${item.quantity ? 'recent' : 'match'} ${item.food.id}`;
}

interface FoodBrowserProps {
  query: string;
  filters: FoodFilters;
  /** The purpose of pick mode; undefined on the Foods tab. */
  target?: FoodTarget;
  onQueryChange: (query: string) => void;
  onFiltersChange: (filters: FoodFilters) => void;
}

/** The search field, the filter chips and the list of matching foods. */
export function FoodBrowser({
  query,
  filters,
  target,
  onQueryChange,
  onFiltersChange,
}: FoodBrowserProps) {
  const { selectFood, createFood, searchOnline } = useFoodActions(target);
  const search = useSearchFoodsInfiniteQuery({ query: query.trim(), filters });
  const { data: recentPortions = [] } = useListRecentPortionsQuery(undefined, {
    skip: target?.type !== 'log',
  });

  const pages = search.data?.pages ?? [];
  const correctedQuery = pages[0]?.correctedQuery;
  const matches = pages.flatMap((page) => page.foods.map((food) => ({ food })));
  const showsRecents = recentPortions.length > 0 && query.trim() === '' && !hasFilters(filters);
  const items: ListItem[] = showsRecents
    ? ['Recently logged', ...recentPortions, 'All foods', ...matches]
    : matches;

  function renderItem({ item }: { item: ListItem }) {
    return typeof item === 'string' ? (
      <Text role="heading" preset="label" color="textSecondary" style={{ paddingTop: spacing.xs }}>
        {item}
      </Text>
    ) : (
      <FoodRow
        food={item.food}
        blocks={target?.type === 'meal' ? target.blocks : 1}
        lastQuantity={item.quantity}
        onPress={() => selectFood(item.food, item.quantity)}
      />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField label="Search foods" value={query} onChange={onQueryChange} />
        <FilterChips
          filters={filters}
          onChange={onFiltersChange}
          isMacroFirst={target?.type === 'meal'}
        />
        {correctedQuery ? (
          <Banner icon="spellcheck" message={`Showing results for “${correctedQuery}”`} />
        ) : null}
      </Toolbar>
      <QueryView query={search}>
        {() => (
          <ScreenList
            data={items}
            scrollResetKey={JSON.stringify([query, filters])}
            keyExtractor={getItemKey}
            getItemType={(item) => typeof item}
            renderItem={renderItem}
            ItemSeparatorComponent={ListGap}
            ListEmptyComponent={
              <NoFoodsState
                filters={filters}
                onClearFilters={() => onFiltersChange(EMPTY_FOOD_FILTERS)}
                onSearchOnline={() => searchOnline(query)}
                onCreateFood={() => createFood({ name: query.trim() })}
              />
            }
            pagedQuery={search}
          />
        )}
      </QueryView>
    </>
  );
}
