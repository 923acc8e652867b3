import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';
import type {BreakEntry, MatchEntry, RecordEntries} from './types';

interface RecordState {
  matches: Record<string, MatchEntry>;
  breaks: Record<string, BreakEntry>;
  /** Counts the edits on this phone since launch. Each one starts a sync. */
  editCount: number;
}

const initialState: RecordState = {matches: {}, breaks: {}, editCount: 0};

const recordSlice = createSlice({
  name: 'record',
  initialState,
  reducers: {
    entriesChanged(state, {payload}: PayloadAction<Partial<RecordEntries>>) {
      // Immer traverses every unfrozen value, which at launch is the whole record.
      for (const entry of payload.matches ?? []) {
        state.matches[entry.id] = freeze(entry);
      }
      for (const entry of payload.breaks ?? []) {
        state.breaks[entry.id] = freeze(entry);
      }
    },
    breaksRemoved(state, {payload: breakIds}: PayloadAction<string[]>) {
      for (const id of breakIds) {
        delete state.breaks[id];
      }
    },
    recordEdited(state) {
      state.editCount += 1;
    },
  },
});

export const recordReducer = recordSlice.reducer;
export const {entriesChanged, breaksRemoved, recordEdited} =
  recordSlice.actions;
