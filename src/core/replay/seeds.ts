import { MAX_LABEL, MAX_NAME } from '../link/payload';
import { clip } from '../link/text';
import type { TapeEntry } from '../tape/tape';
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

const COPY = ' copy';

/** The same lines under new ids, with nothing of where they came from. */
export const copySheet = (sheet: Sheet): Sheet => ({
  name: clip(titleOf(sheet), MAX_NAME - COPY.length) + COPY,
  kind: sheet.kind,
  lines: sheet.lines.map(({ label, formula }) => newLine(label, formula)),
});
