import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import type {ActiveMatch} from 'domain/record/types';
import {
  getMatchState,
  hasShots,
  listBreaks,
  replayFrame,
  type MatchBreak,
  type MatchSetup,
  type MatchState,
} from 'domain/scoring';
import {shallowEqual} from 'react-redux';
import type {ActiveMatchState} from './slice';

interface StateWithActiveMatch {
  activeMatch: ActiveMatchState;
}

// A shot replaces only its own frame's shot list, so these caches return every
// other frame without replaying it.
const replayFrameCached = weakMapMemoize(replayFrame);
const listBreaksCached = weakMapMemoize(listBreaks);

export function selectActiveMatch(
  state: StateWithActiveMatch,
): ActiveMatch | null {
  return state.activeMatch.match;
}

/** Keeps its identity between shots, because it is a key of the replay cache. */
const selectMatchSetup = createSelector(
  [selectActiveMatch],
  (match): MatchSetup | null =>
    match && {
      bestOf: match.bestOf,
      redsStart: match.redsStart,
      firstBreaker: match.firstBreaker,
      handicapPlayer: match.handicapPlayer,
      handicapPoints: match.handicapPoints,
    },
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectFrameShots = (state: StateWithActiveMatch) =>
  selectActiveMatch(state)?.frameShots;

export const selectMatchState = createSelector(
  [selectMatchSetup, selectFrameShots],
  (setup, frameShots): MatchState | null => {
    if (!setup || !frameShots) {
      return null;
    }
    const frames = frameShots.map((shots, index) =>
      replayFrameCached(setup, index + 1, shots),
    );
    return getMatchState(setup, frames);
  },
);

/** Both players' breaks in playing order, including one in progress. */
export const selectMatchBreaks = createSelector(
  [selectMatchState],
  (matchState): MatchBreak[] =>
    matchState?.frames.flatMap(frame => listBreaksCached(frame)) ?? [],
);

export function selectCanUndo(state: StateWithActiveMatch): boolean {
  return hasShots(selectFrameShots(state) ?? []);
}
