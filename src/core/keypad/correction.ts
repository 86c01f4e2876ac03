import { complete, isDigitRun, startsOperand } from '../formula/structure';
import {
  aroundCaret,
  cut,
  entryOf,
  isResult,
  stopBefore,
  type Entry,
} from './entry';

const textAfterCaret = ({ formula, caret }: Entry) => formula.slice(caret);

/** `entry.before`, unless going back to it would also undo a change after the caret. */
const rememberedBefore = ({ before, ...entry }: Entry) =>
  before && textAfterCaret(before) === textAfterCaret(entry)
    ? before
    : undefined;

/** `next`, able to go back to `entry` if the key that led to it is corrected. */
export function correctable(entry: Entry, next: Entry): Entry {
  const { formula, caret, phase, selected, opened } = entry;
  return next === entry
    ? entry
    : { ...next, before: { formula, caret, phase, selected, opened } };
}

/** Whether the caret ends a number being typed, or the operator before one. */
export function isInNumber(entry: Entry): boolean {
  const { previous } = aroundCaret(entry);
  return (
    !isResult(entry) && (isDigitRun(previous) || previous?.kind === 'operator')
  );
}

/** The entry as it was before the operators that stand before the caret. */
export function withoutOperator(entry: Entry): Entry {
  const { before, after, previous } = aroundCaret(entry);
  return previous?.kind === 'operator'
    ? withoutOperator(
        rememberedBefore(entry) ??
          entryOf(before.replace(/[-+−×*x÷/^\s]+$/i, ''), after),
      )
    : entry;
}

/** As `withoutOperator`, unless the operator has its operand after the caret. */
export const withoutLooseOperator = (entry: Entry): Entry =>
  startsOperand(aroundCaret(entry).next) ? entry : withoutOperator(entry);

/** The formula that = would finish. */
export const finishedFormula = (entry: Entry): string =>
  complete((textAfterCaret(entry) ? entry : withoutOperator(entry)).formula);

/** Deletes a digit or a sign. Any other key is taken back as if never pressed. */
export function backspace(entry: Entry): Entry {
  const { left, previous } = aroundCaret(entry);
  const before = rememberedBefore(entry);
  const isDigit = isDigitRun(previous) && !isResult(entry);
  const isSecondOperator =
    previous?.kind === 'operator' && left[left.length - 2]?.kind === 'operator';
  if (before && !isDigit && !isSecondOperator) {
    return before;
  }
  return {
    ...cut(entry.formula, stopBefore(entry), entry.caret),
    phase: isDigit ? entry.phase : 'editing',
    before,
  };
}
