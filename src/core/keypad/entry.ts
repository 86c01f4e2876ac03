import { tokenize, type Token } from '../formula/tokens';
import { isDigitRun, isWord } from './structure';

/**
 * - `negated`: ± gave the number in hand its sign, so a power takes it along.
 * - `finished`, `failed`: = was pressed.
 * - `full`: the last key was refused at a limit.
 */
export const PHASES = [
  'editing',
  'negated',
  'finished',
  'failed',
  'full',
] as const;

/** A formula being typed. The caret is an index into its text. */
export interface Entry {
  formula: string;
  caret: number;
  phase: (typeof PHASES)[number];
}

export const entryOf = (formula: string, after = ''): Entry => ({
  formula: formula + after,
  caret: formula.length,
  phase: 'editing',
});

interface Surroundings {
  before: string;
  after: string;
  left: Token[];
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
function caretStops(formula: string): number[] {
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
