import {api} from 'data/api';
import {receiveInboxEvent} from 'data/notifications/receiveInboxEvent';
import {connectionFailuresRetried} from 'data/outbox/slice';
import {selectIsForeground, selectIsOnline} from 'data/redux/device';
import type {AppStore, RootState} from 'data/redux/store';
import {watchState} from 'data/redux/watchState';
import {sessionExpired} from 'data/session/actions';
import {selectToken} from 'data/session/slice';
import type {Unsubscribe} from 'services/subscription';
import type {Services} from 'services/types';
import {openInboxSocket, type InboxSocketHandlers} from './inboxSocket';

/** Null in the background, where an acknowledgement would cancel the event's push. */
function selectSocketToken(state: RootState): string | null {
  return selectIsOnline(state) && selectIsForeground(state)
    ? selectToken(state)
    : null;
}

/** Receives inbox events while the app is online and in the foreground. */
export function startRealtime(
  store: AppStore,
  services: Services,
): Unsubscribe {
  const {dispatch} = store;
  const handlers: InboxSocketHandlers = {
    onReady() {
      dispatch(api.util.invalidateTags(['Inbox', 'Invites', 'Messages']));
      dispatch(connectionFailuresRetried());
    },
    onEvent: event => dispatch(receiveInboxEvent(event)),
    onSessionEnd: () => dispatch(sessionExpired()),
  };
  let closeSocket: Unsubscribe | undefined;

  function replaceSocket(token: string | null): void {
    closeSocket?.();
    closeSocket = token
      ? openInboxSocket(services, token, handlers)
      : undefined;
  }

  replaceSocket(selectSocketToken(store.getState()));
  const stopWatching = watchState(store, selectSocketToken, replaceSocket);
  return () => {
    stopWatching();
    replaceSocket(null);
  };
}
