import { api, defineRead, defineWrite } from '../../store/api';
import * as repository from './logRepository';

const logApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDay: build.query(defineRead(repository.getDay, ['Log', 'Notes', 'Profile', 'Foods'])),
    listLoggedDates: build.query(defineRead(repository.listLoggedDates, ['Log'])),
    listRecentPortions: build.query(defineRead(repository.listRecentPortions, ['Log', 'Foods'])),
    createEntry: build.mutation(defineWrite(repository.createEntry, ['Log'])),
    updateEntry: build.mutation(defineWrite(repository.updateEntry, ['Log'])),
    deleteEntries: build.mutation(defineWrite(repository.deleteEntries, ['Log'])),
    restoreEntry: build.mutation(defineWrite(repository.insertEntry, ['Log'])),
    logPlannedMeal: build.mutation(defineWrite(repository.logPlannedMeal, ['Log'])),
  }),
});

export const {
  useGetDayQuery,
  useListLoggedDatesQuery,
  useListRecentPortionsQuery,
  useCreateEntryMutation,
  useUpdateEntryMutation,
  useDeleteEntriesMutation,
  useRestoreEntryMutation,
  useLogPlannedMealMutation,
} = logApi;
