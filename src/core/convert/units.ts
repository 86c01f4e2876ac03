import { calculateWith, type Calculation } from '../formula/calculate';
import { failure } from '../formula/failure';
import { formatValue } from '../number/format';
import { findUnit, inUnit, UNIT_TABLE } from './unitTable';

export const UNITS = UNIT_TABLE.map(
  ({ id, category, symbol, name, keywords }) => ({
    id,
    category,
    symbol,
    name,
    keywords,
  }),
);

/** Converts the full value of a formula, and rounds only the result. */
export function convertUnit(
  amount: string,
  fromId: string,
  toId: string,
): Calculation {
  const from = findUnit(fromId);
  const to = findUnit(toId);
  if (!from || !to) {
    return failure(`Unknown unit "${from ? toId : fromId}"`);
  }
  if (from.category !== to.category) {
    return failure(`Can't convert ${from.category} to ${to.category}`);
  }
  return calculateWith(amount, value => formatValue(inUnit(value, from, to)));
}
