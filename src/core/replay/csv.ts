import Papa from 'papaparse';
import { plainResults } from '../bill/plainBill';
import { peopleWithShares } from '../bill/settlement';
import { plainText } from '../text';
import type { Content } from './model';

const BYTE_ORDER_MARK = '\ufeff';

/** Papa's own escaping would also turn a negative result into text. */
const asText = (cell: string) =>
  /^[=+\-@\t\r]/.test(cell) ? `'${cell}` : cell;

/** The lines as the screen shows them, then a row for each share and each transfer. */
export function toCsv(content: Content): string {
  const results = plainResults(content);
  const people = peopleWithShares(content);
  const data = [
    ...content.lines.map(({ label, formula }, index) => [
      `L${index + 1}`,
      asText(label),
      asText(formula),
      results[index],
    ]),
    ...people.map(({ name, share }) => ['', `Share of ${name}`, '', share]),
    ...people.flatMap(({ name, pays }) =>
      pays.flatMap(({ to, amount }) =>
        to ? [['', asText(`${name} pays ${to.name}`), '', amount]] : [],
      ),
    ),
  ];
  const fields = ['line', 'label', 'formula', 'result'];
  // Spreadsheets in many regions split at a semicolon too.
  const quotes = (cell: string) => cell.includes(';');
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { quotes })}\r\n`;
}

/** Keeps the letters of any script, and nothing that a path or a file: address reads. */
export function csvFileName({ name }: Content): string {
  const words = plainText(name)
    .toLowerCase()
    .match(/[a-z0-9\u00c0-\u1fff\u2070-\uffff]+/g);
  return `${words?.join('-') ?? 'replay'}.csv`;
}
