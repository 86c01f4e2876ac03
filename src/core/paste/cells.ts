import Papa from 'papaparse';
import { normalize, readAmount } from './amounts';
import { namedColumns } from './words';

const DELIMITERS = ['\t', ';', '|', ','];
const MOST_TITLE_ROWS = 3;

export interface Table {
  delimiter: string;
  rows: string[][];
}

export const filled = (cells: string[]): string[] => cells.filter(Boolean);

const isAmount = (cell: string) => readAmount(normalize(cell), '.') !== null;

/** Two or more cells, and none of them an amount. */
const couldBeHeader = (cells: string[]): boolean =>
  filled(cells).length > 1 && !cells.some(isAmount);

const isDataRow = (cells: string[]): boolean =>
  cells.length > 1 && cells.some(isAmount);

function split(text: string, delimiter: string): Table {
  const parse = (quoteChar: string) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', quoteChar });
  const quoted = parse('"');
  // A stray quote would swallow the rows after it.
  const { data } = quoted.errors.length > 0 ? parse('\0') : quoted;
  const rows = data.map(cells => cells.map(cell => cell.trim()));
  return { delimiter, rows: rows.filter(cells => filled(cells).length > 0) };
}

/** The text as each delimiter that it holds would split it. */
export const tablesOf = (text: string): Table[] =>
  DELIMITERS.filter(delimiter => text.includes(delimiter)).map(delimiter =>
    split(text, delimiter),
  );

/** "Brot 2,49", "Pizza, 12,50" and "18,40" have a comma but no columns. */
const cutsNumber = (cells: string[]) =>
  cells.some(
    (cell, index) =>
      /(?:^|[^\d.,/-]|\s-|^-)\d+$|\d\.\d{3}$/.test(cell) &&
      /^(?:\d\d?|\d{3}(?:\.\d+)?|-)(?![\d.])/.test(cells[index + 1] ?? ''),
  );

/** A heading of known words, or else the row of names just above the amounts. */
export function headerIndex(rows: string[][]): number {
  const named = rows.findIndex(
    cells => couldBeHeader(cells) && namedColumns(cells).amount >= 0,
  );
  const firstData = rows.findIndex(isDataRow);
  // A title above the header may hold a number: "Exported;2027".
  const isOnTop = named >= 0 && rows.slice(named).some(isDataRow);
  if (isOnTop && named <= firstData + MOST_TITLE_ROWS) {
    return named;
  }
  return couldBeHeader(rows[firstData - 1] ?? []) ? firstData - 1 : -1;
}

/** Whether its delimiter parts the amounts from their names in most rows. */
export function hasColumns({ delimiter, rows }: Table): boolean {
  const header = headerIndex(rows);
  const isSure =
    delimiter !== ',' || namedColumns(rows[header] ?? []).amount >= 0;
  const numbered = rows
    .slice(header + 1)
    .filter(cells => /\d/.test(normalize(cells.join(''))));
  const parted = numbered.filter(
    cells => isDataRow(cells) && (isSure || !cutsNumber(cells)),
  );
  return parted.length > (delimiter === '\t' ? 0 : numbered.length / 2);
}
