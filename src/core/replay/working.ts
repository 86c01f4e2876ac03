import { asOperand } from '../amount/parse';
import { localizeFormula, type NumberStyle } from '../amount/style';
import { referenceOf, type Token } from '../formula/tokens';

const endsOperand = ({ kind }: Token) =>
  kind !== 'operator' && kind !== 'open' && kind !== 'function';

const startsOperand = ({ kind }: Token) =>
  kind !== 'operator' && kind !== 'close' && kind !== 'postfix';

/** A token with the spaces, or the implied ×, that it needs before it. */
function spaced(text: string, token: Token, previous?: Token): string {
  if (previous && endsOperand(previous)) {
    if (startsOperand(token)) {
      return ` × ${text}`;
    }
    return token.kind === 'operator' && text !== '^' ? ` ${text} ` : text;
  }
  const afterName = previous?.kind === 'function' && previous.text !== '√';
  return afterName && !text.startsWith('(') ? ` ${text}` : text;
}

/**
 * A formula with each reference replaced by the number text of its line:
 * `L1×20%` becomes "90 × 20%". Null if one of those lines has no number.
 */
export function workingOf(
  tokens: Token[],
  numbers: string[],
  style: NumberStyle,
): string | null {
  let working = '';
  let previous: Token | undefined;
  for (const token of tokens) {
    const text =
      token.kind === 'reference'
        ? asOperand(numbers[referenceOf(token) - 1] ?? '')
        : token.text;
    if (text === '') {
      return null;
    }
    working += spaced(text, token, previous);
    previous = token;
  }
  return localizeFormula(working, style);
}
