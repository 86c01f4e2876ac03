import { parseAmount } from '../../src/core/amount/parse';
import { ungrouped, type NumberStyle } from '../../src/core/amount/style';
import { calculate } from '../../src/core/formula/calculate';
import {
  asOneOperand,
  complete,
  isSum,
} from '../../src/core/formula/structure';
import { tokenize, type Token } from '../../src/core/formula/tokens';
import { readFormula } from '../../src/core/formula/typed';
import type { Line } from '../../src/core/replay/model';
import { typedNumber } from '../../src/core/replay/shapes';
import { plainText } from '../../src/core/text';
import { fieldId, type Copy } from './copy';

/** One editable number of a formula. */
export interface Field {
  id: string;
  text: string;
  /** Why the text is no number, or ''. */
  problem: string;
}

export interface EditedFormula {
  /** The formula from left to right, with a field in place of each number. */
  parts: (Token | Field)[];
  fields: Field[];
  /** Null while a field holds no readable number. */
  formula: string | null;
}

/** Text that would fuse with a number next to it: `L1` with `2`, `2e−` with `3`. */
const FUSES_BEFORE = /(?:[\d.]|e[-−+]?)$/i;
const FUSES_AFTER = /^[\d.e]/i;

const amountIn = (formula: string) =>
  typedNumber(tokenize(formula)) &&
  parseAmount(formula.replace(/[()]/g, ''), '.');

const isSameNumber = (a: string, b: string): boolean =>
  a === b || (!!amountIn(a) && amountIn(a) === amountIn(b));

function problemOf(formula: string, style: NumberStyle): string {
  const outcome = calculate(formula);
  if (!outcome.ok) {
    return plainText(outcome.cause);
  }
  return outcome.text ? '' : `Enter a number, such as 12${style.decimal}50`;
}

/** With its brackets closed, it cannot take in the rest of the formula. */
const tidied = (formula: string) =>
  complete(formula).replace(/\*/g, '×').replace(/-/g, '−');

/** `replacement` is null where the received text stays. */
function readField(id: string, source: string, { edits, style }: Copy) {
  const typed = edits.typed[id];
  const formula =
    typed === undefined ? source : readFormula(typed, style.decimal);
  const replacement = isSameNumber(formula, source) ? null : tidied(formula);
  const field: Field = {
    id,
    text: typed ?? ungrouped(source, style),
    problem: replacement === null ? '' : problemOf(formula, style),
  };
  return { field, replacement };
}

/** A line that is one number is one field, with its sign and its cents. */
function wholeLine(line: Line, shown: string, copy: Copy): EditedFormula {
  const source = isSameNumber(shown, line.formula)
    ? shown
    : line.formula.trim();
  const { field, replacement } = readField(fieldId(line.id), source, copy);
  return {
    parts: [field],
    fields: [field],
    formula: field.problem ? null : replacement ?? line.formula,
  };
}

/**
 * A line's formula with the typed numbers in it, and every other character as
 * it came. `shown` is its received result, with a dot and no grouping.
 */
export function editFormula(
  line: Line,
  shown: string,
  copy: Copy,
): EditedFormula {
  const tokens = tokenize(line.formula);
  if (tokens.length === 0 || (shown && typedNumber(tokens))) {
    return wholeLine(line, shown, copy);
  }
  const fields: Field[] = [];
  let formula = '';
  let copied = 0;
  const parts = tokens.map((token, index) => {
    if (token.kind !== 'number') {
      return token;
    }
    const id = fieldId(line.id, fields.length);
    const { field, replacement } = readField(id, token.text, copy);
    fields.push(field);
    if (replacement !== null) {
      // "15%" typed before a percent sign does not mean 15%%.
      const operand = asOneOperand(
        tokens[index + 1]?.text === '%'
          ? replacement.replace(/\s*%$/, '')
          : replacement,
      );
      formula += line.formula.slice(copied, token.start);
      formula += FUSES_BEFORE.test(formula) ? ` ${operand}` : operand;
      formula += FUSES_AFTER.test(line.formula.slice(token.end)) ? ' ' : '';
      copied = token.end;
    }
    return field;
  });
  return {
    parts,
    fields,
    formula: fields.some(field => field.problem)
      ? null
      : formula + line.formula.slice(copied),
  };
}

/** A field's text with the other sign. */
export function negated(text: string): string {
  if (isSum(text)) {
    return `-(${text})`;
  }
  return /^\s*[-−]/.test(text) ? text.trim().slice(1) : `-${text}`;
}
