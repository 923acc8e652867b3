import type {InboxEvent} from 'data/api/generated';
import type {Listener, Unsubscribe} from './subscription';

/** Announces an inbox item. It holds IDs only, never user content. */
export type PushMessage = InboxEvent;

/** A background task stays open until the returned promise settles. */
export type PushListener = (message: PushMessage) => void | Promise<void>;

export interface PushService {
  /** Starts delivery, and resolves to the device token that the server stores. */
  register(): Promise<string>;
  /** The same message can arrive more than once. */
  onMessage(listener: PushListener): Unsubscribe;
  /** Reports notification taps, including the one that launched the app. */
  onOpen(listener: Listener<PushMessage>): Unsubscribe;
}
