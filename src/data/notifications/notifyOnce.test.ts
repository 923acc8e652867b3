import type {InboxEvent} from 'data/api';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {notifyOnce, suppressNotification} from './notifyOnce';

const {launchSignedIn} = setUpDevices();
const event: InboxEvent = {type: 'invite', id: 'invite-1', fromId: 'jo'};

test('concurrent deliveries of one event show one notification', async () => {
  const {dispatch, services} = await launchSignedIn();

  await Promise.all([dispatch(notifyOnce(event)), dispatch(notifyOnce(event))]);

  expect(services.notifications.shown).toHaveLength(1);
});

test("the notification is in the app's language", async () => {
  const {dispatch, services} = await launchSignedIn();
  services.locale.languageCodes = ['de'];

  await dispatch(notifyOnce(event));

  expect(services.notifications.shown[0].title).toBe('Neue Einladung');
});

test('a suppressed event shows no notification', async () => {
  const {dispatch, services} = await launchSignedIn();
  await dispatch(suppressNotification(event));

  await dispatch(notifyOnce(event));

  expect(services.notifications.shown).toEqual([]);
});

test('a notification that fails is shown on the next delivery', async () => {
  const {dispatch, services} = await launchSignedIn();
  jest
    .spyOn(services.notifications, 'show')
    .mockRejectedValueOnce(new Error('Injected failure.'));
  await dispatch(notifyOnce(event));

  await dispatch(notifyOnce(event));

  expect(services.notifications.shown).toHaveLength(1);
});
