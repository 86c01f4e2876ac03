import { failure, type Failure } from './failure';
import type { Token } from './tokens';

/** Whether an operand is complete after this token. */
export const endsOperand = ({ kind }: Token): boolean =>
  kind !== 'operator' && kind !== 'open' && kind !== 'function';

/** Whether an operand can start with this token, signs aside. */
export const startsOperand = ({ kind }: Token): boolean =>
  kind !== 'operator' && kind !== 'close' && kind !== 'postfix';

function invalidCause(text: string): string {
  if (text === ',') {
    return "A formula can't hold a comma: write decimals with a dot";
  }
  return text === 'E'
    ? 'E needs a number before it and an exponent after it'
    : `"${text}" can't be used in a formula`;
}

/** Why a token cannot follow the one before it, or null if it can. */
function misplaced(token: Token, previous: Token | undefined): string | null {
  const { kind, text } = token;
  if (kind === 'invalid') {
    return invalidCause(text);
  }
  if (previous && endsOperand(previous)) {
    return kind === 'number' && previous.kind === 'number'
      ? 'Two numbers need an operator between them'
      : null;
  }
  return startsOperand(token) || text === '+' || text === '−'
    ? null
    : `A number is missing before "${text}"`;
}

/** The first fault in a formula's tokens, or null. `length` is the formula's. */
export function syntaxFailure(tokens: Token[], length: number): Failure | null {
  let depth = 0;
  let previous: Token | undefined;
  for (const token of tokens) {
    if (token.kind === 'open') {
      depth++;
    } else if (token.kind === 'close' && --depth < 0) {
      return failure('This bracket was never opened', token.start);
    }
    const cause = misplaced(token, previous);
    if (cause) {
      return failure(cause, token.start);
    }
    previous = token;
  }
  return previous && !endsOperand(previous)
    ? failure('A number is missing at the end', length)
    : null;
}
