import type {Page} from '@playwright/test';
import type {ThreadPage} from 'data/api/generated';
import {sendMessage, type Account} from '../dev/stack/apiClient';
import {createAccount, openSignedIn} from './support/accounts';
import {
  createInvite,
  createMember,
  createOpenPlayer,
  openPlayerPage,
  submitNote,
} from './support/community';
import {expect, test} from './support/fixtures';
import {clickControls, clickShots} from './support/scoring';
import {
  createRandomPosition,
  createVenue,
  openVenuePage,
} from './support/venues';

const SOCKET_URL = /\/ws$/;
const MESSAGES_PER_HOUR = 20;

async function openWithSocket(page: Page, account: Account) {
  const socketReady = page
    .waitForEvent('websocket', socket => SOCKET_URL.test(socket.url()))
    .then(socket => socket.waitForEvent('framereceived'));
  await Promise.all([socketReady, openSignedIn(page, account)]);
}

async function openWithoutSocket(page: Page, account: Account) {
  await page.routeWebSocket(SOCKET_URL, socket => socket.close());
  const tokenStored = page.waitForResponse(/\/me\/push-token$/);
  await Promise.all([tokenStored, openSignedIn(page, account)]);
}

async function getInviteStatus(author: Account, recipient: Account) {
  const {data} = await author.api.get<ThreadPage>(`/threads/${recipient.id}`);
  return data.invites[0].status;
}

function createAlexAndJo() {
  return Promise.all([createMember(), createMember({displayName: 'Jo'})]);
}

test("with B's socket open, A's invite notifies B and Accept sets its status", async ({
  page,
  openDevice,
}) => {
  const position = createRandomPosition();
  const [alex, jo, joPage] = await Promise.all([
    createAccount(),
    createOpenPlayer(position, {displayName: 'Jo'}),
    openDevice(),
  ]);
  await Promise.all([openSignedIn(page, alex), openWithSocket(joPage, jo)]);

  await openPlayerPage(page, position, jo);
  await clickControls(page, 'invite-to-game', 'send-invite', 'accept-rules');

  await expect(joPage.getByTestId('notification')).toContainText(
    'New invitation',
  );
  await expect(joPage.getByTestId('tab-inbox-badge')).toHaveText('1');
  await clickControls(joPage, 'tab-inbox', 'accept-invite');
  await expect(page.getByTestId('notification')).toContainText('Game on');
  expect(await getInviteStatus(alex, jo)).toBe('accepted');
});

test("with B's socket closed, a push opens the thread and Accept sets the status", async ({
  page,
}) => {
  const [alex, jo] = await createAlexAndJo();
  await openWithoutSocket(page, jo);

  await createInvite(alex, {toId: jo.id});
  await clickControls(page, 'notification', 'accept-invite');

  await expect(page.getByTestId('invite-status')).toContainText('Accepted');
  expect(await getInviteStatus(alex, jo)).toBe('accepted');
});

test('two players exchange notes and see when they are read', async ({
  page,
  openDevice,
}) => {
  const position = createRandomPosition();
  const [alex, jo, joPage] = await Promise.all([
    createMember(),
    createOpenPlayer(position, {displayName: 'Jo'}),
    openDevice(),
  ]);
  await Promise.all([openWithSocket(page, alex), openWithSocket(joPage, jo)]);

  await openPlayerPage(page, position, jo);
  await clickControls(page, 'send-note');
  await submitNote(page, 'Free on Friday?');
  await expect(page.getByTestId('message-sent')).toBeVisible();

  await clickControls(joPage, 'tab-inbox');
  await expect(joPage.getByTestId('unread-count')).toHaveText('1');
  await clickControls(joPage, 'conversation');
  await expect(page.getByTestId('message-read')).toBeVisible();

  await submitNote(joPage, 'From seven.');
  await expect(page.getByTestId('received-message')).toHaveText('From seven.');
});

