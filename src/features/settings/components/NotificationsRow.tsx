import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { runAction } from '../../../components/actions';
import { addResumeListener } from '../../../hooks/addResumeListener';
import type { ReminderPermission } from '../../../services/reminders';
import { useServices } from '../../../services/ServicesContext';
import { LinkRow } from './LinkRow';

const PERMISSION_LABELS: Record<ReminderPermission, string> = {
  granted: 'Allowed',
  denied: 'Off in Settings',
  undetermined: 'Tap to allow',
};

const FAILURE_MESSAGE = 'Cairn couldn’t check your notification settings.';

export function NotificationsRow() {
  const { reminders, openSystemSettings } = useServices();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<ReminderPermission | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const refreshPermission = () =>
      runAction(() => reminders.getPermission().then(setPermission), FAILURE_MESSAGE);
    void refreshPermission();
    return addResumeListener(refreshPermission);
  }, [isFocused, reminders]);

  function changePermission() {
    const requestPermission = () => reminders.requestPermission().then(setPermission);
    void runAction(
      permission === 'undetermined' ? requestPermission : openSystemSettings,
      FAILURE_MESSAGE,
    );
  }

  return (
    <LinkRow
      icon="bell-outline"
      title="Notifications"
      value={permission ? PERMISSION_LABELS[permission] : undefined}
      onPress={changePermission}
    />
  );
}
