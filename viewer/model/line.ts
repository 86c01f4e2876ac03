import { asOperand, parseAmount } from '../../src/core/amount/parse';
import { deviceNumberStyle, ungrouped } from '../../src/core/amount/style';
import { tokenize, type Token } from '../../src/core/formula/tokens';
import { plainText } from '../../src/core/text';

export const numberStyle = deviceNumberStyle();

/** One editable number of a formula. */
export interface Field {
  /** Unique within the Replay. */
  id: string;
  token: Token;
  /** The received number, as this device writes it. */
  received: string;
}

/** A line as it was received. */
export interface Line {
  number: number;
  /** The label made safe to show, or "Line 3" if there is none. */
  title: string;
  formula: string;
  tokens: Token[];
  fields: Field[];
}

/** What is typed, by field id. An untouched field has no entry. */
export type Edits = Record<string, string>;

/** Text that would fuse with a number next to it: `L1` with `2`, `2e−` with `3`. */
const FUSES_BEFORE = /(?:[\d.]|e[-−+]?)$/i;
const FUSES_AFTER = /^[\d.e]/i;

export function readLine(
  [label, formula]: [string, string],
  index: number,
): Line {
  const number = index + 1;
  const tokens = tokenize(formula);
  const fields = tokens
    .filter(token => token.kind === 'number')
    .map(token => ({
      id: `${number}:${token.start}`,
      token,
      received: ungrouped(token.text, numberStyle),
    }));
  const title = plainText(label).trim() || `Line ${number}`;
  return { number, title, formula, tokens, fields };
}

export function textOf(field: Field, edits: Edits): string {
  return edits[field.id] ?? field.received;
}

/** The field as formula text, or null while it holds no readable number. */
export function operandOf({ id, token }: Field, edits: Edits): string | null {
  const typed = edits[id];
  if (typed === undefined) {
    return token.text;
  }
  const amount = parseAmount(typed, numberStyle.decimal);
  if (amount === null) {
    return null;
  }
  return amount === parseAmount(token.text, '.')
    ? token.text
    : asOperand(amount);
}

/**
 * The received formula with the typed numbers in it, and every other character
 * as it came. Null while any of its fields holds no readable number.
 */
export function editedFormula(line: Line, edits: Edits): string | null {
  let formula = '';
  let copied = 0;
  for (const field of line.fields) {
    const { text, start, end } = field.token;
    const operand = operandOf(field, edits);
    if (operand === null) {
      return null;
    }
    if (operand !== text) {
      formula += line.formula.slice(copied, start);
      formula += FUSES_BEFORE.test(formula) ? ` ${operand}` : operand;
      formula += FUSES_AFTER.test(line.formula.slice(end)) ? ' ' : '';
      copied = end;
    }
  }
  return formula + line.formula.slice(copied);
}
