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
  /** Reads the permission without prompting. */
  isPermissionDenied(): Promise<boolean>;
  /** Replaces a visible notification with the same `message.type` and `message.fromId`. */
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
}
