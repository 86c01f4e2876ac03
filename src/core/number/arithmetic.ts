import { divisionByZero } from './errors';
import {
  opposite,
  over,
  plus,
  roundToDecimals,
  times,
  type Ratio,
} from './ratio';
import {
  admitExact,
  admitInexact,
  Inexact,
  isExact,
  NOISE_DEPTH,
  signOf,
  toInexact,
  trusted,
  type Value,
} from './value';

export const negate = (a: Value): Value => (isExact(a) ? opposite(a) : a.neg());

export function add(a: Value, b: Value): Value {
  if (isExact(a) && isExact(b)) {
    return admitExact(plus(a, b));
  }
  const x = toInexact(a);
  const y = toInexact(b);
  if (x.isZero() || y.isZero()) {
    return x.isZero() ? y : x;
  }
  const sum = x.plus(y);
  const isNoise = sum.e <= Math.max(x.e, y.e) - NOISE_DEPTH;
  return isNoise ? new Inexact(0) : admitInexact(sum);
}

export const subtract = (a: Value, b: Value): Value => add(a, negate(b));

export const multiply = (a: Value, b: Value): Value =>
  isExact(a) && isExact(b)
    ? admitExact(times(a, b))
    : admitInexact(toInexact(a).times(toInexact(b)));

export function divide(a: Value, b: Value): Value {
  if (signOf(b) === 0) {
    throw divisionByZero();
  }
  return isExact(a) && isExact(b)
    ? admitExact(over(a, b))
    : admitInexact(toInexact(a).div(toInexact(b)));
}

const HUNDREDTH: Ratio = { num: 1n, den: 100n };

export const percent = (a: Value): Value => multiply(a, HUNDREDTH);

export function cents(a: Value): Value {
  const rounded = admitExact(roundToDecimals(trusted(a), 2));
  return isExact(a) ? rounded : toInexact(rounded);
}
