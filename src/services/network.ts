import type {Listener, Unsubscribe} from './subscription';

export interface NetworkService {
  /** Calls `listener` with the current connectivity, then on each change. */
  subscribe(listener: Listener<boolean>): Unsubscribe;
}
