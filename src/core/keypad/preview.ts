import { calculate } from '../formula/calculate';
import { MAX_COSTLY_STEPS, MAX_FORMULA_LENGTH } from '../formula/limits';
import type { Entry } from './entry';
import { complete } from './structure';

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
  message: string | null;
}

/** `1÷0` may be on its way to `1÷0.5`. */
const ENDS_IN_ZERO = /(^|[^\d.])0+(\.0*)?$/;

export function preview(entry: Entry): Preview {
  const formula = complete(entry.formula) || '0';
  const result = calculate(formula);
  const message = entry.phase === 'full' ? FORMULA_FULL : null;
  if (result.ok) {
    return { formula, value: result.text, errorAt: null, message };
  }
  const unfinished =
    formula !== entry.formula ||
    entry.caret < formula.length ||
    ENDS_IN_ZERO.test(formula);
  return unfinished && entry.phase !== 'failed'
    ? { formula, value: null, errorAt: null, message }
    : { formula, value: null, errorAt: result.position, message: result.cause };
}
