import { isSum } from '../formula/structure';
import { formatValue } from '../number/format';
import { ratioOfText } from '../number/literal';
import {
  lowestTerms,
  minus,
  over,
  times,
  wholeRatio,
  type Ratio,
} from '../number/ratio';
import { EXACT_BITS } from '../number/value';
import type { RateSet } from './rateSet';
import { findUnit } from './unitTable';

/** Fewer characters than this make a factor easier to read as a decimal than as a fraction. */
const LONGEST_DECIMAL = 14;

/** A ratio as a plain decimal, if a short one is exactly it. */
function decimalOf(ratio: Ratio): string | null {
  const text = formatValue(ratio, LONGEST_DECIMAL);
  return text.length <= LONGEST_DECIMAL &&
    !text.includes('E') &&
    minus(ratio, ratioOfText(text)).num === 0n
    ? text
    : null;
}

/** "×2.54", "÷1.609344" or "×5÷9": exactly this factor. */
function timesText(factor: Ratio): string {
  const [up, down] = [
    decimalOf(factor),
    decimalOf(over(wholeRatio(1), factor)),
  ];
  if (up === '1') {
    return '';
  }
  if (up || down) {
    return up && (!down || up.length <= down.length) ? `×${up}` : `÷${down}`;
  }
  const { num, den } = lowestTerms(factor, EXACT_BITS);
  return `×${num}÷${den}`;
}

const plusText = (shift: Ratio) =>
  shift.num === 0n
    ? ''
    : formatValue(shift).replace(/^-/, '−').replace(/^\d/, '+$&');

/** A formula that stands for its value before a `×`. */
const asFactor = (formula: string) =>
  isSum(formula) ? `(${formula})` : formula;

/** A formula that converts an amount, from the units' exact definitions. */
export function unitFormula(
  amount: string,
  fromId: string,
  toId: string,
): string {
  const [from, to] = [findUnit(fromId), findUnit(toId)];
  if (!from || !to) {
    return amount;
  }
  const factor = over(from.size, to.size);
  const shift = minus(times(from.offset, factor), to.offset);
  // From Fahrenheit the shift is a short decimal only before the factor: (x−32)×5÷9.
  return decimalOf(shift)
    ? asFactor(amount) + timesText(factor) + plusText(shift)
    : `(${amount}${plusText(over(shift, factor))})${timesText(factor)}`;
}

/** A formula that converts an amount through the euro, with the ECB's rates as it wrote them. Null without one. */
export function currencyFormula(
  amount: string,
  from: string,
  to: string,
  rates: RateSet['rates'],
): string | null {
  const step = (operator: string, code: string) =>
    code === 'EUR' ? '' : operator + rates[code];
  return rates[from] && rates[to]
    ? asFactor(amount) + step('÷', from) + step('×', to)
    : null;
}
