import { bind, boundSum, unbind, type BoundLine } from './binding';
import { nameLine, newLine, type Line } from './model';

function rearrange(lines: Line[], change: (bound: BoundLine[]) => void) {
  const bound = bind(lines);
  change(bound);
  return unbind(bound);
}

/** A line at the end becomes what references to its number were waiting for. */
export const insertLine = (lines: Line[], index: number, line: Line): Line[] =>
  index >= lines.length
    ? [...lines, line]
    : rearrange(lines, bound => bound.splice(index, 0, ...bind([line])));

export const removeLine = (lines: Line[], index: number): Line[] =>
  rearrange(lines, bound => bound.splice(index, 1));

export const moveLine = (lines: Line[], from: number, to: number): Line[] =>
  rearrange(lines, bound => bound.splice(to, 0, ...bound.splice(from, 1)));

export const changeLine = (
  lines: Line[],
  id: string,
  change: Partial<Line>,
): Line[] =>
  lines.map(line => (line.id === id ? { ...line, ...change } : line));

/** The names of the other lines that refer to this one. */
export const dependentsOf = (lines: Line[], id: string): string[] =>
  bind(lines).flatMap((line, index) =>
    line.id !== id && line.formula.uses.includes(id)
      ? [nameLine(line, index)]
      : [],
  );

/**
 * Appends the sum of the filled lines. A line that a plain sum already holds
 * is left out, so that nothing is counted twice.
 */
export function appendSum(lines: Line[]): Line[] {
  const summed = new Set(
    bind(lines).flatMap(({ formula }) =>
      formula.isPlainSum && formula.uses.length > 1 ? formula.uses : [],
    ),
  );
  const terms = lines.flatMap(({ id, formula }) =>
    formula.trim() && !summed.has(id) ? [id] : [],
  );
  return rearrange(lines, bound =>
    bound.push({ ...newLine('Total'), formula: boundSum(terms) }),
  );
}
