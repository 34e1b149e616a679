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
export async function tap(element, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) {
    await act(async () => {
      fireEvent.press(element);
      await jest.advanceTimersByTimeAsync(30);
    });
  }
  await advanceTime();
}

export async function press(...names: Name[]) {
  for (const name of names) await tap(getButton(name));
}

export function openTab(name: string) {
  return tap(getControl('tab', name));
}

export function choose(name: Name, role = 'radio') {
  return tap(getControl(role, name));
}

/** Replaces the text of each field, by label. */
export async function fill(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  await advanceTime();
}

/** Opens a date or time picker with the button `name`, and picks `value`. */
export async function pick(name: Name, value: string) {
  await press(name);
  await fill({ 'Picker value': value });
  await press('Done');
}

export async function openFood(title: string) {
  await fill({ 'Search foods': title });
  await press(new RegExp(`^${title} `));
}

export async function enterAmount(text: string) {
  await press(/^Amount:/);
  await fill({ Amount: text });
}
