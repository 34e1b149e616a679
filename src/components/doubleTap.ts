import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Points. */
const DOUBLE_TAP_RADIUS = 24;

let lastTap = { controlId: '', time: -Infinity, x: 0, y: 0 };

/**
 * Records a tap on `controlId`. Returns false for the second tap of a double tap whose first tap
 * put a different control at that position, such as by closing a sheet or changing the screen.
 */
export function acceptTap(
  controlId: string,
  { nativeEvent, timeStamp }: GestureResponderEvent,
): boolean {
  // The event's own time is used, because rendering after the first tap delays the second handler.
  const tap = { controlId, time: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  const isDoubleTap =
    tap.time - lastTap.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_RADIUS;
  if (isDoubleTap && controlId !== lastTap.controlId) return false;
  lastTap = tap;
  return true;
}
