import {api, type addTagTypes, type InboxEvent} from 'data/api';
import type {AppThunk} from 'data/redux/store';
import {notifyOnce, suppressNotification} from './notifyOnce';
import {selectIsEventVisible} from './visibleContent';

type CacheTag = (typeof addTagTypes)[number];

const STALE_TAGS: Record<InboxEvent['type'], CacheTag[]> = {
  message: ['Inbox', 'Messages'],
  invite: ['Inbox', 'Invites'],
  inviteAccepted: ['Inbox', 'Invites'],
  inviteDeclined: ['Inbox', 'Invites'],
  inviteWithdrawn: ['Inbox', 'Invites'],
  gameCancelled: ['Inbox', 'Invites'],
  sharedResult: ['Inbox'],
  threadRead: ['Messages'],
};

/** Handles an event from the socket or a push: refetches its content and notifies. */
export function receiveInboxEvent(event: InboxEvent): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    dispatch(api.util.invalidateTags(STALE_TAGS[event.type]));
    const isVisible = selectIsEventVisible(getState(), event);
    return dispatch(
      isVisible ? suppressNotification(event) : notifyOnce(event),
    );
  };
}
