import {selectIsOnline} from 'data/redux/device';
import {useAppSelector} from 'data/redux/hooks';
import {toApiError} from './apiError';

/** A skipped query is `idle`. An `offline` or `failed` one can still have earlier data. */
export type LoadStatus = 'idle' | 'loading' | 'ready' | 'offline' | 'failed';

export interface QueryState<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isUninitialized: boolean;
}

export function useLoadStatus(query: QueryState): LoadStatus {
  const isOnline = useAppSelector(selectIsOnline);
  if (query.isUninitialized) {
    return 'idle';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (query.isError) {
    const isUnreachable = toApiError(query.error).code === 'network_error';
    return isUnreachable ? 'offline' : 'failed';
  }
  return query.currentData ? 'ready' : 'loading';
}
