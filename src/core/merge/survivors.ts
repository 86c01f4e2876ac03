import { isEqual } from '../equal';
import { byId, type BoundLine } from '../replay/binding';
import { partsOf } from '../replay/model';
import type { Chooser, Side } from './choices';
import { mapSides, sameLine, type BoundContent, type Sides } from './sides';

/** Which lines or people each side has, and which the merge keeps. */
export interface Roster {
  kept: Set<string>;
  /** The one side that has it, if the other lacks it. */
  onlyIn: Map<string, Side>;
}

function rosterOf<T extends { id: string }>(
  sides: Sides,
  listOf: (side: BoundContent) => T[],
  keeps: (item: T, side: Side, was: T | undefined) => boolean,
): Roster {
  const { base, mine, theirs } = mapSides(sides, side => byId(listOf(side)));
  const roster: Roster = { kept: new Set(), onlyIn: new Map() };
  for (const [id, item] of new Map([...mine, ...theirs])) {
    const side = mine.has(id) ? !theirs.has(id) && 'mine' : 'theirs';
    if (side) {
      roster.onlyIn.set(id, side);
    }
    if (!side || keeps(item, side, base?.get(id))) {
      roster.kept.add(id);
    }
  }
  return roster;
}

/** Whether some line on this side gives a line or person more to do than it did in the base. */
function isNewlyUsed(
  base: BoundContent,
  side: BoundContent,
  use: (line: BoundLine) => unknown,
): boolean {
  const before = byId(base.lines);
  return side.lines.some(line => {
    const old = before.get(line.id);
    return !!use(line) && (!old || !isEqual(use(old), use(line)));
  });
}

/** A line that one side removed goes, unless the other has changed it or now uses it. */
export const survivingLines = (
  sides: Sides,
  settled: Set<string>,
  { ask }: Chooser,
): Roster =>
  rosterOf(
    sides,
    side => side.lines,
    (line, side, was) => {
      const { base } = sides;
      const { id } = line;
      if (settled.has(id) || (base && !was)) {
        return true;
      }
      const isWanted =
        !base ||
        !was ||
        !sameLine(was, line) ||
        (sides[side].answer === id && base.answer !== id) ||
        isNewlyUsed(
          base,
          sides[side],
          ({ formula }) => formula.uses.filter(used => used === id).length,
        );
      return isWanted && ask({ field: 'line', id }) === side;
    },
  );

/** So does a person. */
export const survivingPeople = (sides: Sides, { ask }: Chooser): Roster =>
  rosterOf(
    sides,
    side => side.people,
    (person, side, was) => {
      const { base } = sides;
      const { id } = person;
      if (base && !was) {
        return true;
      }
      const isWanted =
        !base ||
        was?.name !== person.name ||
        (sides[side].paidBy === id && base.paidBy !== id) ||
        isNewlyUsed(base, sides[side], line => partsOf(line)[id]) ||
        isNewlyUsed(base, sides[side], line => line.paidBy === id);
      return isWanted && ask({ field: 'person', id }) === side;
    },
  );
