import { persistStore } from 'redux-persist';

import { openDatabase } from '../database/openDatabase';
import { profileApi } from '../features/profile/profileApi';
import type { Services } from '../services/services';
import { createStore, type AppStore } from '../store/store';

/** Opens the database and returns a store that holds the preferences and the profile. */
export async function loadStore(services: Services): Promise<AppStore> {
  const database = await openDatabase(await services.openConnection());
  const store = createStore({ database, services });
  await Promise.all([
    new Promise<void>((resolve) => persistStore(store, null, resolve)),
    // The subscription is never released, so `useProfile` needs no loading state.
    store.dispatch(profileApi.endpoints.getProfile.initiate()).unwrap(),
  ]);
  return store;
}
