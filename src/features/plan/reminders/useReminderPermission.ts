import { showToast } from '../../../components/Toast';
import type { Services } from '../../../services/services';
import { useServices } from '../../../services/ServicesContext';

export function showPermissionToast(services: Services): void {
  showToast('Reminders are off. Allow notifications for Cairn in your phone’s Settings.', {
    label: 'Settings',
    onPress: services.openSystemSettings,
  });
}

/**
 * Returns a function from the requested state of a reminder toggle to the permitted state.
 * Turning a toggle on requests the permission, and a denial is explained in a toast.
 */
export function useReminderPermission() {
  const services = useServices();
  return async (isRequested: boolean): Promise<boolean> => {
    if (!isRequested) return false;
    const isGranted = (await services.reminders.requestPermission()) === 'granted';
    if (!isGranted) showPermissionToast(services);
    return isGranted;
  };
}
