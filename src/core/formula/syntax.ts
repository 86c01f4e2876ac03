import { clip } from '../text';
import { bracketsOf, callFailure } from './calls';
import { failure, type Failure } from './failure';
import { argumentsOf } from './functions';
import { WORD_MARK, type Token } from './tokens';

const LONGEST_NAMED = 30;

function commaCause(before: readonly Token[]): string {
  const name = bracketsOf(before).open.pop()?.name?.text;
  return argumentsOf(name)
    ? `Put ";" between the numbers of ${name}: a comma could be part of one`
    : "A formula can't hold a comma: write decimals with a dot";
}

function invalidCause(text: string): string {
  const name = clip(text.replace(WORD_MARK, ''), LONGEST_NAMED);
  return text === 'E'
    ? 'E needs a number before it and an exponent after it'
    : `"${name}" can't be used in a formula`;
}

const operandMissing = ({ text, start }: Token) =>
  failure(`A number is missing before "${text}"`, start);

/** The first fault in a formula's tokens, or null. `length` is the formula's. */
export function syntaxFailure(
  tokens: readonly Token[],
  length: number,
): Failure | null {
  let depth = 0;
  let afterOperand = false;
  let hasCalls = false;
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
        hasCalls = true;
        break;
      case 'function':
        afterOperand = false;
        hasCalls = true;
        break;
      case 'invalid':
        return failure(
          token.text === ','
            ? commaCause(tokens.slice(0, index))
            : invalidCause(token.text),
          token.start,
        );
      default:
        afterOperand = true;
    }
  }
  if (!afterOperand && tokens.length > 0) {
    return failure('A number is missing at the end', length);
  }
  return hasCalls ? callFailure(tokens) : null;
}
