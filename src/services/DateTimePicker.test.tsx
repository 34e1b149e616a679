import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getButton } from '../../test/queries';
import { renderApp } from '../../test/renderApp';
import { createPlanSeed, LUNCH } from '../../test/seeds';
import { advanceTime, pressButton } from '../../test/user';
import { NativeDateTimePicker } from './DateTimePicker';

async function openTimePicker() {
  await renderApp({
    tab: 'Plan',
    seed: createPlanSeed(LUNCH),
    configure: ({ services }) => (services.DateTimePicker = NativeDateTimePicker),
  });
  await pressButton('Lunch time: 13:00');
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

test('a time chosen in the native picker is saved', async () => {
  const picker = await openTimePicker();
  await act(async () => picker.onValueChange({}, new Date(2026, 0, 15, 14, 30)));
  await (Platform.OS === 'ios' ? pressButton('Done') : advanceTime());
  expect(getButton('Lunch time: 14:30')).toBeOnTheScreen();
});

test('a dismissed native picker changes nothing', async () => {
  const picker = await openTimePicker();
  await (Platform.OS === 'ios' ? pressButton('Cancel') : act(async () => picker.onDismiss()));
  expect(getButton('Lunch time: 13:00')).toBeOnTheScreen();
});
