import { formatValue } from '../number/format';
import { solve, type LineFailure } from './solve';

export type LineResult = { ok: true; text: string } | LineFailure;

/** The twelve digits or the failure of each line; '' for an empty formula. */
export const recalculate = (formulas: readonly string[]): LineResult[] =>
  solve(formulas).map(({ outcome }) =>
    outcome.ok
      ? { ok: true, text: outcome.value ? formatValue(outcome.value) : '' }
      : outcome,
  );
