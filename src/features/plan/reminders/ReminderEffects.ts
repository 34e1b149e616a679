import { useEffect } from 'react';

import { runAction } from '../../../components/actions';
import { addResumeListener } from '../../../hooks/addResumeListener';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { api } from '../../../store/api';
import { useAppDispatch, type AppThunk } from '../../../store/store';
import { useListMealsQuery } from '../planApi';
import { reconcileReminders } from './reconcileReminders';
import { showPermissionToast } from './useReminderPermission';

const syncReminders: AppThunk = (dispatch, _getState, { database, services }) =>
  runAction(async () => {
    const { isPermissionLost } = await reconcileReminders(database, services.reminders);
    if (!isPermissionLost) return;
    dispatch(api.util.invalidateTags(['Plan']));
    showPermissionToast(services);
  }, 'Your meals are saved, but their reminders couldn’t be updated.');

/**
 * Reconciles reminders at launch, on resume and after each plan change, and opens tapped ones.
 * It is a component, not a hook, so that a plan change does not render its parent again.
 */
export function ReminderEffects() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { reminders } = useServices();
  const { data: meals } = useListMealsQuery();

  useEffect(() => {
    if (!meals) return;
    void dispatch(syncReminders);
    return addResumeListener(() => dispatch(syncReminders));
  }, [dispatch, meals]);

  useEffect(
    () => reminders.addResponseListener((mealId) => navigation.navigate('Meal', { mealId })),
    [navigation, reminders],
  );

  return null;
}
