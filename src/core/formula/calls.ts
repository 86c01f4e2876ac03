import { failure, type Failure } from './failure';
import { argumentsOf } from './functions';
import type { Token } from './tokens';

/** A function with its bracket, or a bracket alone. */
export interface Bracket {
  /** The function that stands directly before it. */
  name: Token | undefined;
  /** The indexes of the `;` and of the commas that stand directly in it. */
  separators: number[];
  commas: number[];
}

/** Every bracket of a formula, and those still open at its end, outermost first. */
export function bracketsOf(tokens: readonly Token[]) {
  const all: Bracket[] = [];
  const open: Bracket[] = [];
  tokens.forEach(({ kind, text }, index) => {
    if (kind === 'open') {
      const before = tokens[index - 1];
      const name = before?.kind === 'function' ? before : undefined;
      const bracket = { name, separators: [], commas: [] };
      all.push(bracket);
      open.push(bracket);
    } else if (kind === 'close') {
      open.pop();
    } else if (kind === 'separator') {
      open[open.length - 1]?.separators.push(index);
    } else if (text === ',') {
      open[open.length - 1]?.commas.push(index);
    }
  });
  return { all, open };
}

/** Whether a `;` may follow what the bracket holds. */
export const takesMore = ({ name, separators }: Bracket): boolean =>
  separators.length + 1 < (argumentsOf(name?.text)?.most ?? 1);

/** The first `;` that is out of place, or function with a wrong count of arguments. */
export function callFailure(tokens: readonly Token[]): Failure | null {
  const counts = new Map<Token, number>();
  const placed = new Set<number>();
  for (const { name, separators } of bracketsOf(tokens).all) {
    if (name && argumentsOf(name.text)) {
      counts.set(name, separators.length + 1);
      separators.forEach(index => placed.add(index));
    }
  }
  for (const [index, token] of tokens.entries()) {
    const wanted = argumentsOf(token.text);
    const count = counts.get(token) ?? 1;
    if (wanted && (count < wanted.least || count > wanted.most)) {
      return failure(`${token.text} takes ${wanted.usage}`, token.start);
    }
    if (token.kind === 'separator' && !placed.has(index)) {
      return failure(
        '";" belongs between the numbers of a function such as min(1;2)',
        token.start,
      );
    }
  }
  return null;
}
