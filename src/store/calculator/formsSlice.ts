import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  blankCompareForm,
  type CompareForm,
  type TipForm,
} from '../../core/money/forms';

interface Forms {
  tip: TipForm;
  /** The bill is from earlier, so a digit replaces it. It starts so, and is not stored. */
  billIsSelected: boolean;
  compare: CompareForm;
}

const initialState: Forms = {
  tip: { bill: '0', tipPercent: 18, people: 2 },
  billIsSelected: true,
  compare: blankCompareForm,
};

const patch =
  <Name extends 'tip' | 'compare'>(name: Name) =>
  (state: Forms, { payload }: PayloadAction<Partial<Forms[Name]>>) => {
    Object.assign(state[name], payload);
  };

/** Small records that are edited field by field. */
export const formsSlice = createSlice({
  name: 'forms',
  initialState,
  reducers: {
    tipChanged: patch('tip'),
    billTyped(state, { payload }: PayloadAction<string>) {
      state.tip.bill = payload;
      state.billIsSelected = false;
    },
    billSelected(state) {
      state.billIsSelected = true;
    },
    compareChanged: patch('compare'),
  },
});

export const { tipChanged, billTyped, billSelected, compareChanged } =
  formsSlice.actions;
