import { orNull } from '../number/errors';
import { formatValue } from '../number/format';
import { decimalOfText, ratioOfText } from '../number/literal';
import { toAscii } from './characters';
import { maskCurrency, PLACEHOLDER } from './currencyMark';

const MAX_PASTE_LENGTH = 200;
export const ARABIC_DECIMAL_MARK = '٫';

/** The digits of an amount, with the marks and the exponent among them. */
const DIGITS = /[.,]?\d(?:[\d.,' ]*\d)?[.,]?(?:E[-+]?\d+)?/i;

/** "12,-" is twelve and no cents. */
const DASH_FOR_CENTS = /(\d[.,])--?(?!\d)/;

/** What may stand around the digits (#), spaces and a currency mark aside. */
const SIGNS = new Map([
  ['#', ''],
  ['+#', ''],
  ['-#', '-'],
  ['#-', '-'],
  ['(#)', '-'],
]);

const UNGROUPED = /^\d*\.?\d*(?:E[-+]?\d+)?$/i;
const GROUPED = /^[1-9]\d{0,2}([,' ])\d{3}(?:\1\d{3})*(?:\.\d*)?$/;
const INDIAN = /^[1-9]\d?(?:,\d\d)+,\d{3}(?:\.\d*)?$/;

/** The number that digits make if the dot is their decimal mark, or null. */
const readWithDot = (digits: string): string | null =>
  UNGROUPED.test(digits) || GROUPED.test(digits) || INDIAN.test(digits)
    ? digits.replace(/[,' ]/g, '')
    : null;

const swapMarks = (digits: string) =>
  digits.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));

/** Only "1,234" and its like can be read both ways; the device's mark decides. */
function readDigits(digits: string, decimalMark: string): string | null {
  const withDot = readWithDot(digits);
  const withComma = readWithDot(swapMarks(digits));
  return decimalMark === ',' ? withComma ?? withDot : withDot ?? withComma;
}

/** Drops idle zeros and keeps every other digit. Null if out of range. */
const tidy = (number: string): string | null =>
  orNull(() =>
    /E/i.test(number)
      ? formatValue(ratioOfText(number), MAX_PASTE_LENGTH)
      : decimalOfText(number).toFixed(),
  );

/**
 * Reads one amount as banks, spreadsheets and chats write it, and gives it
 * with a dot and no grouping. Anything else gives null, never a guess.
 */
export function parseAmount(text: string, decimalMark: string): string | null {
  if (text.length > MAX_PASTE_LENGTH) {
    return null;
  }
  const amount = maskCurrency(toAscii(text).trim())
    .replace(ARABIC_DECIMAL_MARK, '.')
    .replace(DASH_FOR_CENTS, (_, whole) => `${whole}0`);
  const digits = DIGITS.exec(amount)?.[0];
  const frame = amount.replace(DIGITS, '#').replace(PLACEHOLDER, '');
  const sign = SIGNS.get(frame.replace(/ /g, ''));
  if (digits === undefined || sign === undefined) {
    return null;
  }
  const mark = text.includes(ARABIC_DECIMAL_MARK) ? '.' : decimalMark;
  const number = readDigits(digits, mark);
  return number && tidy(sign + number);
}

/** An amount as it enters a formula: "-3" becomes "(−3)". */
export function asOperand(amount: string): string {
  const text = amount.replace(/-/g, '−');
  return text.startsWith('−') ? `(${text})` : text;
}
