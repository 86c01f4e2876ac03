import { CURRENCY_SYMBOL } from '../amount/currencyMark';
import { parseAmount } from '../amount/parse';
import { LETTER } from './tokens';

const WORD = new RegExp(`(?:${LETTER}|${CURRENCY_SYMBOL})+\\.?`, 'g');

/** What may cling to a mark without being part of it, tried in this order. */
const FRAMES = [
  /^(x)(.+)()$/i,
  /^()(.+)(x\.?)$/i,
  /^()(.+)()$/,
  /^()(.+)(\.)$/,
];

/** One between two numbers stays, or `12€500` would lose what parts them. */
function isMarkOnAmount(before: string, mark: string, after: string): boolean {
  const follows = /[\d)] ?$/.test(before);
  const precedes =
    /^ ?\.?\d/.test(after) || (!follows && /^ ?[-−(]/.test(after));
  return (
    follows !== precedes &&
    parseAmount(follows ? `1${mark}` : `${mark} 1`, '.') === '1'
  );
}

/** Drops the currency marks from the amounts of a formula. */
export const withoutCurrency = (text: string): string =>
  text.replace(WORD, (word, start: number) => {
    const before = text.slice(Math.max(0, start - 2), start);
    const after = text.slice(start + word.length, start + word.length + 3);
    for (const frame of FRAMES) {
      const [, lead = '', mark, trail = ''] = frame.exec(word) ?? [];
      if (mark && isMarkOnAmount(before + lead, mark, trail + after)) {
        return lead + trail;
      }
    }
    return word;
  });
