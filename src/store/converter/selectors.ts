import { createSelector } from '@reduxjs/toolkit';
import {
  convertCurrency,
  roundedCurrencyFormula,
} from '../../core/convert/currency';
import { convertUnit } from '../../core/convert/units';
import { findUnit } from '../../core/convert/unitTable';
import { unitFormula } from '../../core/convert/working';
import { calculate, type Calculation } from '../../core/formula/calculate';
import { selectPreview } from '../calculator/selectors';
import { selectHasConverter } from '../purchases/selectors';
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

/** The conversion of a formula as the tape prints it. Null outside the converter, or without a result. */
export function selectPrintedConversion(state: State, amount: string) {
  const { mode, converterTab } = state.settings;
  const { from, to } = selectPair(state);
  const { set } = state.rates;
  if (mode !== 'convert' || !selectHasConverter(state)) {
    return null;
  }
  const inUnits = converterTab === 'unit';
  const expression = inUnits
    ? convertUnit(amount, from, to).ok && unitFormula(amount, from, to)
    : set && roundedCurrencyFormula(amount, from, to, set.rates);
  const result = expression ? calculate(expression) : null;
  const symbolOf = (id: string) => (inUnits && findUnit(id)?.symbol) || id;
  return expression && result?.ok
    ? {
        expression,
        result: result.text,
        conversion: {
          from: symbolOf(from),
          to: symbolOf(to),
          rateDate: inUnits ? null : set?.referenceDate ?? null,
        },
      }
    : null;
}
