import { forParts } from '../bill/people';
import { isEqual } from '../equal';
import { bind, rebind, type BoundLine } from '../replay/binding';
import { contentOf, partsOf, type Content } from '../replay/model';

/** A Replay whose references point at ids, so that renumbering is no change. */
export interface BoundContent extends Omit<Content, 'lines'> {
  lines: BoundLine[];
}

export interface Sides<T = BoundContent> {
  /** The latest common ancestor. Without it every difference is a choice. */
  base: T | null;
  mine: T;
  theirs: T;
}

export const mapSides = <From, To>(
  { base, mine, theirs }: Sides<From>,
  change: (side: From) => To,
): Sides<To> => ({
  base: base && change(base),
  mine: change(mine),
  theirs: change(theirs),
});

export const bindContent = (content: Content): BoundContent => ({
  ...contentOf(content),
  lines: bind(content.lines),
});

export const sameLine = (a: BoundLine, b: BoundLine): boolean =>
  isEqual(
    { ...a, formula: a.formula.meaning },
    { ...b, formula: b.formula.meaning },
  );

/** The same content, with some of its lines under other ids. */
export function renameLines(
  content: BoundContent,
  ids: Map<string, string>,
): BoundContent {
  const idFor = (id: string) => ids.get(id) ?? id;
  return {
    ...content,
    answer: content.answer && idFor(content.answer),
    lines: content.lines.map(line => ({
      ...line,
      id: idFor(line.id),
      formula: rebind(line.formula, idFor),
    })),
  };
}

/** The same content, with some of its people under other ids. */
export function renamePeople(
  content: BoundContent,
  ids: Map<string, string>,
): BoundContent {
  const idFor = (id: string) => ids.get(id) ?? id;
  return {
    ...content,
    people: content.people.map(person => ({ ...person, id: idFor(person.id) })),
    paidBy: content.paidBy && idFor(content.paidBy),
    lines: content.lines.map(line => ({
      ...line,
      for:
        typeof line.for === 'string'
          ? line.for
          : forParts(
              Object.fromEntries(
                Object.entries(partsOf(line)).map(([id, parts]) => [
                  idFor(id),
                  parts,
                ]),
              ),
            ),
      paidBy: line.paidBy && idFor(line.paidBy),
    })),
  };
}
