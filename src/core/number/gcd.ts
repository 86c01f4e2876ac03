/* eslint-disable no-bitwise */

/** Some Hermes versions convert longer BigInts to the wrong double. */
const LEADING_BITS = 52;

/** The leading bits can steer Euclid's algorithm through this much shrinking. */
const STRIDE = 2 ** 25;

const { round } = Math;

export const magnitude = (whole: bigint): bigint =>
  whole < 0n ? -whole : whole;

/** The right shift that leaves a number's leading bits, given one no smaller. */
function leadingShift(whole: bigint, atMost: number): number {
  for (let shift = atMost; shift > 0; shift -= LEADING_BITS) {
    const top = Number(whole >> BigInt(shift));
    if (top > 0) {
      return Math.max(0, shift + Math.ceil(Math.log2(top)) - LEADING_BITS);
    }
  }
  return 0;
}

/**
 * The greatest common divisor of two numbers that are not negative, by
 * Lehmer's method: Euclid's steps are worked out on the leading bits and
 * applied many at once. On Hermes, plain Euclid takes over ten seconds for the
 * worst formula. The doubles only choose the steps, and any choice keeps the
 * divisor, so their rounding cannot reach the result.
 *
 * Gives up with 1 as soon as the divisor proves too small to bring both
 * numbers within `bits` bits.
 */
export function gcd(first: bigint, second: bigint, bits: number): bigint {
  let a = first > second ? first : second;
  let b = first > second ? second : first;
  const tooSmall = a >> BigInt(bits);
  let shift = 0;
  while (a >> BigInt(shift) > 0n) {
    shift += 8 * LEADING_BITS;
  }
  while (b > tooSmall) {
    shift = leadingShift(a, shift);
    let x = Number(a >> BigInt(shift));
    let y = Number(b >> BigInt(shift));
    const limit = x / STRIDE;
    if (y <= limit) {
      [a, b] = [b, a % b];
      continue;
    }
    // Throughout, x stands for xa·a + xb·b, and y for ya·a + yb·b.
    let xa = 1;
    let xb = 0;
    let ya = 0;
    let yb = 1;
    while (y > limit || y < -limit) {
      const quotient = round(x / y);
      const rest = x - quotient * y;
      const restA = xa - quotient * ya;
      const restB = xb - quotient * yb;
      x = y;
      xa = ya;
      xb = yb;
      y = rest;
      ya = restA;
      yb = restB;
    }
    const left = magnitude(BigInt(xa) * a + BigInt(xb) * b);
    const right = magnitude(BigInt(ya) * a + BigInt(yb) * b);
    a = left > right ? left : right;
    b = left > right ? right : left;
  }
  return b === 0n ? a : 1n;
}
