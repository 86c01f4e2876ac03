import { isEqual } from '../equal';
import type { Content, Line } from '../replay/model';

export type Side = 'mine' | 'theirs';
/** `both` is only for two added lines that look alike. */
export type Choice = Side | 'both';
export type Choices = Partial<Record<string, Choice>>;

/** Something that the two sides disagree on. `id` is its line's or person's, if it has one. */
export interface Conflict {
  field:
    | keyof Line
    | keyof Content
    | 'line'
    | 'person'
    | 'personName'
    | 'twin'
    | 'order'
    | 'sums'
    | 'payer';
  id: string;
  /** For `twin`: the id of their line. */
  twinId?: string;
}

export const keyOf = ({ field, id }: Conflict): string => `${field}:${id}`;

/** Decides each difference, and collects those that only a person can. */
export function createChooser(choices: Choices) {
  const conflicts = new Map<string, Conflict>();
  /** Mine stands until there is a choice. */
  function ask(conflict: Conflict): Choice {
    conflicts.set(keyOf(conflict), conflict);
    return choices[keyOf(conflict)] ?? 'mine';
  }
  /** The side whose value stands. `was` is undefined if nobody knows what it was. */
  function sideOf<T>(at: Conflict, was: T | undefined, my: T, their: T): Side {
    if (isEqual(my, their) || isEqual(their, was)) {
      return 'mine';
    }
    return isEqual(my, was) || ask(at) === 'theirs' ? 'theirs' : 'mine';
  }
  return {
    ask,
    sideOf,
    pick: <T>(at: Conflict, was: T | undefined, my: T, their: T): T =>
      sideOf(at, was, my, their) === 'mine' ? my : their,
    conflicts: () => [...conflicts.values()],
  };
}

export type Chooser = ReturnType<typeof createChooser>;
