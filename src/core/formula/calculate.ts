import { causeOf, NoAnswer } from '../number/errors';
import { formatValue } from '../number/format';
import type { Value } from '../number/value';
import { evaluate } from './evaluate';
import { failure, type Failure } from './failure';
import { fullAllowance, parse } from './parse';
import type { Token } from './tokens';

export type Calculation = { ok: true; text: string } | Failure;

function refuseReference({ text }: Token): never {
  throw new NoAnswer(`${text} names a line, so it works only in a Replay`);
}

/** The full value of a formula outside a Replay; null if it is empty. */
export function valueOfFormula(formula: string) {
  const parsed = parse(formula, fullAllowance('formula'));
  return parsed.ok ? evaluate(parsed.tokens, refuseReference) : parsed;
}

/** As `calculate`, with the full value put into words by `show`. */
export function calculateWith(
  formula: string,
  show: (value: Value) => string,
): Calculation {
  const outcome = valueOfFormula(formula);
  if (!outcome.ok) {
    return outcome;
  }
  try {
    return { ok: true, text: outcome.value ? show(outcome.value) : '' };
  } catch (thrown) {
    return failure(causeOf(thrown));
  }
}

/** The twelve digits that a formula shows, or '' if it is empty. */
export const calculate = (formula: string): Calculation =>
  calculateWith(formula, formatValue);
