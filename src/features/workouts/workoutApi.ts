import { api, defineRead, defineWrite } from '../../store/api';
import * as repository from './workoutRepository';

const workoutApi = api.injectEndpoints({
  endpoints: (build) => ({
    listWorkouts: build.query(defineRead(repository.listWorkouts, ['Results'])),
    listResults: build.query(defineRead(repository.listResults, ['Results'])),
    saveResult: build.mutation(defineWrite(repository.saveResult, ['Results'])),
    deleteResult: build.mutation(defineWrite(repository.deleteResult, ['Results'])),
  }),
});

export const {
  useListWorkoutsQuery,
  useListResultsQuery,
  useSaveResultMutation,
  useDeleteResultMutation,
} = workoutApi;
