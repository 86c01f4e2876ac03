import { localizeFormula, type NumberStyle } from '../amount/style';
import { bind, byId, sameLine, type BoundLine } from '../replay/binding';
import { nameLine, type Content } from '../replay/model';
import { presentContent } from '../replay/presentContent';
import { movedIds } from './order';

export interface DescribedLine extends BoundLine {
  name: string;
  /** The formula with labels for references, which reads in any numbering. */
  wording: string;
  result: string;
}

export function describeLines(
  sheet: Content,
  style: NumberStyle,
): DescribedLine[] {
  const shown = presentContent(sheet, style);
  const titles = new Map(
    sheet.lines.map(({ id, label }, index) => [id, label || `L${index + 1}`]),
  );
  return bind(sheet.lines).map((line, index) => ({
    ...line,
    name: nameLine(line, index),
    result: shown[index]?.result ?? '',
    wording:
      line.formula.parts
        .map(part =>
          typeof part === 'string'
            ? localizeFormula(part, style)
            : ` ${titles.get(part.id) ?? 'L0'} `,
        )
        .join('')
        .trim() || 'empty',
  }));
}

export interface LineChange {
  tags: ('Added' | 'Changed' | 'Moved')[];
  /** What the line was, or that nothing uses it. */
  remark: string | null;
  oldResult: string | null;
}

export interface Changes {
  /** One for each line of the later sheet. */
  lines: LineChange[];
  removed: DescribedLine[];
  oldName: string | null;
  /** Lines changed, added, moved or removed. */
  count: number;
}

function formerly(old: DescribedLine, line: DescribedLine): string {
  const label = old.label !== line.label && `“${old.label}”`;
  const formula = old.formula.meaning !== line.formula.meaning && old.wording;
  return `Was ${[label, formula].filter(Boolean).join(', ')}`;
}

/** Compares by line identity, so that renumbering is no change. */
export function compareContents(
  before: Content,
  after: Content,
  style: NumberStyle,
): Changes {
  const oldLines = byId(describeLines(before, style));
  const newLines = byId(describeLines(after, style));
  const moved = movedIds([...oldLines.keys()], [...newLines.keys()]);
  const used = new Set(
    [...newLines.values()].flatMap(line => line.formula.uses),
  );
  const lines = [...newLines.values()].map((line): LineChange => {
    const old = oldLines.get(line.id);
    if (!old) {
      const remark = used.has(line.id) ? null : 'No other line uses this one.';
      return { tags: ['Added'], remark, oldResult: null };
    }
    const changed = !sameLine(old, line);
    return {
      tags: [
        ...(changed ? (['Changed'] as const) : []),
        ...(moved.has(line.id) ? (['Moved'] as const) : []),
      ],
      remark: changed ? formerly(old, line) : null,
      oldResult: old.result === line.result ? null : old.result,
    };
  });
  const removed = [...oldLines.values()].filter(line => !newLines.has(line.id));
  return {
    lines,
    removed,
    oldName: before.name === after.name ? null : before.name,
    count: removed.length + lines.filter(line => line.tags.length > 0).length,
  };
}
