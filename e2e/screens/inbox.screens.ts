import type {Page} from '@playwright/test';
import {sendMessage} from '../../dev/stack/apiClient';
import {
  createAccount,
  LONGEST_OPPONENT_NAME,
  openAsGuest,
  openSignedIn,
} from '../support/accounts';
import {
  createInvite,
  createMember,
  createOpenPlayer,
  openPlayerPage,
  shareResult,
  submitNote,
} from '../support/community';
import {expectVisible} from '../support/expectVisible';
import {failRequest, suspendRequest} from '../support/requestFaults';
import {clickControls} from '../support/scoring';
import {defineScreenState} from '../support/screenStates';
import {createRandomPosition, createVenue} from '../support/venues';

const INBOX_URL = /\/inbox$/;
const THREAD_URL = /\/threads\/[\w-]{36}\?/;
const SEND_URL = /\/messages$/;
const RECIPIENT_WINS = '1 7 WIN_A | 1 5 WIN_B | WIN_B';

async function createContactPair() {
  const [account, contact] = await Promise.all([
    createMember(),
    createMember({displayName: LONGEST_OPPONENT_NAME}),
  ]);
  await sendMessage(account, contact, 'Good game, same time next week?');
  return {account, contact};
}

async function openEmptyInbox(page: Page) {
  await openSignedIn(page, await createAccount());
  await clickControls(page, 'tab-inbox');
}

async function openThread(page: Page) {
  const {account} = await createContactPair();
  await openSignedIn(page, account);
  await clickControls(page, 'tab-inbox', 'conversation');
}

defineScreenState('inbox-signed-out', async page => {
  await openAsGuest(page);
  await clickControls(page, 'tab-inbox');
  await expectVisible(page, 'signed-out-state');
});

defineScreenState('inbox-empty', async page => {
  await openEmptyInbox(page);
  await expectVisible(page, 'empty-inbox');
});

defineScreenState('inbox-notifications-off', async page => {
  await page.addInitScript(() =>
    Object.assign(window, {framecallDeniesNotifications: true}),
  );
  await page.route(SEND_URL, failRequest);
  await openThread(page);
  await submitNote(page, 'Running ten minutes late');
  await expectVisible(page, 'send-failure');
  await clickControls(page, 'back');
  await expectVisible(page, 'notifications-off');
});

defineScreenState('inbox-loading', async page => {
  await page.route(INBOX_URL, suspendRequest);
  await openEmptyInbox(page);
  await expectVisible(page, 'skeleton');
});

defineScreenState('inbox-error', async page => {
  await page.route(INBOX_URL, failRequest);
  await openEmptyInbox(page);
  await expectVisible(page, 'error-state');
});

defineScreenState('inbox-content', async page => {
  const [{account}, jo, mika] = await Promise.all([
    createContactPair(),
    createMember({displayName: 'Jo'}),
    createMember({displayName: 'Mika K'}),
  ]);
  const {id: venueId} = await createVenue(account, {name: 'Riverside'});
  const game = await createInvite(account, {toId: jo.id, venueId});
  await jo.api.post(`/invites/${game.id}/accept`);
  await sendMessage(jo, account, 'Table 4 is booked.');
  await sendMessage(jo, account, 'Running ten minutes late');
  await createInvite(mika, {
    toId: account.id,
    venueId,
    message: 'Fancy a rematch? Fifteen reds this time.',
  });
  await openSignedIn(page, account);
  await clickControls(page, 'tab-inbox');
  await expectVisible(page, 'upcoming-game');
});

defineScreenState('inbox-result-offline', async page => {
  const {account, contact} = await createContactPair();
  const {id: venueId, name: venueName} = await createVenue(account);
  const game = await createInvite(account, {toId: contact.id, venueId});
  await contact.api.post(`/invites/${game.id}/accept`);
  await createInvite(account, {venueId});
  await shareResult(contact, account, RECIPIENT_WINS, {venueId, venueName});
  await openSignedIn(page, account);
  await clickControls(page, 'tab-inbox');
  await expectVisible(page, 'shared-result');
  await page.context().setOffline(true);
  await expectVisible(page, 'offline-banner');
});

defineScreenState('thread-content', async page => {
  const {account, contact} = await createContactPair();
  const {id: venueId} = await createVenue(account);
  await contact.api.post(`/threads/${account.id}/read`);
  await sendMessage(
    contact,
    account,
    'That long blue in the decider was something else.',
  );
  await sendMessage(contact, account, 'I want my revenge!');
  await createInvite(contact, {
    toId: account.id,
    venueId,
    message: 'Best of five?',
  });
  await sendMessage(account, contact, 'Let me check my shifts');
  await openSignedIn(page, account);
  await clickControls(page, 'tab-inbox', 'conversation');
  await expectVisible(page, 'message-sent');
});

defineScreenState('thread-unsent', async page => {
  await page.route(SEND_URL, route =>
    route.fulfill({
      status: 429,
      json: {
        code: 'message_limit_reached',
        message: '',
        retryAfterSeconds: 900,
      },
    }),
  );
  await openThread(page);
  await submitNote(page, 'Shall I book a table for seven?');
  await expectVisible(page, 'send-failure');
  await page.route(SEND_URL, suspendRequest);
  await submitNote(page, `https://example.com/${'booking'.repeat(8)}`);
  await page
    .getByTestId('message-input')
    .fill('Or we could try the new club by the station instead');
  await expectVisible(page, 'message-sending');
});

defineScreenState('thread-offline', async page => {
  await openThread(page);
  await expectVisible(page, 'message-sent');
  await page.context().setOffline(true);
  await submitNote(page, 'Running ten minutes late');
  await expectVisible(page, 'send-failure');
});

defineScreenState('thread-empty', async page => {
  const position = createRandomPosition();
  const [account, player] = await Promise.all([
    createAccount(),
    createOpenPlayer(position, {displayName: 'Jo'}),
  ]);
  await openSignedIn(page, account);
  await openPlayerPage(page, position, player);
  await clickControls(page, 'send-note');
  await expectVisible(page, 'empty-thread');
});

defineScreenState('thread-loading', async page => {
  await page.route(THREAD_URL, suspendRequest);
  await openThread(page);
  await expectVisible(page, 'skeleton');
});

defineScreenState('thread-error', async page => {
  await page.route(THREAD_URL, failRequest);
  await openThread(page);
  await expectVisible(page, 'error-state');
});

defineScreenState('thread-unavailable', async page => {
  await page.route(THREAD_URL, route =>
    route.fulfill({status: 404, json: {code: 'not_found', message: ''}}),
  );
  await openThread(page);
  await expectVisible(page, 'empty-state');
});

defineScreenState('contact-picker-list', async page => {
  const {account} = await createContactPair();
  await sendMessage(account, await createAccount({displayName: 'Jo'}), 'Hi');
  await openSignedIn(page, account);
  await clickControls(page, 'new-match', 'pick-contact');
  await expectVisible(page, 'contact-row');
});

defineScreenState('contact-picker-empty', async page => {
  await openSignedIn(page, await createAccount());
  await clickControls(page, 'new-match', 'pick-contact');
  await expectVisible(page, 'no-contacts');
});
