import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RateSet } from '../../repositories/rates';

type RateStatus = 'loading' | 'live' | 'failed';

interface Rates {
  set: RateSet | undefined;
  status: RateStatus;
  online: boolean;
  /** Counts the reasons to fetch at once: a retry, a purchase, a restore. */
  demands: number;
}

const initialState: Rates = {
  set: undefined,
  status: 'loading',
  online: true,
  demands: 0,
};

export const ratesSlice = createSlice({
  name: 'rates',
  initialState,
  reducers: {
    ratesArrived(state, { payload }: PayloadAction<RateSet>) {
      state.set = payload;
      state.status = 'live';
    },
    rateStatusChanged(state, { payload }: PayloadAction<RateStatus>) {
      state.status = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    ratesDemanded(state) {
      state.demands += 1;
    },
  },
});

export const {
  ratesArrived,
  rateStatusChanged,
  connectionChanged,
  ratesDemanded,
} = ratesSlice.actions;
