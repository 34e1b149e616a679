import { showUndoToast, useSubmit } from '../../components/actions';
import type { MealSnapshot } from '../../domain/meal';
import { useDeleteEntriesMutation, useLogPlannedMealMutation } from './logApi';

/** Returns a function that logs every food of `meal` on `date` and offers Undo. */
export function useLogPlannedMeal(meal: MealSnapshot, date: string) {
  const [logPlannedMeal] = useLogPlannedMealMutation();
  const [deleteEntries] = useDeleteEntriesMutation();
  return useSubmit(async () => {
    const entryIds = await logPlannedMeal({ mealId: meal.id, date }).unwrap();
    if (entryIds.length > 0)
      showUndoToast(`${meal.name} logged`, () => deleteEntries(entryIds).unwrap());
  });
}
