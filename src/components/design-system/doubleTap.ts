import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
/** The largest distance, in points, between the two taps of a double tap. */
const DOUBLE_TAP_DISTANCE = 32;

/** Shared by all controls, because the second tap lands on whichever control the first one revealed. */
let lastTap: { timeStamp: number; pageX: number; pageY: number } | null = null;

export function recordTap({ timeStamp, nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  // An activation by a screen reader or a keyboard has no position.
  lastTap = pageX || pageY ? { timeStamp, pageX, pageY } : null;
}

export function isSecondTap({ timeStamp, nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  return (
    lastTap !== null &&
    Math.abs(timeStamp - lastTap.timeStamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) <= DOUBLE_TAP_DISTANCE
  );
}
