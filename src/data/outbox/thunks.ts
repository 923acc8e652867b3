import {api, toApiError} from 'data/api';
import {addToCachedThread} from 'data/community/pagedEndpoints';
import {selectCachedPlayer} from 'data/community/selectors';
import type {AppThunk} from 'data/redux/store';
import dayjs from 'dayjs';
import {messageBodySchema} from 'domain/community/message';
import {v4 as createUuid} from 'uuid';
import {
  messageFailed,
  messageQueued,
  messageRemoved,
  selectDraft,
  type SendFailure,
  type UnsentMessage,
} from './slice';

function toSendFailure(error: unknown): SendFailure {
  const {code, retryAfterSeconds = 0} = toApiError(error);
  switch (code) {
    case 'message_limit_reached': {
      // The time is displayed without seconds, so it is rounded up.
      const retryAt = dayjs()
        .add(retryAfterSeconds, 'second')
        .add(1, 'minute')
        .startOf('minute');
      return {reason: 'rateLimit', retryAt: retryAt.toISOString()};
    }
    case 'network_error':
    case 'unavailable':
    case 'unauthorized':
      return {reason: 'connection'};
    case 'player_unavailable':
      return {reason: 'recipientUnavailable'};
    default:
      return {reason: 'refused'};
  }
}

/** Moves the draft for `playerId` into the queue, if it is a valid message. */
export function queueDraft(playerId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), playerId);
    const {data: body} = messageBodySchema.safeParse(draft);
    if (body) {
      dispatch(
        messageQueued({
          id: createUuid(),
          toId: playerId,
          toName: selectCachedPlayer(getState(), playerId)?.displayName,
          body,
          failure: null,
        }),
      );
    }
  };
}

/** Safe to repeat, because the server stores each message `id` once. Never rejects. */
export function deliverMessage({
  id,
  toId,
  body,
}: UnsentMessage): AppThunk<Promise<void>> {
  return async dispatch => {
    const {data: sentMessage, error} = await dispatch(
      api.endpoints.sendMessage.initiate(
        {messageInput: {id, toId, body}},
        {track: false},
      ),
    );
    if (sentMessage) {
      dispatch(addToCachedThread(sentMessage));
      dispatch(messageRemoved(id));
    } else {
      dispatch(messageFailed({id, failure: toSendFailure(error)}));
    }
  };
}
