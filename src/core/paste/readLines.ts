import { MAX_LABEL } from '../replay/model';
import { clip, oneLine } from '../text';
import { decimalMarkOf, normalize } from './amounts';
import { hasColumns, tablesOf, type Table } from './cells';
import { readOwnCsv } from './ownCsv';
import type { Row } from './row';
import { readTable } from './tableRows';
import { pairColumns, readTextRows } from './textRow';
import { checkTotal, countSurcharges, type TotalCheck } from './total';

/** Room for the CSV of a Replay at every limit. */
const MAX_LIST_LENGTH = 20_000;

interface PastedList {
  lines: { label: string; formula: string }[];
  /** How many of the last lines are tax, tip and the like. */
  surcharges: number;
  /** Every other row that is not empty, totals among them. */
  skipped: string[];
  total: TotalCheck | null;
  /** Why nothing was read. */
  problem: string | null;
}

function readRows(text: string, tables: Table[], deviceMark: string): Row[] {
  const table = tables.find(hasColumns);
  const texts =
    table?.rows.flat() ?? text.split('\n').filter(row => row.trim());
  const mark = decimalMarkOf(texts.map(normalize), deviceMark);
  return table
    ? readTable(table, mark)
    : pairColumns(texts.flatMap(row => readTextRows(row, mark)));
}

function listOf(
  rows: Row[],
  items: Row[],
  total: TotalCheck | null,
): PastedList {
  const taken = new Set(items);
  return {
    lines: items.map(({ label, formula }) => ({
      label: clip(oneLine(label).trim(), MAX_LABEL).trimEnd(),
      formula: formula ?? '',
    })),
    surcharges: 0,
    skipped: rows
      .filter(row => !taken.has(row))
      .map(row => oneLine(row.text).trim()),
    total,
    problem: null,
  };
}

/** Reads a receipt, a message, a sheet or our own CSV as labelled formulas. */
export function readLines(pasted: string, decimalMark: string): PastedList {
  if (pasted.length > MAX_LIST_LENGTH) {
    const problem = `A list can have at most ${
      MAX_LIST_LENGTH / 1000
    } thousand characters. Paste a part of it.`;
    return { ...listOf([], [], null), problem };
  }
  const text = pasted
    .replace(/^\ufeff/, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const tables = tablesOf(text);
  const own = tables.map(readOwnCsv).find(Boolean);
  if (own) {
    return listOf(
      own,
      own.filter(row => row.formula !== null),
      null,
    );
  }
  const rows = readRows(text, tables, decimalMark);
  const { items, total } = checkTotal(rows);
  return {
    ...listOf(rows, items, total),
    surcharges: countSurcharges(rows, items),
  };
}
