import type { NumberStyle } from '../../src/core/amount/style';
import { insertLine, newItem } from '../../src/core/replay/lines';
import type { Content, Line } from '../../src/core/replay/model';
import { itemIndex } from '../../src/core/replay/sums';
import { figuresOf } from '../../src/core/results/figures';
import { memoize } from '../../src/core/results/memoize';
import { lineIdOf, type Copy } from './copy';
import { editFormula, type EditedFormula } from './fields';

export interface Edited {
  /** The received bill with the added items in place, each at 0. */
  outline: Content;
  content: Content;
  /** One for each line of either. */
  formulas: EditedFormula[];
}

/** Never parses, so the lines that depend on it show no result either. */
const UNREADABLE = '?';

/** Above the totals, and never last, where an item would become the answer. */
export const placeForItem = (content: Content): number =>
  Math.min(itemIndex(content), content.lines.length - 1);

function outlineOf({ link, edits }: Copy): Content {
  return edits.added.reduce(
    (content, { id, label }) =>
      insertLine(
        content,
        newItem(content, { id, label: label.trim(), formula: '0' }),
        placeForItem(content),
      ),
    link.version.content,
  );
}

export const isAdded = ({ edits }: Copy, lineId: string): boolean =>
  edits.added.some(({ id }) => id === lineId);

/** The formulas that nothing was typed in, by index. They are the same after every key. */
const untouchedIn = memoize((_, _style: NumberStyle): EditedFormula[] => []);

function editedOf(copy: Copy): Edited {
  const outline = outlineOf(copy);
  const untouched = untouchedIn(outline, copy.style);
  const typedIn = Object.keys(copy.edits.typed).map(lineIdOf);
  const read = (line: Line, index: number) =>
    editFormula(
      isAdded(copy, line.id) ? { ...line, formula: '' } : line,
      figuresOf(outline)[index]!.shown,
      copy,
    );
  const formulas = outline.lines.map((line, index) =>
    typedIn.includes(line.id)
      ? read(line, index)
      : (untouched[index] ??= read(line, index)),
  );
  const audiences = new Map(Object.entries(copy.edits.audiences));
  const lines = outline.lines.map((line, index) => ({
    ...line,
    formula: (formulas[index]!.formula ?? UNREADABLE) || line.formula,
    for: audiences.has(line.id) ? audiences.get(line.id)! : line.for,
  }));
  return { outline, content: { ...outline, lines }, formulas };
}

const known = new WeakMap<Copy, Edited>();

/** The bill as the recipient has it now. The page and its link share one calculation. */
export function applyEdits(copy: Copy): Edited {
  const edited = known.get(copy) ?? editedOf(copy);
  known.set(copy, edited);
  return edited;
}
