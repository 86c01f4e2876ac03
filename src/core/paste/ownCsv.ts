import { referenceOf, tokenize } from '../formula/tokens';
import { readFormula } from '../formula/typed';
import { filled, type Table } from './cells';
import { skippedRow, type Row } from './row';

const COLUMNS = ['line', 'label', 'formula'];

/** The export puts an apostrophe before what a spreadsheet would run. */
const unescaped = (cell: string) => cell.replace(/^'(?=[=+\-@\t\r])/, '');

/** Numbers the references as the rows now stand: L0 for a row that was left out. */
function renumber(formula: string, numbers: number[]): string {
  return tokenize(formula)
    .filter(token => token.kind === 'reference')
    .reduceRight((text, token) => {
      const number = numbers.indexOf(referenceOf(token)) + 1;
      return `${text.slice(0, token.start)}L${number}${text.slice(token.end)}`;
    }, formula);
}

/** A spreadsheet may have saved "12.5" again as "12,5". */
const withDot = (formula: string) =>
  /^-?\d+,\d+%?$/.test(formula) ? readFormula(formula, ',') : formula;

/** The rows of a Replay's own CSV, or null if the table is another. */
export function readOwnCsv({ rows }: Table): Row[] | null {
  const columnsOf = (cells: string[]) =>
    COLUMNS.map(name => cells.findIndex(cell => cell.toLowerCase() === name));
  const headerAt = rows.findIndex(cells => !columnsOf(cells).includes(-1));
  if (headerAt < 0) {
    return null;
  }
  const columns = columnsOf(rows[headerAt]!);
  const read = rows.map((cells, index) => {
    const [line = '', label = '', formula = ''] = columns.map(at =>
      unescaped(cells[at] ?? ''),
    );
    const number =
      index > headerAt && /^L\d+$/i.test(line) ? Number(line.slice(1)) : 0;
    return {
      number,
      text: filled(cells).join(' '),
      label,
      formula: withDot(formula),
    };
  });
  const numbers = read.map(row => row.number).filter(Boolean);
  const isInOrder = numbers.every((number, index) => number === index + 1);

  return read.map(({ number, text, label, formula }) =>
    number
      ? {
          text,
          label,
          formula: isInOrder ? formula : renumber(formula, numbers),
        }
      : skippedRow(text),
  );
}
