import { divisionByZero, NoAnswer } from './errors';
import {
  lowestTerms,
  magnitude,
  over,
  powerOfTen,
  wholeRatio,
  type Ratio,
} from './ratio';
import {
  admitExact,
  admitNonZero,
  EXACT_BITS,
  INEXACT_DIGITS,
  isExact,
  signOf,
  toInexact,
  trusted,
  wholeOf,
  type Value,
} from './value';

const ONE = wholeRatio(1);
const EXPONENT_DIGITS = 15;
const EXPONENT_BOUND = powerOfTen(EXPONENT_DIGITS);

/** A power multiplies the rounding of its operands by up to its exponent. */
const widened = (value: Value) =>
  toInexact(value, INEXACT_DIGITS + EXPONENT_DIGITS);

/** Whether the longer term, raised to `count`, can be under the exact bound. */
function mayStayExact({ num, den }: Ratio, count: bigint): boolean {
  const size = magnitude(num);
  const bits = (size > den ? size : den).toString(2).length;
  return (bits - 1) * Number(count) < EXACT_BITS;
}

/** The exact power, or null where an estimate shows that it is too long. */
function exactPower(base: Ratio, exponent: bigint): Value | null {
  const count = magnitude(exponent);
  const terms = mayStayExact(base, count)
    ? base
    : lowestTerms(base, EXACT_BITS);
  if (!mayStayExact(terms, count)) {
    return null;
  }
  const raised = { num: terms.num ** count, den: terms.den ** count };
  return admitExact(exponent < 0n ? over(ONE, raised) : raised);
}

function powerOfZero(zero: Value, exponent: Value): Value {
  if (signOf(exponent) === 0) {
    throw new NoAnswer("0 to the power of 0 isn't defined");
  }
  if (signOf(exponent) < 0) {
    throw divisionByZero();
  }
  return zero;
}

function isTooLarge(exponent: Value): boolean {
  const { num, den } = trusted(exponent);
  return magnitude(num) >= den * EXPONENT_BOUND;
}

export function power(base: Value, exponent: Value): Value {
  if (signOf(base) === 0) {
    return powerOfZero(base, exponent);
  }
  const whole = wholeOf(exponent);
  if (whole === null && signOf(base) < 0) {
    throw new NoAnswer('A negative number needs a whole exponent');
  }
  if (isExact(base) && magnitude(base.num) === base.den) {
    return whole !== null && whole % 2n !== 0n ? base : ONE;
  }
  if (isTooLarge(exponent)) {
    throw new NoAnswer('Exponent is too large');
  }
  if (whole === null) {
    return admitNonZero(widened(base).pow(widened(exponent)));
  }
  const exact =
    isExact(base) && isExact(exponent) ? exactPower(base, whole) : null;
  return exact ?? admitNonZero(widened(base).pow(whole.toString()));
}
