import type { Term } from '../display/terms';
import type { TapeEntry } from '../tape/tape';
import { clip } from '../text';
import { sumOfLines } from './binding';
import { appendSum } from './lines';
import { MAX_LABEL, MAX_NAME, newLine, titleOf, type Content } from './model';

export const blankTemplate = (): Content => ({
  name: 'Replay',
  kind: 'general',
  lines: [newLine()],
});

export const tipTemplate = (
  bill: string,
  tipPercent: number,
  people: number,
): Content => ({
  name: 'Bill split',
  kind: 'bill',
  lines: [
    newLine('Bill', bill.replace(/\.$/, '')),
    newLine('Tip', `L1×${tipPercent}%`),
    newLine('Total', 'L1+L2'),
    newLine('People', String(people)),
    newLine('Per person', 'L3/L4'),
  ],
});

/** One line an entry, oldest first, and a total if there are several. */
export function fromTape(newestFirst: TapeEntry[]): Content {
  const lines = newestFirst
    .map(({ note, expression }) =>
      newLine(clip(note ?? '', MAX_LABEL), expression),
    )
    .reverse();
  return {
    ...blankTemplate(),
    lines: lines.length > 1 ? appendSum(lines) : lines,
  };
}

/** One line a term, and their total. */
export function fromTerms(terms: Term[]): Content {
  let summed: number[] = [];
  const lines = terms.map(({ text, kind }, index) => {
    const above = `(${sumOfLines(summed)})`;
    const signed = text.replace(/^\+/, '');
    summed = kind === 'step' ? [index + 1] : [...summed, index + 1];
    if (kind === 'step') {
      return newLine('', above + text);
    }
    return newLine('', kind === 'share' ? `${above}×${signed}` : signed);
  });
  return {
    ...blankTemplate(),
    lines: [...lines, newLine('Total', sumOfLines(summed))],
  };
}

const COPY = ' copy';

/** The same lines under new ids, with nothing of where they came from. */
export const copyOf = (sheet: Content): Content => ({
  name: clip(titleOf(sheet), MAX_NAME - COPY.length) + COPY,
  kind: sheet.kind,
  lines: sheet.lines.map(({ label, formula }) => newLine(label, formula)),
});
