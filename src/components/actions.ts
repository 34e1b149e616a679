import { useRef } from 'react';

import { getUserMessage } from '../domain/userFacingError';
import { DOUBLE_TAP_INTERVAL_MS } from './doubleTap';
import { playSaveHaptic } from './haptics';
import { showToast } from './Toast';

/**
 * Runs a user action and reports a rejection in a toast: a refusal with its own message, any
 * other failure with Retry. Never rejects.
 */
export async function runAction(
  action: () => Promise<unknown>,
  failureMessage = 'That didn’t save, and nothing was changed.',
): Promise<void> {
  try {
    await action();
  } catch (error) {
    const userMessage = getUserMessage(error);
    if (userMessage) showToast(userMessage);
    else
      showToast(failureMessage, {
        label: 'Retry',
        onPress: () => runAction(action, failureMessage),
      });
  }
}

export function showUndoToast(message: string, undo: () => Promise<unknown>): void {
  showToast(message, { label: 'Undo', onPress: () => runAction(undo) });
}

/** Wraps `action` in `runAction`, and ignores calls during and just after the previous call. */
export function useSubmit<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): (...args: Args) => Promise<void> {
  const isLockedRef = useRef(false);
  return async (...args) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    playSaveHaptic();
    await runAction(() => action(...args), failureMessage);
    setTimeout(() => {
      isLockedRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
  };
}