test('a long thread opens at its newest note and pages back to its first', async ({
  page,
}) => {
  const [alex, jo] = await createAlexAndJo();
  for (let index = 1; index <= MESSAGES_PER_HOUR; index += 1) {
    await sendMessage(alex, jo, `Question ${index}.`);
    await sendMessage(jo, alex, `Answer ${index}.`);
  }
  await openSignedIn(page, alex);
  await clickControls(page, 'tab-inbox', 'conversation');
  const thread = page.getByTestId('thread');
  await expect(thread.getByText('Answer 20.')).toBeInViewport();

  await thread.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(thread.getByText('Question 1.')).toBeInViewport({
      timeout: 500,
    });
  }).toPass({timeout: 30_000});
});

test('the note after the hourly limit stays in the thread with the time to retry', async ({
  page,
}) => {
  const [alex, jo] = await createAlexAndJo();
  await Promise.all(
    Array.from({length: MESSAGES_PER_HOUR}, () => sendMessage(alex, jo, 'Hi')),
  );
  await openSignedIn(page, alex);
  await clickControls(page, 'tab-inbox', 'conversation');

  await submitNote(page, 'One more');

  await expect(page.getByTestId('send-failure')).toContainText(
    /Try again at \d+:\d\d/,
  );
  await expect(page.getByTestId('unsent-message')).toHaveText('One more');
  await expect(page.getByTestId('retry-message')).toBeInViewport();
});

test('a block hides the conversation and refuses notes until Unblock', async ({
  page,
}) => {
  const [alex, jo] = await createAlexAndJo();
  await sendMessage(jo, alex, 'Buy my cue');
  await openSignedIn(page, alex);

  await clickControls(page, 'tab-inbox', 'conversation', 'player-menu');
  await clickControls(page, 'menu-block', 'dialog-confirm');
  await expect(page.getByTestId('empty-inbox')).toBeVisible();
  await expect(sendMessage(jo, alex, 'Hello?')).rejects.toThrow('403');

  await clickControls(page, 'tab-play', 'open-settings');
  await clickControls(page, 'open-blocked-players', 'unblock');
  await expect(page.getByTestId('no-blocked-players')).toBeVisible();
  await expect(sendMessage(jo, alex, 'Hello?')).resolves.toBeUndefined();
});

test('a player accepts an open invite and starts the match at its venue', async ({
  page,
  openDevice,
}) => {
  const [alex, jo] = await createAlexAndJo();
  const venue = await createVenue(alex);
  const joPage = await openDevice();
  await Promise.all([openSignedIn(page, alex), openSignedIn(joPage, jo)]);

  await openVenuePage(page, venue);
  await clickControls(page, 'post-invite');
  await page.getByTestId('invite-message').fill('Table 4 is booked.');
  await clickControls(page, 'send-invite');
  await expect(page.getByTestId('cancel-invite')).toBeVisible();

  await openVenuePage(joPage, venue);
  await expect(joPage.getByTestId('invite-card')).toContainText('19:00–22:00');
  await clickControls(joPage, 'accept-invite');
  await expect(page.getByTestId('no-open-invites')).toBeVisible();

  await clickControls(joPage, 'back', 'tab-inbox', 'start-game');
  await expect(joPage.getByTestId('opponent-name')).toHaveValue('Alex');
  await expect(joPage.getByTestId('venue-field')).toContainText(venue.name);
});

test("a match against a contact joins the opponent's record once they confirm it", async ({
  page,
  openDevice,
}) => {
  const [alex, jo] = await createAlexAndJo();
  await sendMessage(alex, jo, 'See you there');
  const joPage = await openDevice();
  await Promise.all([openSignedIn(page, alex), openSignedIn(joPage, jo)]);

  await clickControls(page, 'new-match', 'pick-contact', 'contact-row');
  await clickControls(page, 'best-of-1', 'start-match');
  await clickShots(page, '1 5 - 1 7 1 7 1 7 WIN_B');
  await clickControls(page, 'save-match');

  await clickControls(joPage, 'tab-inbox');
  await expect(joPage.getByTestId('shared-score')).toHaveText('1–0');
  await clickControls(joPage, 'accept-result');
  await expect(joPage.getByTestId('shared-result')).toBeHidden();
  await clickControls(joPage, 'tab-record');
  await expect(joPage.getByTestId('highest-break')).toHaveText('24');
});
