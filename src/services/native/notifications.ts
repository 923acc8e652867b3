import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import {getTranslator, resolveLanguage} from 'i18n';
import type {NotificationService} from 'services/notifications';
import {colors} from 'theme';
import {locale} from './locale';

/** The system settings show the channel's name, so it is in the device's language. */
function createInboxChannel(): Promise<string> {
  const t = getTranslator(resolveLanguage('system', locale.getLanguageCodes()));
  return notifee.createChannel({
    id: 'inbox',
    name: t('common.tabs.inbox'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

export const notifications: NotificationService = {
  async requestPermission() {
    const {authorizationStatus} = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async isPermissionDenied() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.DENIED;
  },
  async show({title, body, message}) {
    await notifee.displayNotification({
      id: `${message.type}:${message.fromId}`,
      title,
      body,
      data: {message: JSON.stringify(message)},
      android: {
        channelId: await createInboxChannel(),
        smallIcon: 'ic_notification',
        color: colors.accent,
        // Without a press action, a tap does not open the app.
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default', threadId: message.fromId},
    });
  },
  dismissAll: () => notifee.cancelAllNotifications(),
};
