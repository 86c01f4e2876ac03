import { createSelector } from '@reduxjs/toolkit';
import { convertCurrency } from '../../core/convert/currency';
import { convertUnit } from '../../core/convert/units';
import type { Calculation } from '../../core/formula/calculate';
import { selectPreview } from '../calculator/selectors';
import type { State } from '../state';

export const selectPair = ({ settings }: State) =>
  settings.lastConversion[settings.converterTab];

/** The keypad's value converted. Null while there is no value, or no rates. */
export const selectConversion = createSelector(
  [
    selectPreview,
    selectPair,
    (state: State) => state.settings.converterTab,
    (state: State) => state.rates.set,
  ],
  ({ formula, value }, { from, to }, tab, set): Calculation | null => {
    if (value === null) {
      return null;
    }
    if (tab === 'unit') {
      return convertUnit(formula, from, to);
    }
    return set ? convertCurrency(formula, from, to, set.rates) : null;
  },
);
