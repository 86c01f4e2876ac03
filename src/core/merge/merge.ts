import {
  bind,
  boundSum,
  byId,
  sameLine,
  unbind,
  type BoundFormula,
  type BoundLine,
} from '../replay/binding';
import type { Content } from '../replay/model';
import { mergeOrder, movedIds } from './order';
import { mergeTerms } from './sums';

export type Side = 'mine' | 'theirs';
export type Choices = Partial<Record<string, Side>>;

/** A field in which the two sides differ. `id` is its line's, if it has one. */
export interface Difference {
  field: 'name' | 'order' | 'line' | 'label' | 'formula';
  id: string;
}

export const keyOf = ({ field, id }: Difference): string => `${field}:${id}`;

export interface Sides {
  /** What the reply started from. Without it every difference is a choice. */
  base: Content | null;
  /** For lines that earlier replies added: the version that was applied. */
  adopted: BoundLine[];
  mine: Content;
  theirs: Content;
}

interface Merge {
  /** Holds my side of every conflict that has no choice yet. */
  sheet: Content;
  conflicts: Difference[];
  /** Fields that the reply left alone and that I have changed since. */
  kept: Difference[];
}

const idsOf = (sheet: Content) => sheet.lines.map(line => line.id);

export function mergeContents(sides: Sides, choices: Choices): Merge {
  const { base, mine, theirs } = sides;
  const baseLines = byId([...sides.adopted, ...bind(base?.lines ?? [])]);
  const myLines = byId(bind(mine.lines));
  const theirLines = byId(bind(theirs.lines));
  const conflicts: Difference[] = [];
  const kept: Difference[] = [];

  const ask = (difference: Difference): Side => {
    conflicts.push(difference);
    return choices[keyOf(difference)] ?? 'mine';
  };

  /** The side whose value stands. `was` is undefined if nobody knows. */
  function pick<T>(at: Difference, was: T | undefined, my: T, their: T): Side {
    if (my === their) {
      return 'mine';
    }
    if (their === was) {
      kept.push(at);
      return 'mine';
    }
    return my === was ? 'theirs' : ask(at);
  }

  function survives(id: string): boolean {
    const [was, my, their] = [baseLines, myLines, theirLines].map(lines =>
      lines.get(id),
    );
    if (my && their) {
      return true;
    }
    const state = (line?: BoundLine) => {
      if (!line) {
        return 'absent';
      }
      return was && sameLine(was, line) ? 'as it was' : 'new';
    };
    const at: Difference = { field: 'line', id };
    const side = pick(
      at,
      base ? state(was) : undefined,
      state(my),
      state(their),
    );
    return !!(side === 'mine' ? my : their);
  }

  const survivors = new Set(
    [...new Set([...idsOf(mine), ...idsOf(theirs)])].filter(survives),
  );

  function mergeFormula(my: BoundLine, their: BoundLine): BoundFormula {
    const was = baseLines.get(my.id)?.formula;
    const meanings = [my.formula.meaning, their.formula.meaning] as const;
    const sums = [was, my.formula, their.formula].every(f => f?.isPlainSum);
    const theyDiffer = ![was?.meaning, meanings[0]].includes(meanings[1]);
    if (was && sums && theyDiffer) {
      // A line that they added and I have since removed leaves no term behind.
      const theirTerms = their.formula.uses.filter(
        id => survivors.has(id) || !theirLines.has(id) || was.uses.includes(id),
      );
      const terms = mergeTerms(was.uses, my.formula.uses, theirTerms);
      if (terms) {
        return boundSum(terms);
      }
    }
    const side = pick(
      { field: 'formula', id: my.id },
      was?.meaning,
      ...meanings,
    );
    return (side === 'mine' ? my : their).formula;
  }

  function mergeLine(id: string): BoundLine[] {
    const [my, their] = [myLines.get(id), theirLines.get(id)];
    if (!my || !their) {
      return [my ?? their ?? []].flat();
    }
    const was = baseLines.get(id)?.label;
    const side = pick({ field: 'label', id }, was, my.label, their.label);
    const { label } = side === 'mine' ? my : their;
    return [{ id, label, formula: mergeFormula(my, their) }];
  }

  const moved = movedIds(idsOf(base ?? mine), idsOf(theirs));
  if (!base && moved.size > 0 && ask({ field: 'order', id: '' }) === 'mine') {
    moved.clear();
  }
  const surviving = (sheet: Content) =>
    idsOf(sheet).filter(id => survivors.has(id));
  const order = mergeOrder(surviving(mine), surviving(theirs), moved);
  const named = pick(
    { field: 'name', id: '' },
    base?.name,
    mine.name,
    theirs.name,
  );
  const lines = unbind(order.flatMap(mergeLine));
  return {
    sheet: { name: sides[named].name, kind: mine.kind, lines },
    conflicts,
    kept,
  };
}
