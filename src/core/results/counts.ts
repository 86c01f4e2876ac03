import { sumTerms } from '../replay/shapes';
import type { SolvedLine } from './solve';

/** For a line's index: how often it holds each line by plain sums, less how often it takes it away. */
export function createCounter(
  solved: SolvedLine[],
): (index: number) => number[] {
  const terms = solved.map(({ tokens, outcome }) =>
    outcome.ok ? sumTerms(tokens) : null,
  );
  const known = new Map<number, number[]>();
  // A line that has a result is on no cycle, so this ends.
  return function countsIn(index: number): number[] {
    let counts = known.get(index);
    if (!counts) {
      counts = solved.map((_, other) => Number(other === index));
      for (const { line, sign } of terms[index] ?? []) {
        const inner = terms[line - 1] ? countsIn(line - 1) : null;
        if (inner) {
          counts = counts.map((times, other) => times + sign * inner[other]!);
        } else {
          counts[line - 1]! += sign;
        }
      }
      known.set(index, counts);
    }
    return counts;
  };
}
