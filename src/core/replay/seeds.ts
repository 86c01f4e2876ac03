import type { Term } from '../keypad/terms';
import { MAX_LABEL, MAX_NAME } from '../link/payload';
import { clip } from '../link/text';
import type { TapeEntry } from '../tape/tape';
import { sumOfLines } from './binding';
import { appendSum } from './lines';
import { newLine, titleOf, type Sheet } from './model';

export const blankSheet = (): Sheet => ({
  name: 'Replay',
  kind: 'general',
  lines: [newLine()],
});

export const billSheet = (
  bill: string,
  tipPercent: number,
  people: number,
): Sheet => ({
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
export function tapeSheet(newestFirst: TapeEntry[]): Sheet {
  const lines = newestFirst
    .map(({ note, expression }) =>
      newLine(clip(note ?? '', MAX_LABEL), expression),
    )
    .reverse();
  return {
    ...blankSheet(),
    lines: lines.length > 1 ? appendSum(lines) : lines,
  };
}

/** One line a term, and their total. */
export function termsSheet(terms: Term[]): Sheet {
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
    ...blankSheet(),
    lines: [...lines, newLine('Total', sumOfLines(summed))],
  };
}

const COPY = ' copy';

/** The same lines under new ids, with nothing of where they came from. */
export const copySheet = (sheet: Sheet): Sheet => ({
  name: clip(titleOf(sheet), MAX_NAME - COPY.length) + COPY,
  kind: sheet.kind,
  lines: sheet.lines.map(({ label, formula }) => newLine(label, formula)),
});
