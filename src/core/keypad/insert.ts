import { asOperand } from '../amount/parse';
import {
  asOneOperand,
  awaitsOperand,
  startsOperand,
} from '../formula/structure';
import { aroundCaret, entryOf, isResult, type Entry } from './entry';
import { withoutNumber, withoutOperand } from './operand';
import { typeOperand } from './typing';

/** Where an operand that starts now goes. */
export const placeForOperand = (entry: Entry): Entry =>
  entry.opened ?? (isResult(entry) ? entryOf('') : entry);

/** A sign that ± put ahead of an operand stays with it. */
export const keepingSign = ({ phase }: Entry, next: Entry): Entry =>
  phase === 'negated' ? { ...next, phase } : next;

const typeSelected = (place: Entry, operand: string): Entry => ({
  ...keepingSign(place, typeOperand(place, operand)),
  selected: true,
});

/** Puts a pasted or recalled operand over the number at the caret. */
export const paste = (entry: Entry, operand: string): Entry =>
  typeSelected(
    entry.selected
      ? withoutOperand(entry)
      : withoutNumber(placeForOperand(entry)),
    operand,
  );

function lacksOperand(entry: Entry): boolean {
  const { previous, next } = aroundCaret(entry);
  return awaitsOperand(previous) && !startsOperand(next);
}

/** The place of the operand that the formula is waiting for, if it is. */
const gapIn = (entry: Entry): Entry | undefined =>
  [entry.opened ?? entry, entryOf(entry.formula)].find(lacksOperand);

export const insertResult = (entry: Entry, amount: string): Entry =>
  typeSelected(gapIn(entry) ?? entryOf(''), asOperand(amount));

export function insertFormula(entry: Entry, formula: string): Entry {
  const gap = gapIn(entry);
  return gap ? typeOperand(gap, asOneOperand(formula)) : entryOf(formula);
}
