import {waitFor} from '@testing-library/react-native';
import type {InboxEvent} from 'data/api';
import {pagedApi} from 'data/community/pagedEndpoints';
import {
  JO,
  serveCommunity,
  storeMessage,
} from '../../../dev/testing/communityFixtures';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import type {TestDevice} from '../../../dev/testing/TestDevice';
import {receiveInboxEvent} from './receiveInboxEvent';
import {inboxShown} from './visibleContent';

const {api, launchSignedIn} = setUpDevices();
const {getPlayer, threadPages} = pagedApi.endpoints;

function receiveMessage({dispatch}: TestDevice): Promise<void> {
  const {id} = storeMessage(api);
  return dispatch(receiveInboxEvent({type: 'message', id, fromId: JO.id}));
}

function waitForCachedMessage(device: TestDevice): Promise<void> {
  const selectThread = threadPages.select(JO.id);
  return waitFor(() =>
    expect(selectThread(device.state).data?.pages[0].messages).toHaveLength(1),
  );
}

beforeEach(() => serveCommunity(api));

test('an event refetches its thread while another request is pending', async () => {
  api.stubResponse(`GET /players/${JO.id}`, () => new Promise(() => {}));
  const device = await launchSignedIn();
  await device.dispatch(threadPages.initiate(JO.id));
  void device.dispatch(getPlayer.initiate({id: JO.id}));

  await receiveMessage(device);

  await waitForCachedMessage(device);
  expect(getPlayer.select({id: JO.id})(device.state).isLoading).toBe(true);
});

test("an event that precedes its thread's outdated response causes a refetch", async () => {
  const device = await launchSignedIn();
  api.interceptResponse = async ({route}) => {
    if (route === `GET /threads/${JO.id}`) {
      api.interceptResponse = null;
      await receiveMessage(device);
    }
  };

  await device.dispatch(threadPages.initiate(JO.id));

  await waitForCachedMessage(device);
});

test.each([
  ['inviteDeclined', 'en', 'Invitation declined'],
  ['inviteDeclined', 'de', 'Einladung abgelehnt'],
  ['gameCancelled', 'en', 'Game cancelled'],
  ['gameCancelled', 'de', 'Spiel abgesagt'],
] as const)(
  '%s notifies once in %s, even while the Inbox is visible',
  async (type, language, expectedTitle) => {
    const {dispatch, services} = await launchSignedIn();
    services.locale.languageCodes = [language];
    dispatch(inboxShown());
    const event: InboxEvent = {type, id: 'invite-1', fromId: JO.id};

    await dispatch(receiveInboxEvent(event));
    await dispatch(receiveInboxEvent(event));

    expect(services.notifications.shown).toMatchObject([
      {title: expectedTitle},
    ]);
  },
);
