import { asOperand } from '../amount/parse';
import { calculate } from '../formula/calculate';
import { withinLimits } from '../formula/limits';
import { continueFrom } from './continuation';
import { cut, entryOf, stopAfter, stopBefore, type Entry } from './entry';
import { isNumberKey, isOperator, type Input } from './keys';
import {
  bracketSigned,
  invertOperand,
  replaceOperand,
  toggleSign,
} from './operand';
import { asOneOperand, complete } from './structure';
import {
  typeClose,
  typeDigit,
  typeOperand,
  typeOperator,
  typePostfix,
} from './typing';

type Edit = Exclude<Input, 'undo'>;

function finish(entry: Entry): Entry {
  const formula = complete(entry.formula);
  if (formula === '' || entry.phase === 'finished') {
    return entry;
  }
  return calculate(formula).ok
    ? { ...entryOf(formula), phase: 'finished' }
    : { ...entry, phase: 'failed' };
}

function insert(entry: Entry, input: Extract<Input, object>): Entry {
  if ('line' in input) {
    return typeOperand(entry, `L${input.line}`, '+');
  }
  if ('amount' in input) {
    return replaceOperand(entry, asOperand(input.amount));
  }
  return entry.formula === ''
    ? entryOf(input.formula)
    : replaceOperand(entry, asOneOperand(input.formula));
}

function write(entry: Entry, input: Edit): Entry {
  if (typeof input === 'object') {
    return insert(entry, input);
  }
  const negated = entry.phase === 'negated';
  if (isNumberKey(input)) {
    return {
      ...typeDigit(entry, input),
      phase: negated ? 'negated' : 'editing',
    };
  }
  const base =
    negated && (input === '^' || input === '²') ? bracketSigned(entry) : entry;
  if (isOperator(input)) {
    return typeOperator(base, input);
  }
  switch (input) {
    case '%':
    case '²':
      return typePostfix(base, input);
    case '(':
    case 'π':
      return typeOperand(entry, input);
    case ')':
      return typeClose(entry);
    case '±':
      return toggleSign(entry);
    case '1/x':
      return invertOperand(entry);
    default:
      return typeOperand(entry, `${input}(`);
  }
}

function writeAfterResult(entry: Entry, input: Edit): Entry {
  const continued = continueFrom(entry.formula, input);
  if (continued !== null) {
    return entryOf(continued);
  }
  return input === ')' ? entry : write(entryOf(''), input);
}

/** The one place where a key changes a formula, on the keypad or in a Replay. */
export function edit(entry: Entry, input: Edit): Entry {
  const { formula, caret } = entry;
  switch (input) {
    case '=':
      return finish(entry);
    case 'clear':
      return entryOf('');
    case 'left':
      return { formula, caret: stopBefore(entry), phase: 'editing' };
    case 'right':
      return { formula, caret: stopAfter(entry), phase: 'editing' };
    case 'backspace':
      return cut(formula, stopBefore(entry), caret);
    case 'delete':
      return cut(formula, caret, stopAfter(entry));
  }
  const next =
    entry.phase === 'finished'
      ? writeAfterResult(entry, input)
      : write(entry, input);
  return withinLimits(next.formula) ? next : { ...entry, phase: 'full' };
}
