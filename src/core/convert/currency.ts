import { calculateWith, type Calculation } from '../formula/calculate';
import { failure } from '../formula/failure';
import { multiply } from '../number/arithmetic';
import { formatMoney, formatValue } from '../number/format';
import { ratioOfText } from '../number/literal';
import { over, roundToDecimals, type Ratio } from '../number/ratio';
import { signOf, trusted, type Value } from '../number/value';
import { currencyFormula } from './working';

/** Units of each currency for one euro, as `parseRates` gives them. */
type Rates = Readonly<Record<string, string>>;

const WITHOUT_MINOR_UNIT = ['JPY', 'KRW', 'ISK'];
const SMALL_AMOUNT_DIGITS = 3;
const RATE_DIGITS = 6;
const MOST_ROUNDED_DECIMALS = 12;

function exactRate(from: string, to: string, rates: Rates): Ratio | null {
  const [fromRate, toRate] = [rates[from], rates[to]];
  return typeof fromRate === 'string' && typeof toRate === 'string'
    ? over(ratioOfText(toRate), ratioOfText(fromRate))
    : null;
}

function formatIn(currency: string, value: Value): string {
  const decimals = WITHOUT_MINOR_UNIT.includes(currency) ? 0 : 2;
  const vanishes =
    signOf(value) !== 0 && roundToDecimals(trusted(value), decimals).num === 0n;
  return vanishes
    ? formatValue(value, SMALL_AMOUNT_DIGITS)
    : formatMoney(value, decimals);
}

/** Converts the full value of a formula, and rounds only the result. */
export function convertCurrency(
  amount: string,
  from: string,
  to: string,
  rates: Rates,
): Calculation {
  const rate = exactRate(from, to, rates);
  return rate
    ? calculateWith(amount, value => formatIn(to, multiply(value, rate)))
    : failure('No ECB rate');
}

/** A formula whose result is exactly the converted amount as it is shown. Null without a rate. */
export function roundedCurrencyFormula(
  amount: string,
  from: string,
  to: string,
  rates: Rates,
): string | null {
  const formula = currencyFormula(amount, from, to, rates);
  const shown = convertCurrency(amount, from, to, rates);
  if (!formula || !shown.ok) {
    return null;
  }
  const decimals = shown.text.split('.')[1]?.length ?? 0;
  if (shown.text.includes('E') || decimals > MOST_ROUNDED_DECIMALS) {
    return formula;
  }
  return decimals === 2
    ? `cents(${formula})`
    : `round(${formula}${decimals ? `;${decimals}` : ''})`;
}

/** What one `from` is in `to`, for display; null if either has no rate. */
export function crossRate(
  from: string,
  to: string,
  rates: Rates,
): string | null {
  const rate = exactRate(from, to, rates);
  return rate && formatValue(rate, RATE_DIGITS);
}
