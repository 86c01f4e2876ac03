import iso4217 from 'currency-codes';
import type { Currency } from '../replay/model';

/** The ISO 4217 currencies, with the places that use them, for a picker. */
export const CURRENCIES = iso4217.data.map(
  ({ code, digits, currency, countries }) => ({
    code,
    decimals: digits,
    name: currency,
    countries,
  }),
);

export function currencyOf(code: string): Currency | null {
  const known = CURRENCIES.find(currency => currency.code === code);
  return known ? { code, decimals: known.decimals } : null;
}
