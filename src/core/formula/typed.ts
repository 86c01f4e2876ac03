import { toAscii } from '../amount/characters';
import { ARABIC_DECIMAL_MARK, asOperand, parseAmount } from '../amount/parse';
import type { NumberStyle } from '../amount/style';
import { MAX_FORMULA_LENGTH } from './limits';
import { tokenize } from './tokens';
import { withoutCurrency } from './typedCurrency';
import { readNumbers } from './typedNumbers';
import { readWords, writeWords } from './typedWords';

/** A formula as a text field shows it: the local decimal mark, no grouping. */
export const toTyped = (formula: string, { decimal }: NumberStyle): string =>
  writeWords(formula).replace(/\./g, decimal);

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const RAISED = new RegExp(`(⁻?)([${SUPERSCRIPTS}]+)(\\s*[\\d.%^e])?`, 'g');

/** Before a digit, `%` or `^`, a written-out exponent would take that in too. */
function readPower(
  raised: string,
  sign: string,
  digits: string,
  next?: string,
) {
  const exponent = Array.from(digits, digit => SUPERSCRIPTS.indexOf(digit));
  return next || /^²+$/.test(raised)
    ? raised
    : `^${sign && '−'}${exponent.join('')}`;
}

/** `L1:L5` is a spreadsheet's range, not a division. */
const RANGE_OR_COLON = /(l\d+\s*:\s*l)|([\d)]\s*):/gi;

const readSymbols = (text: string) =>
  text
    .replace(/\*\*/g, '^')
    .replace(/[·⋅∙∗✕]/g, '×')
    .replace(RANGE_OR_COLON, (_, range, left) => range ?? `${left}÷`)
    .replace(RAISED, readPower);

/** "12,-" is twelve and no cents. */
const DASH_FOR_CENTS = /(\d)[.,]--?(?= *(?:[+*×/÷);]|$))/g;

/** In a formula, brackets and a trailing minus do not make a number negative. */
const mayBeOneAmount = (text: string) =>
  tokenize(text).some(token => token.kind === 'invalid') &&
  !/[()]|[-−]$/.test(text);

/**
 * Reads typed text as a formula, and its amounts as paste reads them. What it
 * cannot read stays as it is, so that `calculate` names it.
 */
export function readFormula(typed: string, decimalMark: string): string {
  if (typed.length > MAX_FORMULA_LENGTH) {
    return typed;
  }
  const text = typed
    .replace(/[^−]+/g, toAscii)
    .trim()
    .replace(/^=|[=]$/g, '')
    .trim();
  const amount = mayBeOneAmount(text) && parseAmount(text, decimalMark);
  if (amount) {
    return asOperand(amount);
  }
  const local = text
    .replace(DASH_FOR_CENTS, '$1')
    .split(ARABIC_DECIMAL_MARK)
    .join(decimalMark);
  const numbers = withoutCurrency(readNumbers(local, decimalMark));
  return readWords(readSymbols(numbers)).trim();
}
