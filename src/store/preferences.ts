import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import * as z from 'zod/mini';

import { CARB_ZONE_CLASSES, EMPTY_FOOD_FILTERS, MACROS } from '../domain/food';
import { WEIGHT_RANGES } from '../domain/weightTrend';

/** Each missing or invalid value falls back to its default. */
const preferencesSchema = z.object({
  foodFilters: z.catch(
    z.object({
      isPaleoOnly: z.boolean(),
      zoneClass: z.nullable(z.enum(CARB_ZONE_CLASSES)),
      macro: z.nullable(z.enum(MACROS)),
    }),
    EMPTY_FOOD_FILTERS,
  ),
  weightRange: z.catch(z.enum(WEIGHT_RANGES), '30d'),
  workoutKind: z.catch(z.enum(['benchmark', 'bodyweight']), 'benchmark'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;

export function createPreferencesReducer(storage: Storage) {
  return persistReducer(
    {
      key: 'preferences',
      storage,
      migrate: async (stored) =>
        stored && { ...preferencesSchema.parse(stored), _persist: stored._persist },
    },
    preferencesSlice.reducer,
  );
}
