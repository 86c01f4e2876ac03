import {
  changeLine,
  insertLine,
  newItem,
  removeLine,
  setFormula,
} from '../../../src/core/replay/lines';
import {
  defaultType,
  newContent,
  newLine,
} from '../../../src/core/replay/model';
import { presentLines } from '../../../src/core/results/present';

export const ENGLISH = { decimal: '.', group: ',' };

/** A Replay from rows of "Label: formula", or of [row, fields]. */
export const contentFrom = (rows, fields = {}) =>
  newContent({
    kind: 'bill',
    ...fields,
    lines: rows.map(row => {
      const [text, own] = [row].flat();
      const [, label = '', formula] = /^(?:(.*): )?(.*)$/.exec(text);
      return newLine({
        label,
        formula,
        type: defaultType({ kind: 'bill', ...fields }),
        ...own,
      });
    }),
  });

export const rowsOf = ({ lines }) =>
  lines.map(({ label, formula }) => (label ? `${label}: ${formula}` : formula));

export const resultsOf = content =>
  presentLines(content, ENGLISH).map(line => line.result);

export const idOf = ({ lines }, label) =>
  lines.find(line => line.label === label).id;

/** Edits as a person makes them, each a function of the content. */
export const set = (label, formula) => content =>
  setFormula(content, idOf(content, label), formula);
export const change = (label, fields) => content =>
  changeLine(content, idOf(content, label), fields);
export const remove = label => content =>
  removeLine(content, idOf(content, label));
export const add = (label, formula, index) => content => {
  const line = newItem(content, { label });
  return setFormula(insertLine(content, line, index), line.id, formula);
};
