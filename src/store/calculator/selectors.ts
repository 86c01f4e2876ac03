import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { termsOf } from '../../core/display/terms';
import { preview } from '../../core/keypad/preview';
import { splitBill } from '../../core/money/split';
import type { State } from '../state';

const previewOnce = lruMemoize(preview);

export const selectPreview = (state: State) => previewOnce(state.keypad.entry);

const termsOnce = lruMemoize(termsOf);

export const selectTerms = (state: State) =>
  termsOnce(state.keypad.entry.formula);

export const selectHasBill = (state: State): boolean =>
  /[1-9]/.test(state.forms.tip.bill);

export const selectSplit = createSelector(
  [(state: State) => state.forms.tip],
  tip => splitBill(tip.bill, tip.tipPercent, tip.people),
);
