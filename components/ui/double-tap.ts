/**
 * Recognises the second half of a double tap. The state is global, because the first tap often puts
 * another control under the finger.
 */
import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/tokens';

const MAX_DISTANCE = 20;

let previousTap = { pageX: 0, pageY: 0, timeMs: -Infinity };

/** Records the tap and returns true, unless it repeats the previous one. */
export function acceptTap(event?: GestureResponderEvent): boolean {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  // A press from assistive technology or a keyboard has no position.
  if (pageX === 0 && pageY === 0) return true;
  const timeMs = performance.now();
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  if (distance < MAX_DISTANCE && timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS) return false;
  previousTap = { pageX, pageY, timeMs };
  return true;
}
