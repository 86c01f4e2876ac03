import { FUNCTIONS } from './functions';
import { tokenize, type Token } from './tokens';

export const MAX_FORMULA_LENGTH = 10_000;

/** Roots, logarithms, trigonometric functions and `^`. */
export const MAX_COSTLY_STEPS = 100;

export function costlySteps(tokens: readonly Token[]): Token[] {
  const costly: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    if (
      token.kind === 'function'
        ? FUNCTIONS.get(token.text)?.costly
        : token.text === '^'
    ) {
      costly.push(token);
    }
  }
  return costly;
}

export const withinLimits = (formula: string): boolean =>
  formula.length <= MAX_FORMULA_LENGTH &&
  costlySteps(tokenize(formula)).length <= MAX_COSTLY_STEPS;
