import { complete, endsOperand, isDigitRun } from '../formula/structure';
import { tokenize } from '../formula/tokens';
import { edit } from '../keypad/edit';
import { aroundCaret, entryOf, entryToEdit, type Entry } from '../keypad/entry';
import { isNumberKey, type Input } from '../keypad/keys';
import { setFormula } from '../replay/lines';
import type { Content } from '../replay/model';

/** A line's formula taken up again. A rate at its end is selected, to be typed over. */
export function lineEntry(formula: string): Entry {
  const [number, percent] = tokenize(formula).slice(-2);
  return number?.kind === 'number' && percent?.text === '%'
    ? { ...entryOf(formula), selected: true }
    : entryToEdit(formula);
}

/** As `edit`, but a number typed over a rate keeps its percent sign: 15 for 20% is never meant as 15. */
export function editLineEntry(
  entry: Entry,
  input: Exclude<Input, 'undo'>,
): Entry {
  const { formula, selected } = entry;
  const { after, previous } = aroundCaret(entry);
  if (selected && formula.endsWith('%') && isNumberKey(input)) {
    return entryOf(edit(entry, input).formula, '%');
  }
  const isInRate = after === '%' && isDigitRun(previous);
  if (
    !isInRate ||
    isNumberKey(input) ||
    input === 'left' ||
    input === 'right' ||
    input === 'delete'
  ) {
    return edit(entry, input);
  }
  if (input === 'backspace') {
    const rest = edit(entry, input);
    const { before, previous: digits } = aroundCaret(rest);
    return isDigitRun(digits) ? rest : entryOf(before);
  }
  return input === '%' ? entryOf(formula) : edit(entryOf(formula), input);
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
