import {useGetInboxQuery} from 'data/api';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsSignedIn} from 'data/session';
import {selectPendingResults} from './sharedResults';

/** Counts the unread messages and the unanswered invites and results. */
export function useInboxCount(): number {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const resultCount = useAppSelector(
    state => selectPendingResults(state).length,
  );
  const {unreadCount, inviteCount} = useGetInboxQuery(undefined, {
    skip: !isSignedIn,
    selectFromResult: ({data}) => ({
      unreadCount: data?.unreadCount ?? 0,
      inviteCount: data?.receivedInvites.length ?? 0,
    }),
  });
  return unreadCount + inviteCount + resultCount;
}
