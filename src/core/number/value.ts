import Decimal from 'decimal.js';
import { tooLarge, tooSmall } from './errors';
import {
  lowestTerms,
  magnitude,
  powerOfTen,
  ratioOfPlain,
  roundToDigits,
  type Ratio,
} from './ratio';

/** An exact fraction, or an inexact decimal of 50 significant digits. */
export type Value = Ratio | Decimal;

export const INEXACT_DIGITS = 50;

/** The last ten digits of an inexact value absorb rounding error. */
export const TRUSTED_DIGITS = 40;

/** An inexact result this many decimal places below its inputs is zero. */
export const NOISE_DEPTH = 35;

/** Sizes run from 10^-RANGE up to, and not including, 10^RANGE. */
export const RANGE = 300;
const RANGE_BOUND = powerOfTen(RANGE);

/** A fraction is exact while both of its lowest terms are under this. */
const EXACT_BOUND = powerOfTen(310);

/** 2^EXACT_BITS is the first power of two that is past the exact bound. */
export const EXACT_BITS = EXACT_BOUND.toString(2).length;

/** The exponent bounds let decimal.js give up early on a huge power. */
export const Inexact = Decimal.clone({
  precision: INEXACT_DIGITS,
  rounding: Decimal.ROUND_HALF_UP,
  maxE: 4 * RANGE,
  minE: -4 * RANGE,
});

export const isExact = (value: Value): value is Ratio => 'num' in value;

export function signOf(value: Value): number {
  if (isExact(value)) {
    return value.num > 0n ? 1 : value.num < 0n ? -1 : 0;
  }
  return value.isZero() ? 0 : value.s;
}

/** More `digits` are for a function that would magnify the rounding of its argument. */
export function toInexact(value: Value, digits = INEXACT_DIGITS): Decimal {
  if (!isExact(value)) {
    return value;
  }
  if (value.num === 0n) {
    return new Inexact(0);
  }
  const rounded = roundToDigits(value, digits);
  const sign = value.num < 0n ? '-' : '';
  return new Inexact(`${sign}0.${rounded.digits}e${rounded.exponent + 1}`);
}

/** The digits of a value that may be shown or decided on. */
export const trusted = (value: Value): Ratio =>
  isExact(value) ? value : ratioOfPlain(value.toSD(TRUSTED_DIGITS).toFixed());

/** The value as a whole number, or null if it has a fractional part. */
export function wholeOf(value: Value): bigint | null {
  const { num, den } = trusted(value);
  return num % den === 0n ? num / den : null;
}

/** Lets an inexact result through if it is in range. */
export function admitInexact(result: Decimal): Decimal {
  if (!result.isFinite() || result.e >= RANGE) {
    throw tooLarge();
  }
  if (result.e < -RANGE) {
    throw tooSmall();
  }
  return result;
}

/** As `admitInexact`, for a result that can be zero only by underflow. */
export function admitNonZero(result: Decimal): Decimal {
  if (result.isZero()) {
    throw tooSmall();
  }
  return admitInexact(result);
}

const termsUnder = ({ num, den }: Ratio, bound: bigint) =>
  den < bound && magnitude(num) < bound;

/** Lets an exact result through if it is in range, rounded if it is too long. */
export function admitExact(result: Ratio): Value {
  if (termsUnder(result, RANGE_BOUND)) {
    return result;
  }
  const size = magnitude(result.num);
  if (size >= result.den * RANGE_BOUND) {
    throw tooLarge();
  }
  if (size !== 0n && size * RANGE_BOUND < result.den) {
    throw tooSmall();
  }
  if (termsUnder(result, EXACT_BOUND)) {
    return result;
  }
  const reduced = lowestTerms(result, EXACT_BITS);
  return termsUnder(reduced, EXACT_BOUND)
    ? reduced
    : admitInexact(toInexact(reduced));
}
