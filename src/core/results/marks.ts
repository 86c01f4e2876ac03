import { answerIndex, type Content } from '../replay/model';
import { referencesIn, sumTerms } from '../replay/shapes';
import { isSummable } from '../replay/sums';
import { createCounter } from './counts';
import { memoize } from './memoize';
import type { SolvedLine } from './solve';
import { isPercentage, solveContent } from './solveContent';

export const MARKS = {
  notCounted: 'Not counted',
  countedTwice: 'Counted twice',
};

export type Mark = keyof typeof MARKS;

/** How often each line is added in the sums that the answer hangs on: the most in any one. */
function timesCounted(solved: SolvedLine[], answer: number): number[] {
  const reached = new Set([answer]);
  reached.forEach(index =>
    referencesIn(solved[index]?.tokens ?? []).forEach(line =>
      reached.add(line - 1),
    ),
  );
  const sums = [...reached]
    .filter(index => sumTerms(solved[index]?.tokens ?? []))
    .map(createCounter(solved));
  return solved.map((_, index) =>
    sums.reduce((most, counts) => Math.max(most, Math.abs(counts[index]!)), 0),
  );
}

export function hasSum(content: Content): boolean {
  const solved = solveContent(content);
  return content.lines.some(
    (line, index) =>
      isSummable(line, content) && sumTerms(solved[index]!.tokens),
  );
}

/** For each line, whether a sum leaves it out or adds it twice. */
export const marksOf = memoize((content): (Mark | null)[] => {
  if (!hasSum(content)) {
    return content.lines.map(() => null);
  }
  const solved = solveContent(content);
  const used = new Set(solved.flatMap(({ tokens }) => referencesIn(tokens)));
  const times = timesCounted(solved, answerIndex(content));
  return content.lines.map((line, index) => {
    const { tokens } = solved[index]!;
    if (
      !isSummable(line, content) ||
      tokens.length === 0 ||
      isPercentage(solved[index])
    ) {
      return null;
    }
    if (!used.has(index + 1) && referencesIn(tokens).length === 0) {
      return 'notCounted';
    }
    return times[index]! > 1 ? 'countedTwice' : null;
  });
});
