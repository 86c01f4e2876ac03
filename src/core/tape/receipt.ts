import { localize, type NumberStyle } from '../amount/style';
import { formatDay } from '../calendar';
import { describeConversion } from '../convert/conversion';
import { BREAK, wrappable } from '../display/spans';
import { bareNumber, groupByDay, subtotalOf, type TapeEntry } from './tape';

const COLUMNS = 30;
/** A very tall view comes out blank on iOS, so a page has a bounded height. */
const ROWS_PER_PAGE = 48;

interface ReceiptRow {
  kind: 'day' | 'note' | 'formula' | 'result' | 'subtotal';
  text: string;
}

/** Breaks between tokens, and inside one only if it is wider than the paper. */
function wrap(expression: string, style: NumberStyle): string[] {
  const rows: string[] = [];
  let row = '';
  for (const text of wrappable(expression, style).split(BREAK)) {
    if (row && row.length + text.length > COLUMNS) {
      rows.push(row);
      row = '';
    }
    for (row += text; row.length > COLUMNS; row = row.slice(COLUMNS)) {
      rows.push(row.slice(0, COLUMNS));
    }
  }
  return [...rows, row];
}

function rowsOf(entry: TapeEntry, style: NumberStyle): ReceiptRow[] {
  const number = bareNumber(entry);
  const rows = (number ? [] : wrap(entry.expression, style)).map(
    (text): ReceiptRow => ({ kind: 'formula', text }),
  );
  if (entry.conversion) {
    rows.unshift({ kind: 'note', text: describeConversion(entry.conversion) });
  }
  if (entry.note) {
    rows.unshift({ kind: 'note', text: entry.note });
  }
  const text = number
    ? localize(number, style)
    : `= ${localize(entry.result, style)}`;
  return [...rows, { kind: 'result', text }];
}

function subtotalRow(entries: TapeEntry[], style: NumberStyle): ReceiptRow {
  const sum = subtotalOf(entries);
  const shown = sum.ok ? localize(sum.text, style) : sum.cause;
  return { kind: 'subtotal', text: `Subtotal of ${entries.length}: ${shown}` };
}

/** The entries as pages of paper, oldest first, each page under its date. */
export function receiptPages(
  newestFirst: TapeEntry[],
  style: NumberStyle,
  withSubtotal = false,
): ReceiptRow[][] {
  const pages: ReceiptRow[][] = [];
  let page: ReceiptRow[] = [];
  for (const { day, entries } of groupByDay([...newestFirst].reverse())) {
    const heading: ReceiptRow = { kind: 'day', text: formatDay(day) };
    for (const entry of entries) {
      const rows = rowsOf(entry, style);
      if (pages.length === 0 || page.length + rows.length >= ROWS_PER_PAGE) {
        pages.push((page = [heading]));
      } else if (entry === entries[0]) {
        page.push(heading);
      }
      for (const row of rows) {
        if (page.length >= ROWS_PER_PAGE) {
          pages.push((page = [heading]));
        }
        page.push(row);
      }
    }
  }
  if (withSubtotal) {
    page.push(subtotalRow(newestFirst, style));
  }
  return pages;
}
