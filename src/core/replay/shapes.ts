import { referenceOf, type Token } from '../formula/tokens';

/** A line that a plain sum adds or takes away, counted from 1. */
interface SumTerm {
  line: number;
  sign: 1 | -1;
}

export const referencesIn = (tokens: readonly Token[]): number[] =>
  tokens.filter(token => token.kind === 'reference').map(referenceOf);

/** The terms of a plain sum: nothing but references, joined by + and −. Else null. */
export function sumTerms(tokens: readonly Token[]): SumTerm[] | null {
  const terms: SumTerm[] = [];
  for (let at = 1 - (tokens.length % 2); at < tokens.length; at += 2) {
    const [sign, token] = [tokens[at - 1]?.text ?? '+', tokens[at]!];
    if (token.kind !== 'reference' || (sign !== '+' && sign !== '−')) {
      return null;
    }
    terms.push({ line: referenceOf(token), sign: sign === '+' ? 1 : -1 });
  }
  return terms.length > 0 ? terms : null;
}

/** The number of a formula that is just one, perhaps signed or in brackets. */
export function typedNumber(tokens: readonly Token[]): Token | null {
  const last = tokens.findIndex(token => token.kind === 'number');
  const isAlone = tokens.every(({ kind, text }, index) =>
    index < last
      ? kind === 'open' || text === '−' || text === '+'
      : index === last || kind === 'close',
  );
  return isAlone ? tokens[last] ?? null : null;
}

export const isTypedRate = (tokens: readonly Token[]): boolean =>
  tokens[tokens.length - 1]?.text === '%' && !!typedNumber(tokens.slice(0, -1));

/** The two lines of a formula of the form `La÷Lb`. */
export function quotientOf(
  tokens: readonly Token[],
): [total: number, divisor: number] | null {
  const [total, divisor] =
    tokens.length === 3 && tokens[1]?.text === '÷' ? referencesIn(tokens) : [];
  return total !== undefined && divisor !== undefined ? [total, divisor] : null;
}
