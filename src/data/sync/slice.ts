import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface SyncStatus {
  phase: 'idle' | 'uploading' | 'downloading' | 'failed';
  /** The matches and breaks transferred in this phase. */
  completedCount: number;
  /** Known only while uploading. */
  totalCount: number | null;
}

const initialState: SyncStatus = {
  phase: 'idle',
  completedCount: 0,
  totalCount: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    uploadStarted: (_state, action: PayloadAction<number>): SyncStatus => ({
      phase: 'uploading',
      completedCount: 0,
      totalCount: action.payload,
    }),
    recordsUploaded(state, action: PayloadAction<number>) {
      state.completedCount += action.payload;
    },
    downloadProgressed: (
      _state,
      action: PayloadAction<number>,
    ): SyncStatus => ({
      phase: 'downloading',
      completedCount: action.payload,
      totalCount: null,
    }),
    syncEnded: () => initialState,
    syncFailed: (): SyncStatus => ({...initialState, phase: 'failed'}),
  },
  selectors: {selectSyncStatus: state => state},
});

export const syncReducer = syncSlice.reducer;
export const {
  uploadStarted,
  recordsUploaded,
  downloadProgressed,
  syncEnded,
  syncFailed,
} = syncSlice.actions;
export const {selectSyncStatus} = syncSlice.selectors;
