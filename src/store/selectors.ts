import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { preview } from '../core/keypad/preview';
import { termsOf } from '../core/keypad/terms';
import { splitBill } from '../core/money/split';
import {
  INCLUDED_THEME,
  owns,
  themeProduct,
  type ProductId,
  type ThemeId,
} from '../core/products';
import { newestFirst, TAPE_LENGTH } from '../core/tape/tape';
import type { State } from './state';

const previewOnce = lruMemoize(preview);

export const selectPreview = (state: State) => previewOnce(state.keypad.entry);

const termsOnce = lruMemoize(termsOf);

export const selectTerms = (state: State) =>
  termsOnce(state.keypad.entry.formula);

export const selectTape = createSelector([(state: State) => state.tape], tape =>
  newestFirst(Object.values(tape)).slice(0, TAPE_LENGTH),
);

export const selectOwns = (state: State, product: ProductId): boolean =>
  owns(state.purchases.owned, product);

export const selectIsPro = (state: State): boolean =>
  selectOwns(state, 'replay_pro');

export const selectHasConverter = (state: State): boolean =>
  selectOwns(state, 'converter');

export function selectThemeId(state: State): ThemeId {
  const { themeId } = state.settings;
  return selectOwns(state, themeProduct(themeId)) ? themeId : INCLUDED_THEME;
}

export const selectHasBill = (state: State): boolean =>
  /[1-9]/.test(state.forms.tip.bill);

export const selectSplit = createSelector(
  [(state: State) => state.forms.tip],
  tip => splitBill(tip.bill, tip.tipPercent, tip.people),
);
