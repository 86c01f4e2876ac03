import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { firstSettings, type Settings } from '../../core/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: firstSettings,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
