import { runAction, showUndoToast } from '../../components/actions';
import { useOpenOverlay } from '../../components/overlay/OverlayProvider';
import { toCalendarDate } from '../../domain/dates';
import type { LogEntry } from '../../domain/foodLog';
import { getMealSnapshot } from '../../domain/meal';
import type { FoodPortion } from '../../domain/plannedFoods';
import { findNearestMeal } from '../../domain/planTimes';
import { getTimeMinutes } from '../../domain/timeOfDay';
import type { LogTarget } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/store';
import { planApi } from '../plan/planApi';
import { EntrySheet } from './components/EntrySheet';
import {
  useCreateEntryMutation,
  useDeleteEntriesMutation,
  useRestoreEntryMutation,
  useUpdateEntryMutation,
} from './logApi';

/** Functions that open the sheet of a new or an existing log entry. */
export function useEntrySheet() {
  const openOverlay = useOpenOverlay();
  const { clock } = useServices();
  const store = useAppStore();
  const [createEntry] = useCreateEntryMutation();
  const [updateEntry] = useUpdateEntryMutation();
  const [deleteEntries] = useDeleteEntriesMutation();
  const [restoreEntry] = useRestoreEntryMutation();

  /** Reads the cache without subscribing, so that a plan change does not render the food list. */
  function getPlanMeals() {
    const { data: meals = [] } = planApi.endpoints.listMeals.select()(store.getState());
    return meals.map(getMealSnapshot);
  }

  /** Resolves to true if the user saved the entry. */
  function logFood({ food, quantity }: FoodPortion, target?: LogTarget) {
    const now = clock.getNow();
    const planMeals = getPlanMeals();
    const date = target?.date ?? toCalendarDate(now);
    const meal = target?.meal ?? findNearestMeal(planMeals, getTimeMinutes(now));
    return openOverlay<true>((onClose) => (
      <EntrySheet
        food={food}
        planMeals={planMeals}
        initialFields={{ quantity, date, meal }}
        submitLabel="Add to log"
        onSave={async (fields) => {
          const entryId = await createEntry({ ...fields, food }).unwrap();
          showUndoToast(`${food.title} logged`, () => deleteEntries([entryId]).unwrap());
        }}
        onClose={onClose}
      />
    ));
  }

  function deleteEntry({ id, food }: LogEntry) {
    void runAction(async () => {
      const [deletedEntry] = await deleteEntries([id]).unwrap();
      if (deletedEntry)
        showUndoToast(`${food.title} deleted`, () => restoreEntry(deletedEntry).unwrap());
    });
  }

  function editEntry(entry: LogEntry) {
    const { food, amount, unit, date, meal } = entry;
    void openOverlay<true>((onClose) => (
      <EntrySheet
        food={food}
        planMeals={getPlanMeals()}
        initialFields={{ quantity: { amount, unit }, date, meal }}
        submitLabel="Save entry"
        onSave={(fields) => updateEntry({ entry, fields }).unwrap()}
        onDelete={() => deleteEntry(entry)}
        onClose={onClose}
      />
    ));
  }

  return { logFood, editEntry };
}
