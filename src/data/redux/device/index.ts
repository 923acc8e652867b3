import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StorageStatus} from 'data/storage/DeviceStorage';
import type {AppThunk} from '../store';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  storageStatus: StorageStatus;
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  storageStatus: {hasWriteFailure: false, hasUnreadableData: false},
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectStorageStatus: state => state.storageStatus,
  },
});

export const deviceReducer = deviceSlice.reducer;
export const {deviceChanged} = deviceSlice.actions;
export const {selectIsOnline, selectIsForeground, selectStorageStatus} =
  deviceSlice.selectors;

export function retryStorageWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {storage}) => storage.flush();
}
