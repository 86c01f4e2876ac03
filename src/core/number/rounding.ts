import { NoAnswer } from './errors';
import {
  minus,
  opposite,
  over,
  powerOfTen,
  roundToDecimals,
  times,
  wholeRatio,
  type Ratio,
} from './ratio';
import {
  admitExact,
  isExact,
  signOf,
  toInexact,
  trusted,
  TRUSTED_DIGITS,
  wholeOf,
  type Value,
} from './value';

const FEWEST_DECIMALS = -9;
const MOST_DECIMALS = 12;

/** Exact, unless the place that was rounded to lies past an inexact value's digits. */
function admitRounded(rounded: Ratio, from: Value, decimals = 0): Value {
  const value = admitExact(rounded);
  return isExact(from) || from.e + decimals < TRUSTED_DIGITS - 1
    ? value
    : toInexact(value);
}

function decimalsOf(value: Value): number {
  const whole = wholeOf(value);
  if (whole === null || whole < FEWEST_DECIMALS || whole > MOST_DECIMALS) {
    throw new NoAnswer(
      `The decimals of round must be a whole number from −${-FEWEST_DECIMALS} to ${MOST_DECIMALS}`,
    );
  }
  return Number(whole);
}

/** Halves go away from zero. With −2 decimals it rounds to hundreds. */
export function round(value: Value, places?: Value): Value {
  const decimals = places ? decimalsOf(places) : 0;
  const step = wholeRatio(powerOfTen(Math.max(0, -decimals)));
  const steps = over(trusted(value), step);
  const rounded = times(roundToDecimals(steps, Math.max(0, decimals)), step);
  return admitRounded(rounded, value, decimals);
}

const wholeBelow = ({ num, den }: Ratio) =>
  wholeRatio(num / den - (num % den < 0n ? 1n : 0n));

export const floor = (value: Value): Value =>
  admitRounded(wholeBelow(trusted(value)), value);

export const ceil = (value: Value): Value =>
  admitRounded(opposite(wholeBelow(opposite(trusted(value)))), value);

/** Of two that tie it keeps an exact one, so that their order does not matter. */
const furthest =
  (direction: 1 | -1) =>
  (best: Value, next: Value): Value => {
    const order = signOf(minus(trusted(next), trusted(best)));
    return order === direction || (order === 0 && isExact(next)) ? next : best;
  };

export const smaller = furthest(-1);
export const larger = furthest(1);
