import { localize, localizeFormula, type NumberStyle } from '../amount/style';
import { MAX_PEOPLE, remainderNote } from '../money/split';
import { fitsFixed, formatUnits } from '../number/format';
import { trusted, wholeOf } from '../number/value';
import {
  decimalsOf,
  type Content,
  type Line,
  type Person,
} from '../replay/model';
import {
  quotientOf,
  referencesIn,
  sumTerms,
  typedNumber,
} from '../replay/shapes';
import { isSummable } from '../replay/sums';
import { plainText } from '../text';
import { figuresOf } from './figures';
import { marksOf, type Mark } from './marks';
import { memoize } from './memoize';
import { percentageAmounts } from './percentages';
import type { SolvedLine } from './solve';
import { isMoney, isPercentage, solveContent, valueOf } from './solveContent';
import { LONGEST_ROW, sumText, workingOf } from './working';

/** All that the editor and the viewer show for one line, in the reader's numbers. */
export interface ShownLine {
  /** Or the error word, or '' if the line is empty. */
  result: string;
  isMoney: boolean;
  /** It can be for someone: money, or a percentage that a sum adds. */
  canBeShared: boolean;
  failed: boolean;
  /** It has no result only because another line has none. */
  waiting: boolean;
  cause: string | null;
  /** The formula, where it says more than the result. */
  formula: string | null;
  /** "Net 2,027.63 × 19% = 385.2497 → 385.25". */
  working: string | null;
  /** The remainder note of a share, or what a percentage adds to its sum. */
  note: string | null;
  /** "Ana, Ben ×2", "everyone" or "in proportion". Null without people, or for nobody. */
  audience: string | null;
  isSum: boolean;
  mark: Mark | null;
  /** The lines that it refers to, counted from 1, in rising order. */
  uses: number[];
}

const MIN_PEOPLE = 2n;

/** The remainder note of a line of the form `La÷Lb`, if its cents are shown. */
function shareNote(
  line: SolvedLine,
  lines: SolvedLine[],
  decimals: number,
): string | null {
  const [total, divisor] =
    quotientOf(line.tokens)?.map(number => valueOf(lines[number - 1])) ?? [];
  const share = valueOf(line);
  if (!total || !divisor || !share || !fitsFixed(share, decimals)) {
    return null;
  }
  const people = wholeOf(divisor) ?? 0n;
  return people >= MIN_PEOPLE && people <= BigInt(MAX_PEOPLE)
    ? remainderNote(trusted(total), Number(people), decimals)
    : null;
}

/** A moved line would break up a sum's run. Order matters only where a term is a percentage. */
function inOrderOfLines<Term extends { line: number }>(
  terms: Term[],
  lines: SolvedLine[],
): Term[] {
  const hasPercentage = terms.some(({ line }) => isPercentage(lines[line - 1]));
  return hasPercentage ? terms : [...terms].sort((a, b) => a.line - b.line);
}

export function audienceOf(
  line: Pick<Line, 'for'>,
  people: Person[],
): string | null {
  if (!line.for || people.length === 0) {
    return null;
  }
  if (typeof line.for === 'string') {
    return line.for === 'everyone' ? 'everyone' : 'in proportion';
  }
  const parts = line.for;
  return people
    .filter(({ id }) => parts[id])
    .map(({ id, name }) => (parts[id] === 1 ? name : `${name} ×${parts[id]}`))
    .join(', ');
}

/** A line's result, or its error word. */
export function resultOf(
  content: Content,
  index: number,
  style: NumberStyle,
): string {
  const { outcome } = solveContent(content)[index]!;
  return outcome.ok
    ? localize(figuresOf(content)[index]!.shown, style)
    : outcome.error;
}

function present(
  content: Content,
  index: number,
  style: NumberStyle,
): ShownLine {
  const line = content.lines[index]!;
  const solved = solveContent(content);
  const figures = figuresOf(content);
  const decimals = decimalsOf(content);
  const operandOf = (at: number) => ({
    label: content.lines[at]?.label.trim() ?? '',
    number: figures[at]?.passed || (solved[at]?.outcome.ok ? '0' : ''),
  });
  const { tokens, outcome } = solved[index]!;
  const { shown, passed, unrounded } = figures[index]!;
  const terms = sumTerms(tokens);
  const uses = [...new Set(referencesIn(tokens))]
    .filter(number => number >= 1 && number <= solved.length)
    .sort((a, b) => a - b);
  const result = resultOf(content, index, style);
  const full = unrounded ?? (passed === shown ? null : passed);
  const isLong = (terms?.length ?? 0) > LONGEST_ROW;
  const steps =
    !isLong && (uses.length > 0 || (full && !typedNumber(tokens)))
      ? workingOf(tokens, operandOf, style)
      : null;
  const exact = [steps, full && localize(full, style)]
    .filter(Boolean)
    .join(' = ');
  const money = isMoney(line, solved[index]!);
  const added = percentageAmounts(content).get(index);
  const canBeShared = money || (added !== undefined && line.type !== 'number');
  const note = money
    ? shareNote(solved[index]!, solved, decimals)
    : added !== undefined &&
      `Comes to ${formatUnits(added, decimals).replace('-', '−')}`;
  const formula = terms
    ? sumText(isLong ? inOrderOfLines(terms, solved) : terms)
    : plainText(
        localizeFormula(line.formula, style, tokens[0] && tokens),
      ).trim();
  return {
    result,
    isMoney: money,
    canBeShared,
    failed: !outcome.ok,
    waiting: !outcome.ok && outcome.error === '—',
    cause: outcome.ok ? null : plainText(outcome.cause),
    formula:
      !formula || formula === result || (outcome.ok && typedNumber(tokens))
        ? null
        : formula,
    working: (unrounded ? `${exact} → ${result}` : exact) || null,
    note: note ? localizeFormula(note, style) : null,
    audience: canBeShared ? audienceOf(line, content.people) : null,
    isSum: !!terms && isSummable(line, content),
    mark: marksOf(content)[index] ?? null,
    uses,
  };
}

const presented = memoize((_, _style: NumberStyle): ShownLine[] => []);

/** Recalculates a Replay, and words just this line. */
export const presentLine = (
  content: Content,
  index: number,
  style: NumberStyle,
): ShownLine =>
  (presented(content, style)[index] ??= present(content, index, style));

export const presentLines = (
  content: Content,
  style: NumberStyle,
): ShownLine[] =>
  content.lines.map((_, index) => presentLine(content, index, style));
