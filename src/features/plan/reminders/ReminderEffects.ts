import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import { runAction } from '../../../components/actions';
import { addResumeListener } from '../../../hooks/addResumeListener';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { api } from '../../../store/api';
import { useAppDispatch, type AppThunk } from '../../../store/store';
import { useListMealsQuery } from '../planApi';
import { reconcileReminders } from './reconcileReminders';
import { showPermissionToast } from './useReminderPermission';

/**
 * Android lists a notification even after a force stop has cancelled its alarm, and does not move
 * alarms to a new time zone. The schedule is therefore valid for one launch and one UTC offset.
 */
function syncReminders(launchId: string): AppThunk {
  return (dispatch, _getState, { database, services }) =>
    runAction(async () => {
      const scheduleKey = `${launchId} ${services.clock.getNow().getTimezoneOffset()}`;
      const { isPermissionLost } = await reconcileReminders(
        database,
        services.reminders,
        scheduleKey,
      );
      if (!isPermissionLost) return;
      dispatch(api.util.invalidateTags(['Plan']));
      showPermissionToast(services);
    }, 'Your meals are saved, but their reminders couldn’t be updated.');
}

/**
 * Reconciles reminders at launch, on resume and after each plan change, and opens tapped ones.
 * It is a component, not a hook, so that a plan change does not render its parent again.
 */
export function ReminderEffects() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { reminders } = useServices();
  const [launchId] = useState(nanoid);
  const { data: meals } = useListMealsQuery();

  useEffect(() => {
    if (!meals) return;
    void dispatch(syncReminders(launchId));
    return addResumeListener(() => dispatch(syncReminders(launchId)));
  }, [dispatch, launchId, meals]);

  useEffect(
    () => reminders.addResponseListener((mealId) => navigation.navigate('Meal', { mealId })),
    [navigation, reminders],
  );

  return null;
}
