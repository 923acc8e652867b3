import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';
import type {Frame} from 'domain/scoring';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 28;

export type PressHandler = (event?: GestureResponderEvent) => void;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
  phase: Frame['phase'];
}

/** Returns null for a press without a position, such as a keyboard's. */
function readTap(
  event: GestureResponderEvent | undefined,
  phase: Frame['phase'],
): Tap | null {
  if (!event?.nativeEvent.pageX) {
    return null;
  }
  const {pageX, pageY} = event.nativeEvent;
  return {x: pageX, y: pageY, timeMs: event.timeStamp, phase};
}

function isDoubleTapAcrossPhases(first: Tap, second: Tap): boolean {
  return (
    second.phase !== first.phase &&
    second.timeMs - first.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * A change of `phase` replaces the control under the finger. Returns a wrapper
 * for press handlers that ignores the second tap of a double tap in that case.
 */
export function useDoubleTapGuard(
  phase: Frame['phase'],
): (action: () => void) => PressHandler {
  const latestTap = useRef<Tap | null>(null);

  return action => event => {
    const previousTap = latestTap.current;
    const tap = readTap(event, phase);
    if (previousTap && tap && isDoubleTapAcrossPhases(previousTap, tap)) {
      return;
    }
    latestTap.current = tap;
    action();
  };
}
