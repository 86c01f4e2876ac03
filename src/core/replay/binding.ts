import { referenceOf, tokenize } from '../formula/tokens';
import { MAX_LINES, type Line } from './model';

/** A reference to a line by its id. A deleted line has the id "", and one past the end "+1", "+2" and so on. */
interface Reference {
  id: string;
}

/** A formula whose references follow their lines wherever those stand. */
export interface BoundFormula {
  parts: (string | Reference)[];
  /** Equal for formulas that differ only in numbering, spacing or spelling. */
  meaning: string;
  uses: string[];
  /** Whether it is nothing but references joined by +. */
  isPlainSum: boolean;
}

export interface BoundLine {
  id: string;
  label: string;
  formula: BoundFormula;
}

function bindFormula(formula: string, lines: { id: string }[]): BoundFormula {
  const tokens = tokenize(formula);
  const parts: BoundFormula['parts'] = [];
  const uses: string[] = [];
  let copied = 0;
  const words = tokens.map(token => {
    if (token.kind !== 'reference') {
      return token.text;
    }
    const beyond = referenceOf(token) - lines.length;
    const id =
      lines[referenceOf(token) - 1]?.id ??
      (beyond > 0 && beyond <= MAX_LINES ? `+${beyond}` : '');
    parts.push(formula.slice(copied, token.start), { id });
    uses.push(id);
    copied = token.end;
    return `@${id}`;
  });
  parts.push(formula.slice(copied));
  const isPlainSum =
    tokens.length % 2 === 1 &&
    tokens.every((token, index) =>
      index % 2 ? token.text === '+' : token.kind === 'reference',
    );
  return { parts, meaning: words.join(' '), uses, isPlainSum };
}

export const bind = (lines: Line[]): BoundLine[] =>
  lines.map(line => ({ ...line, formula: bindFormula(line.formula, lines) }));

/** Numbers the references by where their lines now stand: L0 if nowhere. */
export function unbind(lines: BoundLine[]): Line[] {
  const numbers = new Map(lines.map(({ id }, index) => [id, index + 1]));
  const numberOf = (id: string) =>
    id.startsWith('+') ? lines.length + Number(id) : numbers.get(id) ?? 0;
  return lines.map(line => ({
    ...line,
    formula: line.formula.parts
      .map(part => (typeof part === 'string' ? part : `L${numberOf(part.id)}`))
      .join(''),
  }));
}

export const sumOfLines = (numbers: number[]): string =>
  numbers.map(number => `L${number}`).join('+');

export const boundSum = (ids: string[]): BoundFormula =>
  bindFormula(
    sumOfLines(ids.map((_, index) => index + 1)),
    ids.map(id => ({ id })),
  );

export const sameLine = (a: BoundLine, b: BoundLine): boolean =>
  a.label === b.label && a.formula.meaning === b.formula.meaning;

export const byId = <T extends { id: string }>(items: T[]): Map<string, T> =>
  new Map(items.map(item => [item.id, item]));
