import { asOperand } from '../amount/parse';
import { calculate } from '../formula/calculate';
import { withinLimits } from '../formula/limits';
import { backspace, finishedFormula } from './correction';
import { cut, entryOf, stopAfter, stopBefore, type Entry } from './entry';
import { insertFormula, insertResult, paste, placeForOperand } from './insert';
import type { Input } from './keys';
import { typeOperand } from './typing';
import { write } from './write';

function finish(entry: Entry): Entry {
  const formula = finishedFormula(entry);
  if (formula === '' || entry.phase === 'finished') {
    return entry;
  }
  return calculate(formula).ok
    ? { ...entryOf(formula), phase: 'finished' }
    : { ...entry, opened: undefined, problem: 'failed' };
}

function insert(entry: Entry, input: Extract<Input, object>): Entry {
  if ('caret' in input) {
    const { caret, select: selected } = input;
    return { ...entryOf(entry.formula), caret, selected };
  }
  if ('line' in input) {
    return typeOperand(placeForOperand(entry), `L${input.line}`, '+');
  }
  if ('useResult' in input) {
    return insertResult(entry, input.useResult);
  }
  if ('useFormula' in input) {
    return insertFormula(entry, input.useFormula);
  }
  return paste(entry, 'paste' in input ? asOperand(input.paste) : input.recall);
}

/** The one place where a key changes a formula: on the keypad, the tape or a Replay. */
export function edit(current: Entry, input: Exclude<Input, 'undo'>): Entry {
  const entry = current.problem ? { ...current, problem: undefined } : current;
  const { formula, caret } = entry;
  switch (input) {
    case '=':
      return finish(entry);
    case 'clear':
      return entryOf('');
    case 'left':
      return { ...entryOf(formula), caret: stopBefore(entry) };
    case 'right':
      return { ...entryOf(formula), caret: stopAfter(entry) };
    case 'backspace':
      return backspace(entry);
    case 'delete':
      return cut(formula, caret, stopAfter(entry));
  }
  const next =
    typeof input === 'object' ? insert(entry, input) : write(entry, input);
  return withinLimits(next.formula) ? next : { ...entry, problem: 'full' };
}
