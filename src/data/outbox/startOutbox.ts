import {selectIsOnline} from 'data/redux/device';
import type {AppStore, RootState} from 'data/redux/store';
import {watchState} from 'data/redux/watchState';
import type {Unsubscribe} from 'services/subscription';
import {
  connectionFailuresRetried,
  selectHasConnectionFailure,
  selectNextQueuedMessage,
} from './slice';
import {deliverMessage} from './thunks';

const RETRY_DELAY_MS = 30_000;

function selectNeedsRetry(state: RootState): boolean {
  return selectIsOnline(state) && selectHasConnectionFailure(state);
}

/** Sends the queued messages in order, beginning with any that a restart interrupted. */
export function startOutbox(store: AppStore): Unsubscribe {
  const {dispatch} = store;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function deliverNextMessage(): void {
    const message = selectNextQueuedMessage(store.getState());
    if (message) {
      void dispatch(deliverMessage(message));
    }
  }

  // A reconnected socket also retries, but a request can fail while it stays open.
  function scheduleRetry(needsRetry: boolean): void {
    clearTimeout(retryTimer);
    if (needsRetry) {
      retryTimer = setTimeout(
        () => dispatch(connectionFailuresRetried()),
        RETRY_DELAY_MS,
      );
    }
  }

  const stopFunctions = [
    watchState(store, selectNextQueuedMessage, deliverNextMessage),
    watchState(store, selectNeedsRetry, scheduleRetry),
    () => clearTimeout(retryTimer),
  ];
  deliverNextMessage();
  return () => stopFunctions.forEach(stop => stop());
}
