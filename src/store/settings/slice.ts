import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INCLUDED_THEME } from '../../core/products';
import type { Settings } from '../../repositories/settings';

/** They are never written as they are: the first change ends the first launch. */
const firstLaunch: Settings = {
  mode: 'tip',
  themeId: INCLUDED_THEME,
  guideDone: false,
  haptics: true,
  radians: false,
  linkNoticeSeen: false,
  converterTab: 'currency',
  lastConversion: {
    currency: { from: 'EUR', to: 'USD' },
    unit: { from: 'km', to: 'mi' },
  },
  recentChoices: [],
};

/** For someone whose settings exist but cannot be read. */
export const returningSettings: Settings = {
  ...firstLaunch,
  mode: 'basic',
  guideDone: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: firstLaunch,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({
      ...state,
      ...payload,
      guideDone: true,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
