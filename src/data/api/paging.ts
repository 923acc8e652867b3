import {useEffect, useState} from 'react';
import {useLoadStatus, type LoadStatus, type QueryState} from './useLoadStatus';

/** The `infiniteQueryOptions` of an operation that pages by `offset`. */
export const OFFSET_PAGING = {
  initialPageParam: 0,
  getNextPageParam: (page: {nextOffset?: number}): number | undefined =>
    page.nextOffset,
};

interface InfiniteQueryState extends QueryState {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => PromiseLike<unknown>;
}

export interface Paging {
  status: LoadStatus;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  reload: () => Promise<unknown>;
}

/** Reduces the result of an infinite query hook to what a list needs. */
export function usePaging(query: InfiniteQueryState): Paging {
  const status = useLoadStatus(query);
  const hasMore = status === 'ready' && query.hasNextPage;
  const {fetchNextPage, isFetching} = query;
  const [isMoreRequested, setIsMoreRequested] = useState(false);

  // A list reports its end only once, and RTK Query ignores the call during a refetch.
  useEffect(() => {
    if (isMoreRequested && !isFetching) {
      setIsMoreRequested(false);
      fetchNextPage();
    }
  }, [fetchNextPage, isFetching, isMoreRequested]);

  return {
    status,
    hasMore,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => setIsMoreRequested(hasMore && !query.isFetchingNextPage),
    reload: async () => status !== 'idle' && query.refetch(),
  };
}

/**
 * Keeps the last row of each key, at the index of the first. A row that is added
 * between two requests shifts another onto the next page too.
 */
export function removeDuplicates<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
): Row[] {
  return [...new Map(rows.map(row => [getKey(row), row])).values()];
}
