import { formatFixed, formatUnits } from '../number/format';
import { ratioOfText } from '../number/literal';
import {
  magnitude,
  over,
  plus,
  roundToDecimals,
  times,
  wholeRatio,
  type Ratio,
} from '../number/ratio';

export const MAX_PEOPLE = 20;

interface Split {
  tip: string;
  total: string;
  perPerson: string;
  /** "+0.01 on one share"; `localizeFormula` gives it the local mark. */
  note: string | null;
}

/** How equal rounded shares must be adjusted to add up to the rounded total. */
export function remainderNote(
  total: Ratio,
  people: number,
  decimals = 2,
): string | null {
  const unitsIn = (amount: Ratio) => roundToDecimals(amount, decimals).num;
  const share = over(total, wholeRatio(people));
  const remainder = unitsIn(total) - BigInt(people) * unitsIn(share);
  if (remainder === 0n) {
    return null;
  }
  const count = magnitude(remainder);
  const shares = count === 1n ? 'one share' : `${count} shares`;
  return `${remainder > 0n ? '+' : '−'}${formatUnits(
    1n,
    decimals,
  )} on ${shares}`;
}

/** Tip, total and share, each computed exactly and then rounded to cents. */
export function splitBill(
  bill: string,
  tipPercent: number,
  people: number,
): Split {
  const amount = ratioOfText(bill);
  const rate = over(ratioOfText(String(tipPercent)), wholeRatio(100));
  const tip = times(amount, rate);
  const total = plus(amount, tip);
  return {
    tip: formatFixed(tip, 2),
    total: formatFixed(total, 2),
    perPerson: formatFixed(over(total, wholeRatio(people)), 2),
    note: remainderNote(total, people),
  };
}
