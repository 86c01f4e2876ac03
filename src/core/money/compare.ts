import { findUnit, type UnitId } from '../convert/unitTable';
import { valueOfFormula } from '../formula/calculate';
import { orNull } from '../number/errors';
import { formatValue, SHOWN_DIGITS } from '../number/format';
import {
  minus,
  over,
  roundToDecimals,
  roundToDigits,
  times,
  wholeRatio,
  type Ratio,
} from '../number/ratio';
import { admitExact, signOf, trusted } from '../number/value';

/** The price and the quantity are formulas. */
interface PricedItem {
  price: string;
  quantity: string;
  unit: UnitId | 'each';
}

interface Costs {
  /** The larger of the two units, and at least a kilogram or a litre for grams and millilitres; both costs are per one of it. */
  unit: PricedItem['unit'];
  costs: [string, string];
}

export type PriceComparison =
  | { kind: 'unitsDiffer' }
  | { kind: 'outOfRange' }
  | ({ kind: 'same' } & Costs)
  | ({ kind: 'better'; better: 0 | 1; saving: string } & Costs);

const EACH = { category: 'each', size: wholeRatio(1) };
const MIN_COST_DIGITS = 3;

/** As shops price them. */
const SHELF_UNITS: Partial<Record<PricedItem['unit'], UnitId>> = {
  g: 'kg',
  ml: 'l',
};

const measureOf = (item: PricedItem) => findUnit(item.unit) ?? EACH;

/** The value of a formula, if it has one above 0. */
export function positiveOf(formula: string): Ratio | null {
  const outcome = valueOfFormula(formula);
  return outcome.ok && outcome.value && signOf(outcome.value) > 0
    ? trusted(outcome.value)
    : null;
}

/** The cost of one unit of the given size; null unless positive and in range. */
const costOf = (item: PricedItem, unitSize: Ratio) =>
  orNull(() => {
    const [price, quantity] = [item.price, item.quantity].map(positiveOf);
    if (!price || !quantity) {
      return null;
    }
    const amount = times(quantity, measureOf(item).size);
    const cost = over(times(price, unitSize), amount);
    admitExact(cost);
    return cost;
  });

/** To the cent, or to three significant digits if those are more. */
function formatCost(cost: Ratio, extraDigits: number): string {
  const wholeDigits = roundToDigits(cost, SHOWN_DIGITS).exponent + 1;
  const digits = Math.max(wholeDigits + 2, MIN_COST_DIGITS) + extraDigits;
  const text = formatValue(cost, Math.min(digits, SHOWN_DIGITS));
  if (text.includes('E') || wholeDigits + 2 > SHOWN_DIGITS) {
    return text;
  }
  const [whole, decimals = ''] = text.split('.');
  return `${whole}.${decimals.padEnd(2, '0')}`;
}

/** Unequal costs get the digits that it takes to tell them apart. */
function formatApart(a: Ratio, b: Ratio): [string, string] {
  let extra = 0;
  while (
    extra < SHOWN_DIGITS &&
    formatCost(a, extra) === formatCost(b, extra)
  ) {
    extra++;
  }
  return [formatCost(a, extra), formatCost(b, extra)];
}

/** A percentage to one decimal, but never 0 or 100, which it cannot be. */
function formatSaving(lower: Ratio, higher: Ratio): string {
  const saving = times(over(minus(higher, lower), higher), wholeRatio(100));
  const rounded = formatValue(roundToDecimals(saving, 1));
  if (rounded === '0') {
    return formatValue(saving, 1);
  }
  return rounded === '100' ? '99.9' : rounded;
}

/** Which of two products costs less per unit, decided on exact values. */
export function comparePrices(a: PricedItem, b: PricedItem): PriceComparison {
  const [first, second] = [measureOf(a), measureOf(b)];
  if (first.category !== second.category) {
    return { kind: 'unitsDiffer' };
  }
  const { unit } = signOf(minus(first.size, second.size)) < 0 ? b : a;
  const larger = { ...a, unit: SHELF_UNITS[unit] ?? unit };
  const costA = costOf(a, measureOf(larger).size);
  const costB = costOf(b, measureOf(larger).size);
  if (!costA || !costB) {
    return { kind: 'outOfRange' };
  }
  const order = signOf(minus(costA, costB));
  if (order === 0) {
    const cost = formatCost(costA, 0);
    return { kind: 'same', unit: larger.unit, costs: [cost, cost] };
  }
  return {
    kind: 'better',
    better: order < 0 ? 0 : 1,
    saving: order < 0 ? formatSaving(costA, costB) : formatSaving(costB, costA),
    unit: larger.unit,
    costs: formatApart(costA, costB),
  };
}
