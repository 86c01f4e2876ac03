import { callFailure } from './calls';
import { failure, type Failure } from './failure';
import type { Token } from './tokens';

function invalidCause(text: string): string {
  if (text === ',') {
    return "A formula can't hold a comma: write decimals with a dot";
  }
  return text === 'E'
    ? 'E needs a number before it and an exponent after it'
    : `"${text}" can't be used in a formula`;
}

const operandMissing = ({ text, start }: Token) =>
  failure(`A number is missing before "${text}"`, start);

/** The first fault in a formula's tokens, or null. `length` is the formula's. */
export function syntaxFailure(tokens: Token[], length: number): Failure | null {
  let depth = 0;
  let afterOperand = false;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    switch (token.kind) {
      case 'number':
        if (afterOperand && tokens[index - 1]?.kind === 'number') {
          return failure(
            'Two numbers need an operator between them',
            token.start,
          );
        }
        afterOperand = true;
        break;
      case 'operator':
        if (!afterOperand && token.text !== '−' && token.text !== '+') {
          return operandMissing(token);
        }
        afterOperand = false;
        break;
      case 'open':
        depth++;
        afterOperand = false;
        break;
      case 'close':
      case 'postfix':
        if (token.kind === 'close' && --depth < 0) {
          return failure('This bracket was never opened', token.start);
        }
        if (!afterOperand) {
          return operandMissing(token);
        }
        break;
      case 'separator':
        if (!afterOperand) {
          return operandMissing(token);
        }
        afterOperand = false;
        break;
      case 'invalid':
        return failure(invalidCause(token.text), token.start);
      default:
        afterOperand = token.kind !== 'function';
    }
  }
  return afterOperand || tokens.length === 0
    ? callFailure(tokens)
    : failure('A number is missing at the end', length);
}
