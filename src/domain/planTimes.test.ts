import { findLongGap, findNextMeal, getShiftRange, suggestMealTime } from './planTimes';

const createMeals = (times) => times.map((timeMinutes) => ({ timeMinutes }));

test.each([
  [[], 420],
  [[420], 600],
  [[1380], 1200],
  [[420, 600, 1140], 870],
  [[420, 420], 600],
])('for meals at %j, a new meal is suggested at %d', (times, expectedTime) => {
  expect(suggestMealTime(createMeals(times))).toBe(expectedTime);
});

test('a gap of exactly five hours is not long', () => {
  expect(findLongGap({ timeMinutes: 420 }, { timeMinutes: 720 })).toBeNull();
});

test('the shift range keeps every meal within the day', () => {
  expect(getShiftRange(createMeals([20, 1410]))).toEqual({ min: -15, max: 15 });
});

test.each([
  [420, 420, 0],
  [421, 780, 359],
  [1439, 420, 421],
])(
  'at minute %d the next meal is at %d, in %d minutes',
  (nowMinutes, timeMinutes, minutesUntil) => {
    expect(findNextMeal(createMeals([420, 780]), nowMinutes)).toEqual({
      meal: { timeMinutes },
      minutesUntil,
    });
  },
);
