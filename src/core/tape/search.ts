import { parseAmount } from '../amount/parse';
import { localize, localizeFormula, type NumberStyle } from '../amount/style';
import { describeConversion } from '../convert/conversion';
import { fold } from '../text';
import type { TapeEntry } from './tape';

const foldFormula = (text: string) =>
  fold(text)
    .replace(/\s/g, '')
    .replace(/[*x]/g, '×')
    .replace(/\//g, '÷')
    .replace(/-/g, '−')
    .replace(/,/g, '.');

/** Fences each number in, without idle zeros: `5.50` then finds 5.5, but not 15.55. */
const byValue = (folded: string) =>
  folded.replace(
    /(\d+)(?:\.(\d*?)0*(?!\d))?/g,
    (_, whole, part) => `<${whole}${part ? `.${part}` : ''}>`,
  );

function matcher(word: string, style: NumberStyle) {
  const symbols = foldFormula(word);
  const amount = parseAmount(word, style.decimal);
  const value = byValue(amount ? foldFormula(amount) : symbols);
  return ({ expression, result, note, conversion }: TapeEntry) => {
    const plain = foldFormula(`${expression}=${result}`);
    return (
      fold(
        `${note ?? ''} ${conversion ? describeConversion(conversion) : ''}`,
      ).includes(word) ||
      plain.includes(symbols) ||
      byValue(plain).includes(value) ||
      foldFormula(
        `${localizeFormula(expression, style)}=${localize(result, style)}`,
      ).includes(symbols)
    );
  };
}

/** The entries that hold every word, in their note, formula or result. */
export function searchTape(
  entries: TapeEntry[],
  query: string,
  style: NumberStyle,
): TapeEntry[] {
  const words = fold(query).match(/\S+/g) ?? [];
  return words.reduce(
    (found, word) => found.filter(matcher(word, style)),
    entries,
  );
}
