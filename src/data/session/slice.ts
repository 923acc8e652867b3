import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {api, type User} from 'data/api';
import {sessionExpired} from './actions';
import type {SessionState} from './types';

export function createSignedOutSession(deviceId: string): SessionState {
  return {
    status: 'signedOut',
    deviceId,
    user: null,
    token: null,
    tokenReceivedAt: 0,
  };
}

const {acceptCommunityRules, refreshSession, updateMe} = api.endpoints;

const sessionSlice = createSlice({
  name: 'session',
  initialState: createSignedOutSession(''),
  reducers: {
    userReceived(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionExpired, state => {
        if (state.status === 'signedIn') {
          state.status = 'expired';
          state.token = null;
        }
      })
      .addMatcher(refreshSession.matchFulfilled, (state, {payload, meta}) => {
        if (state.status === 'signedIn') {
          state.token = payload.token;
          state.tokenReceivedAt = meta.fulfilledTimeStamp;
        }
      })
      .addMatcher(
        isAnyOf(updateMe.matchFulfilled, acceptCommunityRules.matchFulfilled),
        (state, action) => {
          state.user = action.payload;
        },
      ),
  selectors: {
    selectSessionStatus: state => state.status,
    selectIsSignedIn: state => state.status === 'signedIn',
    selectIsGuest: state => state.status === 'guest',
    selectDeviceId: state => state.deviceId,
    selectUser: state => state.user,
    selectUserId: state => state.user?.id,
    selectToken: state => state.token,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {userReceived} = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectIsSignedIn,
  selectIsGuest,
  selectDeviceId,
  selectUser,
  selectUserId,
  selectToken,
} = sessionSlice.selectors;
