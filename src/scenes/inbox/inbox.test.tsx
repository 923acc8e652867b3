import {randomUUID} from 'node:crypto';
import {act, screen} from '@testing-library/react-native';
import type {Inbox, SharedResult} from 'data/api';
import {selectActiveMatch} from 'data/redux/activeMatch';
import {
  deleteMatch,
  saveMatch,
  selectBreaks,
  selectMatches,
} from 'data/redux/record';
import {encodeMatch} from 'data/sync/apiRecords';
import {
  ALEX,
  buildInvite,
  JO,
  RIVERSIDE,
  serveInbox,
} from '../../../dev/testing/communityFixtures';
import {
  pressControls,
  waitUntilAbsent,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';
import {TestDevice} from '../../../dev/testing/TestDevice';

const {api, renderSignedIn} = setUpCommunity();

async function renderInbox(content?: Partial<Inbox>) {
  if (content) {
    serveInbox(api, content);
  }
  const app = await renderSignedIn();
  await pressControls('tab-inbox');
  await waitUntilAbsent('skeleton');
  return app;
}

test('a guest is asked to sign in', async () => {
  await renderApp();

  await pressControls('tab-inbox');

  expect(screen.getByTestId('signed-out-state')).toBeOnTheScreen();
});

test('Retry loads an inbox that failed', async () => {
  api.stubError('GET /inbox', 500, 'internal_error');
  await renderInbox();
  serveInbox(api);

  await pressControls('retry');

  expect(await screen.findByTestId('empty-inbox')).toBeOnTheScreen();
});

test('the loaded inbox stays on the screen offline', async () => {
  const {services} = await renderInbox({receivedInvites: [buildInvite()]});

  await act(async () => services.network.setOnline(false));

  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
  expect(screen.getByTestId('invite-card')).toBeOnTheScreen();
});

describe('invites', () => {
  const invite = buildInvite();

  test('Accept moves an invitation to the upcoming games', async () => {
    const game = {...invite, status: 'accepted' as const};
    api.stubResponse(`POST /invites/${invite.id}/accept`, () => {
      serveInbox(api, {upcomingGames: [game]});
      return game;
    });
    await renderInbox({receivedInvites: [invite]});

    await pressControls('accept-invite');

    expect(await screen.findByText('Game with Jo')).toBeOnTheScreen();
  });

  test('Decline asks first, and then declines', async () => {
    api.stubResponse(`POST /invites/${invite.id}/decline`, invite);
    await renderInbox({receivedInvites: [invite]});

    await pressControls('decline-invite', 'dialog-confirm');

    expect(await screen.findByText('Invitation declined.')).toBeOnTheScreen();
  });

  test('a failed answer can be given again', async () => {
    api.stubError(`POST /invites/${invite.id}/accept`, 500, 'internal_error');
    await renderInbox({receivedInvites: [invite]});

    await pressControls('accept-invite');

    await screen.findByText("That didn't work. Please try again.");
    expect(screen.getByTestId('accept-invite')).toBeEnabled();
  });

  test('a sent invite can be cancelled', async () => {
    api.stubResponse(`POST /invites/${invite.id}/cancel`, invite);
    await renderInbox({sentInvites: [{...invite, from: ALEX, to: JO}]});

    await pressControls('cancel-invite', 'dialog-confirm');

    expect(await screen.findByText('Invite cancelled.')).toBeOnTheScreen();
  });

  test("Start match fills in the game's opponent and venue", async () => {
    const app = await renderInbox({
      upcomingGames: [{...invite, status: 'accepted'}],
    });

    await pressControls('start-game', 'start-match');

    await screen.findByTestId('scoreboard');
    expect(selectActiveMatch(app.getState())).toMatchObject({
      opponentName: 'Jo',
      opponentUserId: JO.id,
      venueId: RIVERSIDE.id,
    });
  });

  test('a game whose match is in progress resumes it', async () => {
    const app = await renderInbox({
      upcomingGames: [{...invite, status: 'accepted'}],
    });
    await pressControls('start-game', 'start-match');
    await screen.findByTestId('scoreboard');
    await pressControls('back');

    await pressControls('start-game');

    expect(app.getRouteName()).toBe('Scoreboard');
  });

  test("an invitation's menu opens the page of its venue", async () => {
    const app = await renderInbox({receivedInvites: [invite]});

    await pressControls('invite-menu', 'menu-open-venue');

    expect(app.getRouteName()).toBe('VenuePage');
  });
});

describe('a shared result', () => {
  const result: SharedResult = {
    id: randomUUID(),
    from: JO,
    status: 'finished',
    framesSender: 0,
    framesRecipient: 2,
    bestOf: 3,
    endedAt: '2026-03-01T20:00:00.000Z',
  };
  const snapshotRoute = `GET /shared-results/${result.id}/match` as const;

  beforeEach(() => {
    const senderMatch = buildSavedMatch('- 1 7 1 7 1 7 WIN_B | WIN_B', {
      ownerName: 'Jo',
      opponentName: 'Alex',
      opponentUserId: ALEX.id,
    });
    api.stubResponse(snapshotRoute, () => encodeMatch(senderMatch).match);
    serveInbox(api, {sharedResults: [result]});
  });

  test('counts in the tab badge with the invitations and unread notes', async () => {
    serveInbox(api, {
      sharedResults: [result],
      receivedInvites: [buildInvite()],
      unreadCount: 2,
    });

    await renderSignedIn();

    expect(await screen.findByTestId('tab-inbox-badge')).toHaveTextContent('4');
  });

  test("joins the record from the recipient's side on Confirm", async () => {
    const {getState} = await renderInbox();

    await pressControls('accept-result');

    await screen.findByText('The match is in your record.');
    expect(selectMatches(getState())).toMatchObject([
      {id: result.id, opponentUserId: JO.id, framesOwner: 2, framesOpponent: 0},
    ]);
    expect(selectBreaks(getState())).toMatchObject([{points: 24}]);
  });

  test('stays hidden when its copy is deleted before the server has closed it', async () => {
    const {dispatch} = await renderInbox();
    await pressControls('accept-result');
    await screen.findByText('The match is in your record.');

    await dispatch(deleteMatch(result.id));

    expect(screen.getByTestId('empty-inbox')).toBeOnTheScreen();
  });

  test('leaves the record unchanged on Decline', async () => {
    api.stubResponse(`POST /shared-results/${result.id}/decline`, null);
    const {getState} = await renderInbox();

    await pressControls('decline-result', 'dialog-confirm');

    await screen.findByText('Result declined.');
    expect(selectMatches(getState())).toEqual([]);
  });

  test('joins the record on Confirm if another phone has confirmed it', async () => {
    api.stubError(snapshotRoute, 404, 'not_found');
    const {getState} = await renderInbox();
    const otherPhone = await TestDevice.launchSignedIn(
      api.url,
      api.createSession(ALEX),
    );
    await otherPhone.dispatch(
      saveMatch(buildSavedMatch('WIN_A | WIN_A', {id: result.id})),
    );
    await otherPhone.sync();
    await otherPhone.close();

    await pressControls('accept-result');

    await screen.findByText('The match is in your record.');
    expect(selectMatches(getState())).toMatchObject([{id: result.id}]);
  });

  test('disappears on Confirm if another phone has declined it', async () => {
    api.stubError(snapshotRoute, 404, 'not_found');
    api.interceptResponse = ({route}) => {
      if (route === snapshotRoute) {
        serveInbox(api);
      }
    };
    await renderInbox();

    await pressControls('accept-result');

    expect(await screen.findByTestId('empty-inbox')).toBeOnTheScreen();
  });
});
