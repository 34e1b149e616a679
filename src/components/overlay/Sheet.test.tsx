import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderApp } from '../../../test/renderApp';
import { advanceTime, fillFields, pressButton } from '../../../test/user';

const backHandlers = [];

/** Android's back button, or the VoiceOver escape gesture on iOS. */
async function goBack(overlayName) {
  const overlay = screen.getByLabelText(overlayName);
  await act(async () =>
    Platform.OS === 'android' ? backHandlers.at(-1)() : void overlay.props.onAccessibilityEscape(),
  );
  await advanceTime();
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
});

test('going back closes a sheet without edits', async () => {
  await renderApp({ tab: 'Plan' });
  await pressButton('New meal');
  await goBack('New meal');
  expect(screen.getByText('No meals yet')).toBeOnTheScreen();
});

test('going back from the discard prompt returns to the edited sheet', async () => {
  await renderApp({ tab: 'Plan' });
  await pressButton('New meal');
  await fillFields({ Name: 'Brunch' });
  await goBack('New meal');
  await goBack('Discard your changes?');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Brunch');
});
