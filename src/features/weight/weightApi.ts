import type { WeightEntry } from '../../domain/bodyWeight';
import { api, defineRead, defineWrite } from '../../store/api';
import * as repository from './weightRepository';

const weightApi = api.injectEndpoints({
  endpoints: (build) => ({
    listWeights: build.infiniteQuery<WeightEntry[], void, string | null>({
      ...defineRead(
        (session, { pageParam }: { pageParam: string | null }) =>
          repository.listWeightPage(session, pageParam),
        ['Weights'],
      ),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage[repository.WEIGHT_PAGE_SIZE - 1]?.date,
      },
    }),
    listChartWeights: build.query(defineRead(repository.listChartWeights, ['Weights'])),
    getLatestWeight: build.query(defineRead(repository.getLatestWeight, ['Weights'])),
    getWeightOn: build.query(defineRead(repository.getWeightOn, ['Weights'])),
    saveWeight: build.mutation(defineWrite(repository.saveWeight, ['Weights'])),
    restoreWeight: build.mutation(defineWrite(repository.restoreWeight, ['Weights'])),
    deleteWeight: build.mutation(defineWrite(repository.deleteWeight, ['Weights'])),
  }),
});

export const {
  useListWeightsInfiniteQuery,
  useListChartWeightsQuery,
  useGetLatestWeightQuery,
  useLazyGetWeightOnQuery,
  useSaveWeightMutation,
  useRestoreWeightMutation,
  useDeleteWeightMutation,
} = weightApi;
