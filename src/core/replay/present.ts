import { localize, localizeFormula, type NumberStyle } from '../amount/style';
import { referenceOf, type Token } from '../formula/tokens';
import { MAX_PEOPLE, remainderNote } from '../money/split';
import { fitsFixed, formatMoney, formatValue } from '../number/format';
import { roundToDecimals } from '../number/ratio';
import { trusted, wholeOf, type Value } from '../number/value';
import { solve, type SolvedLine } from './solve';
import { workingOf } from './working';

/** All that the editor and the viewer show for one line. */
export interface ShownLine {
  /** Localized, with the bill rule applied; or the error word; '' if empty. */
  result: string;
  /** The twelve digits with a dot; '' if the line failed or is empty. */
  plain: string;
  failed: boolean;
  /** It has no result only because another line has none. */
  waiting: boolean;
  cause: string | null;
  /** "86.35 × 18% = 15.543": with the full value where the result hides digits. */
  working: string | null;
  /** The localized remainder note of a share. */
  note: string | null;
  /** The lines that it refers to, counted from 1, in rising order. */
  uses: number[];
}

interface Figure {
  shown: string;
  plain: string;
  hidesDigits: boolean;
}

const MIN_PEOPLE = 2n;

const valueOf = (line: SolvedLine | undefined): Value | null =>
  line?.outcome.ok ? line.outcome.value : null;

function figureOf(value: Value | null, isBill: boolean): Figure {
  const plain = value ? formatValue(value) : '';
  if (!value || !isBill || wholeOf(value) !== null) {
    return { shown: plain, plain, hidesDigits: false };
  }
  return {
    shown: formatMoney(value, 2),
    plain,
    hidesDigits:
      fitsFixed(value, 2) &&
      formatValue(roundToDecimals(trusted(value), 2)) !== plain,
  };
}

/** The remainder note of a line of the form `La÷Lb`, if its cents are shown. */
function shareNote(line: SolvedLine, lines: SolvedLine[]): string | null {
  const { tokens } = line;
  if (tokens.length !== 3 || tokens[1]?.text !== '÷') {
    return null;
  }
  const [total, , divisor] = tokens.map(token =>
    token.kind === 'reference' ? valueOf(lines[referenceOf(token) - 1]) : null,
  );
  const share = valueOf(line);
  if (!total || !divisor || !share || !fitsFixed(share, 2)) {
    return null;
  }
  const people = wholeOf(divisor) ?? 0n;
  return people >= MIN_PEOPLE && people <= BigInt(MAX_PEOPLE)
    ? remainderNote(trusted(total), Number(people))
    : null;
}

function usesOf(tokens: Token[], lineCount: number): number[] {
  const named = tokens.filter(({ kind }) => kind === 'reference');
  return Array.from(new Set(named.map(referenceOf)))
    .filter(line => line >= 1 && line <= lineCount)
    .sort((a, b) => a - b);
}

/** Recalculates a Replay and words each line for display. */
export function presentLines(
  kind: 'general' | 'bill',
  formulas: readonly string[],
  style: NumberStyle,
): ShownLine[] {
  const isBill = kind === 'bill';
  const lines = solve(formulas);
  const figures = lines.map(line => figureOf(valueOf(line), isBill));
  const numbers = figures.map(({ shown, plain, hidesDigits }) =>
    hidesDigits ? plain : shown,
  );

  return lines.map((line, index) => {
    const { tokens, outcome } = line;
    const { shown, plain, hidesDigits } = figures[index]!;
    const uses = usesOf(tokens, lines.length);
    const steps =
      uses.length > 0 || hidesDigits ? workingOf(tokens, numbers, style) : null;
    const full = localize(plain, style);
    const note = isBill ? shareNote(line, lines) : null;
    return {
      result: outcome.ok ? localize(shown, style) : outcome.error,
      plain,
      failed: !outcome.ok,
      waiting: !outcome.ok && outcome.error === '—',
      cause: outcome.ok ? null : outcome.cause,
      working: hidesDigits && steps !== full ? `${steps} = ${full}` : steps,
      note: note && localizeFormula(note, style),
      uses,
    };
  });
}
