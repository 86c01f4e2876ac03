import type Decimal from 'decimal.js';
import { NoAnswer } from './errors';
import {
  admitInexact,
  Inexact,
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

const ZERO = new Inexact(0);
const MAX_ANGLE_EXPONENT = 14;

export function squareRoot(value: Value): Value {
  if (signOf(value) < 0) {
    throw new NoAnswer("Can't take the root of a negative number");
  }
  return toInexact(value).sqrt();
}

function logarithm(value: Value, method: 'ln' | 'log'): Value {
  if (signOf(value) <= 0) {
    throw new NoAnswer('A logarithm needs a number above zero');
  }
  const result = toInexact(value)[method]();
  return !isExact(value) && result.e < -NOISE_DEPTH ? ZERO : result;
}

export const naturalLog = (value: Value) => logarithm(value, 'ln');
export const commonLog = (value: Value) => logarithm(value, 'log');

/** An angle in radians, small enough to leave 35 digits after whole turns. */
export function fromRadians(angle: Value): Decimal {
  const rounded = toInexact(angle);
  if (rounded.e > MAX_ANGLE_EXPONENT) {
    throw new NoAnswer('Angle is too large');
  }
  return rounded;
}

/** An angle in degrees, as radians. An exact one may have any size. */
export function fromDegrees(angle: Value): Decimal {
  const reduced = isExact(angle)
    ? { num: angle.num % (360n * angle.den), den: angle.den }
    : angle;
  return fromRadians(reduced).times(PI).div(180);
}

function wave(radians: Decimal, method: 'sin' | 'cos'): Decimal {
  const result = radians[method]();
  return result.e <= radians.e - NOISE_DEPTH ? ZERO : result;
}

export const sine = (radians: Decimal) => admitInexact(wave(radians, 'sin'));
export const cosine = (radians: Decimal) => wave(radians, 'cos');

/** decimal.js's own `tan` loses its digits near a pole. */
export function tangent(radians: Decimal): Value {
  const divisor = cosine(radians);
  if (divisor.isZero()) {
    throw new NoAnswer("The tangent of this angle isn't defined");
  }
  return admitInexact(sine(radians).div(divisor));
}
