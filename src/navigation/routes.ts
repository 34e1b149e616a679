import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Macro } from '../domain/food';
import type { MealSnapshot } from '../domain/meal';

export interface MealTarget {
  type: 'meal';
  meal: MealSnapshot;
  macro: Macro;
  blocks: number;
}

export interface LogTarget {
  type: 'log';
  /** Today when omitted. */
  date?: string;
  /** The meal nearest in time when omitted. */
  meal?: MealSnapshot;
}

/** The purpose for which a food is picked. */
export type FoodTarget = MealTarget | LogTarget;

export type TabParamList = {
  Foods: undefined;
  Plan: undefined;
  Log: undefined;
  Workouts: undefined;
  More: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FoodPicker: { target: FoodTarget };
  FoodDetail: { foodId: string; target?: MealTarget };
  OnlineSearch: { query: string; target?: FoodTarget };
  Meal: { mealId: string };
  Calculator: undefined;
  Weight: undefined;
  Shopping: undefined;
  Workout: { workoutId: string };
  NotesExport: undefined;
  Basics: undefined;
};

export type ScreenProps<Route extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Route
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
