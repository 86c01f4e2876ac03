import { NoAnswer } from './errors';
import { minus, roundToDigits, wholeRatio, type Ratio } from './ratio';
import {
  admitInexact,
  Inexact,
  INEXACT_DIGITS,
  isExact,
  NOISE_DEPTH,
  signOf,
  toInexact,
  type Value,
} from './value';

export const PI = new Inexact(
  '3.1415926535897932384626433832795028841971693993751',
);
export const EULER = new Inexact(
  '2.7182818284590452353602874713526624977572470937000',
);

export function squareRoot(value: Value): Value {
  if (signOf(value) < 0) {
    throw new NoAnswer("Can't take the root of a negative number");
  }
  return toInexact(value).sqrt();
}

/** Near 1, a logarithm lives on the digits after the leading zeros or nines. */
function digitsForLogarithm(value: Ratio): number {
  const distance = minus(value, wholeRatio(1));
  const exponent = distance.num ? roundToDigits(distance, 1).exponent : 0;
  return INEXACT_DIGITS + Math.max(0, -exponent);
}

function logarithm(value: Value, method: 'ln' | 'log'): Value {
  if (signOf(value) <= 0) {
    throw new NoAnswer('A logarithm needs a number above zero');
  }
  if (isExact(value)) {
    return admitInexact(toInexact(value, digitsForLogarithm(value))[method]());
  }
  const result = value[method]();
  return result.e < -NOISE_DEPTH ? new Inexact(0) : result;
}

export const naturalLog = (value: Value) => logarithm(value, 'ln');
export const commonLog = (value: Value) => logarithm(value, 'log');
