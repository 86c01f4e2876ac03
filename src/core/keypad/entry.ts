import * as v from 'valibot';
import { isDigitRun, isWord } from '../formula/structure';
import { tokenize, type Token } from '../formula/tokens';

const position = v.object({
  formula: v.string(),
  /** An index into the formula's text. */
  caret: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  /**
   * - `negated`: ± gave the operand at the caret its sign, so they go together.
   * - `finished`: = was pressed.
   * - `result`: keys such as ± or x² have since acted on the whole result.
   */
  phase: v.picklist(['editing', 'negated', 'finished', 'result']),
});

const state = v.object({
  ...position.entries,
  /** The operand before the caret arrived whole, so a digit replaces it. */
  selected: v.optional(v.boolean()),
  /**
   * A function key has taken the operand before it. This is the formula with
   * that function still open, for when a number comes next after all.
   */
  opened: v.optional(position),
});

export const entrySchema = v.object({
  ...state.entries,
  /** What the last operator or function key was pressed on, for correcting it. */
  before: v.optional(state),
  /** `failed`: = found no result. `full`: the last key was refused at a limit. */
  problem: v.optional(v.picklist(['failed', 'full'])),
});

/** A formula being typed. */
export type Entry = v.InferOutput<typeof entrySchema>;

export const entryOf = (formula: string, after = ''): Entry => ({
  formula: formula + after,
  caret: formula.length,
  phase: 'editing',
});

/** A formula taken up again. A lone number counts as a result: a digit replaces it. */
export function entryToEdit(formula: string): Entry {
  const tokens = tokenize(formula);
  const isLone = tokens.length === 1 && tokens[0]?.kind === 'number';
  return { ...entryOf(formula), phase: isLone ? 'finished' : 'editing' };
}

/** Whether the whole formula stands for its value, so that a digit starts afresh. */
export const isResult = ({ phase }: Entry): boolean =>
  phase === 'finished' || phase === 'result';

interface Surroundings {
  before: string;
  after: string;
  left: readonly Token[];
  previous: Token | undefined;
  next: Token | undefined;
}

export function aroundCaret({ formula, caret }: Entry): Surroundings {
  const before = formula.slice(0, caret).trimEnd();
  const after = formula.slice(caret).trimStart();
  const left = tokenize(before);
  const [next] = tokenize(after);
  return { before, after, left, previous: left[left.length - 1], next };
}

/** Where the caret may stand: never inside a name, or `sin` and its bracket. */
export function caretStops(formula: string): number[] {
  return tokenize(formula).flatMap((token, index, tokens) => {
    if (isDigitRun(token)) {
      return Array.from(token.text, (_, offset) => token.start + offset + 1);
    }
    const opens =
      token.kind === 'function' && tokens[index + 1]?.kind === 'open';
    return opens ? [] : [token.end];
  });
}

export const stopBefore = ({ formula, caret }: Entry): number =>
  caretStops(formula)
    .filter(stop => stop < caret)
    .pop() ?? 0;

export const stopAfter = ({ formula, caret }: Entry): number =>
  caretStops(formula).find(stop => stop > caret) ?? formula.length;

/** Cuts out a stretch. A space keeps `L1` and `2` from becoming `L12`. */
export function cut(formula: string, from: number, to: number): Entry {
  const { before, previous } = aroundCaret(entryOf(formula.slice(0, from)));
  const { after, next } = aroundCaret(entryOf('', formula.slice(to)));
  const digitsMeet = isDigitRun(previous) && isDigitRun(next);
  const apart = isWord(previous) && isWord(next) && !digitsMeet;
  return entryOf(before, apart ? ` ${after}` : after);
}
