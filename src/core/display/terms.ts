import { calculate, type Calculation } from '../formula/calculate';
import {
  addsTerm,
  complete,
  depthStep,
  isOneOperand,
} from '../formula/structure';
import { tokenize } from '../formula/tokens';

/** One row of a formula that is opened as a list. */
export interface Term {
  /** With the + or − before it: `−12.00`. */
  text: string;
  /** Where it ends in the formula. */
  end: number;
  /**
   * - `share`: a percentage of the rows above.
   * - `step`: what follows a bracket around the rows above, such as `×1.19`.
   */
  kind: 'number' | 'formula' | 'share' | 'step';
}

function kindOfTerm(text: string, isFirst: boolean): Term['kind'] {
  const unsigned = text.replace(/^[-+−\s]+/, '');
  if (/^[\d.]+$/.test(unsigned)) {
    return 'number';
  }
  return !isFirst && unsigned.endsWith('%') && isOneOperand(unsigned)
    ? 'share'
    : 'formula';
}

/** A formula's terms. A sum that was continued, as in `(1+2)×3`, keeps its own. */
export function termsOf(unfinished: string): Term[] {
  const formula = complete(unfinished);
  const tokens = tokenize(formula);
  const terms: Term[] = [];
  let outer = tokens.findIndex(token => token.kind !== 'open');
  let [depth, from] = [0, 0];

  function cutBefore(index: number) {
    const isFirst = terms.length === 0;
    const first = isFirst ? outer : from;
    if (first >= 0 && first < index) {
      const { end } = tokens[index - 1]!;
      const text = formula.slice(tokens[first]!.start, end);
      const isStep = !isFirst && !addsTerm(tokens, first);
      terms.push({
        text,
        end: Math.min(end, unfinished.length),
        kind: isStep ? 'step' : kindOfTerm(text, isFirst),
      });
    }
    from = index;
  }

  tokens.forEach((token, index) => {
    if (depth === outer && addsTerm(tokens, index)) {
      cutBefore(index);
    }
    depth += depthStep(token);
    if (token.kind === 'close' && depth < outer) {
      if (terms.length > 0) {
        cutBefore(index);
        from = index + 1;
      }
      outer = depth;
    }
  });
  cutBefore(tokens.length);
  return terms;
}

export const runningTotal = (formula: string, { end }: Term): Calculation =>
  calculate(complete(formula.slice(0, end)));

/** Where a formula holds cents, its totals keep two decimals and so line up. */
export function withDecimalsOf(formula: string, total: string): string {
  const [whole, decimals = ''] = total.split('.');
  return /\.\d\d(?!\d)/.test(formula) && !total.includes('E')
    ? `${whole}.${decimals.padEnd(2, '0')}`
    : total;
}
