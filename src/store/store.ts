import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { api, type StoreContext } from './api';
import { onlineApi } from './onlineApi';
import { createPreferencesReducer, updatePreferences, type Preferences } from './preferences';

export function createStore(context: StoreContext) {
  return configureStore({
    reducer: {
      preferences: createPreferencesReducer(context.services.preferenceStorage),
      [api.reducerPath]: api.reducer,
      [onlineApi.reducerPath]: onlineApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, onlineApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
type AppState = ReturnType<AppStore['getState']>;
export type AppThunk = ThunkAction<Promise<void>, AppState, StoreContext, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();
const useAppSelector = useSelector.withTypes<AppState>();

/** Like `useState`, for a view preference that persists across launches. */
export function usePreference<Key extends keyof Preferences>(key: Key) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state): Preferences[Key] => state.preferences[key]);
  const setValue = (nextValue: Preferences[Key]) =>
    dispatch(updatePreferences({ [key]: nextValue }));
  return [value, setValue] as const;
}
