import {
  magnitude,
  powerOfTen,
  roundToDecimals,
  roundToDigits,
  type Ratio,
  type Scientific,
} from './ratio';
import { trusted, type Value } from './value';

export const SHOWN_DIGITS = 12;
const SMALLEST_PLAIN_EXPONENT = -6;

const withPoint = (digits: string, point: number) =>
  digits.length > point
    ? `${digits.slice(0, point)}.${digits.slice(point)}`
    : digits.padEnd(point, '0');

function layOut({ digits, exponent }: Scientific): string {
  if (exponent >= SHOWN_DIGITS || exponent < SMALLEST_PLAIN_EXPONENT) {
    return `${withPoint(digits, 1)}E${exponent}`;
  }
  return exponent < 0
    ? `0.${'0'.repeat(-exponent - 1)}${digits}`
    : withPoint(digits, exponent + 1);
}

/** A value to its significant digits, with no trailing zeros: "-1.5E20". */
export function formatValue(value: Value, digits = SHOWN_DIGITS): string {
  const ratio = trusted(value);
  if (ratio.num === 0n) {
    return '0';
  }
  const text = layOut(roundToDigits(ratio, digits));
  return ratio.num < 0n ? `-${text}` : text;
}

/** A fraction to a fixed number of decimals, however long: "27.50". */
export function formatFixed(ratio: Ratio, decimals: number): string {
  const { num } = roundToDecimals(ratio, decimals);
  const digits = String(magnitude(num)).padStart(decimals + 1, '0');
  return (num < 0n ? '-' : '') + withPoint(digits, digits.length - decimals);
}

/** Whether a value with that many decimals fits the twelve digits shown. */
export const fitsFixed = (value: Value, decimals: number): boolean =>
  magnitude(roundToDecimals(trusted(value), decimals).num) <
  powerOfTen(SHOWN_DIGITS);

/** Money: to fixed decimals where they fit, and otherwise as any other value. */
export const formatMoney = (value: Value, decimals: number): string =>
  fitsFixed(value, decimals)
    ? formatFixed(trusted(value), decimals)
    : formatValue(value);

/** A count of a currency's smallest unit: 4107 at two decimals is "41.07". */
export const formatUnits = (units: bigint, decimals: number): string =>
  formatFixed({ num: units, den: powerOfTen(decimals) }, decimals);
