import {usePullToRefresh} from 'components/RefreshControl/usePullToRefresh';
import {toApiError, useGetPlayerQuery, type PlayerDetail} from 'data/api';
import {useLoadStatus, type LoadStatus} from 'data/api/useLoadStatus';
import {useAppSelector} from 'data/redux/hooks';
import {selectUserId} from 'data/session';

interface PlayerPageViewModel {
  player: PlayerDetail | undefined;
  status: LoadStatus;
  isOwnPage: boolean;
  /** The player is blocked, suspended or deleted. */
  isUnavailable: boolean;
  isRefreshing: boolean;
  refresh: () => void;
}

export function usePlayerPageViewModel(playerId: string): PlayerPageViewModel {
  const query = useGetPlayerQuery(
    {id: playerId},
    {refetchOnMountOrArgChange: true},
  );
  return {
    player: query.currentData,
    status: useLoadStatus(query),
    isOwnPage: useAppSelector(selectUserId) === playerId,
    isUnavailable: toApiError(query.error).code === 'not_found',
    ...usePullToRefresh(query.refetch),
  };
}
