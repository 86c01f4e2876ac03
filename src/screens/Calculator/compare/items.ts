import { localize } from '../../../core/amount/style';
import type { Choice } from '../../../core/choices';
import { UNITS } from '../../../core/convert/units';
import type { UnitId } from '../../../core/convert/unitTable';
import { calculate } from '../../../core/formula/calculate';
import { readFormula } from '../../../core/formula/typed';
import { positiveOf, type PriceComparison } from '../../../core/money/compare';
import type { CompareForm } from '../../../core/money/forms';
import { numberStyle } from '../../../services/device/region';

export type Item = CompareForm['A'];

export const SIDES = ['A', 'B'] as const;
const EACH: Choice<'each'> = { id: 'each', symbol: 'each', name: 'Pieces' };
export const MEASURES: Choice<UnitId | 'each'>[] = [
  EACH,
  ...UNITS.filter(
    ({ category }) => category !== 'temperature' && category !== 'speed',
  ),
];

export const measure = (id: string) =>
  MEASURES.find(choice => choice.id === id) ?? EACH;

const read = (text: string) => readFormula(text, numberStyle.decimal);

export function problemOf(text: string): string | null {
  const formula = read(text);
  const result = calculate(formula);
  if (!result.ok) {
    return result.cause;
  }
  return formula && !positiveOf(formula) ? 'Enter a number above 0.' : null;
}

export function readItem(item: Item) {
  const [price, quantity] = [read(item.price), read(item.quantity)];
  return positiveOf(price) && positiveOf(quantity)
    ? { ...item, price, quantity }
    : null;
}

export function verdictOf(comparison: PriceComparison | null): string {
  switch (comparison?.kind) {
    case 'better':
      return `Save ${localize(comparison.saving, numberStyle)}% with product ${
        SIDES[comparison.better]
      }.`;
    case 'same':
      return 'Same price.';
    case 'unitsDiffer':
      return 'Units differ.';
    case 'outOfRange':
      return 'These numbers are too large or too small to compare.';
    default:
      return 'Enter a price and a quantity for both products.';
  }
}
