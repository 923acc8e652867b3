import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: {playerId: string | null} = {playerId: null};

/** The thread on the screen, whose events need no notification. */
const slice = createSlice({
  name: 'visibleThread',
  initialState,
  reducers: {
    threadShown(state, {payload: playerId}: PayloadAction<string>) {
      state.playerId = playerId;
    },
    threadHidden(state, {payload: playerId}: PayloadAction<string>) {
      if (state.playerId === playerId) {
        state.playerId = null;
      }
    },
  },
  selectors: {selectVisibleThreadPlayerId: state => state.playerId},
});

export const visibleThreadReducer = slice.reducer;
export const {threadShown, threadHidden} = slice.actions;
export const {selectVisibleThreadPlayerId} = slice.selectors;
