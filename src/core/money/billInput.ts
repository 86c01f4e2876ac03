import { isNumberKey, type Input } from '../keypad/keys';

/** Nine digits before the mark keep every total's cents within twelve. */
const BILL = /^\d{1,9}(\.\d{0,2})?$/;

export const BILL_RULE =
  'A bill is 0 or more, with up to 9 digits and 2 decimals';

export const isBill = (amount: string): boolean => BILL.test(amount);

/** The tip screen's bill after a key. It holds one amount, not a formula. */
export function editBill(bill: string, input: Input): string {
  if (input === 'clear') {
    return '0';
  }
  if (input === 'backspace') {
    return bill.slice(0, -1) || '0';
  }
  let next = bill;
  if (isNumberKey(input)) {
    next = bill === '0' && input !== '.' ? input : bill + input;
  } else if (typeof input === 'object' && 'paste' in input) {
    next = input.paste;
  }
  return isBill(next) ? next : bill;
}
