import {syncNow} from 'data/sync/thunks';
import type {Shot} from 'domain/scoring/types';
import {useCallback, useEffect, useState} from 'react';
import {selectIsOnline} from '../device';
import {useAppDispatch} from '../hooks';
import type {AppThunk} from '../store';
import {loadMatchShots} from './persistence';

interface MatchShotsResult {
  status: 'loading' | 'ready' | 'error';
  frameShots: Shot[][] | null;
  retry: () => void;
}

interface CompletedRead {
  matchId: string;
  frameShots: Shot[][] | null;
}

/** A sync restores unreadable shots from the server. */
function loadOrRestoreShots(
  matchId: string,
): AppThunk<Promise<Shot[][] | null>> {
  return async (dispatch, getState) => {
    const frameShots = await dispatch(loadMatchShots(matchId));
    if (frameShots || !selectIsOnline(getState())) {
      return frameShots;
    }
    await dispatch(syncNow());
    return dispatch(loadMatchShots(matchId));
  };
}

/** Reads a saved match's shots, which the store does not hold. */
export function useMatchShots(matchId: string): MatchShotsResult {
  const dispatch = useAppDispatch();
  const [read, setRead] = useState<CompletedRead | null>(null);
  const retry = useCallback(() => setRead(null), []);
  const isLoading = read?.matchId !== matchId;

  useEffect(() => {
    let isCurrent = true;
    if (isLoading) {
      void dispatch(loadOrRestoreShots(matchId)).then(frameShots => {
        if (isCurrent) {
          setRead({matchId, frameShots});
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isLoading, matchId]);

  if (isLoading) {
    return {status: 'loading', frameShots: null, retry};
  }
  const {frameShots} = read;
  return {status: frameShots ? 'ready' : 'error', frameShots, retry};
}
