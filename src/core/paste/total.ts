import { valueOfFormula } from '../formula/calculate';
import { formatValue } from '../number/format';
import {
  minus,
  plus,
  roundToDecimals,
  wholeRatio,
  type Ratio,
} from '../number/ratio';
import { trusted, TRUSTED_DIGITS } from '../number/value';
import type { Row } from './row';
import { namesPayment, namesSurcharge, namesTax, totalKind } from './words';

export interface TotalCheck {
  stated: string;
  /** Of the items that it stands for. */
  sum: string;
  matches: boolean;
}

/** "2 x 1,29" or "0,532 kg x 2,99 €/kg", under the item that it explains. */
const DETAIL =
  /^\s*[\d.,]+\s*(?:\S{1,5}\s*)?[x×*@]\s*\S?\d[\d.,]*\s*(?:\S{0,3}\s?\/\s?\S{1,3}|€|EUR|ea)?\s*$/i;

/** Rows that may be no items. They go only if that makes the total agree. */
const DOUBTS: ((row: Row) => boolean)[] = [
  row => !!row.isPlainNumber,
  row => DETAIL.test(row.text),
  row => namesTax(row.label),
];

/** Every choice among the doubts, starting with none. */
const CHOICES = DOUBTS.reduce<(typeof DOUBTS)[]>(
  (choices, doubt) => [
    ...choices,
    ...choices.map(choice => [...choice, doubt]),
  ],
  [[]],
);

/** Bounds the work on a text that is nothing but totals. */
const MOST_TOTALS = 5;
/** Keeps the denominator short, whatever the items divide by. */
const SUM_DECIMALS = 20;

interface Entry {
  row: Row;
  value: Ratio;
  kind: ReturnType<typeof totalKind>;
}

function entriesOf(rows: Row[]): Entry[] {
  return rows.flatMap(row => {
    const outcome = valueOfFormula(row.formula ?? '');
    return outcome.ok && outcome.value
      ? { row, value: trusted(outcome.value), kind: totalKind(row.label) }
      : [];
  });
}

function check(stated: Ratio, items: Entry[]): TotalCheck {
  const sum = items.reduce(
    (total, { value }) => plus(total, roundToDecimals(value, SUM_DECIMALS)),
    wholeRatio(0),
  );
  // A total is printed to the cent, or to as many decimals as it has.
  const decimals = Math.max(2, String(stated.den).length - 1);
  return {
    stated: formatValue(stated, TRUSTED_DIGITS),
    sum: formatValue(roundToDecimals(sum, decimals), TRUSTED_DIGITS),
    matches: roundToDecimals(minus(sum, stated), decimals).num === 0n,
  };
}

/** The ways to read a list around one of its totals, the plainest first. */
function readingsOf(total: Entry, entries: Entry[]) {
  const isItem = (entry: Entry) => !entry.kind;
  const at = entries.indexOf(total);
  const above = entries.slice(0, at).filter(isItem);
  const below = entries.slice(at).filter(isItem);
  const covered = above.length > 0 ? above : below;
  // Tax and tip follow a subtotal. What follows a total is how it was paid.
  const added =
    total.kind === 'subtotal' && above.length > 0
      ? below.filter(({ row }) => !namesPayment(row.label))
      : [];
  return CHOICES.map(doubts => {
    const items = covered.filter(
      ({ row }) => !doubts.some(doubt => doubt(row)),
    );
    return { items: [...items, ...added], total: check(total.value, items) };
  });
}

/** Tells the items from the totals, and checks the last total that can be made to agree. */
export function checkTotal(rows: Row[]): {
  items: Row[];
  total: TotalCheck | null;
} {
  const entries = entriesOf(rows);
  const totals = entries.filter(({ kind }) => kind === 'total');
  const stated =
    totals.length > 0 ? totals : entries.filter(({ kind }) => kind);
  const readings = stated
    .slice(-MOST_TOTALS)
    .reverse()
    .flatMap(total => readingsOf(total, entries));
  const { items, total } = readings.find(reading => reading.total.matches) ??
    readings[0] ?? { items: entries, total: null };
  return { items: items.map(({ row }) => row), total };
}

/** How many of the last items are tax, tip and the like: below the last subtotal, or named so. */
export function countSurcharges(rows: Row[], items: Row[]): number {
  const subtotalAt = rows
    .map(row => totalKind(row.label))
    .lastIndexOf('subtotal');
  const below = new Set(subtotalAt < 0 ? [] : rows.slice(subtotalAt));
  const lastItem = items
    .map(row => below.has(row) || namesSurcharge(row.label))
    .lastIndexOf(false);
  return lastItem < 0 ? 0 : items.length - 1 - lastItem;
}
