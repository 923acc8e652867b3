import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ActiveMatch} from 'domain/record/types';

export interface ActiveMatchState {
  match: ActiveMatch | null;
}

export type ActiveMatchChanges = Partial<
  Pick<
    ActiveMatch,
    'frameShots' | 'notableMarks' | 'voiceEnabled' | 'updatedAt'
  >
>;

const initialState: ActiveMatchState = {match: null};

const slice = createSlice({
  name: 'activeMatch',
  initialState,
  reducers: {
    setActiveMatch(state, action: PayloadAction<ActiveMatch>) {
      state.match = action.payload;
    },
    /** Stores changes that a thunk has validated against the replayed match. */
    changeActiveMatch(state, action: PayloadAction<ActiveMatchChanges>) {
      if (state.match) {
        Object.assign(state.match, action.payload);
      }
    },
    clearActiveMatch(state) {
      state.match = null;
    },
  },
});

export const activeMatchReducer = slice.reducer;
export const {setActiveMatch, changeActiveMatch, clearActiveMatch} =
  slice.actions;
