import {useMemo} from 'react';
import {toApiError, type PlayerReference} from 'data/api';
import {usePaging, type Paging} from 'data/api/paging';
import {useThreadPagesInfiniteQuery} from 'data/community/pagedEndpoints';
import {selectCachedPlayer} from 'data/community/selectors';
import {selectPendingResults} from 'data/community/sharedResults';
import {selectUnsentMessages} from 'data/outbox';
import {useAppSelector} from 'data/redux/hooks';
import {listThreadItems, type ThreadItem} from './threadItems';
import {useThreadPresence} from './useThreadPresence';

interface ThreadViewModel {
  /** Can be undefined until `hasLoaded` is true. */
  player: PlayerReference | undefined;
  hasLoaded: boolean;
  items: ThreadItem[];
  /** Each further page holds older messages. */
  paging: Paging;
  /** The player is blocked, suspended or deleted, or a deep link's ID is malformed. */
  isUnavailable: boolean;
}

export function useThreadViewModel(playerId: string): ThreadViewModel {
  const query = useThreadPagesInfiniteQuery(playerId, {
    refetchOnMountOrArgChange: true,
  });
  const player = useAppSelector(state => selectCachedPlayer(state, playerId));
  const unsentMessages = useAppSelector(selectUnsentMessages);
  const pendingResults = useAppSelector(selectPendingResults);
  const pages = query.currentData?.pages;
  const items = useMemo(
    () =>
      listThreadItems(
        pages ?? [],
        unsentMessages.filter(({toId}) => toId === playerId),
        pendingResults.filter(({from}) => from.id === playerId),
      ),
    [pages, pendingResults, playerId, unsentMessages],
  );
  const latestUnread = pages?.[0].messages.find(
    ({fromId, readAt}) => fromId === playerId && !readAt,
  );
  const errorCode = query.error && toApiError(query.error).code;

  useThreadPresence(playerId, latestUnread?.id);

  return {
    player,
    hasLoaded: pages !== undefined,
    items,
    paging: usePaging(query),
    isUnavailable: errorCode === 'not_found' || errorCode === 'invalid_request',
  };
}
