import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

/** A taller landscape screen is a tablet's. */
const MAX_PHONE_LANDSCAPE_HEIGHT = 600;

function addDimensionsListener(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Reads the screen, not the window, because a split-screen window is wide on an upright phone. */
function isPhoneLandscape(): boolean {
  const { width, height } = Dimensions.get('screen');
  return width > height && height <= MAX_PHONE_LANDSCAPE_HEIGHT;
}

export function useIsPhoneLandscape(): boolean {
  return useSyncExternalStore(addDimensionsListener, isPhoneLandscape);
}
