import { answerIndex, type Content } from './model';
import { referencesIn, sumTerms } from './shapes';
import type { SolvedLine } from './solve';
import { solveContent } from './solveContent';
import { isSummable } from './sums';

export const MARKS = {
  notCounted: 'Not counted',
  countedTwice: 'Counted twice',
};

export type Mark = keyof typeof MARKS;

/** How often each line is added in the sums that the answer hangs on: the most in any one. */
function timesCounted(solved: SolvedLine[], answer: number): number[] {
  const terms = solved.map(({ tokens, outcome }) =>
    outcome.ok ? sumTerms(tokens) : null,
  );
  const known = new Map<number, number[]>();
  // A line that has a result is on no cycle, so this ends.
  function countsIn(index: number): number[] {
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
  }
  const reached = new Set([answer]);
  reached.forEach(index =>
    referencesIn(solved[index]?.tokens ?? []).forEach(line =>
      reached.add(line - 1),
    ),
  );
  const sums = [...reached].filter(index => terms[index]).map(countsIn);
  return solved.map((_, index) =>
    sums.reduce((most, counts) => Math.max(most, Math.abs(counts[index]!)), 0),
  );
}

/** For each line, whether a sum leaves it out or adds it twice. */
export function marksOf(content: Content): (Mark | null)[] {
  const solved = solveContent(content);
  const used = new Set(solved.flatMap(({ tokens }) => referencesIn(tokens)));
  const hasSum = content.lines.some(
    (line, index) =>
      isSummable(line, content) && sumTerms(solved[index]!.tokens),
  );
  const times = hasSum ? timesCounted(solved, answerIndex(content)) : [];
  return content.lines.map((line, index) => {
    const { tokens, outcome } = solved[index]!;
    if (
      !hasSum ||
      !isSummable(line, content) ||
      tokens.length === 0 ||
      (outcome.ok && outcome.isPercentage)
    ) {
      return null;
    }
    if (!used.has(index + 1) && referencesIn(tokens).length === 0) {
      return 'notCounted';
    }
    return times[index]! > 1 ? 'countedTwice' : null;
  });
}
