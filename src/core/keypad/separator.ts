import { bracketsOf, takesMore } from '../formula/calls';
import { endsOperand } from '../formula/structure';
import { aroundCaret, entryOf, type Entry } from './entry';
import { typeClose } from './typing';

/** Opens the call that ends at the caret for one more argument, if it takes one. */
export function reopenCall(entry: Entry): Entry | undefined {
  const { before, after, left, previous } = aroundCaret(entry);
  const call = bracketsOf(left.slice(0, -1)).open.pop();
  return previous?.kind === 'close' && call && takesMore(call)
    ? entryOf(`${before.slice(0, -1)};`, after && `)${after}`)
    : undefined;
}

/**
 * Ends an argument of the nearest open call that takes another, closing the
 * brackets inside it. Undefined where no `;` can stand.
 */
export function typeSeparator(entry: Entry): Entry | undefined {
  const { before, after, left, previous, next } = aroundCaret(entry);
  const { open } = bracketsOf(left);
  const innermost = open.map(takesMore).lastIndexOf(true);
  if (!endsOperand(previous)) {
    return undefined;
  }
  if (innermost < 0) {
    return reopenCall(entry);
  }
  const inner = open.length - 1 - innermost;
  if (inner === 0 || after === '') {
    const rest = next?.kind === 'separator' ? after.slice(next.end) : after;
    return entryOf(`${before}${')'.repeat(inner)};`, rest);
  }
  const closed = typeClose(entry);
  return closed === entry ? undefined : typeSeparator(closed);
}
