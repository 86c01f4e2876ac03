import { asOneOperand } from '../formula/structure';
import { normalize, readAmount } from './amounts';
import { filled, headerIndex, type Table } from './cells';
import { skippedRow, type Row } from './row';
import { readTextRow } from './textRow';
import { namedColumns } from './words';

const DATE_OR_CODE = /^[\d\s./:T-]*$/;

/** Puts together an amount that was written with the delimiter in it, unquoted. */
const withinWidth = (cells: string[], width: number, delimiter: string) =>
  width > 0 && filled(cells.slice(width)).length > 0
    ? [...cells.slice(0, width - 1), cells.slice(width - 1).join(delimiter)]
    : cells;

/** Reads the rows of a sheet. Without a header that names it, the amount is the last one. */
export function readTable(
  { rows, delimiter }: Table,
  decimalMark: string,
): Row[] {
  const headerAt = headerIndex(rows);
  const header = rows[headerAt] ?? [];
  const columns = namedColumns(header);

  return rows.map((row, index) => {
    const text = filled(row).join(delimiter === ',' ? ',' : ' ');
    if (index <= headerAt) {
      return skippedRow(text);
    }
    const cells = withinWidth(row, header.length, delimiter);
    const amounts = cells.map(cell => readAmount(normalize(cell), decimalMark));
    const isNamed = columns.amount >= 0 && columns.amount < cells.length;
    const amount = isNamed
      ? amounts[columns.amount]
      : amounts.filter(Boolean).pop();
    if (!amount || cells.length === 1) {
      return isNamed ? skippedRow(text) : readTextRow(text, decimalMark);
    }
    const texts = cells.filter((cell, at) => cell && amounts[at] === null);
    const names = texts.filter(cell => !DATE_OR_CODE.test(cell));
    const label = cells[columns.label] || names.join(' ') || texts.join(' ');
    const quantity = amounts[columns.quantity];
    const formula =
      quantity && quantity !== '1'
        ? `${asOneOperand(quantity)}×${asOneOperand(amount)}`
        : amount;
    return { text, label, formula };
  });
}
