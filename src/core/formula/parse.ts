import { failure, type Failure } from './failure';
import { costlySteps, MAX_COSTLY_STEPS, MAX_FORMULA_LENGTH } from './limits';
import { syntaxFailure } from './syntax';
import { tokenize, type Token } from './tokens';

/** What is left of the limits. The lines of a Replay draw on one together. */
interface Allowance {
  scope: 'formula' | 'Replay';
  characters: number;
  costlySteps: number;
}

export const fullAllowance = (scope: Allowance['scope']): Allowance => ({
  scope,
  characters: MAX_FORMULA_LENGTH,
  costlySteps: MAX_COSTLY_STEPS,
});

export type Parsed = { ok: true; tokens: readonly Token[] } | Failure;

/**
 * Checks a formula's limits and syntax. A formula that fits is taken off the
 * allowance; one that does not takes nothing.
 */
export function parse(formula: string, allowance: Allowance): Parsed {
  const { scope, characters } = allowance;
  if (formula.length > characters) {
    return failure(
      `A ${scope} can have at most ${MAX_FORMULA_LENGTH} characters`,
      characters,
    );
  }
  const tokens = tokenize(formula);
  const costly = costlySteps(tokens);
  const excess = costly[allowance.costlySteps];
  if (excess) {
    return failure(
      `A ${scope} can have at most ${MAX_COSTLY_STEPS} powers, roots and functions`,
      excess.start,
    );
  }
  allowance.characters -= formula.length;
  allowance.costlySteps -= costly.length;
  return syntaxFailure(tokens, formula.length) ?? { ok: true, tokens };
}
