import {usePullToRefresh} from 'components/RefreshControl/usePullToRefresh';
import {useListBlockedPlayersQuery, type PlayerReference} from 'data/api';
import {useLoadStatus, type LoadStatus} from 'data/api/useLoadStatus';

interface BlockedPlayersViewModel {
  players: PlayerReference[] | undefined;
  status: LoadStatus;
  isRefreshing: boolean;
  refresh: () => void;
}

export function useBlockedPlayersViewModel(): BlockedPlayersViewModel {
  const query = useListBlockedPlayersQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return {
    players: query.currentData?.players,
    status: useLoadStatus(query),
    ...usePullToRefresh(query.refetch),
  };
}
