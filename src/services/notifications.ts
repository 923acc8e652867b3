import type {PushMessage} from './push';

export interface LocalNotification {
  title: string;
  body: string;
  /** Passed to the `PushService.onOpen` listeners on a tap. */
  message: PushMessage;
}

export interface NotificationService {
  /** Resolves to whether the user allows notifications. */
  requestPermission(): Promise<boolean>;
  /** Replaces a visible notification that has the same `message.id`. */
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
}
