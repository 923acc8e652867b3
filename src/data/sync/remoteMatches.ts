import {api, useListActiveMatchesQuery} from 'data/api';
import {selectActiveMatch, setActiveMatch} from 'data/redux/activeMatch';
import {useAppSelector} from 'data/redux/hooks';
import {selectMatches} from 'data/redux/record';
import type {AppThunk} from 'data/redux/store';
import {selectDeviceId, selectIsSignedIn} from 'data/session/slice';
import {activeMatchSchema} from 'data/storage/schemas';
import type {ActiveMatch} from 'domain/record/types';
import {useMemo} from 'react';
import {v4 as createUuid} from 'uuid';
import {normalizeTimestamp} from './timestamps';

/** The backup of a match in progress on another of the user's phones. */
export interface RemoteMatch {
  deviceId: string;
  match: ActiveMatch;
}

/** Lists the matches that can be resumed. Empty while this phone has its own. */
export function useRemoteMatches(): RemoteMatch[] {
  const ownDeviceId = useAppSelector(selectDeviceId);
  const savedMatches = useAppSelector(selectMatches);
  const canResume = useAppSelector(
    state => selectIsSignedIn(state) && !selectActiveMatch(state),
  );
  const {currentData} = useListActiveMatchesQuery(undefined, {
    skip: !canResume,
    refetchOnMountOrArgChange: true,
  });

  return useMemo(
    () =>
      (currentData?.backups ?? []).flatMap(({deviceId, match: backup}) => {
        // A resumed match has a new ID, but keeps its start time.
        const startedAt = normalizeTimestamp(backup.startedAt);
        const isSaved = savedMatches.some(
          saved => saved.startedAt === startedAt,
        );
        const match = activeMatchSchema.safeParse({...backup, startedAt}).data;
        return match && deviceId !== ownDeviceId && !isSaved
          ? {deviceId, match}
          : [];
      }),
    [currentData, ownDeviceId, savedMatches],
  );
}

/** Continues the match under a new ID, since the other phone may still save it. */
export function resumeRemoteMatch({deviceId, match}: RemoteMatch): AppThunk {
  return dispatch => {
    const updatedAt = normalizeTimestamp(match.updatedAt);
    dispatch(setActiveMatch({...match, id: createUuid(), updatedAt}));
    void dispatch(
      api.endpoints.deleteActiveMatch.initiate({id: deviceId}, {track: false}),
    );
  };
}
