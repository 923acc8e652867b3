import {useRef} from 'react';

/**
 * Wraps `task` so that calls are ignored while an earlier one is pending. A
 * disabled button is not enough: a second tap or Enter can precede its render.
 */
export function useSingleFlight<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const isPending = useRef(false);
  return async (...args) => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await task(...args);
    } finally {
      isPending.current = false;
    }
  };
}
