import { formatDay } from '../calendar';
import { changeLine } from '../replay/lines';
import type { Content } from '../replay/model';
import { labelWith } from './conversion';
import type { RateSet } from './rateSet';
import { currencyFormula } from './working';

/** Converts a line's amount into the Replay's currency. The rate goes into the formula, and its source into the label. */
export function convertLine(
  content: Content,
  id: string,
  from: string,
  { rates, referenceDate }: RateSet,
): Content | null {
  const line = content.lines.find(each => each.id === id);
  const formula =
    line &&
    content.currency &&
    currencyFormula(line.formula, from, content.currency.code, rates);
  return formula
    ? changeLine(content, id, {
        formula,
        label: labelWith(
          line.label,
          `${from}, ECB ${formatDay(referenceDate)}`,
        ),
      })
    : null;
}
