import {useEffect, useReducer} from 'react';

/** Counts down to `deadline`, in epoch milliseconds. It reads the clock, since timers pause in the background. */
export function useSecondsLeft(deadline: number): number {
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const secondsLeft = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(forceRender, 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsLeft;
}
