import { tokenize } from '../formula/tokens';
import { bind, boundSum, byId, unbind, type BoundLine } from './binding';
import {
  defaultType,
  nameLine,
  newLine,
  type Content,
  type Line,
} from './model';
import { isTypedRate, referencesIn, sumTerms } from './shapes';
import { dependsOn, itemIndex, joinSum, leaveSums, proposeSum } from './sums';

const withLines = (content: Content, lines: BoundLine[]): Content => ({
  ...content,
  lines: unbind(lines),
});

const inserted = <T>(list: T[], index: number, item: T): T[] => [
  ...list.slice(0, index),
  item,
  ...list.slice(index),
];

/** A line of the Replay's usual type, which is for everyone once there are people. */
export const newItem = (content: Content, fields: Partial<Line> = {}): Line =>
  newLine({
    type: defaultType(content),
    for: content.people.length > 0 ? 'everyone' : null,
    ...fields,
  });

/**
 * Inserts a line, by default above the totals. It joins the sum that it stands in;
 * a blank number waits until it is filled, for it would break the sum.
 */
export function insertLine(
  content: Content,
  line: Line,
  index = itemIndex(content),
): Content {
  const { lines } = content;
  // A line at the end becomes what references to its number were waiting for.
  const longer =
    index >= lines.length
      ? bind([...lines, line])
      : inserted(bind(lines), index, bind([...lines, line]).pop()!);
  return withLines(
    content,
    line.formula || line.type === 'amount'
      ? joinSum(longer, line.id, content)
      : longer,
  );
}

/** The line leaves the plain sums that held it. Any other use becomes "Missing line". */
export const removeLine = (content: Content, id: string): Content => ({
  ...withLines(
    content,
    leaveSums(bind(content.lines), id).filter(line => line.id !== id),
  ),
  answer: content.answer === id ? null : content.answer,
});

export function moveLine(content: Content, from: number, to: number): Content {
  const lines = bind(content.lines);
  lines.splice(to, 0, ...lines.splice(from, 1));
  return withLines(content, lines);
}

/** Changes fields of one line, and nothing else. */
export const changeLine = (
  content: Content,
  id: string,
  change: Partial<Line>,
): Content => ({
  ...content,
  lines: content.lines.map(line =>
    line.id === id ? { ...line, ...change } : line,
  ),
});

/** A line that comes to use its own sum, as a tip does, goes below what it uses. */
function leaveOwnSum(
  content: Content,
  lines: BoundLine[],
  line: BoundLine,
): Content {
  const rest = leaveSums(lines, line.id, sum =>
    dependsOn(lines, line, sum.id),
  ).filter(other => other !== line);
  const index =
    Math.max(
      ...line.formula.uses.map(id => rest.findIndex(other => other.id === id)),
    ) + 1;
  const placed = joinSum(inserted(rest, index, line), line.id, content);
  const isCounted = placed.some(other => other.formula.uses.includes(line.id));
  const moved = withLines(content, placed);
  return line.for === 'everyone'
    ? changeLine(moved, line.id, { for: isCounted ? 'proportion' : null })
    : moved;
}

/** Writes a line's formula, and keeps the sums complete. */
export function setFormula(
  content: Content,
  id: string,
  formula: string,
): Content {
  const old = content.lines.find(line => line.id === id);
  const tokens = tokenize(formula);
  // A rate follows what each person had, as a tip does.
  const becameRate =
    old?.for === 'everyone' &&
    isTypedRate(tokens) &&
    !isTypedRate(tokenize(old.formula));
  const changed = changeLine(
    content,
    id,
    becameRate ? { formula, for: 'proportion' } : { formula },
  );
  const joins = old?.type !== 'amount' && !old?.formula && !!formula;
  if (!old || (!joins && referencesIn(tokens).length === 0)) {
    return changed;
  }
  const lines = bind(changed.lines);
  const line = byId(lines).get(id)!;
  const usesOwnSum = lines.some(
    sum =>
      sum !== line &&
      sum.formula.terms?.some(term => term.id === id) &&
      dependsOn(lines, line, sum.id),
  );
  if (
    !line.formula.terms?.[1] &&
    (usesOwnSum ||
      (joins &&
        line.formula.uses.some(
          used =>
            lines.findIndex(other => other.id === used && other.formula.terms) >
            lines.indexOf(line),
        )))
  ) {
    return leaveOwnSum(changed, lines, line);
  }
  if (line.formula.terms?.[1]) {
    // A sum is for nobody, or its terms would be charged twice.
    const becameSum =
      !sumTerms(tokenize(old.formula))?.[1] && old.for === 'everyone';
    return becameSum ? changeLine(changed, id, { for: null }) : changed;
  }
  return joins ? withLines(changed, joinSum(lines, id, content)) : changed;
}

/** A number is for nobody, and in a bill it leaves the sums. An amount joins them. */
export function setType(
  content: Content,
  id: string,
  type: 'amount' | 'number',
): Content {
  const isNumber = type === 'number';
  const changed = changeLine(
    content,
    id,
    isNumber ? { type, for: null, paidBy: null } : { type },
  );
  const lines = bind(changed.lines);
  if (isNumber) {
    return withLines(
      changed,
      leaveSums(
        lines,
        id,
        sum => content.kind === 'bill' && sum.type !== 'number',
      ),
    );
  }
  const joined = joinSum(lines, id, content);
  const isNewItem =
    joined.some((line, index) => line !== lines[index]) &&
    content.people.length > 0;
  return changeLine(
    withLines(changed, joined),
    id,
    isNewItem ? { for: 'everyone' } : {},
  );
}

/** Appends the sum of these lines. */
export function addSum(content: Content, ids = proposeSum(content)): Content {
  const terms = content.lines.filter(line => ids.includes(line.id));
  const type = terms.some(line => line.type !== 'number')
    ? 'amount'
    : defaultType(content);
  const formula = boundSum(terms.map(({ id }) => ({ id, sign: 1 })));
  return withLines(content, [
    ...bind(content.lines),
    { ...newLine({ label: 'Total', type }), formula },
  ]);
}

/** The names of the other lines that refer to this one, by what deleting it does to them. */
export function dependentsOf(
  { lines }: Content,
  id: string,
): { sums: string[]; others: string[] } {
  const bound = bind(lines);
  const named = (keepsWorking: boolean) =>
    bound.flatMap((line, index) =>
      line.id !== id &&
      line.formula.uses.includes(id) &&
      !!line.formula.terms?.some(term => term.id !== id) === keepsWorking
        ? nameLine(line, index)
        : [],
    );
  return { sums: named(true), others: named(false) };
}
