import { gcd, magnitude } from './gcd';

export { magnitude };

/**
 * An exact fraction with a positive denominator. It need not be in lowest
 * terms: reducing costs more than all the rest of an everyday calculation.
 * Nothing in this file limits size; `value.ts` does.
 */
export interface Ratio {
  readonly num: bigint;
  readonly den: bigint;
}

export const wholeRatio = (whole: number | bigint): Ratio => ({
  num: BigInt(whole),
  den: 1n,
});

const powersOfTen: bigint[] = [];

export const powerOfTen = (exponent: number): bigint =>
  powersOfTen[exponent] ?? (powersOfTen[exponent] = 10n ** BigInt(exponent));

/** Reads "-12.50", ".5" or "5.", with no exponent. */
export function ratioOfPlain(text: string): Ratio {
  const point = text.indexOf('.');
  return point < 0
    ? { num: BigInt(text), den: 1n }
    : {
        num: BigInt(text.slice(0, point) + text.slice(point + 1)),
        den: powerOfTen(text.length - point - 1),
      };
}

export const opposite = (a: Ratio): Ratio => ({ num: -a.num, den: a.den });

export const plus = (a: Ratio, b: Ratio): Ratio =>
  a.den === b.den
    ? { num: a.num + b.num, den: a.den }
    : { num: a.num * b.den + b.num * a.den, den: a.den * b.den };

export const minus = (a: Ratio, b: Ratio): Ratio => plus(a, opposite(b));

export const times = (a: Ratio, b: Ratio): Ratio => ({
  num: a.num * b.num,
  den: a.den * b.den,
});

/** The divisor must not be zero. */
export const over = (a: Ratio, b: Ratio): Ratio =>
  b.num < 0n
    ? { num: -a.num * b.den, den: a.den * -b.num }
    : { num: a.num * b.den, den: a.den * b.num };

/** Lowest terms, unless even those would be longer than `bits` bits. */
export function lowestTerms({ num, den }: Ratio, bits: number): Ratio {
  const divisor = gcd(magnitude(num), den, bits);
  return { num: num / divisor, den: den / divisor };
}

/** Rounds to a number of decimals, halves away from zero, over 10^decimals. */
export function roundToDecimals({ num, den }: Ratio, decimals: number): Ratio {
  const scale = powerOfTen(decimals);
  const half = num < 0n ? -den : den;
  return { num: (2n * num * scale + half) / (2n * den), den: scale };
}

/** A size in scientific form: 0.0125 has the digits "125" and the exponent -2. */
export interface Scientific {
  digits: string;
  exponent: number;
}

/** Rounds a non-zero size to `count` significant digits, halves away from zero. */
export function roundToDigits({ num, den }: Ratio, count: number): Scientific {
  const size = magnitude(num);
  const shift = count + 1 - size.toString().length + den.toString().length;
  const scaled =
    shift < 0
      ? size / (den * powerOfTen(-shift))
      : (size * powerOfTen(shift)) / den;

  // `scaled` has one or two digits more than asked for; the first decides.
  const truncated = scaled.toString();
  const kept = truncated.slice(0, count);
  const rounded =
    truncated.charAt(count) < '5' ? kept : (BigInt(kept) + 1n).toString();

  let end = rounded.length;
  while (rounded[end - 1] === '0') {
    end--;
  }
  return {
    digits: rounded.slice(0, end),
    exponent: truncated.length - 1 - shift + rounded.length - count,
  };
}
