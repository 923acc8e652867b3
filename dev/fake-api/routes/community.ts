import type {
  Invite,
  InviteInput,
  Message,
  MessageInput,
  PlayerPage,
  PlayerReference,
} from 'data/api/generated';
import dayjs from 'dayjs';
import type {Router} from 'express';
import {authenticateRequest, HttpError} from '../http';
import {getSearchDistanceKm} from '../search';
import type {FakeState} from '../state';

const MESSAGES_PER_HOUR = 20;
const DIRECT_INVITE_HOURS = 3;

function getPlayer(
  state: FakeState,
  id: string,
  errorCode: 'profile_required' | 'player_unavailable',
): PlayerReference {
  const displayName = state
    .listUsers()
    .find(user => user.id === id)?.displayName;
  if (!displayName) {
    throw new HttpError(403, errorCode);
  }
  return {id, displayName};
}

function createMessage(
  state: FakeState,
  fromId: string,
  input: MessageInput,
): Message {
  const hourAgo = dayjs().subtract(1, 'hour');
  const recentMessages = [...state.messages.values()].filter(
    message => message.fromId === fromId && hourAgo.isBefore(message.sentAt),
  );
  if (recentMessages.length >= MESSAGES_PER_HOUR) {
    throw new HttpError(429, 'message_limit_reached', {
      retryAfterSeconds: dayjs(recentMessages[0].sentAt).diff(
        hourAgo,
        'second',
      ),
    });
  }
  return {
    ...input,
    fromId: getPlayer(state, fromId, 'profile_required').id,
    toId: getPlayer(state, input.toId, 'player_unavailable').id,
    sentAt: new Date().toISOString(),
  };
}

function createInvite(
  state: FakeState,
  fromId: string,
  input: InviteInput,
): Invite {
  const venue = state.venues.find(({id}) => id === input.venueId);
  return {
    id: input.id,
    from: getPlayer(state, fromId, 'profile_required'),
    to: input.toId
      ? getPlayer(state, input.toId, 'player_unavailable')
      : undefined,
    venue: venue && {id: venue.id, name: venue.name},
    start: input.start,
    end:
      input.end ??
      dayjs(input.start).add(DIRECT_INVITE_HOURS, 'hour').toISOString(),
    message: input.message ?? '',
    status: 'open',
    createdAt: new Date().toISOString(),
  };
}

export function addCommunityRoutes(router: Router, state: FakeState): void {
  router.get('/players', (request, response) => {
    const account = authenticateRequest(state, request);
    const players = state.listUsers().flatMap(user => {
      const {id, displayName, skill, areaLat = NaN, areaLng = NaN} = user;
      const homeVenues = state.venues.filter(
        venue => venue.id === user.homeVenueId,
      );
      const isNearby = [{lat: areaLat, lng: areaLng}, ...homeVenues].some(
        position => getSearchDistanceKm(request, position) !== undefined,
      );
      const isListed = user.openToPlay && isNearby && id !== account.user.id;
      return isListed && displayName && skill ? {id, displayName, skill} : [];
    });
    response.json({players} satisfies PlayerPage);
  });

  router.post('/invites', (request, response) => {
    const {user} = authenticateRequest(state, request);
    const input: InviteInput = request.body;
    const invite =
      state.invites.get(input.id) ?? createInvite(state, user.id, input);
    state.invites.set(invite.id, invite);
    response.status(201).json(invite);
  });

  router.post('/messages', (request, response) => {
    const {user} = authenticateRequest(state, request);
    const input: MessageInput = request.body;
    const message =
      state.messages.get(input.id) ?? createMessage(state, user.id, input);
    state.messages.set(message.id, message);
    response.status(201).json(message);
  });
}
