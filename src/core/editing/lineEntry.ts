import { complete, endsOperand } from '../formula/structure';
import { tokenize } from '../formula/tokens';
import { aroundCaret, entryOf, entryToEdit, type Entry } from '../keypad/entry';
import { setFormula } from '../replay/lines';
import type { Content } from '../replay/model';

/** A line's formula taken up again. A rate at its end is selected, to be typed over. */
export function lineEntry(formula: string): Entry {
  const [number, percent] = tokenize(formula).slice(-2);
  return number?.kind === 'number' && percent?.text === '%'
    ? { ...entryOf(formula), selected: true }
    : entryToEdit(formula);
}

export const waitsForOperand = (entry: Entry): boolean =>
  !endsOperand(aroundCaret(entry).previous);

/** Writing a formula can move its line and so renumber its references. Its open brackets stay open. */
export function renumbered(content: Content, id: string, entry: Entry): Entry {
  const written = (formula: string) =>
    setFormula(content, id, formula).lines.find(line => line.id === id)
      ?.formula ?? formula;
  const finished = complete(entry.formula);
  return finished === entry.formula || written(finished) === finished
    ? entry
    : entryOf(written(entry.formula));
}
