import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CompareForm, TipForm } from '../../core/money/forms';
import { blankUnevenForm, type UnevenForm } from '../../core/replay/uneven';

interface Forms {
  tip: TipForm;
  compare: CompareForm;
  uneven: UnevenForm;
}

const blankItem = { price: '', quantity: '', unit: 'each' } as const;

const initialState: Forms = {
  tip: { bill: '0', tipPercent: 18, people: 2 },
  compare: { A: blankItem, B: blankItem },
  uneven: blankUnevenForm,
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
    unevenChanged: patch('uneven'),
  },
});

export const { tipChanged, compareChanged, unevenChanged } = formsSlice.actions;
