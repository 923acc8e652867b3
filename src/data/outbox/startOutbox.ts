import type {AppStore} from 'data/redux/store';
import {watchState} from 'data/redux/watchState';
import type {Unsubscribe} from 'services/subscription';
import {selectNextQueuedMessage} from './slice';
import {deliverMessage} from './thunks';

/** Sends the queued messages in order, beginning with any that a restart interrupted. */
export function startOutbox(store: AppStore): Unsubscribe {
  function deliverNextMessage(): void {
    const message = selectNextQueuedMessage(store.getState());
    if (message) {
      void store.dispatch(deliverMessage(message));
    }
  }

  deliverNextMessage();
  return watchState(store, selectNextQueuedMessage, deliverNextMessage);
}
