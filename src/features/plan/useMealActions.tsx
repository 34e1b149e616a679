import { runAction, showUndoToast, useSubmit } from '../../components/actions';
import { useOpenOverlay } from '../../components/overlay/OverlayProvider';
import { usePickers } from '../../components/overlay/usePickers';
import { showToast } from '../../components/Toast';
import type { StepDirection } from '../../domain/blocks';
import {
  MAX_MEAL_COUNT,
  type MealFields,
  type PlannedFood,
  type PlannedMeal,
} from '../../domain/meal';
import { suggestMealBlocks, sumBlocks } from '../../domain/planBlocks';
import { suggestMealTime } from '../../domain/planTimes';
import { useProfile } from '../profile/profileApi';
import { MealSheet } from './components/MealSheet';
import { FULL_PLAN_MESSAGE } from './mealRepository';
import {
  useCreateMealMutation,
  useDeleteMealMutation,
  useRestoreMealMutation,
  useStepMealBlocksMutation,
  useUpdateMealsMutation,
} from './planApi';
import { useReminderPermission } from './reminders/useReminderPermission';

export type MealActions = ReturnType<typeof useMealActions>;

/** The actions on one meal of `meals`. `onDeleted` runs after a meal has been deleted. */
export function useMealActions(meals: PlannedMeal[], onDeleted?: () => void) {
  const openOverlay = useOpenOverlay();
  const { pickTime } = usePickers();
  const { allotmentBlocks } = useProfile();
  const resolveReminder = useReminderPermission();
  const [createMeal] = useCreateMealMutation();
  const [updateMeals] = useUpdateMealsMutation();
  // Selecting no status avoids two extra renders of every card on each tap.
  const [stepMealBlocks] = useStepMealBlocksMutation({ selectFromResult: () => ({}) });
  const [deleteStoredMeal] = useDeleteMealMutation();
  const [restoreMeal] = useRestoreMealMutation();
  const plannedBlocks = sumBlocks(meals);

  function openNewMealSheet(
    title: string,
    presets: Partial<MealFields>,
    foods: PlannedFood[] = [],
  ) {
    if (meals.length >= MAX_MEAL_COUNT) return showToast(FULL_PLAN_MESSAGE);
    const initialFields = {
      name: '',
      timeMinutes: suggestMealTime(meals),
      blocks: suggestMealBlocks((allotmentBlocks ?? 0) - plannedBlocks),
      notes: '',
      reminderOn: false,
      ...presets,
    };
    void openOverlay((onClose) => (
      <MealSheet
        title={title}
        initialFields={initialFields}
        otherMealBlocks={plannedBlocks}
        onSave={(fields) => createMeal({ ...fields, foods }).unwrap()}
        onClose={onClose}
      />
    ));
  }

  const deleteMeal = useSubmit(async (meal: PlannedMeal) => {
    const deletedMeal = await deleteStoredMeal(meal.id).unwrap();
    onDeleted?.();
    showUndoToast(`${meal.name} deleted`, () => restoreMeal(deletedMeal).unwrap());
  });

  return {
    deleteMeal,

    addMeal: (presets: Partial<MealFields> = {}) => openNewMealSheet('New meal', presets),

    duplicateMeal: ({ name, blocks, notes, reminderOn, foods }: PlannedMeal) =>
      openNewMealSheet('Duplicate meal', { name, blocks, notes, reminderOn }, foods),

    editMeal: (meal: PlannedMeal) =>
      openOverlay((onClose) => (
        <MealSheet
          title="Edit meal"
          initialFields={meal}
          otherMealBlocks={plannedBlocks - meal.blocks}
          onSave={(fields) => updateMeals([{ ...fields, id: meal.id }]).unwrap()}
          onDelete={() => deleteMeal(meal)}
          onClose={onClose}
        />
      )),

    stepBlocks: ({ id }: PlannedMeal, direction: StepDirection) =>
      runAction(() => stepMealBlocks({ id, direction }).unwrap()),

    async changeTime({ id, timeMinutes: currentTime }: PlannedMeal) {
      const timeMinutes = await pickTime(currentTime);
      if (timeMinutes === undefined) return;
      await runAction(() => updateMeals([{ id, timeMinutes }]).unwrap());
    },

    setReminder: ({ id }: PlannedMeal, isRequested: boolean) =>
      runAction(async () =>
        updateMeals([{ id, reminderOn: await resolveReminder(isRequested) }]).unwrap(),
      ),
  };
}
