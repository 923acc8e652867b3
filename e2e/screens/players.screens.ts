import type {Page} from '@playwright/test';
import {
  createAccount,
  LONGEST_OPPONENT_NAME,
  openAsGuest,
  openSignedIn,
} from '../support/accounts';
import {createPlayerWithBreak} from '../support/breakBoard';
import {
  createInvite,
  createMember,
  createOpenPlayer,
  openPlayerPage,
  searchPlayers,
  shareResult,
} from '../support/community';
import {expectVisible} from '../support/expectVisible';
import {expect} from '../support/fixtures';
import {failRequest, suspendRequest} from '../support/requestFaults';
import {clickControls} from '../support/scoring';
import {defineScreenState} from '../support/screenStates';
import {
  createRandomPosition,
  createVenue,
  openVenuePage,
} from '../support/venues';

const SEARCH_URL = /\/players\?lat/;
const PLAYER_URL = /\/players\/[\w-]{36}$/;

async function searchEmptyArea(page: Page) {
  await openSignedIn(page, await createAccount());
  await searchPlayers(page, createRandomPosition());
}

async function openNewPlayer(page: Page) {
  const position = createRandomPosition();
  const [account, player] = await Promise.all([
    createAccount(),
    createOpenPlayer(position, {displayName: LONGEST_OPPONENT_NAME}),
  ]);
  await openSignedIn(page, account);
  await openPlayerPage(page, position, player);
}

defineScreenState('players-signed-out', async page => {
  await openAsGuest(page);
  await clickControls(page, 'tab-players');
  await expectVisible(page, 'signed-out-state');
});

defineScreenState('players-location-needed', async page => {
  await openSignedIn(page, await createAccount({openToPlay: true}));
  await clickControls(page, 'tab-players');
  await expectVisible(page, 'listing-location-needed');
});

defineScreenState('players-loading', async page => {
  await page.route(SEARCH_URL, suspendRequest);
  await searchEmptyArea(page);
  await expectVisible(page, 'skeleton');
});

defineScreenState('players-offline', async page => {
  await page.route(SEARCH_URL, route => route.abort());
  await searchEmptyArea(page);
  await expectVisible(page, 'error-state');
  await page.context().setOffline(true);
});

defineScreenState('players-empty', async page => {
  await searchEmptyArea(page);
  await expectVisible(page, 'no-players');
});

defineScreenState('players-list', async page => {
  const position = createRandomPosition();
  const [account, first, second] = await Promise.all([
    createOpenPlayer(position, {}),
    createOpenPlayer(position, {
      displayName: LONGEST_OPPONENT_NAME,
      skill: 'advanced',
    }),
    createOpenPlayer(position, {displayName: 'Jo'}),
    createOpenPlayer(position, {displayName: 'Sam R', skill: 'beginner'}),
  ]);
  await shareResult(first, second, `${'1 7 '.repeat(13)} WIN_A | WIN_A`);
  await shareResult(second, first, `${'1 6 '.repeat(6)} WIN_A | WIN_A`);
  await openSignedIn(page, account);
  await searchPlayers(page, position);
  await expectVisible(page, 'player-row');
});

defineScreenState('player-page-content', async page => {
  const account = await createAccount();
  const venue = await createVenue(account);
  const player = await createOpenPlayer(venue, {
    displayName: 'Mika K',
    skill: 'advanced',
    homeVenueId: venue.id,
  });
  await shareResult(player, account, `${'1 7 '.repeat(13)} WIN_A | WIN_A`);
  await createInvite(account, {toId: player.id});
  await shareResult(account, player, '1 WIN_A | WIN_A');
  await openSignedIn(page, account);
  await openPlayerPage(page, venue, player);
  await expectVisible(page, 'player-head-to-head');
});

defineScreenState('player-page-offline', async page => {
  await openNewPlayer(page);
  await expectVisible(page, 'player-card');
  await page.context().setOffline(true);
  await expectVisible(page, 'offline-banner');
});

defineScreenState('player-page-loading', async page => {
  await page.route(PLAYER_URL, suspendRequest);
  await openNewPlayer(page);
  await expectVisible(page, 'skeleton');
});

defineScreenState('player-page-error', async page => {
  await page.route(PLAYER_URL, failRequest);
  await openNewPlayer(page);
  await expectVisible(page, 'error-state');
});

defineScreenState('player-page-block', async page => {
  await openNewPlayer(page);
  await clickControls(page, 'player-menu', 'menu-block');
  await expectVisible(page, 'dialog-confirm');
});

defineScreenState('player-page-report', async page => {
  await openNewPlayer(page);
  await clickControls(page, 'player-menu', 'menu-report', 'send-report');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScreenState('invite-form-direct', async page => {
  await openNewPlayer(page);
  await clickControls(page, 'invite-to-game');
  await expectVisible(page, 'invite-form');
});

defineScreenState('invite-form-offline', async page => {
  await openNewPlayer(page);
  await clickControls(page, 'invite-to-game');
  await page.context().setOffline(true);
  await expectVisible(page, 'offline-banner');
});

defineScreenState('invite-form-rules', async page => {
  await openNewPlayer(page);
  await clickControls(page, 'invite-to-game', 'send-invite');
  await expectVisible(page, 'rules-sheet');
});

defineScreenState('invite-form-errors', async page => {
  const account = await createMember();
  await openSignedIn(page, account);
  await openVenuePage(page, await createVenue(account));
  await clickControls(page, 'post-invite', 'invite-end');
  await page.getByTestId('invite-end-picker').fill('18:00');
  await clickControls(page, 'invite-end-done');
  await page.getByTestId('invite-message').fill('Best of five. '.repeat(21));
  await clickControls(page, 'send-invite');
  await expect(page.getByRole('alert')).toHaveCount(2);
});

defineScreenState('venue-page-invites', async page => {
  const account = await createMember();
  const venue = await createVenue(account, {tables: 14, phone: '406-555-0147'});
  const [author] = await Promise.all([
    createPlayerWithBreak(venue, 'Sam R', '1 7 '.repeat(6)),
    createPlayerWithBreak(venue, 'Jo', '1 6 '.repeat(6)),
    createPlayerWithBreak(venue, LONGEST_OPPONENT_NAME, '1 7 '.repeat(13)),
  ]);
  await createInvite(author, {
    venueId: venue.id,
    message: 'Table 4 is booked. Best of 5, any standard.',
  });
  await openSignedIn(page, account);
  await openVenuePage(page, venue);
  await expectVisible(page, 'invite-card');
  await expectVisible(page, 'player-row');
});

defineScreenState('blocked-players-empty', async page => {
  await openSignedIn(page, await createAccount());
  await clickControls(page, 'open-settings', 'open-blocked-players');
  await expectVisible(page, 'no-blocked-players');
});

defineScreenState('blocked-players-list', async page => {
  const [account, ...players] = await Promise.all([
    createAccount(),
    createAccount({displayName: 'Jo'}),
    createAccount({displayName: LONGEST_OPPONENT_NAME}),
  ]);
  await Promise.all(players.map(({id}) => account.api.put(`/blocks/${id}`)));
  await openSignedIn(page, account);
  await clickControls(page, 'open-settings', 'open-blocked-players');
  await expectVisible(page, 'blocked-player');
});

defineScreenState('community-rules', async page => {
  await openSignedIn(page, await createAccount());
  await clickControls(page, 'open-settings', 'open-community-rules');
  await expectVisible(page, 'accept-rules');
});
