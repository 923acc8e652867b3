import {useMemo} from 'react';
import {useReloadOnFocus} from 'components/PagedList/useReloadOnFocus';
import {
  useGetInboxQuery,
  type Conversation,
  type ConversationPage,
  type Inbox,
  type Message,
} from 'data/api';
import {removeDuplicates, usePaging, type Paging} from 'data/api/paging';
import {useLoadStatus} from 'data/api/useLoadStatus';
import {useConversationPagesInfiniteQuery} from 'data/community/pagedEndpoints';
import {selectPendingResults} from 'data/community/sharedResults';
import {selectUnsentMessages} from 'data/outbox';
import {useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {useInboxPresence} from './useInboxPresence';

export interface ListedConversation extends Omit<Conversation, 'lastMessage'> {
  /** Undefined if the outbox holds the only known messages. */
  lastMessage?: Message;
}

export interface InboxSections extends Omit<Inbox, 'unreadCount'> {
  conversations: ListedConversation[];
}

interface InboxViewModel extends Paging {
  /** Undefined until both requests have succeeded once. */
  sections: InboxSections | undefined;
}

/** Lists the conversations with a failed message first, also those that `pages` lacks. */
function useConversations(
  pages: ConversationPage[] | undefined,
): ListedConversation[] {
  const {t} = useTranslation();
  const unsentMessages = useAppSelector(selectUnsentMessages);
  return useMemo(() => {
    const failedConversations = unsentMessages
      .filter(({failure}) => failure !== null)
      .map(({toId, toName = t('community.thread.title')}) => ({
        player: {id: toId, displayName: toName},
        unreadCount: 0,
      }));
    const storedConversations =
      pages?.flatMap(page => page.conversations) ?? [];
    return removeDuplicates<ListedConversation>(
      [...failedConversations, ...storedConversations],
      conversation => conversation.player.id,
    );
  }, [pages, t, unsentMessages]);
}

export function useInboxViewModel(): InboxViewModel {
  const inboxQuery = useGetInboxQuery();
  const inboxStatus = useLoadStatus(inboxQuery);
  const sharedResults = useAppSelector(selectPendingResults);
  const conversationQuery = useConversationPagesInfiniteQuery();
  const paging = usePaging(conversationQuery);
  const inbox = inboxQuery.currentData;
  const pages = conversationQuery.currentData?.pages;
  const conversations = useConversations(pages);
  const reload = () => Promise.all([inboxQuery.refetch(), paging.reload()]);

  useInboxPresence();
  // No event reports an expired invite or a deleted player.
  useReloadOnFocus(reload);

  return {
    ...paging,
    sections: inbox &&
      pages && {
        receivedInvites: inbox.receivedInvites,
        sharedResults,
        upcomingGames: inbox.upcomingGames,
        sentInvites: inbox.sentInvites,
        conversations,
      },
    status: inboxStatus === 'ready' ? paging.status : inboxStatus,
    reload,
  };
}
