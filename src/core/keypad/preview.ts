import { calculate } from '../formula/calculate';
import { MAX_COSTLY_STEPS, MAX_FORMULA_LENGTH } from '../formula/limits';
import { finishedFormula } from './correction';
import type { Entry } from './entry';

export const FORMULA_FULL = `A formula holds ${
  MAX_FORMULA_LENGTH / 1000
} thousand characters and ${MAX_COSTLY_STEPS} functions or powers`;

interface Preview {
  /** The finished part of the formula; "0" before there is one. */
  formula: string;
  /** Its result, or null while it has none. */
  value: string | null;
  /** Set when the display reads "Error": where in the formula the fault is. */
  errorAt: number | null;
  cause: string | null;
}

/** `1÷0` may be on its way to `1÷0.5`. */
const ENDS_IN_ZERO = /(^|[^\d.])0+(\.0*)?$/;

export function preview(entry: Entry): Preview {
  const formula = finishedFormula(entry) || '0';
  const result = calculate(formula);
  if (result.ok) {
    return { formula, value: result.text, errorAt: null, cause: null };
  }
  const unfinished =
    formula !== entry.formula ||
    entry.caret < formula.length ||
    entry.opened !== undefined ||
    ENDS_IN_ZERO.test(formula);
  return unfinished && entry.problem !== 'failed'
    ? { formula, value: null, errorAt: null, cause: null }
    : { formula, value: null, errorAt: result.position, cause: result.cause };
}
