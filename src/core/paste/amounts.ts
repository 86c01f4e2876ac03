import { toAscii } from '../amount/characters';
import { asOperand, parseAmount } from '../amount/parse';

/** Currencies that are written as words, which `parseAmount` does not know. */
const CURRENCY_WORD =
  /(\d) ?(?:円|元|원|руб\.?|грн\.?|euros?|dollars?|bucks|pounds?)(?![a-zа-я])/gi;

/** A receipt prints the class of tax after the price: "2,49 A". */
const TAX_CLASS = /(\d[.,]\d\d-?(?: ?€)?) *(?:[A-Z]{1,2}|\*)(?: \*)?$/;

/** Text with its digits, spaces and currencies spelled as `readAmount` expects. */
export const normalize = (text: string): string =>
  toAscii(text).replace(CURRENCY_WORD, '$1¤').trim().replace(TAX_CLASS, '$1');

const OPERATOR = /([*x×+/÷])/i;
const OPERATORS: Record<string, string> = { '+': '+', '/': '÷', '÷': '÷' };

/** "06/01" and "6/1/2027" are no divisions. */
const DATE = /^0\d\/|\/0\d|\/.*\//;

/** One amount, or a few joined as in "3*4.50", as a formula. Null for anything else. */
export function readAmount(text: string, decimalMark: string): string | null {
  const single = parseAmount(text, decimalMark);
  if (single !== null) {
    return asOperand(single);
  }
  if (!OPERATOR.test(text) || DATE.test(text)) {
    return null;
  }
  const parts = text.split(OPERATOR).map((part, index) => {
    if (index % 2) {
      return OPERATORS[part] ?? '×';
    }
    const amount = parseAmount(part, decimalMark);
    return amount && asOperand(amount);
  });
  return parts.includes(null) ? null : parts.join('');
}

/** The mark that the list's own cents use, which then decides "1.200" too. */
export function decimalMarkOf(cells: string[], deviceMark: string): string {
  const marks = new Set(
    cells.flatMap(cell =>
      (cell.match(/\d[\d.,]*\d/g) ?? []).flatMap(number =>
        parseAmount(number, deviceMark) === null
          ? []
          : /([.,])\d\d$/.exec(number)?.[1] ?? [],
      ),
    ),
  );
  const [mark = deviceMark] = marks;
  return marks.size === 1 ? mark : deviceMark;
}
