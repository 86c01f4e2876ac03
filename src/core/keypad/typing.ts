import {
  endsOperand,
  isDigitRun,
  isSign,
  openBrackets,
  startsOperand,
} from '../formula/structure';
import { tokenize } from '../formula/tokens';
import { aroundCaret, entryOf, type Entry } from './entry';
import type { Operator } from './keys';

/** Writes text at the caret, with the implied products written out. */
export function typeOperand(entry: Entry, text: string, joiner = '×'): Entry {
  const { before, after, previous, next } = aroundCaret(entry);
  const lead = endsOperand(previous) ? joiner : '';
  const whole = endsOperand(tokenize(text).slice(-1)[0]);
  const trail = whole && startsOperand(next) ? joiner : '';
  return entryOf(before + lead + text, trail + after);
}

export function typeDigit(entry: Entry, key: string): Entry {
  const { before, after, previous, next } = aroundCaret(entry);
  const head = isDigitRun(previous) ? previous.text : '';
  const tail = isDigitRun(next) ? next.text : '';
  if (key === '.' && (head + tail).includes('.')) {
    return entry;
  }
  const text = key === '.' && head === '' ? '0.' : key;
  const replacesZero = head === '0' && tail === '' && key !== '.';
  const lead = !head && endsOperand(previous) ? '×' : '';
  const trail = !tail && startsOperand(next) ? '×' : '';
  const kept = replacesZero ? before.slice(0, -1) : before;
  return entryOf(kept + lead + text, trail + after);
}

/** Where an operand is due, only a minus is written: it is that operand's sign. */
export function typeOperator(entry: Entry, operator: Operator): Entry {
  const { before, after, left, previous } = aroundCaret(entry);
  if (operator === '−') {
    return isSign(left, left.length - 1) ? entry : entryOf(`${before}−`, after);
  }
  if (!previous) {
    return entryOf(`0${operator}`, after);
  }
  return endsOperand(previous) ? entryOf(before + operator, after) : entry;
}

export function typeClose(entry: Entry): Entry {
  const { before, after, left, previous, next } = aroundCaret(entry);
  const unclosed = openBrackets(tokenize(entry.formula)) > 0;
  if (!unclosed && next?.kind === 'close') {
    return entryOf(`${before})`, after.slice(next.end));
  }
  return unclosed && openBrackets(left) > 0 && endsOperand(previous)
    ? entryOf(`${before})`, startsOperand(next) ? `×${after}` : after)
    : entry;
}
