import { localizeFormula } from '../../src/core/amount/style';
import type { LinkPayload } from '../../src/core/link/payload';
import { presentLines } from '../../src/core/replay/present';
import { plainText } from '../../src/core/text';
import {
  editedFormula,
  numberStyle,
  readLine,
  textOf,
  type Edits,
  type Line,
} from './line';

/** Everything that one line shows. Absent text is empty. */
export interface Row {
  line: Line;
  /** Null while one of the line's fields holds no readable number. */
  formula: string | null;
  changed: boolean;
  /** The received formula of a changed line, unless it was a bare number. */
  received: string;
  result: string;
  failed: boolean;
  /** It has no result only because another line has none. */
  waiting: boolean;
  /** The received result, where it differs. */
  was: string;
  working: string;
  note: string;
  problem: string;
}

interface Rows {
  lines: Line[];
  rowsFor(edits: Edits): Row[];
}

/** Never parses, so the lines that depend on it show no result either. */
const UNREADABLE_FORMULA = '?';
/** The most characters that a field shows at once on the smallest screen. */
const FIELD_CAPACITY = 12;

const UNREADABLE = {
  result: '—',
  failed: true,
  waiting: false,
  was: '',
  working: '',
  note: '',
  problem: `Enter a number, such as 12${numberStyle.decimal}50`,
};

const readable = (formula: string) =>
  plainText(localizeFormula(formula, numberStyle));

/** A field cannot wrap, so a formula with a long number is also written out. */
function spelledOut(line: Line, formula: string, edits: Edits): string {
  return line.fields.some(field => textOf(field, edits).length > FIELD_CAPACITY)
    ? readable(formula)
    : '';
}

export function openRows(payload: LinkPayload): Rows {
  const lines = payload.l.map(readLine);
  const present = (formulas: string[]) =>
    presentLines(payload.k, formulas, numberStyle);
  const asReceived = present(lines.map(line => line.formula));

  function rowsFor(edits: Edits): Row[] {
    const formulas = lines.map(line => editedFormula(line, edits));
    const shown = present(formulas.map(each => each ?? UNREADABLE_FORMULA));
    return lines.map((line, index) => {
      const formula = formulas[index] ?? null;
      const now = shown[index];
      const changed = formula !== line.formula;
      const received =
        changed && line.tokens.length > 1 ? readable(line.formula) : '';
      if (formula === null || !now) {
        return { line, formula, changed, received, ...UNREADABLE };
      }
      const before = asReceived[index]?.result ?? '';
      return {
        line,
        formula,
        changed,
        received,
        result: now.result,
        failed: now.failed,
        waiting: now.waiting,
        was: now.failed || now.result === before ? '' : before,
        working: now.working || spelledOut(line, formula, edits),
        note: now.note ?? '',
        problem: plainText(now.cause ?? ''),
      };
    });
  }

  return { lines, rowsFor };
}
