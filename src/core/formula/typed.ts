import { asOperand, parseAmount } from '../amount/parse';
import type { NumberStyle } from '../amount/style';
import { tokenize } from './tokens';

/** A formula as a text field shows it: the local decimal mark, no grouping. */
export const toTyped = (formula: string, { decimal }: NumberStyle): string =>
  formula.replace(/\./g, decimal);

/** A reference, or digits with their marks and any groups of three. */
const REFERENCE_OR_NUMBER = /l\d+|[\d.,]+(?:[\s'’]\d{3}(?!\d)[\d.,]*)*/gi;

/** Reads a text field. Its amounts are read as paste reads them. */
export function fromTyped(text: string, { decimal }: NumberStyle): string {
  // In a formula, brackets and a trailing minus do not make a number negative.
  const isAmount =
    tokenize(text).some(token => token.kind === 'invalid') &&
    !/[()]|[-−]\s*$/.test(text);
  const amount = isAmount && parseAmount(text, decimal);
  if (amount) {
    return asOperand(amount);
  }
  return text.replace(REFERENCE_OR_NUMBER, run =>
    /^l?\d*$/i.test(run.replace(decimal, ''))
      ? run.replace(decimal, '.')
      : parseAmount(run, decimal) ?? run,
  );
}
