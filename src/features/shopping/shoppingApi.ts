import { api, defineRead, defineWrite } from '../../store/api';
import * as repository from './shoppingRepository';

const shoppingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listItems: build.query(defineRead(repository.listItems, ['Shopping'])),
    addTypedItem: build.mutation(defineWrite(repository.addTypedItem, ['Shopping'])),
    addPortions: build.mutation(defineWrite(repository.addPortions, ['Shopping'])),
    updateItem: build.mutation(defineWrite(repository.updateItem, ['Shopping'])),
    setItemChecked: build.mutation(defineWrite(repository.setItemChecked, ['Shopping'])),
    deleteItems: build.mutation(defineWrite(repository.deleteItems, ['Shopping'])),
    restoreItems: build.mutation(defineWrite(repository.mergeItems, ['Shopping'])),
  }),
});

export const {
  useListItemsQuery,
  useAddTypedItemMutation,
  useAddPortionsMutation,
  useUpdateItemMutation,
  useSetItemCheckedMutation,
  useDeleteItemsMutation,
  useRestoreItemsMutation,
} = shoppingApi;
