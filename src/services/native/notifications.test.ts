import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {notifications} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

test('shows a notification that opens the app, on the inbox channel', async () => {
  await notifications.show({
    title: 'New note',
    body: 'Text',
    message: {type: 'message', id: 'message-1', fromId: 'player-1'},
  });

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'message:player-1',
      android: expect.objectContaining({
        channelId: 'inbox',
        pressAction: {id: 'default'},
      }),
    }),
  );
});

test.each([
  ['DENIED', true],
  ['NOT_DETERMINED', false],
] as const)(
  'reads the permission %s as denied: %s',
  async (status, expected) => {
    jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    } as NotificationSettings);

    expect(await notifications.isPermissionDenied()).toBe(expected);
  },
);

test.each([
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)(
  'reports the permission %s as allowed: %s',
  async (status, expected) => {
    jest.mocked(notifee.requestPermission).mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    } as NotificationSettings);

    expect(await notifications.requestPermission()).toBe(expected);
  },
);
