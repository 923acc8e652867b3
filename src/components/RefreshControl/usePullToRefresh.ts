import {useState} from 'react';

interface PullToRefresh {
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

/** Tracks only the reloads that the user pulls for, so a background refetch shows no spinner. */
export function usePullToRefresh(
  reload: () => Promise<unknown>,
): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await reload();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {isRefreshing, refresh};
}
