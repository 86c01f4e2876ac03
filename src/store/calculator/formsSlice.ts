import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CompareForm, TipForm } from '../../core/money/forms';

interface Forms {
  tip: TipForm;
  compare: CompareForm;
}

const blankItem = { price: '', quantity: '', unit: 'each' } as const;

const initialState: Forms = {
  tip: { bill: '0', tipPercent: 18, people: 2 },
  compare: { A: blankItem, B: blankItem },
};

const patch =
  <Name extends keyof Forms>(name: Name) =>
  (state: Forms, { payload }: PayloadAction<Partial<Forms[Name]>>) => {
    Object.assign(state[name], payload);
  };

/** Small records that are edited field by field. */
export const formsSlice = createSlice({
  name: 'forms',
  initialState,
  reducers: {
    tipChanged: patch('tip'),
    compareChanged: patch('compare'),
  },
});

export const { tipChanged, compareChanged } = formsSlice.actions;
