import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {InboxEvent} from 'data/api';

interface VisibleContentState {
  isInboxVisible: boolean;
  threadPlayerId: string | null;
}

/** A declined invite or a cancelled game is listed only in its thread. */
export function isListedInInbox({type}: InboxEvent): boolean {
  return type !== 'inviteDeclined' && type !== 'gameCancelled';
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
      state.threadPlayerId === event.fromId ||
      (state.isInboxVisible && isListedInInbox(event)),
  },
});

export const visibleContentReducer = slice.reducer;
export const {inboxHidden, inboxShown, threadHidden, threadShown} =
  slice.actions;
export const {selectIsEventVisible} = slice.selectors;
