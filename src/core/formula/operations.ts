import {
  add,
  divide,
  multiply,
  negate,
  percent,
  subtract,
} from '../number/arithmetic';
import { power } from '../number/power';
import type { Value } from '../number/value';
import { FUNCTIONS } from './functions';

/** How tightly a step binds: a higher one runs first. */
export const BINDS = {
  bracket: 0,
  sum: 1,
  product: 2,
  sign: 3,
  power: 4,
  postfix: 5,
  function: 6,
} as const;

export type Operation =
  | {
      binds: number;
      arity: 1;
      apply: (first: Value, others?: Value[]) => Value;
    }
  | { binds: number; arity: 2; apply: (left: Value, right: Value) => Value };

const unary = (binds: number, apply: (operand: Value) => Value): Operation => ({
  binds,
  arity: 1,
  apply,
});

const binary = (
  binds: number,
  apply: (left: Value, right: Value) => Value,
): Operation => ({ binds, arity: 2, apply });

export const PRODUCT = binary(BINDS.product, multiply);
export const PERCENT = unary(BINDS.postfix, percent);
export const SIGN = unary(BINDS.sign, negate);

/** A minus between a function and its operand belongs to that operand. */
export const ARGUMENT_SIGN = unary(BINDS.function, negate);

const PLUS = binary(BINDS.sum, add);
const MINUS = binary(BINDS.sum, subtract);

/** What a sum becomes when its whole right operand is a percentage. */
export const RELATIVE = new Map([
  [PLUS, binary(BINDS.sum, (a, share) => add(a, multiply(a, share)))],
  [MINUS, binary(BINDS.sum, (a, share) => subtract(a, multiply(a, share)))],
]);

/** Every operator, postfix and function, by the text of its token. */
export const OPERATIONS = new Map<string, Operation>([
  ['+', PLUS],
  ['−', MINUS],
  ['×', PRODUCT],
  ['÷', binary(BINDS.product, divide)],
  ['^', binary(BINDS.power, power)],
  ['%', PERCENT],
  ['²', unary(BINDS.postfix, a => multiply(a, a))],
  ...[...FUNCTIONS].map(
    ([name, { evaluate }]) => [name, unary(BINDS.function, evaluate)] as const,
  ),
]);
