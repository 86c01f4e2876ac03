import { forParts } from '../bill/people';
import { isEqual } from '../equal';
import type { BoundLine } from '../replay/binding';
import { partsOf, type Line } from '../replay/model';
import type { Chooser, Conflict, Side } from './choices';
import type { Roster } from './survivors';

/** Each person's parts merge on their own. A person whom only one side has keeps that side's. */
export function mergeAudience(
  was: BoundLine | undefined,
  lines: Record<Side, BoundLine>,
  people: Roster,
  chooser: Chooser,
): Line['for'] {
  const { mine, theirs } = lines;
  const at: Conflict = { field: 'for', id: mine.id };
  const partsBy = (sideFor: (id: string) => Side) =>
    forParts(
      Object.fromEntries(
        [...people.kept].map(id => [
          id,
          partsOf(lines[people.onlyIn.get(id) ?? sideFor(id)])[id],
        ]),
      ),
    );
  if ([was, mine, theirs].some(line => typeof line?.for === 'string')) {
    // Parts that went with a person whom this side removed are no edit of this line.
    const edited = (side: Side) => {
      const left = Object.entries(partsOf(was ?? { for: null })).filter(
        ([id]) =>
          (people.onlyIn.get(id) ?? (people.kept.has(id) && side)) === side,
      );
      return was &&
        typeof was.for !== 'string' &&
        isEqual(forParts(Object.fromEntries(left)), lines[side].for)
        ? was.for
        : lines[side].for;
    };
    return chooser.pick(at, was?.for, edited('mine'), edited('theirs'));
  }
  const merged = partsBy(id =>
    chooser.sideOf(
      at,
      was && (partsOf(was)[id] ?? 0),
      partsOf(mine)[id] ?? 0,
      partsOf(theirs)[id] ?? 0,
    ),
  );
  // Each side took the other's person off, which would leave the line to nobody.
  const isOrphaned =
    !merged && (['mine', 'theirs'] as const).every(side => partsBy(() => side));
  return isOrphaned
    ? partsBy(() => (chooser.ask(at) === 'theirs' ? 'theirs' : 'mine'))
    : merged;
}

/** Losing a payer whom that side removed is no edit. */
export function mergePayer(
  at: Conflict,
  was: string | null | undefined,
  payers: Record<Side, string | null>,
  people: Roster,
  chooser: Chooser,
): string | null {
  const edited = (side: Side) =>
    was &&
    !payers[side] &&
    (!people.kept.has(was) || (people.onlyIn.get(was) ?? side) !== side)
      ? was
      : payers[side];
  return chooser.pick(at, was, edited('mine'), edited('theirs'));
}
