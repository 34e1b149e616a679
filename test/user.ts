// The gestures of a user. Each resolves after the app has finished responding.
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getButton, getControl, type Name } from './queries';

/** Longer than the app's animations and its double-tap interval. */
const SETTLE_MS = 500;
const SETTLE_STEP_COUNT = 5;

/** Advances in steps, so that React commits between a query and the queries that it triggers. */
export async function advanceTime(durationMs = SETTLE_MS) {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / SETTLE_STEP_COUNT));
  }
}

/** Taps `element` `tapCount` times, 30 ms apart. */
export async function tapElement(element, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) {
    await act(async () => {
      fireEvent.press(element, { nativeEvent: {} });
      await jest.advanceTimersByTimeAsync(30);
    });
  }
  await advanceTime();
}

export async function pressButton(...names: Name[]) {
  for (const name of names) await tapElement(getButton(name));
}

export function openTab(name: string) {
  return tapElement(getControl('tab', name));
}

export function chooseOption(name: Name, role = 'radio') {
  return tapElement(getControl(role, name));
}

/** Replaces the text of each field, by label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  await advanceTime();
}

/** Opens a date or time picker with the button `name`, and picks `value`. */
export async function pickValue(name: Name, value: string) {
  await pressButton(name);
  await fillFields({ 'Picker value': value });
  await pressButton('Done');
}

export async function openFood(title: string) {
  await fillFields({ 'Search foods': title });
  await pressButton(new RegExp(`^${title} `));
}

export async function enterAmount(text: string) {
  await pressButton(/^Amount:/);
  await fillFields({ Amount: text });
}
