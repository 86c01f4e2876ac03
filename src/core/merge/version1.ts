import type { Version } from '../link/link';
import { bind, byId, unbind } from '../replay/binding';
import type { Content, Line } from '../replay/model';
import { sameLine } from './sides';

// A version 1 link knows its lines only by position, so they arrive as "<revision>.<position>".

type Ids = Map<string, string>;

const revisionOf = ({ id }: Line) => /^(\d+)\./.exec(id)?.[1];

export const withLineIds = (content: Content, ids: Ids): Content =>
  ids.size === 0
    ? content
    : {
        ...content,
        answer: content.answer && (ids.get(content.answer) ?? content.answer),
        lines: content.lines.map(line => ({
          ...line,
          id: ids.get(line.id) ?? line.id,
        })),
      };

/** The owner kept each revision, and so knows which line stood at each position. */
export const idsByPosition = (kept: Version[]): Ids =>
  new Map(
    kept.flatMap(({ id: revision, content }) =>
      /^\d+$/.test(revision)
        ? content.lines.map(
            ({ id }, index) => [`${revision}.${index + 1}`, id] as const,
          )
        : [],
    ),
  );

const LIKENESSES: ((a: Line, b: Line) => boolean)[] = [
  (a, b) => a.label === b.label && a.formula === b.formula,
  (a, b) => a.label === b.label && a.label !== '',
  (a, b) => a.formula === b.formula,
];

/** Anyone else finds such lines by label and formula, then by position, where `to` has other ids for them. */
export function idsByLikeness(from: Content, to: Content): Ids {
  const revisions = new Set(to.lines.map(revisionOf));
  const lost = new Set(
    from.lines.filter(
      line => revisionOf(line) && !revisions.has(revisionOf(line)),
    ),
  );
  const free = new Set(
    to.lines.filter(({ id }) => from.lines.every(line => line.id !== id)),
  );
  const ids: Ids = new Map();
  const samePlace = (a: Line, b: Line) =>
    a.label === b.label && from.lines.indexOf(a) === to.lines.indexOf(b);
  for (const isAlike of [...LIKENESSES, samePlace]) {
    for (const line of lost) {
      const match = [...free].find(candidate => isAlike(line, candidate));
      if (match) {
        ids.set(line.id, match.id);
        lost.delete(line);
        free.delete(match);
      }
    }
  }
  return ids;
}

/**
 * A version 1 reply names no earlier reply. So each line that one of those added
 * joins the base: as this reply repeats it, else as it was last applied.
 */
export function withAdoptedLines(
  base: Content,
  theirs: Content,
  appliedNewestFirst: Content[],
): Content {
  const known = byId(base.lines);
  const earlier = appliedNewestFirst.flatMap(content => bind(content.lines));
  const adopted = bind(theirs.lines).flatMap(line => {
    const versions = known.has(line.id)
      ? []
      : earlier.filter(({ id }) => id === line.id);
    return (
      versions.find(version => sameLine(version, line)) ?? versions[0] ?? []
    );
  });
  return { ...base, lines: unbind([...bind(base.lines), ...adopted]) };
}
