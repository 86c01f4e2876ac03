import { sumTerms } from '../replay/shapes';
import { memoize } from './memoize';
import { isPercentage, solveContent, unitsOf } from './solveContent';

/**
 * What each percentage line adds to the plain sums of amounts that hold it, by
 * its index, in the currency's smallest unit. It is the step in the rounded
 * sum, so that the column adds up.
 */
export const percentageAmounts = memoize(content => {
  const solved = solveContent(content);
  const amounts = new Map<number, bigint>();
  solved.forEach(({ tokens, outcome }, index) => {
    if (
      outcome.ok &&
      outcome.percentageSteps.length > 0 &&
      content.lines[index]!.type !== 'number'
    ) {
      sumTerms(tokens)
        ?.filter(({ line }, at) => at > 0 && isPercentage(solved[line - 1]))
        .forEach(({ line }, step) => {
          const [before, after] = outcome.percentageSteps[step]!;
          const added = unitsOf(after, content) - unitsOf(before, content);
          amounts.set(line - 1, (amounts.get(line - 1) ?? 0n) + added);
        });
    }
  });
  return amounts;
});
