import type {Listener, Unsubscribe} from './subscription';

export type AppStatus = 'active' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  /** Calls `listener` on each change, but not with the current status. */
  subscribe(listener: Listener<AppStatus>): Unsubscribe;
}
