import {createSelector} from '@reduxjs/toolkit';
import {
  recordShot,
  selectActiveMatch,
  selectMatchBreaks,
  selectMatchState,
} from 'data/redux/activeMatch';
import {selectSettings} from 'data/redux/settings';
import {selectPersonalBest} from 'data/redux/statistics';
import type {AppThunk} from 'data/redux/store';
import {formatShotCall} from 'domain/calls';
import {
  findNewPersonalBest,
  getPlayerNames,
  type MatchState,
  type Shot,
} from 'domain/scoring';
import type {Language} from 'i18n';

export const selectNewPersonalBest = createSelector(
  [selectMatchState, selectMatchBreaks, selectPersonalBest],
  (matchState, matchBreaks, savedBest) =>
    matchState &&
    findNewPersonalBest(matchState.currentFrame, matchBreaks, savedBest),
);

/**
 * Records `shot` with its haptic and the referee's call. Returns the resulting
 * state, or null if `shot` is illegal.
 */
export function recordShotWithFeedback(
  shot: Shot,
  language: Language,
): AppThunk<MatchState | null> {
  return (dispatch, getState, {services}) => {
    const personalBestBefore = selectNewPersonalBest(getState());
    const matchState = dispatch(recordShot(shot));
    const state = getState();
    const match = selectActiveMatch(state);
    if (!match || !matchState) {
      return null;
    }

    const setsPersonalBest =
      personalBestBefore === null && selectNewPersonalBest(state) !== null;
    if (matchState.currentFrame.winner || setsPersonalBest) {
      services.haptics.trigger('success');
    } else {
      services.haptics.trigger(shot.kind === 'foul' ? 'warning' : 'impact');
    }

    const call = formatShotCall(shot, matchState, {
      names: getPlayerNames(match),
      language,
    });
    if (call && match.voiceEnabled) {
      services.speech.speak(call, {
        language,
        rate: selectSettings(state).speechRate,
      });
    }
    return matchState;
  };
}
