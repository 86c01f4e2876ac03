import type Decimal from 'decimal.js';
import { ratioOfPlain, type Ratio } from './ratio';
import {
  admitExact,
  admitInexact,
  admitNonZero,
  EXACT_BITS,
  Inexact,
  INEXACT_DIGITS,
  RANGE,
  type Value,
} from './value';

/** Every digit of a number text. Throws `NoAnswer` if it is out of range. */
export function decimalOfText(text: string): Decimal {
  return /^[^1-9E]*(E|$)/i.test(text)
    ? new Inexact(0)
    : admitNonZero(new Inexact(text.replace(/−/g, '-')));
}

/** A number text as a fraction of any length. Throws as `decimalOfText` does. */
export const ratioOfText = (text: string): Ratio =>
  ratioOfPlain(decimalOfText(text).toFixed());

/** The value of a number as a formula writes it. */
export function valueOfLiteral(text: string): Value {
  if (text.length < RANGE && !text.includes('E') && !text.includes('e')) {
    return ratioOfPlain(text);
  }
  // With n decimals the denominator is at least 2^n, even in lowest terms.
  const decimal = decimalOfText(text);
  return decimal.decimalPlaces() < EXACT_BITS
    ? admitExact(ratioOfPlain(decimal.toFixed()))
    : admitInexact(decimal.toSD(INEXACT_DIGITS));
}
