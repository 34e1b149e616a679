import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Services } from '../services/services';
import { createQueryFn, type ApiError } from './api';

function getFoodSearch({ foodSearch }: Services) {
  if (!foodSearch) throw new Error('services.foodSearch is null in this build');
  return foodSearch;
}

/**
 * Separate from `api` because RTK Query delays invalidation while any request of the same API is
 * pending, and a network request may be pending for seconds.
 */
export const onlineApi = createApi({
  reducerPath: 'onlineApi',
  baseQuery: fakeBaseQuery<ApiError>(),
  endpoints: (build) => ({
    searchOnline: build.query({
      queryFn: createQueryFn((query: string, { services }) =>
        getFoodSearch(services).search(query),
      ),
    }),
    fetchNutrition: build.query({
      queryFn: createQueryFn((externalId: string, { services }) =>
        getFoodSearch(services).fetchNutrition(externalId),
      ),
    }),
  }),
});

export const { useLazySearchOnlineQuery, useLazyFetchNutritionQuery } = onlineApi;
