import {useEffect, useMemo} from 'react';
import {useGetInboxQuery, type Conversation, type Inbox} from 'data/api';
import {removeDuplicates, usePaging, type Paging} from 'data/api/paging';
import {useLoadStatus} from 'data/api/useLoadStatus';
import {useConversationPagesInfiniteQuery} from 'data/community/pagedEndpoints';
import {selectPendingResults} from 'data/community/sharedResults';
import {useAppSelector} from 'data/redux/hooks';
import {useIsVisible} from 'navigation/useIsVisible';
import {useSeenNotifications} from './useSeenNotifications';

export type InboxSections = Omit<Inbox, 'unreadCount'> & {
  conversations: Conversation[];
};

interface InboxViewModel extends Paging {
  /** Undefined until both requests have succeeded once. */
  sections: InboxSections | undefined;
}

export function useInboxViewModel(): InboxViewModel {
  const isVisible = useIsVisible();
  const inboxQuery = useGetInboxQuery();
  const inboxStatus = useLoadStatus(inboxQuery);
  const sharedResults = useAppSelector(selectPendingResults);
  const conversationQuery = useConversationPagesInfiniteQuery();
  const paging = usePaging(conversationQuery);
  const {currentData: inbox, refetch: refetchInbox} = inboxQuery;
  const pages = conversationQuery.currentData?.pages;
  const conversations = useMemo(
    () =>
      pages &&
      removeDuplicates(
        pages.flatMap(page => page.conversations),
        conversation => conversation.player.id,
      ),
    [pages],
  );

  useSeenNotifications(isVisible);

  // An invite expires without an event, and the tab stays mounted.
  useEffect(() => {
    if (isVisible) {
      void refetchInbox();
    }
  }, [isVisible, refetchInbox]);

  return {
    ...paging,
    sections: inbox &&
      conversations && {
        receivedInvites: inbox.receivedInvites,
        sharedResults,
        upcomingGames: inbox.upcomingGames,
        sentInvites: inbox.sentInvites,
        conversations,
      },
    status: inboxStatus === 'ready' ? paging.status : inboxStatus,
    reload: () => Promise.all([refetchInbox(), paging.reload()]),
  };
}
