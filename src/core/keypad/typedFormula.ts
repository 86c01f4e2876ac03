import { asOperand, parseAmount } from '../amount/parse';
import type { NumberStyle } from '../amount/style';
import { tokenize } from '../formula/tokens';

/** A formula as a text field shows it: the local decimal mark, no grouping. */
export const toTyped = (formula: string, { decimal }: NumberStyle): string =>
  formula.replace(/\./g, decimal);

/** Reads a text field. Its amounts are read as paste reads them. */
export function fromTyped(text: string, { decimal }: NumberStyle): string {
  const foreign = tokenize(text).some(token => token.kind === 'invalid');
  const amount =
    foreign && !/[()]|[-−]\s*$/.test(text) && parseAmount(text, decimal);
  if (amount) {
    return asOperand(amount);
  }
  return text.replace(/[\d.,]+/g, run => {
    if (decimal === ',' && /^\d*,\d*$/.test(run)) {
      return run.replace(',', '.');
    }
    const plain = decimal === '.' && !run.includes(',');
    return plain || !/[.,]/.test(run) ? run : parseAmount(run, decimal) ?? run;
  });
}
