import {createSelector} from '@reduxjs/toolkit';
import {
  selectActiveMatch,
  selectMatchBreaks,
  selectMatchState,
} from 'data/redux/activeMatch';
import {selectSettings} from 'data/redux/settings';
import {selectPersonalBest} from 'data/redux/statistics';
import type {AppThunk} from 'data/redux/store';
import {formatShotCall} from 'domain/calls';
import {findNewPersonalBest, getPlayerNames, type Shot} from 'domain/scoring';
import type {Language} from 'i18n';

export const selectNewPersonalBest = createSelector(
  [selectMatchState, selectMatchBreaks, selectPersonalBest],
  (matchState, matchBreaks, savedBest) =>
    matchState &&
    findNewPersonalBest(matchState.currentFrame, matchBreaks, savedBest),
);

/** Triggers the haptic and the referee's call for `shot`, which was just recorded. */
export function announceShot(shot: Shot, language: Language): AppThunk {
  return (_dispatch, getState, {services}) => {
    const state = getState();
    const match = selectActiveMatch(state);
    const matchState = selectMatchState(state);
    if (!match || !matchState) {
      return;
    }

    if (matchState.currentFrame.winner || selectNewPersonalBest(state)) {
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
  };
}
