import { createSelector } from '@reduxjs/toolkit';
import { convertCurrency } from '../core/convert/currency';
import { convertUnit, UNITS } from '../core/convert/units';
import type { Calculation } from '../core/formula/calculate';
import { selectPreview } from './selectors';
import { settingsChanged } from './settingsSlice';
import type { State, Thunk } from './state';

const RECENT_CHOICES = 10;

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

/** Keeps the pair convertible: two different things of one category. */
function partnerFor(id: string, replaced: string, partner: string): string {
  const categoryOf = (unitId: string) =>
    UNITS.find(unit => unit.id === unitId)?.category;
  if (categoryOf(id) === categoryOf(partner)) {
    return id === partner ? replaced : partner;
  }
  return (
    UNITS.find(unit => unit.category === categoryOf(id) && unit.id !== id)
      ?.id ?? id
  );
}

/** Choosing for one side what the other holds swaps them. */
export const chooseSide =
  (side: 'from' | 'to', id: string): Thunk =>
  (dispatch, getState) => {
    const { converterTab, lastConversion, recentChoices } = getState().settings;
    const { from, to } = lastConversion[converterTab];
    const pair =
      side === 'from'
        ? { from: id, to: partnerFor(id, from, to) }
        : { from: partnerFor(id, to, from), to: id };
    dispatch(
      settingsChanged({
        lastConversion: { ...lastConversion, [converterTab]: pair },
        recentChoices: [...new Set([id, ...recentChoices])].slice(
          0,
          RECENT_CHOICES,
        ),
      }),
    );
  };
