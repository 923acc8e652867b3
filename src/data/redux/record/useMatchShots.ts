import type {Shot} from 'domain/scoring/types';
import {useCallback, useEffect, useState} from 'react';
import {useAppDispatch} from '../hooks';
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

/** Reads a saved match's shots, which the store does not hold. */
export function useMatchShots(matchId: string): MatchShotsResult {
  const dispatch = useAppDispatch();
  const [read, setRead] = useState<CompletedRead | null>(null);
  const retry = useCallback(() => setRead(null), []);
  const isLoading = read?.matchId !== matchId;

  useEffect(() => {
    let isCurrent = true;
    if (isLoading) {
      void dispatch(loadMatchShots(matchId)).then(frameShots => {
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
