import { positionOfId } from '../link/exchange';
import type { Line, Content } from '../replay/model';

export const withIds = (sheet: Content, ids: string[]): Content => ({
  ...sheet,
  lines: sheet.lines.map((line, index) => ({
    ...line,
    id: ids[index] ?? line.id,
  })),
});

/** A reply's ids in the snapshot's terms, or null if it does not fit it. */
export function idsInSnapshot(
  reply: Content,
  snapshot: Content,
): string[] | null {
  const ids = reply.lines.flatMap(({ id }) => {
    const position = positionOfId(id);
    return position === null ? id : snapshot.lines[position - 1]?.id ?? [];
  });
  return new Set(ids).size === reply.lines.length ? ids : null;
}

type Likeness = (line: Line, candidate: Line, index: number) => boolean;

/**
 * Finds each line among `known` and `added` when no ids say which is which: by
 * label, then by position among `known`. A line with no match gets an id that
 * is in neither list.
 */
export function matchLines(
  lines: Line[],
  known: Line[],
  added: Line[] = [],
): string[] {
  const passes: Likeness[] = [
    (a, b) => positionOfId(a.id) === null && a.id === b.id,
    (a, b) => a.label === b.label && a.formula === b.formula,
    (a, b) => a.label === b.label && a.label !== '',
    (a, b, index) => positionOfId(a.id) !== null && known[index] === b,
  ];
  const free = new Set([...known, ...added]);
  const ids: (string | undefined)[] = [];
  for (const alike of passes) {
    lines.forEach((line, index) => {
      const match = ids[index]
        ? undefined
        : [...free].find(candidate => alike(line, candidate, index));
      if (match) {
        ids[index] = match.id;
        free.delete(match);
      }
    });
  }
  return lines.map(
    ({ id }, index) =>
      ids[index] ?? (positionOfId(id) === null ? id : `#-${index + 1}`),
  );
}
