import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { RateSet } from '../../core/convert/rateSet';

type RateStatus = 'loading' | 'live' | 'failed';

interface Rates {
  set: RateSet | undefined;
  status: RateStatus;
  online: boolean;
}

const initialState: Rates = {
  set: undefined,
  status: 'loading',
  online: true,
};

/** A reason to fetch at once: Retry, or a restore. */
export const ratesRequested = createAction('rates/requested');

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
  },
});

export const { ratesArrived, rateStatusChanged, connectionChanged } =
  ratesSlice.actions;
