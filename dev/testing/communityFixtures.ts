import {randomUUID} from 'node:crypto';
import type {Inbox, Invite, Message, PlayerDetail} from 'data/api';
import dayjs from 'dayjs';
import type {FakeApi} from '../fake-api';

export const ALEX = {id: randomUUID(), displayName: 'Alex'};
export const JO = {id: randomUUID(), displayName: 'Jo'};
export const RIVERSIDE = {id: randomUUID(), name: 'Riverside'};

const JO_DETAIL: PlayerDetail = {
  ...JO,
  skill: 'club',
  country: 'UK',
  openToPlay: true,
  bestBreak: 47,
  matchCount: 5,
  winCount: 3,
  lossCount: 2,
};

/** By default Jo's unanswered invite to Alex, for tomorrow. */
export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  const start = dayjs().add(1, 'day');
  return {
    id: randomUUID(),
    from: JO,
    to: ALEX,
    venue: RIVERSIDE,
    start: start.toISOString(),
    end: start.add(3, 'hour').toISOString(),
    message: '',
    status: 'open',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** By default Jo's unread message to Alex. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    fromId: JO.id,
    toId: ALEX.id,
    body: 'Running late',
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Adds a message to the thread that `serveCommunity` serves. */
export function storeMessage(
  api: FakeApi,
  overrides: Partial<Message> = {},
): Message {
  const message = buildMessage(overrides);
  api.state.messages.set(message.id, message);
  return message;
}

export function serveInbox(api: FakeApi, content: Partial<Inbox> = {}): void {
  api.stubResponse('GET /inbox', {
    receivedInvites: [],
    sentInvites: [],
    upcomingGames: [],
    sharedResults: [],
    unreadCount: 0,
    ...content,
  });
}

/** Serves Alex an empty inbox, Jo's page, and their thread with the fake API's messages and invites. */
export function serveCommunity(api: FakeApi): void {
  api.createSession({...JO, email: 'jo@example.com'});
  serveInbox(api);
  api.stubResponse('GET /inbox/conversations', {conversations: []});
  api.stubResponse('GET /inbox/events', {events: []});
  api.stubResponse('GET /contacts', {players: [JO]});
  api.stubResponse('POST /reports', null);
  api.stubResponse(`GET /players/${JO.id}`, JO_DETAIL);
  api.stubResponse(`POST /threads/${JO.id}/read`, null);
  api.stubResponse(`GET /threads/${JO.id}`, () => ({
    player: JO,
    messages: [...api.state.messages.values()].reverse(),
    invites: [...api.state.invites.values()],
  }));
}
