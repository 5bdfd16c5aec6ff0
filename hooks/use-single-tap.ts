import { useRef } from "react";

const DOUBLE_TAP_MS = 500;

/**
 * Returns `handler` without the second call of a double tap. After a decision the next item moves
 * under the finger, where that call would decide it too.
 */
export function useSingleTap<Arguments extends unknown[]>(
  handler: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const lastTapTimeRef = useRef(Number.NEGATIVE_INFINITY);
  return (...args) => {
    const tapTime = performance.now();
    if (tapTime - lastTapTimeRef.current < DOUBLE_TAP_MS) return;
    lastTapTimeRef.current = tapTime;
    handler(...args);
  };
}
