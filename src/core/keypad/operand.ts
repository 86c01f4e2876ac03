import {
  asOneOperand,
  endsOperand,
  isDigitRun,
  isOneOperand,
  isSign,
  operandStart,
} from '../formula/structure';
import type { Token } from '../formula/tokens';
import { aroundCaret, cut, entryOf, type Entry } from './entry';
import { typeOperand } from './typing';

const NEGATIVE_LITERAL = /^\(−([\d.]+(?:E−?\d+)?)\)$/;

/** As `operandStart`, where `e^(…)` is one operand: a single key wrote it. */
function keyedOperandStart(tokens: readonly Token[]): number {
  const start = operandStart(tokens);
  const isExponential =
    tokens[start]?.kind === 'open' &&
    tokens[start - 1]?.text === '^' &&
    tokens[start - 2]?.text === 'e';
  return isExponential ? start - 2 : start;
}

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
  const found = keyedOperandStart(left);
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

/** As `operandAt`, with the sign that ± gave it. A typed minus stays outside. */
function signedOperandAt(entry: Entry) {
  const operand = operandAt(entry);
  const { text, head, signStart } = operand;
  return entry.phase === 'negated' && text && signStart !== undefined
    ? { ...operand, text: `−${text}`, head: head.slice(0, signStart) }
    : operand;
}

export const touchesOperand = (entry: Entry): boolean =>
  operandAt(entry).text !== '';

/** Where the operand that a digit would replace starts, if there is one. */
export const selectionStart = (entry: Entry): number | undefined =>
  entry.selected ? signedOperandAt(entry).head.length : undefined;

export function withoutOperand(entry: Entry): Entry {
  const { head, after } = signedOperandAt(entry);
  return entryOf(head, after);
}

/** Removes the number at the caret. A bracket or a function is kept. */
export function withoutNumber(entry: Entry): Entry {
  const { text, head, after, isValue, signStart } = operandAt(entry);
  return isValue || NEGATIVE_LITERAL.test(text)
    ? entryOf(head.slice(0, signStart), after)
    : entry;
}

/** Puts what `rewrite` makes of the operand at the caret in its place. */
export function rewriteOperand(
  entry: Entry,
  rewrite: (operand: string) => string,
): Entry {
  const { text, head, after, next } = signedOperandAt(entry);
  const bindsTighter = next?.text === '^' || next?.kind === 'postfix';
  const rewritten = rewrite(text);
  return typeOperand(
    entryOf(head, after),
    bindsTighter ? asOneOperand(rewritten) : rewritten,
  );
}

/** Brackets the operand at the caret, if a power would take only a part of it. */
export function bracketOperand(entry: Entry): Entry {
  const { text } = signedOperandAt(entry);
  return text && !isOneOperand(text)
    ? rewriteOperand(entry, asOneOperand)
    : entry;
}

export function toggleSign(entry: Entry): Entry {
  const { text, head, after, lead, signStart } = operandAt(entry);
  if (signStart !== undefined) {
    const unsigned = cut(head + text, signStart, head.length);
    return entryOf(unsigned.formula, after);
  }
  const positive = NEGATIVE_LITERAL.exec(text)?.[1];
  if (positive) {
    // Without its brackets, the next digit would join the number.
    const unsigned = entry.selected ? positive : `(${positive})`;
    return typeOperand(entryOf(head, after), unsigned);
  }
  const sign = endsOperand(lead) ? '×−' : '−';
  return { ...entryOf(head + sign + text, after), phase: 'negated' };
}
