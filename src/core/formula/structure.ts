import { tokenize, type Token } from './tokens';

type Maybe = Token | undefined;

const isValue = (token: Maybe) =>
  token?.kind === 'number' ||
  token?.kind === 'constant' ||
  token?.kind === 'reference';

export const endsOperand = (token: Maybe): boolean =>
  isValue(token) || token?.kind === 'close' || token?.kind === 'postfix';

export const startsOperand = (token: Maybe): boolean =>
  isValue(token) || token?.kind === 'open' || token?.kind === 'function';

export const isWord = (token: Maybe): boolean =>
  isValue(token) || token?.kind === 'function';

/** A number that is edited digit by digit. One with an exponent is a unit. */
export const isDigitRun = (token: Maybe): token is Token & { kind: 'number' } =>
  token?.kind === 'number' && !/e/i.test(token.text);

export const isSign = (tokens: readonly Token[], index: number): boolean =>
  tokens[index]?.text === '−' && !endsOperand(tokens[index - 1]);

export const depthStep = (token: Maybe): number =>
  Number(token?.kind === 'open') - Number(token?.kind === 'close');

export const openBrackets = (tokens: readonly Token[]): number =>
  tokens.reduce((depth, token) => Math.max(0, depth + depthStep(token)), 0);

/** The index of the other bracket of a pair, or -1. */
export function partnerOf(tokens: readonly Token[], index: number): number {
  const direction = depthStep(tokens[index]);
  let depth = 0;
  for (let at = index; direction !== 0 && tokens[at]; at += direction) {
    depth += depthStep(tokens[at]);
    if (depth === 0) {
      return at;
    }
  }
  return -1;
}

/** The index of the first token of the operand that ends the list, or -1. */
export function operandStart(tokens: readonly Token[]): number {
  let at = tokens.length - 1;
  while (tokens[at]?.kind === 'postfix') {
    at--;
  }
  if (tokens[at]?.kind !== 'close') {
    return isValue(tokens[at]) ? at : -1;
  }
  const open = partnerOf(tokens, at);
  return tokens[open - 1]?.kind === 'function' ? open - 1 : open;
}

export const isOneOperand = (formula: string): boolean =>
  operandStart(tokenize(formula)) === 0;

export const asOneOperand = (formula: string): string =>
  isOneOperand(formula) ? formula : `(${formula})`;

/** `√` and `1+2` make `√(1+2)`. */
export const applyFunction = (name: string, argument: string): string =>
  /^\(.*\)$/.test(argument) && isOneOperand(argument)
    ? name + argument
    : `${name}(${argument})`;

/** Whether this token is a + or − between two operands. */
export const addsTerm = (tokens: readonly Token[], index: number): boolean =>
  (tokens[index]?.text === '+' || tokens[index]?.text === '−') &&
  endsOperand(tokens[index - 1]);

/** Whether a + or − outside all brackets splits the formula. */
export function isSum(formula: string): boolean {
  const tokens = tokenize(formula);
  let depth = 0;
  return tokens.some((token, index) => {
    depth += depthStep(token);
    return depth === 0 && addsTerm(tokens, index);
  });
}

export const awaitsOperand = (token: Maybe): boolean =>
  token?.kind === 'operator' ||
  token?.kind === 'separator' ||
  token?.kind === 'open' ||
  token?.kind === 'function';

/** The finished part: trailing operators dropped and brackets closed. */
export function complete(formula: string): string {
  const tokens = tokenize(formula).slice();
  while (awaitsOperand(tokens[tokens.length - 1])) {
    tokens.pop();
  }
  const end = tokens[tokens.length - 1]?.end ?? 0;
  return formula.slice(0, end) + ')'.repeat(openBrackets(tokens));
}
