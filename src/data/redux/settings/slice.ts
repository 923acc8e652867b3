import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Settings as ServerSettings} from 'data/api';
import {normalizeTimestamp} from 'data/sync/timestamps';
import type {Timestamp} from 'domain/record/types';
import {z} from 'zod';

export const settingsStateSchema = z.object({
  values: z.object({
    voiceEnabled: z.boolean(),
    /** A multiple of the normal speaking rate. */
    speechRate: z.number(),
    units: z.enum(['km', 'mi']),
    language: z.enum(['system', 'en', 'de']),
    /** The owner's name until there is a profile. It stays on this phone. */
    guestName: z.string(),
  }),
  updatedAt: z.string(),
  isPending: z.boolean(),
});

type SettingsState = z.infer<typeof settingsStateSchema>;
export type Settings = SettingsState['values'];

const initialState: SettingsState = {
  values: {
    voiceEnabled: true,
    speechRate: 1,
    units: 'km',
    language: 'system',
    guestName: '',
  },
  updatedAt: new Date(0).toISOString(),
  isPending: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsEdited(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, action.payload);
    },
    settingsMarkedPending(state, action: PayloadAction<Timestamp>) {
      state.updatedAt = action.payload;
      state.isPending = true;
    },
    serverSettingsAdopted(state, action: PayloadAction<ServerSettings>) {
      const {updatedAt, ...values} = action.payload;
      Object.assign(state.values, values);
      state.updatedAt = normalizeTimestamp(updatedAt);
      state.isPending = false;
    },
  },
  selectors: {selectSettings: state => state.values},
});

export const settingsReducer = settingsSlice.reducer;
export const {settingsEdited, settingsMarkedPending, serverSettingsAdopted} =
  settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
