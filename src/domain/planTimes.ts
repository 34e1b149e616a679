// Every function here expects `meals` in time order.
import type { NumberRange } from './numbers';
import { MINUTES_PER_DAY } from './timeOfDay';

export const TIME_STEP_MINUTES = 15;
const LONG_GAP_MINUTES = 5 * 60;
const FIRST_MEAL_MINUTES = 7 * 60;
const MEAL_INTERVAL_MINUTES = 3 * 60;

interface Timed {
  timeMinutes: number;
}

export interface MealGap {
  minuteCount: number;
  /** The middle of the gap, on a `TIME_STEP_MINUTES` boundary. */
  midpointMinutes: number;
}

function getGap(earlier: Timed, later: Timed): MealGap {
  const midpoint = (earlier.timeMinutes + later.timeMinutes) / 2;
  return {
    minuteCount: later.timeMinutes - earlier.timeMinutes,
    midpointMinutes: Math.round(midpoint / TIME_STEP_MINUTES) * TIME_STEP_MINUTES,
  };
}

/** The gap between two consecutive meals if it exceeds five hours. */
export function findLongGap(earlier: Timed, later: Timed | undefined): MealGap | null {
  const gap = later && getGap(earlier, later);
  return gap && gap.minuteCount > LONG_GAP_MINUTES ? gap : null;
}

/** The middle of the largest gap or, without a usable gap, three hours from the other meals. */
export function suggestMealTime(meals: Timed[]): number {
  const lastMeal = meals.at(-1);
  if (!lastMeal) return FIRST_MEAL_MINUTES;

  const [largestGap] = meals
    .map((meal, index) => getGap(meal, meals[index + 1] ?? meal))
    .sort((first, second) => second.minuteCount - first.minuteCount);
  if (largestGap && largestGap.minuteCount >= 2 * TIME_STEP_MINUTES) {
    return largestGap.midpointMinutes;
  }
  const laterTime = lastMeal.timeMinutes + MEAL_INTERVAL_MINUTES;
  return laterTime < MINUTES_PER_DAY ? laterTime : lastMeal.timeMinutes - MEAL_INTERVAL_MINUTES;
}

/** The offsets, in multiples of `TIME_STEP_MINUTES`, that keep every meal within the day. */
export function getShiftRange(meals: Timed[]): NumberRange {
  const times = meals.map((meal) => meal.timeMinutes);
  const roundToStep = (minutes: number) => minutes - (minutes % TIME_STEP_MINUTES);
  return {
    min: 0 - roundToStep(Math.min(...times)),
    max: roundToStep(MINUTES_PER_DAY - 1 - Math.max(...times)),
  };
}

/** After the last meal of the day, the next meal is tomorrow's first. */
export function findNextMeal<Meal extends Timed>(meals: Meal[], nowMinutes: number) {
  const meal = meals.find((candidate) => candidate.timeMinutes >= nowMinutes) ?? meals[0];
  if (!meal) return null;
  const minutesUntil = (meal.timeMinutes - nowMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { meal, minutesUntil };
}

export function findNearestMeal<Meal extends Timed>(meals: Meal[], nowMinutes: number) {
  const getDistance = (meal: Meal) => Math.abs(meal.timeMinutes - nowMinutes);
  return [...meals].sort((first, second) => getDistance(first) - getDistance(second))[0] ?? null;
}
