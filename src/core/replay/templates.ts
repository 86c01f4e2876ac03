import type { Term } from '../display/terms';
import { isOneOperand } from '../formula/structure';
import type { TapeEntry } from '../tape/tape';
import { clip } from '../text';
import { sumOfLines } from './binding';
import {
  contentOf,
  MAX_LABEL,
  MAX_NAME,
  newContent,
  newLine,
  titleOf,
  type Content,
  type Line,
} from './model';

/** A new Replay's lines are numbered, for ids that are positions take no room in a link. */
const numbered = (lines: Partial<Line>[]): Line[] =>
  lines.map((fields, index) => newLine({ ...fields, id: String(index + 1) }));

export const blankTemplate = (): Content =>
  newContent({ lines: numbered([{}]) });

/** Its results equal those of the Tip screen, which rounds nothing on the way. */
export const tipTemplate = (
  bill: string,
  tipPercent: number,
  people: number,
): Content =>
  newContent({
    name: 'Bill split',
    kind: 'bill',
    lines: numbered([
      { label: 'Bill', formula: bill.replace(/\.$/, ''), type: 'amount' },
      { label: 'Tip', formula: `L1×${tipPercent}%`, type: 'unrounded' },
      { label: 'Total', formula: 'L1+L2', type: 'unrounded' },
      { label: 'People', formula: String(people) },
      { label: 'Per person', formula: 'L3/L4', type: 'amount' },
    ]),
  });

/** A lone percentage was a hundredth where it came from, and must not become a share of a sum. */
const asHundredth = (formula: string) =>
  formula.endsWith('%') && isOneOperand(formula.replace(/^−/, ''))
    ? `(${formula})`
    : formula;

/** One line an entry, oldest first, and a total if there are several. */
export function fromTape(newestFirst: TapeEntry[]): Content {
  const entries = newestFirst
    .map(({ note, expression }) => ({
      label: clip(note ?? '', MAX_LABEL),
      formula: asHundredth(expression),
    }))
    .reverse();
  const sum = {
    label: 'Total',
    formula: sumOfLines(entries.map((_, index) => index + 1)),
  };
  return newContent({
    lines: numbered(entries.length > 1 ? [...entries, sum] : entries),
  });
}

/** One line a term, and their total. */
export function fromTerms(terms: Term[]): Content {
  let summed: number[] = [];
  const lines = terms.map(({ text, kind }, index) => {
    const above = `(${sumOfLines(summed)})`;
    const signed = text.replace(/^\+/, '');
    summed = kind === 'step' ? [index + 1] : [...summed, index + 1];
    if (kind === 'step') {
      return { formula: above + text };
    }
    return {
      formula: kind === 'share' ? `${above}×${signed}` : asHundredth(signed),
    };
  });
  return newContent({
    lines: numbered([
      ...lines,
      { label: 'Total', formula: sumOfLines(summed) },
    ]),
  });
}

const COPY = ' copy';

export const copyOf = (content: Content): Content => ({
  ...contentOf(content),
  name: clip(titleOf(content), MAX_NAME - COPY.length) + COPY,
});
