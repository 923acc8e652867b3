import dayjs from 'dayjs';
import type {AppThunk} from 'data/redux/store';
import {getNextUpdatedAt} from 'data/sync/timestamps';
import type {ActiveMatch, MatchHeader} from 'domain/record/types';
import {
  applyCorrection,
  canStartNextFrame,
  isShotLegal,
  removeLastShot,
  toggleNotableMark,
  type Correction,
  type CorrectionRefusal,
  type MatchState,
  type NotableMark,
  type Shot,
} from 'domain/scoring';
import {v4 as createUuid} from 'uuid';
import {selectActiveMatch, selectCanUndo, selectMatchState} from './selectors';
import {
  changeActiveMatch,
  setActiveMatch,
  type ActiveMatchChanges,
} from './slice';

export type NewMatch = Omit<MatchHeader, 'id' | 'startedAt'> &
  Pick<ActiveMatch, 'voiceEnabled'>;

/**
 * Stores an edit that is not a shot. Adding only 1 ms to `updatedAt` makes a new
 * version for the backup, and keeps the time at which play ended.
 */
function createEditAction(match: ActiveMatch, changes: ActiveMatchChanges) {
  const updatedAt = dayjs(match.updatedAt).add(1, 'millisecond').toISOString();
  return changeActiveMatch({...changes, updatedAt});
}

/** Replaces any match in progress, so the caller asks the user first. */
export function startMatch(newMatch: NewMatch): AppThunk {
  return dispatch => {
    const startedAt = new Date().toISOString();
    dispatch(
      setActiveMatch({
        ...newMatch,
        id: createUuid(),
        startedAt,
        updatedAt: startedAt,
        frameShots: [[]],
        notableMarks: [],
      }),
    );
  };
}

/**
 * Appends `shot` and returns the resulting state, or null if `shot` is illegal.
 * The check reads the store, because a second tap can arrive before React
 * disables the control.
 */
export function recordShot(shot: Shot): AppThunk<MatchState | null> {
  return (dispatch, getState) => {
    const match = selectActiveMatch(getState());
    const frame = selectMatchState(getState())?.currentFrame;
    if (!match || !frame || !isShotLegal(match, frame, shot)) {
      return null;
    }
    const frameShots = match.frameShots.map((shots, index) =>
      index + 1 === frame.number ? [...shots, shot] : shots,
    );
    const updatedAt = getNextUpdatedAt(match.updatedAt);
    dispatch(changeActiveMatch({frameShots, updatedAt}));
    return selectMatchState(getState());
  };
}

/** Removes the last shot of the match and cancels its call. */
export function undoShot(): AppThunk {
  return (dispatch, getState, {services}) => {
    const match = selectActiveMatch(getState());
    if (match && selectCanUndo(getState())) {
      services.speech.stop();
      dispatch(createEditAction(match, removeLastShot(match)));
    }
  };
}

export function startNextFrame(): AppThunk {
  return (dispatch, getState) => {
    const match = selectActiveMatch(getState());
    const matchState = selectMatchState(getState());
    if (match && matchState && canStartNextFrame(matchState)) {
      dispatch(
        createEditAction(match, {frameShots: [...match.frameShots, []]}),
      );
    }
  };
}

/** Returns the reason why `correction` is refused, or null once it is stored. */
export function correctShot(
  correction: Correction,
): AppThunk<CorrectionRefusal | null> {
  return (dispatch, getState) => {
    const match = selectActiveMatch(getState());
    if (!match) {
      return {reason: 'notCorrectable'};
    }
    const {frameShots, refusal} = applyCorrection(
      match,
      match.frameShots,
      correction,
    );
    if (frameShots) {
      dispatch(createEditAction(match, {frameShots}));
    }
    return refusal;
  };
}

export function toggleNotableBreak(mark: NotableMark): AppThunk {
  return (dispatch, getState) => {
    const match = selectActiveMatch(getState());
    if (match) {
      const notableMarks = toggleNotableMark(match.notableMarks, mark);
      dispatch(createEditAction(match, {notableMarks}));
    }
  };
}

export function setVoiceEnabled(voiceEnabled: boolean): AppThunk {
  return (dispatch, _getState, {services}) => {
    services.speech.stop();
    dispatch(changeActiveMatch({voiceEnabled}));
  };
}
