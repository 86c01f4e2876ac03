import { asBill, withDefaultAudiences } from '../bill/people';
import { bind, boundSum, rebind, unbind } from '../replay/binding';
import { insertLine, newItem } from '../replay/lines';
import {
  MAX_LINES,
  newContent,
  newLine,
  type Content,
  type Line,
} from '../replay/model';
import { firstTotalIndex, proposeSum, sumHolding } from '../replay/sums';
import { addedLine, blankItem } from './newLines';

type Pasted = Pick<Line, 'label' | 'formula'>[];

/** The pasted lines on their own, with the types and audiences that they would have here. */
export function pastedContent(
  { kind, people, currency }: Content,
  pasted: Pasted,
): Content {
  const list = newContent({
    currency,
    lines: pasted.map(fields => newLine(fields)),
  });
  const typed = kind === 'bill' ? asBill(list) : list;
  return people.length > 0 && pasted.length > 0
    ? withDefaultAudiences(typed)
    : typed;
}

/** The line whose place the list takes, which has joined the sum that the list should. */
function withPlace(content: Content): [Content, string] {
  const blank = blankItem(content);
  const isOnlySummed = ({ id }: Line) =>
    bind(content.lines).every(
      ({ formula }) => formula.terms || !formula.uses.includes(id),
    );
  if (blank && isOnlySummed(blank)) {
    return [content, blank.id];
  }
  const line = newItem(content, { formula: '0' });
  return [insertLine(content, line), line.id];
}

export const roomForPasted = (content: Content): number =>
  MAX_LINES + 1 - withPlace(content)[0].lines.length;

/**
 * Adds a list above the totals. Its references keep pointing into the list, and
 * the Replay's sum takes only those of its lines that no other of them holds.
 */
export function addPasted(content: Content, pasted: Pasted): Content {
  if (pasted.length === 0) {
    return content;
  }
  const list = pastedContent(content, pasted);
  const ids = list.lines.map(({ id }) => id);
  const summed = proposeSum(list);
  const [{ lines }, place] = withPlace(content);
  const added = bind(list.lines).map(line => ({
    ...line,
    formula: rebind(line.formula, id => (ids.includes(id) ? id : '')),
  }));
  const all = bind(lines).flatMap(line => {
    if (line.id === place) {
      return added;
    }
    const { terms, uses } = line.formula;
    const widened = terms?.flatMap(term =>
      term.id === place ? summed.map(id => ({ ...term, id })) : term,
    );
    return widened && uses.includes(place)
      ? { ...line, formula: boundSum(widened) }
      : line;
  });
  return {
    ...content,
    answer: content.answer === place ? null : content.answer,
    lines: unbind(all),
  };
}

/** Tax and tip go below the Replay's subtotal, if it has one, and so are shared in proportion. */
export function addReceipt(
  content: Content,
  { lines, surcharges }: { lines: Pasted; surcharges: number },
): Content {
  const itemCount = lines.length - surcharges;
  const withItems = addPasted(content, lines.slice(0, itemCount));
  const bound = bind(withItems.lines);
  const at = firstTotalIndex(withItems);
  const subtotal = bound[at];
  if (!subtotal?.formula.terms || !sumHolding(bound, subtotal.id)) {
    return addPasted(content, lines);
  }
  return lines.slice(itemCount).reduce((bill, fields, count) => {
    const { line, index } = addedLine(bill, at + 1 + count);
    return insertLine(bill, { ...line, ...fields }, index);
  }, withItems);
}
