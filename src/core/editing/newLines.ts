import { isEqual } from '../equal';
import { tokenize } from '../formula/tokens';
import { bind } from '../replay/binding';
import { insertLine, newItem, removeLine } from '../replay/lines';
import { MAX_LINES, type Content, type Line } from '../replay/model';
import { sumTerms } from '../replay/shapes';
import { followsSubtotal, itemIndex, sumHolding } from '../replay/sums';

/** A new line. It is shown at once, and enters the Replay only with its first change. */
export interface AddedLine {
  line: Line;
  index: number;
}

export const isBlank = ({ label, formula }: Line): boolean =>
  !label.trim() && !formula.trim();

/** What is added to a subtotal is shared in proportion, and what stands below the totals not at all. */
export function addedLine(content: Content, index: number): AddedLine {
  const line = newItem(content);
  if (!line.for || index <= itemIndex(content)) {
    return { line, index };
  }
  const lines = bind(insertLine(content, line, index).lines);
  const audience = followsSubtotal(lines, index) ? 'proportion' : line.for;
  return {
    line: { ...line, for: sumHolding(lines, line.id) ? audience : null },
    index,
  };
}

export function withAdded<T extends Content>(
  content: T,
  added: AddedLine | null,
): T {
  return !added || content.lines.some(({ id }) => id === added.line.id)
    ? content
    : { ...content, ...insertLine(content, added.line, added.index) };
}

export const withoutUntouched = (
  content: Content,
  added: AddedLine | null,
): Content =>
  added &&
  content.lines.length > 1 &&
  isEqual(content.lines[added.index], added.line)
    ? removeLine(content, added.line.id)
    : content;

/**
 * Whether NEXT adds a line below this one: after the last item, the last line,
 * or a line that is new itself. From a blank line it moves on.
 */
export function nextAddsLine(
  content: Content,
  index: number,
  isNew: boolean,
): boolean {
  const [line, next] = content.lines.slice(index);
  if (!line || isBlank(line) || content.lines.length >= MAX_LINES) {
    return false;
  }
  return (
    !next || (!isBlank(next) && (isNew || index + 1 === itemIndex(content)))
  );
}

/** Where NEXT goes otherwise. It passes over sums, which a stray digit would spoil. */
export const lineAfter = (
  { lines }: Content,
  index: number,
): Line | undefined =>
  lines.slice(index + 1).find(({ formula }) => !sumTerms(tokenize(formula)));

/** The last item, if it is still blank, as in a new Replay. */
export function blankItem(content: Content): Line | undefined {
  const line = content.lines[itemIndex(content) - 1];
  return line && isBlank(line) ? line : undefined;
}
