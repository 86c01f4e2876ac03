import { aroundCaret, cut, entryOf, type Entry } from './entry';
import { endsOperand, isDigitRun, isSign, operandStart } from './structure';
import { typeOperand } from './typing';

const NEGATIVE_LITERAL = /^\(−([\d.]+(?:E−?\d+)?)\)$/;

/** The operand that the caret touches. Without one, `text` is empty. */
function operandAt(entry: Entry) {
  const touching = aroundCaret(entry);
  const intoNumber =
    touching.next?.kind === 'number' &&
    (isDigitRun(touching.previous) || !endsOperand(touching.previous));
  const numberEnd =
    entry.formula.length - touching.after.length + (touching.next?.end ?? 0);
  const { before, after, left, next } = intoNumber
    ? aroundCaret({ ...entry, caret: numberEnd })
    : touching;
  const found = operandStart(left);
  const index = found < 0 ? left.length : found;
  const start = left[index]?.start ?? before.length;
  const lead = left[index - 1];
  return {
    text: before.slice(start),
    head: before.slice(0, start),
    after,
    lead,
    next,
    isValue: found >= 0 && found === left.length - 1,
    signStart: isSign(left, index - 1) ? lead?.start : undefined,
  };
}

/** Replaces the number at the caret. A bracket or a function is kept. */
export function replaceOperand(entry: Entry, operand: string): Entry {
  const { text, head, after, isValue, signStart } = operandAt(entry);
  const replaced = isValue || NEGATIVE_LITERAL.test(text);
  return typeOperand(
    replaced ? entryOf(head.slice(0, signStart), after) : entry,
    operand,
  );
}

export function toggleSign(entry: Entry): Entry {
  const { text, head, after, lead, signStart } = operandAt(entry);
  if (signStart !== undefined) {
    const unsigned = cut(head + text, signStart, head.length);
    return entryOf(unsigned.formula, after);
  }
  const positive = NEGATIVE_LITERAL.exec(text)?.[1];
  if (positive) {
    return typeOperand(entryOf(head, after), positive);
  }
  const sign = endsOperand(lead) ? '×−' : '−';
  return { ...entryOf(head + sign + text, after), phase: 'negated' };
}

/** Brackets the operand at the caret together with its sign. */
export function bracketSigned(entry: Entry): Entry {
  const { text, head, after, signStart } = operandAt(entry);
  return text && signStart !== undefined
    ? entryOf(`${head.slice(0, signStart)}(−${text})`, after)
    : entry;
}

export function invertOperand(entry: Entry): Entry {
  const { text, head, after, lead, next } = operandAt(entry);
  const standsAlone =
    (!lead || lead.kind === 'open') &&
    next?.text !== '^' &&
    next?.kind !== 'postfix';
  const bracketed = text ? `(1÷${text})` : '(1÷';
  return typeOperand(
    entryOf(head, after),
    standsAlone ? `1÷${text}` : bracketed,
  );
}
