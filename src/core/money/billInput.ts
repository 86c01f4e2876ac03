import { isNumberKey, type Input } from '../keypad/keys';

/** Nine digits before the mark keep every total's cents within twelve. */
const BILL = /^\d{1,9}(\.\d{0,2})?$/;

export const BILL_RULE =
  'A bill is 0 or more, with up to 9 digits and 2 decimals';

export const isBill = (amount: string): boolean => BILL.test(amount);

/**
 * The tip screen's bill after a key. It holds one amount, not a formula, and a digit
 * replaces a selected one. Null if it would not fit, and undefined for a key that does nothing here.
 */
export function editBill(
  bill: string,
  input: Input,
  isSelected: boolean,
): string | null | undefined {
  if (input === 'clear' || input === 'backspace') {
    return (input === 'backspace' && bill.slice(0, -1)) || '0';
  }
  const start = isSelected ? '0' : bill;
  if (input === '.') {
    return start.includes('.') ? start : `${start}.`;
  }
  const next = isNumberKey(input)
    ? start.replace(/^0$/, '') + input
    : typeof input === 'object' && 'paste' in input
    ? input.paste
    : undefined;
  return next === undefined || isBill(next) ? next : null;
}
