import type { FoodFilters } from '../../domain/food';
import { api, defineRead, defineWrite } from '../../store/api';
import * as repository from './foodRepository';
import { saveUserFood } from './search/saveUserFood';
import { searchFoods, type FoodSearchResult } from './search/searchFoods';

const PAGE_SIZE = 50;

interface FoodQuery {
  query: string;
  filters: FoodFilters;
}

const foodsApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchFoods: build.infiniteQuery<FoodSearchResult, FoodQuery, number>({
      ...defineRead(
        (session, { queryArg, pageParam }: { queryArg: FoodQuery; pageParam: number }) =>
          searchFoods(session, { ...queryArg, offset: pageParam, limit: PAGE_SIZE }),
        ['Foods'],
      ),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, offset) =>
          lastPage.foods.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
      },
    }),
    countFoods: build.query(defineRead(repository.countFoods, ['Foods'])),
    getFood: build.query(defineRead(repository.getFood, ['Foods'])),
    findOnlineFood: build.query(defineRead(repository.findOnlineFood, ['Foods'])),
    setFavorite: build.mutation(defineWrite(repository.setFavorite, ['Foods'])),
    saveFood: build.mutation(defineWrite(saveUserFood, ['Foods'])),
    deleteFood: build.mutation(defineWrite(repository.deleteFood, ['Foods'])),
  }),
});

export const {
  useSearchFoodsInfiniteQuery,
  useCountFoodsQuery,
  useGetFoodQuery,
  useLazyFindOnlineFoodQuery,
  useSetFavoriteMutation,
  useSaveFoodMutation,
  useDeleteFoodMutation,
} = foodsApi;
