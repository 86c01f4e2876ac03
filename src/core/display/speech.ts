import { ungrouped, type NumberStyle } from '../amount/style';
import { FUNCTIONS } from '../formula/functions';
import { referenceOf, tokenize } from '../formula/tokens';

const WORDS = new Map(
  Object.entries({
    '+': 'plus',
    '−': 'minus',
    '×': 'times',
    '÷': 'divided by',
    '^': 'to the power of',
    '%': 'percent',
    '²': 'squared',
    '(': 'open bracket',
    ')': 'close bracket',
    ';': 'semicolon',
    π: 'pi',
  }),
);

export const speakSymbol = (symbol: string): string =>
  WORDS.get(symbol) ?? FUNCTIONS.get(symbol)?.spoken ?? symbol;

/** A formula, or a result, as a screen reader should say it. */
export const speak = (formula: string, style: NumberStyle): string =>
  tokenize(formula)
    .map(token => {
      if (token.kind === 'reference') {
        return `line ${referenceOf(token)}`;
      }
      return token.kind === 'number'
        ? ungrouped(token.text, style)
            .replace(/e/i, ' times ten to the power of ')
            .replace(/[-−]/, 'minus ')
        : speakSymbol(token.text);
    })
    .join(' ');
