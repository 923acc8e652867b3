import type {Listener, Unsubscribe} from './subscription';

/** Announces an inbox item. It holds IDs only, never user content. */
export interface PushMessage {
  id: string;
  type: string;
  /** The other player of the thread that the item belongs to. */
  playerId: string;
}

export interface PushService {
  /** Starts delivery, and resolves to the device token that the server stores. */
  register(): Promise<string>;
  onMessage(listener: Listener<PushMessage>): Unsubscribe;
  /** Reports notification taps, including the one that launched the app. */
  onOpen(listener: Listener<PushMessage>): Unsubscribe;
}
