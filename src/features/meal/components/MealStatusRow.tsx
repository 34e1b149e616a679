import { showUndoToast, useSubmit } from '../../../components/actions';
import { Banner } from '../../../components/Banner';
import { formatBlocks, sumBlocksByMacro } from '../../../domain/blocks';
import type { PlannedMeal } from '../../../domain/meal';
import { scalePlannedFoods } from '../../../domain/plannedFoods';
import { useScaleMealFoodsMutation, useUpdatePlannedFoodsMutation } from '../../plan/planApi';

/** Has the same height in every state, so that the steppers below do not move during a tap. */
export function MealStatusRow({ meal }: { meal: PlannedMeal }) {
  const [scaleMealFoods] = useScaleMealFoodsMutation();
  const [updatePlannedFoods] = useUpdatePlannedFoodsMutation();
  const target = formatBlocks(meal.blocks);
  const totals = Object.values(sumBlocksByMacro(meal.foods));

  const scaleFoods = useSubmit(async () => {
    const undoChanges = await scaleMealFoods(meal.id).unwrap();
    showUndoToast(`Foods scaled to ${target}`, () => updatePlannedFoods(undoChanges).unwrap());
  });

  if (totals.every((total) => total === meal.blocks)) {
    return <Banner icon="check-circle" message={`Balanced: ${target} of each`} />;
  }
  const isScalable = scalePlannedFoods(meal.foods, meal.blocks).length > 0;
  const isOver = totals.some((total) => total > meal.blocks);
  return (
    <Banner
      tone={isOver ? 'danger' : undefined}
      message={isOver ? `More than ${target}` : `Aim for ${target} of each`}
      action={isScalable ? { label: 'Scale foods', onPress: scaleFoods } : undefined}
    />
  );
}
