import { tokenize, type Token } from '../formula/tokens';
import { isPercentage, solveContent } from '../results/solveContent';
import { boundSum, byId, withTerm, type BoundLine } from './binding';
import type { Content, Line } from './model';
import { isTypedRate, quotientOf, referencesIn, sumTerms } from './shapes';

type Typed = Pick<Line, 'type'>;

/** Whether sums are kept complete for this line: amounts, or in a general Replay numbers too. */
export const isSummable = (
  line: Typed,
  { kind }: Pick<Content, 'kind'>,
): boolean => line.type !== 'number' || kind === 'general';

/** Whether a line that now stands at `index` belongs with this sum's terms. */
function belongs(lines: BoundLine[], index: number, sumIndex: number): boolean {
  const terms = lines[sumIndex]?.formula.terms ?? [];
  const placed = terms
    .map(({ id, sign }) => ({
      sign,
      at: lines.findIndex(line => line.id === id),
    }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at);
  if (placed.length === 0) {
    return terms.length > 0 && sumIndex === index + 1;
  }
  const above = placed.filter(({ at }) => at < index).pop();
  const below = placed.find(({ at }) => at > index);
  const isBeside =
    sumIndex > index && (above?.at === index - 1 || below?.at === index + 1);
  // A line in a difference, such as "total less paid", could be meant either way.
  const added = placed.filter(({ sign }) => sign > 0).length;
  const isDiscounted = placed.every(
    ({ sign, at }) =>
      sign > 0 || isTypedRate(tokenize(lines[at]!.formula.meaning)),
  );
  const adds =
    added === placed.length ||
    ((added > 1 || isDiscounted) && (above ?? below)?.sign === 1);
  return adds && (isBeside || (!!above && !!below));
}

/** Whether a line's result hangs on the line with this id. */
export function dependsOn(
  lines: BoundLine[],
  line: BoundLine,
  id: string,
): boolean {
  const all = byId(lines);
  const used = new Set(line.formula.uses);
  // A set also visits what is added to it on the way.
  used.forEach(each =>
    all.get(each)?.formula.uses.forEach(next => used.add(next)),
  );
  return used.has(id);
}

/** Adds a line that nothing uses to the nearest sum whose terms it stands among or beside. */
export function joinSum(
  lines: BoundLine[],
  id: string,
  content: Content,
): BoundLine[] {
  const index = lines.findIndex(line => line.id === id);
  const item = lines[index];
  if (
    !item ||
    !isSummable(item, content) ||
    lines.some(line => line.formula.uses.includes(id))
  ) {
    return lines;
  }
  const sum = [...lines.slice(index + 1), ...lines.slice(0, index)].find(
    line =>
      isSummable(line, content) &&
      belongs(lines, index, lines.indexOf(line)) &&
      !dependsOn(lines, item, line.id),
  );
  const order = lines.map(line => line.id);
  const terms = sum?.formula.terms ?? [];
  const kept = terms.every(term => term.id === '') ? [] : terms;
  return lines.map(line =>
    line === sum
      ? { ...line, formula: boundSum(withTerm(kept, { id, sign: 1 }, order)) }
      : line,
  );
}

/** Takes a line out of the plain sums that hold it, or out of those that `where` picks. */
export const leaveSums = (
  lines: BoundLine[],
  id: string,
  where = (_sum: BoundLine) => true,
): BoundLine[] =>
  lines.map(line =>
    line.formula.terms && line.formula.uses.includes(id) && where(line)
      ? {
          ...line,
          formula: boundSum(line.formula.terms.filter(term => term.id !== id)),
        }
      : line,
  );

export const sumHolding = (
  lines: BoundLine[],
  id: string,
): BoundLine | undefined =>
  lines.find(({ formula }) => formula.terms && formula.uses.includes(id));

/** Whether a line is added to a subtotal above it, as tax and tip are. */
export function followsSubtotal(lines: BoundLine[], index: number): boolean {
  const terms = sumHolding(lines, lines[index]!.id)?.formula.uses;
  return lines
    .slice(0, index)
    .some(({ id, formula }) => formula.terms && terms?.includes(id));
}

/** The first sum of the lines above it, or -1. */
export const firstTotalIndex = (content: Content): number =>
  content.lines.findIndex(
    (line, index) =>
      isSummable(line, content) &&
      sumTerms(tokenize(line.formula))?.every(term => term.line <= index),
  );

/** Where "Add line" puts an item: above the totals and any rates that end their sum, or else last. */
export function itemIndex(content: Content): number {
  const { lines } = content;
  const tokensAt = (index: number) => tokenize(lines[index]!.formula);
  let at = firstTotalIndex(content);
  if (at < 0) {
    return lines.length;
  }
  const laterTerms = referencesIn(tokensAt(at)).slice(1);
  while (laterTerms.includes(at) && at > 0 && isTypedRate(tokensAt(at - 1))) {
    at--;
  }
  return at;
}

/** The lines that a formula holds whole, uses as mere factors, or divides among people. */
function rolesIn(
  tokens: readonly Token[],
  isFactor: (line: number) => boolean,
) {
  const joined = (token?: Token) =>
    !token || token.text === '+' || token.text === '−';
  const named = referencesIn(tokens);
  const quotient = quotientOf(tokens);
  const held = referencesIn(
    tokens.filter((_, at) => joined(tokens[at - 1]) && joined(tokens[at + 1])),
  );
  const isProduct =
    tokens.some(({ text }) => text === '×') &&
    held.length === 0 &&
    named.filter(isFactor).length > 1;
  return {
    spent: [
      ...held,
      ...(isProduct ? named : []),
      ...(quotient?.slice(1) ?? []),
    ],
    isShare:
      !!quotient ||
      (tokens.length === 3 &&
        tokens[0]?.kind === 'reference' &&
        tokens[1]?.text === '÷' &&
        /^\d+$/.test(tokens[2]?.text ?? '')),
  };
}

/** The ids of the lines that belong together in a new sum below them all. */
export function proposeSum(content: Content): string[] {
  const solved = solveContent(content);
  const roles = solved.map(({ tokens }) =>
    rolesIn(tokens, line => !isPercentage(solved[line - 1])),
  );
  const spent = new Set(roles.flatMap(role => role.spent));
  return content.lines.flatMap((line, index) =>
    line.formula.trim() &&
    isSummable(line, content) &&
    !isPercentage(solved[index]) &&
    !spent.has(index + 1) &&
    !roles[index]?.isShare
      ? line.id
      : [],
  );
}
