import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {InboxEvent} from 'data/api';

interface VisibleContentState {
  isInboxVisible: boolean;
  threadPlayerId: string | null;
}

const initialState: VisibleContentState = {
  isInboxVisible: false,
  threadPlayerId: null,
};

/** The inbox or thread on the screen, whose events need no notification. */
const slice = createSlice({
  name: 'visibleContent',
  initialState,
  reducers: {
    inboxShown(state) {
      state.isInboxVisible = true;
    },
    inboxHidden(state) {
      state.isInboxVisible = false;
    },
    threadShown(state, {payload: playerId}: PayloadAction<string>) {
      state.threadPlayerId = playerId;
    },
    threadHidden(state, {payload: playerId}: PayloadAction<string>) {
      if (state.threadPlayerId === playerId) {
        state.threadPlayerId = null;
      }
    },
  },
  selectors: {
    selectIsEventVisible: (state, event: InboxEvent) =>
      state.isInboxVisible || state.threadPlayerId === event.fromId,
  },
});

export const visibleContentReducer = slice.reducer;
export const {inboxHidden, inboxShown, threadHidden, threadShown} =
  slice.actions;
export const {selectIsEventVisible} = slice.selectors;
