import {
  fitsFixed,
  formatFixed,
  formatMoney,
  formatValue,
} from '../number/format';
import { magnitude } from '../number/gcd';
import { minus, powerOfTen, roundToDecimals } from '../number/ratio';
import { trusted, wholeOf, type Value } from '../number/value';
import { decimalsOf } from '../replay/model';
import { typedNumber } from '../replay/shapes';
import { memoize } from './memoize';
import { solveContent } from './solveContent';

/** A line's result in numbers, with a dot and no grouping. Empty if it has none. */
export interface Figure {
  shown: string;
  /** What other lines get. It differs from `shown` only for an unrounded amount. */
  passed: string;
  /** What an amount came to before rounding, where that differs. */
  unrounded: string | null;
}

/** An amount shows in full up to this many digits before its decimal mark. */
const LONGEST_AMOUNT = powerOfTen(15);
const MOST_TYPED_DECIMALS = 15;

/** A typed number keeps its digits. Any other amount has been rounded already. */
function amountText(value: Value, decimals: number): string {
  const ratio = trusted(value);
  for (let places = decimals; places <= MOST_TYPED_DECIMALS; places++) {
    if (
      magnitude(ratio.num) < LONGEST_AMOUNT * ratio.den &&
      (ratio.num * powerOfTen(places)) % ratio.den === 0n
    ) {
      return formatFixed(ratio, places);
    }
  }
  return formatValue(value);
}

const same = (shown: string, unrounded: string | null = null): Figure => ({
  shown,
  passed: shown,
  unrounded,
});

export const figuresOf = memoize((content): Figure[] => {
  const decimals = decimalsOf(content);
  const hasAmounts = content.lines.some(line => line.type === 'amount');
  return solveContent(content).map(({ tokens, outcome }, index) => {
    if (!outcome.ok || !outcome.value) {
      return same('');
    }
    const { value, unrounded } = outcome;
    const type = content.lines[index]?.type;
    if (outcome.isPercentage) {
      const { num, den } = trusted(value);
      return same(`${formatValue({ num: num * 100n, den })}%`);
    }
    if (type === 'amount') {
      const wasRounded =
        unrounded && minus(trusted(unrounded), trusted(value)).num !== 0n;
      return same(
        amountText(value, decimals),
        wasRounded ? formatValue(unrounded) : null,
      );
    }
    const full = formatValue(value);
    // Among lines that are all unrounded there may be a head count, so a whole one stays bare.
    if (
      type === 'number' ||
      (wholeOf(value) !== null && (!hasAmounts || typedNumber(tokens)))
    ) {
      return same(full);
    }
    const shown = formatMoney(value, decimals);
    const hidesDigits =
      fitsFixed(value, decimals) &&
      formatValue(roundToDecimals(trusted(value), decimals)) !== full;
    return { shown, passed: hidesDigits ? full : shown, unrounded: null };
  });
});
