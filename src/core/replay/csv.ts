import Papa from 'papaparse';
import { formulasOf, type Content } from './model';
import { recalculate } from './recalculate';

const BYTE_ORDER_MARK = '\ufeff';

/** Papa's own escaping would also turn a negative result into text. */
const asText = (cell: string) =>
  /^[=+\-@\t\r]/.test(cell) ? `'${cell}` : cell;

export function toCsv(sheet: Content): string {
  const results = recalculate(formulasOf(sheet));
  const data = sheet.lines.map(({ label, formula }, index) => {
    const result = results[index];
    return [
      `L${index + 1}`,
      asText(label),
      asText(formula),
      result?.ok ? result.text : result?.error,
    ];
  });
  const fields = ['line', 'label', 'formula', 'result'];
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data })}\r\n`;
}
