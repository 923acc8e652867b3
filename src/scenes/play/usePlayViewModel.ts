import {useNavigation} from '@react-navigation/native';
import {selectActiveMatch, selectMatchState} from 'data/redux/activeMatch';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectHeadToHeads} from 'data/redux/statistics';
import {resumeRemoteMatch, useRemoteMatches} from 'data/sync';
import type {ActiveMatch} from 'domain/record/types';
import {replayMatch, type MatchState} from 'domain/scoring';

export interface ResumableMatch {
  kind: 'inProgress' | 'decided' | 'remote';
  match: ActiveMatch;
  state: MatchState;
  resumeMatch: () => void;
}

interface PlayViewModel {
  /** This phone's match, or else those backed up from the user's other phones. */
  resumableMatches: ResumableMatch[];
  hasSavedMatches: boolean;
  openNewMatch: () => void;
  openSettings: () => void;
}

function useResumableMatches(): ResumableMatch[] {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const match = useAppSelector(selectActiveMatch);
  const state = useAppSelector(selectMatchState);
  const remoteMatches = useRemoteMatches();

  if (match && state) {
    const resumeMatch = () => {
      navigation.navigate('Scoreboard');
      if (state.winner) {
        navigation.navigate('MatchSummary');
      }
    };
    return [
      {
        kind: state.winner ? 'decided' : 'inProgress',
        match,
        state,
        resumeMatch,
      },
    ];
  }
  return remoteMatches.map(remote => ({
    kind: 'remote',
    match: remote.match,
    state: replayMatch(remote.match, remote.match.frameShots),
    resumeMatch: () => {
      dispatch(resumeRemoteMatch(remote));
      navigation.navigate('Scoreboard');
    },
  }));
}

export function usePlayViewModel(): PlayViewModel {
  const navigation = useNavigation();
  return {
    resumableMatches: useResumableMatches(),
    hasSavedMatches: useAppSelector(
      state => selectHeadToHeads(state).length > 0,
    ),
    openNewMatch: () => navigation.navigate('NewMatch'),
    openSettings: () => navigation.navigate('Settings'),
  };
}
