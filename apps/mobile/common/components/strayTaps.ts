import { useEffect, useState } from "react";
import type { GestureResponderEvent } from "react-native";
import { mayBeSecondTap } from "../platform/device";
import { size } from "../theme";

export const DOUBLE_TAP_MS = 500;

let last = { control: "", x: 0, y: 0, at: -Infinity };

/**
 * Whether this is the second half of a double tap, on a control that the first half brought under the
 * thumb: Save payment after Record payment. A control that stays can be tapped as fast as one likes.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent) return false;
  // The time of the touch, since drawing the new screen can hold up this call.
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
  const repeatsLast = at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < size.target / 2;
  if (repeatsLast && control !== last.control && mayBeSecondTap(event)) return true;
  last = { control, x, y, at };
  return false;
}

/** For a control that takes its own touches, such as a slider: false just after it has appeared. */
export function useIsPastDoubleTap(): boolean {
  const [isPast, setIsPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsPast(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isPast;
}
