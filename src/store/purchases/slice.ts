import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { owned: string[]; busy: boolean } = {
  owned: [],
  busy: false,
};

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    billingBusy(state, { payload }: PayloadAction<boolean>) {
      state.busy = payload;
    },
    ownedChanged(state, { payload }: PayloadAction<string[]>) {
      state.owned = payload;
    },
  },
});

export const { billingBusy, ownedChanged } = purchasesSlice.actions;
