import { tokenize, type Token } from './tokens';

export const MAX_FORMULA_LENGTH = 10_000;

/** Roots, logarithms, trigonometric functions and `^`. */
export const MAX_COSTLY_STEPS = 100;

export const isCostly = ({ kind, text }: Token): boolean =>
  kind === 'function' ? text !== 'cents' : text === '^';

export const withinLimits = (formula: string): boolean =>
  formula.length <= MAX_FORMULA_LENGTH &&
  tokenize(formula).filter(isCostly).length <= MAX_COSTLY_STEPS;
