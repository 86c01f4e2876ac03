import { byId, type BoundLine } from '../replay/binding';
import { fold } from '../text';
import type { Chooser } from './choices';
import {
  mapSides,
  renameLines,
  renamePeople,
  type BoundContent,
  type Sides,
} from './sides';

const only = <T extends { id: string }>(list: T[], others: T[]) =>
  list.filter(({ id }) => others.every(other => other.id !== id));

const comparable = (text: string) => fold(text).trim();

/** Someone whom both sides added under one name is one person. The lower id stays, on every device. */
export function joinNamesakes(sides: Sides): Sides {
  const { base, mine, theirs } = sides;
  const known = byId(base?.people ?? []);
  const ids = new Map<string, string>();
  for (const my of only(mine.people, theirs.people)) {
    const their = only(theirs.people, mine.people).find(
      ({ name }) => name.toLowerCase() === my.name.toLowerCase(),
    );
    if (their && !(known.has(my.id) && known.has(their.id))) {
      ids.set(
        ...(my.id < their.id
          ? ([their.id, my.id] as const)
          : ([my.id, their.id] as const)),
      );
    }
  }
  return ids.size > 0
    ? mapSides(sides, side => renamePeople(side, ids))
    : sides;
}

const looksAlike = (a: BoundLine, b: BoundLine) =>
  comparable(a.label) && comparable(b.label)
    ? comparable(a.label) === comparable(b.label)
    : !!a.formula.meaning && a.formula.meaning === b.formula.meaning;

/** Asks about each two added lines that look alike. The one that goes leaves its uses to the other. */
export function settleTwins(
  sides: Sides,
  { ask }: Chooser,
): Sides & { settled: Set<string> } {
  const added = (side: BoundContent, other: BoundContent) =>
    only(only(side.lines, other.lines), sides.base?.lines ?? []);
  const unmatched = new Set(added(sides.theirs, sides.mine));
  const result = { ...sides, settled: new Set<string>() };
  for (const my of added(sides.mine, sides.theirs)) {
    const their = [...unmatched].find(line => looksAlike(my, line));
    if (their) {
      unmatched.delete(their);
      result.settled.add(my.id).add(their.id);
      const choice = ask({ field: 'twin', id: my.id, twinId: their.id });
      if (choice !== 'both') {
        const [loser, gone, kept] =
          choice === 'mine'
            ? (['theirs', their, my] as const)
            : (['mine', my, their] as const);
        const lines = result[loser].lines.filter(line => line.id !== gone.id);
        result[loser] = renameLines(
          { ...result[loser], lines },
          new Map([[gone.id, kept.id]]),
        );
      }
    }
  }
  return result;
}
