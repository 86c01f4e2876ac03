import { referenceOf, tokenize } from '../formula/tokens';
import { MAX_LINES, type Line } from './model';
import { sumTerms } from './shapes';

/** A reference to a line by its id. A deleted line has the id "", and one past the end "+1", "+2" and so on. */
interface Reference {
  id: string;
}

export interface BoundTerm extends Reference {
  sign: 1 | -1;
}

/** A formula whose references follow their lines wherever those stand. */
export interface BoundFormula {
  parts: (string | Reference)[];
  /** Equal for formulas that differ only in numbering, spacing or spelling. */
  meaning: string;
  uses: string[];
  /** Null unless it is a plain sum. */
  terms: BoundTerm[] | null;
}

export interface BoundLine extends Omit<Line, 'formula'> {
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
  const terms =
    sumTerms(tokens)?.map(({ sign }, index) => ({
      id: uses[index] ?? '',
      sign,
    })) ?? null;
  return { parts, meaning: words.join(' '), uses, terms };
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

/** A sum that has lost all its terms reads `L0`, and is still a sum. */
export const boundSum = (terms: BoundTerm[]): BoundFormula =>
  bindFormula(
    terms
      .map(({ sign }, index) => `${sign < 0 ? '−' : '+'}L${index + 1}`)
      .join('')
      .replace(/^\+/, '') || 'L0',
    terms,
  );

/** The same formula, with its references pointing where `idFor` says. */
export function rebind(
  formula: BoundFormula,
  idFor: (id: string) => string,
): BoundFormula {
  let number = 0;
  const text = formula.parts
    .map(part => (typeof part === 'string' ? part : `L${++number}`))
    .join('');
  return bindFormula(
    text,
    formula.uses.map(id => ({ id: idFor(id) })),
  );
}

/** Adds a term before the first one whose line stands below its own. */
export function withTerm(
  terms: BoundTerm[],
  term: BoundTerm,
  order: string[],
): BoundTerm[] {
  const at = terms.findIndex(
    ({ id }) => order.indexOf(id) > order.indexOf(term.id),
  );
  return at < 0
    ? [...terms, term]
    : [...terms.slice(0, at), term, ...terms.slice(at)];
}

export const byId = <T extends { id: string }>(
  items: readonly T[],
): Map<string, T> => new Map(items.map(item => [item.id, item]));
