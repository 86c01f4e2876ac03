import { noteText } from '../../src/core/link/link';
import { compareContents } from '../../src/core/merge/changes';
import { answerIndex, type Line } from '../../src/core/replay/model';
import type { Copy } from './copy';
import { applyEdits, placeForItem } from './edited';
import { labelled } from './names';
import { rowsOf, type Row } from './rows';
import { summaryOf, type Summary } from './summary';

export interface Page {
  lines: Line[];
  rowAt(index: number): Row;
  /** The index that an added item would get. */
  addAt: number;
  summary: Summary;
  /** What this reader has changed, each as a sentence. */
  changes: string[];
}

/** Old values are those of the owner's bill, where the link holds them. */
export function pageOf(copy: Copy): Page {
  const { link, style } = copy;
  const edited = applyEdits(copy);
  const content = labelled(edited.content);
  const received = labelled(link.version.content, content);
  const original = link.original?.content;
  const before = original ? labelled(original, content) : received;
  const own = compareContents(received, content, style);
  const all = original ? compareContents(before, content, style) : own;
  const rowAt = rowsOf(copy, edited, content, before, all.lines);
  return {
    lines: content.lines,
    rowAt,
    addAt: placeForItem(edited.outline),
    summary: summaryOf(content, before, rowAt(answerIndex(content)), style),
    changes: own.summary,
  };
}

/** What a reply says about itself. Null for the owner's own link. */
export function historyOf({ link, style }: Copy) {
  if (!link.original) {
    return null;
  }
  const content = labelled(link.version.content);
  const before = link.original.content;
  const changes = before
    ? compareContents(labelled(before, content), content, style).summary
    : [
        'This is not the sender’s own link, and it doesn’t hold the earlier values. Compare it with the original.',
      ];
  return {
    title: changes.length > 0 ? 'Edited copy' : 'Sent back unchanged',
    changes,
    note: noteText(link.note),
  };
}

export const allRows = ({ lines, rowAt }: Page): Row[] =>
  lines.map((_, index) => rowAt(index));
