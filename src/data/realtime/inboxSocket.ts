import type {InboxEvent} from 'data/api';
import {getBackoffDelayMs} from 'data/backoff';
import type {Socket} from 'services/sockets';
import type {Unsubscribe} from 'services/subscription';
import type {Services} from 'services/types';
import {parseServerMessage} from './serverMessage';

const SESSION_ENDED_CLOSE_CODE = 4401;
const RECONNECT_BACKOFF = {firstDelayMs: 1000, maxDelayMs: 30_000};

export interface InboxSocketHandlers {
  /** Events from before this call may have been missed. */
  onReady(): void;
  onEvent(event: InboxEvent): void;
  onSessionEnd(): void;
}

/** Keeps an authenticated socket open until the returned function is called. */
export function openInboxSocket(
  {config, sockets}: Services,
  token: string,
  handlers: InboxSocketHandlers,
): Unsubscribe {
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/ws`;
  let socket: Socket;
  let retryCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    socket = sockets.connect(url, {
      onOpen: () => socket.send(JSON.stringify({type: 'auth', token})),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  function handleMessage(text: string): void {
    const message = parseServerMessage(text);
    if (message?.type === 'ready') {
      retryCount = 0;
      handlers.onReady();
    } else if (message) {
      socket.send(JSON.stringify({type: 'ack', id: message.id}));
      handlers.onEvent(message);
    }
  }

  function handleClose(code: number | undefined): void {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      handlers.onSessionEnd();
      return;
    }
    const delayMs = getBackoffDelayMs(retryCount, RECONNECT_BACKOFF);
    reconnectTimer = setTimeout(connectSocket, delayMs);
    retryCount += 1;
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
