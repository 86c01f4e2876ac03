import { argumentsOf } from '../formula/functions';
import { applyFunction, asOneOperand, endsOperand } from '../formula/structure';
import { continueFrom } from './continuation';
import {
  correctable,
  isInNumber,
  withoutLooseOperator,
  withoutOperator,
} from './correction';
import { aroundCaret, entryOf, isResult, type Entry } from './entry';
import { keepingSign, placeForOperand } from './insert';
import {
  isNumberKey,
  isOperator,
  type FunctionKey,
  type Operator,
  type WritingKey,
} from './keys';
import {
  bracketOperand,
  rewriteOperand,
  toggleSign,
  touchesOperand,
  withoutOperand,
} from './operand';
import { reopenCall, typeSeparator } from './separator';
import { typeClose, typeDigit, typeOperand, typeOperator } from './typing';

const changeResult = (
  { formula }: Entry,
  key: FunctionKey | '²' | '%' | '±' | '1/x',
): Entry => ({ ...entryOf(continueFrom(formula, key)), phase: 'result' });

function writeDigit(entry: Entry, key: string): Entry {
  const place = entry.selected ? withoutOperand(entry) : placeForOperand(entry);
  const typed = typeDigit(place, key);
  const continues = isInNumber(place);
  return continues
    ? { ...keepingSign(place, typed), before: place.before }
    : typed;
}

/** It replaces the operator before it, except as the sign of the next number. */
function writeOperator(entry: Entry, operator: Operator): Entry {
  if (operator === '−' && aroundCaret(entry).previous?.kind === 'operator') {
    return { ...typeOperator(entry, operator), before: entry.before };
  }
  const base = withoutOperator(entry);
  const next = isResult(base)
    ? entryOf(continueFrom(base.formula, operator))
    : typeOperator(operator === '^' ? bracketOperand(base) : base, operator);
  return correctable(base, next);
}

function writePostfix(entry: Entry, key: '²' | '%'): Entry {
  const base = withoutLooseOperator(entry);
  if (isResult(base)) {
    return correctable(base, changeResult(base, key));
  }
  if (!touchesOperand(base)) {
    return entry;
  }
  // `−3%` needs no brackets, and its sign still belongs to it afterwards.
  const operandOnly: Entry = key === '%' ? { ...base, phase: 'editing' } : base;
  const next = rewriteOperand(operandOnly, text => asOneOperand(text) + key);
  return correctable(base, key === '%' ? keepingSign(base, next) : next);
}

function writeClose(entry: Entry): Entry {
  const base = withoutLooseOperator(entry);
  const closed = isResult(base) ? base : typeClose(base);
  return closed === base ? entry : correctable(base, closed);
}

function writeSign(entry: Entry): Entry {
  const next: Entry = {
    ...(isResult(entry) ? changeResult(entry, '±') : toggleSign(entry)),
    selected: entry.selected,
    opened: entry.opened && toggleSign(entry.opened),
  };
  return isInNumber(entry)
    ? { ...next, before: entry.before }
    : correctable(entry, next);
}

function writeReciprocal(entry: Entry): Entry {
  if (isResult(entry)) {
    return changeResult(entry, '1/x');
  }
  return touchesOperand(entry)
    ? rewriteOperand(entry, text => `(1÷${text})`)
    : typeOperand(entry, '(1÷');
}

function writeSeparator(entry: Entry): Entry {
  const base = withoutLooseOperator(entry);
  const next = typeSeparator(base);
  return next ? correctable(base, next) : entry;
}

/**
 * It takes the operand before it at once, and lets go if a number follows.
 * For a function of several arguments, that number is the second instead.
 */
function writeFunction(entry: Entry, key: FunctionKey): Entry {
  const opened = typeOperand(placeForOperand(entry), `${key}(`);
  if (!isResult(entry) && !endsOperand(aroundCaret(entry).previous)) {
    return opened;
  }
  const applied = isResult(entry)
    ? changeResult(entry, key)
    : rewriteOperand(entry, text => applyFunction(key, text));
  const continued = reopenCall(applied);
  if (continued && argumentsOf(key)?.least !== 1) {
    return continued;
  }
  return { ...applied, opened: (!isResult(entry) && continued) || opened };
}

/** What a key that writes something makes of a formula. */
export function write(entry: Entry, key: WritingKey): Entry {
  if (isNumberKey(key)) {
    return writeDigit(entry, key);
  }
  if (isOperator(key)) {
    return writeOperator(entry, key);
  }
  switch (key) {
    case '%':
    case '²':
      return writePostfix(entry, key);
    case ')':
      return writeClose(entry);
    case ';':
      return writeSeparator(entry);
    case '±':
      return writeSign(entry);
    case '(':
      return correctable(entry, typeOperand(placeForOperand(entry), key));
    case 'π': {
      const place = placeForOperand(entry);
      const typed = typeOperand(place, key);
      return correctable(
        entry,
        touchesOperand(place) ? typed : keepingSign(place, typed),
      );
    }
    case '1/x':
      return correctable(entry, writeReciprocal(entry));
    default:
      return correctable(entry, writeFunction(entry, key));
  }
}
