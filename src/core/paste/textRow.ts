import { CURRENCY_SYMBOL } from '../amount/currencyMark';
import { normalize, readAmount } from './amounts';
import { skippedRow, type Row } from './row';
import { followsPrice, namesNoItem, precedesTime } from './words';

const LONGEST_ROW = 300;
/** As in "3 x 1 200,00 €". */
const MOST_WORDS = 5;

/** "[06/01/2027, 19:42] Ana: " and "6/1/27, 7:42 PM - Ana: " */
const CHAT_STAMP =
  /^\[?(?:[\d./-]{4,10},? )?\d\d?:\d\d(?::\d\d)?(?: ?[AP]M)?(?:, [\d./-]{4,10})?(?:\]| -) [^:]+: /i;
const BULLET = /^(?:[-*+>]\s+|[•·◦▪‣]\s*|\d\d?[.)]\s+(?=\D)|-(?=[a-z]))+/i;
const LEADER = /[.·_=*-]{3,}|\.\.|…+|\t/g;
/** A name that touches its amount: "Pizza:12", "Tea$3", "拉面25". */
const TOUCHING = new RegExp(
  `([^\\d\\s]:|[=~≈]|[a-zà-ÿ]{3}(?=${CURRENCY_SYMBOL})|[\\u3040-\\ud7ff](?=[-\\d]|${CURRENCY_SYMBOL}))`,
  'gi',
);
const MONEY = new RegExp(
  `[.,](?:\\d\\d(?!\\d)|-)|${CURRENCY_SYMBOL}|[a-z]{2}|zł|kč`,
  'i',
);
/** A year's number counts as one, unless it is round enough to be a price. */
const TIME_OR_YEAR = /\d:\d\d|(?:^|\s)20[123][1-9]$/;
const CODE = /^(?:0\d|\+|\d{8})/;

/** What reads as an amount, but in a list is more likely something else. */
function isMisleading(text: string, decimalMark: string): boolean {
  return (
    // A dash that stands apart is punctuation: "Pizza - 12.50".
    /^[-+] | -$/.test(text) ||
    // A quantity before a price: "Steak 2 120.00".
    /\d \d{3}\./.test(text) ||
    // A name in capitals that is a currency's code too: "TANK TOP 12.00".
    (/^[A-Z]{3} /.test(text) && !readAmount(text.toLowerCase(), decimalMark))
  );
}

interface Found {
  from: number;
  to: number;
  text: string;
  formula: string;
}

/** The longest amount that ends with the word before `to`. */
function amountEndingAt(words: string[], to: number, decimalMark: string) {
  for (let from = Math.max(0, to - MOST_WORDS); from < to; from++) {
    const text = words
      .slice(from, to)
      .join('')
      .trim()
      .replace(/[,.;:!]$/, '');
    const formula = /\d/.test(text) && readAmount(text, decimalMark);
    if (formula && !isMisleading(text, decimalMark)) {
      return { from, to, text, formula };
    }
  }
  return null;
}

/** The last amount with cents or a currency; failing that, a number at an end of the row. */
function findAmount(words: string[], decimalMark: string): Found | null {
  const last = amountEndingAt(words, words.length, decimalMark);
  for (let to = words.length; to > 0; to--) {
    const found = amountEndingAt(words, to, decimalMark);
    if (found && MONEY.test(found.text)) {
      return found;
    }
  }
  const starts = followsPrice(words[1] ?? '');
  return starts ? amountEndingAt(words, 1, decimalMark) ?? last : last;
}

const trimLabel = (label: string) =>
  label.replace(/\s+/g, ' ').replace(/^[-:=~≈,;| ]+|[-:=~≈,;| ]+$/g, '');

/** Reads a row of a receipt or a message, with its amount before, in or after its name. */
export function readTextRow(text: string, decimalMark: string): Row {
  if (text.length > LONGEST_ROW) {
    return skippedRow(text);
  }
  const row = normalize(text)
    .replace(CHAT_STAMP, '')
    .replace(LEADER, '  ')
    .trim()
    .replace(BULLET, '')
    .replace(TOUCHING, '$1 ');
  const words: string[] = row.match(/\S+\s*/g) ?? [];
  const found = findAmount(words, decimalMark);
  const nameOnly = { text, label: trimLabel(row), formula: null };
  if (!found) {
    return nameOnly;
  }
  const { from, to, formula } = found;
  const label = trimLabel(
    [...words.slice(0, from), ...words.slice(to)].join(''),
  );
  const isPlainNumber = !MONEY.test(found.text);
  const isNoPrice =
    namesNoItem(label) ||
    precedesTime(words[from - 1] ?? '') ||
    TIME_OR_YEAR.test(row) ||
    CODE.test(found.text);
  return isPlainNumber && isNoPrice
    ? skippedRow(text)
    : { text, label, formula, isPlainNumber };
}

/** As `readTextRow`, where a row may list several: "Pizza 12.50, Beer 4". */
export function readTextRows(text: string, decimalMark: string): Row[] {
  const parts = text.split(/[,;] +(?=\D)/);
  const rows = parts.map(part => readTextRow(part, decimalMark));
  // In "Room 2, breakfast 12.00" the first number is part of the name.
  const isOneName =
    rows[0]?.isPlainNumber && !rows.every(row => row.isPlainNumber);
  const isList = !isOneName && rows.every(row => row.label && row.formula);
  return parts.length === 1 || isList ? rows : [readTextRow(text, decimalMark)];
}

/** A photo is often read as a column of names, then a column of prices. */
export function pairColumns(rows: Row[]): Row[] {
  const isName = (row?: Row) => !!row?.label && row.formula === null;
  const isPrice = (row?: Row) => row?.label === '' && row.formula !== null;
  const paired: Row[] = [];
  for (let at = 0; at < rows.length; ) {
    let count = 0;
    while (isPrice(rows[at + count])) {
      count++;
    }
    const run = rows.slice(at, at + Math.max(1, count));
    const fits = count > 0 && count <= paired.length;
    const names =
      fits && paired.slice(-count).every(isName) ? paired.splice(-count) : [];
    run.forEach((row, index) => {
      const name = names[index];
      paired.push(
        name
          ? { ...row, label: name.label, text: `${name.text} ${row.text}` }
          : row,
      );
    });
    at += run.length;
  }
  return paired;
}
