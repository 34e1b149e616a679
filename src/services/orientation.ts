import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** `automatic` follows the sensor unless the user has locked rotation in the system. */
export type OrientationMode = 'portrait' | 'landscape' | 'automatic';

export interface Orientation {
  setMode(mode: OrientationMode): Promise<void>;
}

export const expoOrientation: Orientation = {
  setMode(mode) {
    const locks = {
      portrait: OrientationLock.PORTRAIT_UP,
      landscape: OrientationLock.LANDSCAPE,
      automatic: OrientationLock.DEFAULT,
    };
    return lockAsync(locks[mode]);
  },
};
