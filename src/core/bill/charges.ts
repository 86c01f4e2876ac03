import { answerIndex, type Content, type Line } from '../replay/model';
import { createCounter } from '../results/counts';
import { percentageAmounts } from '../results/percentages';
import {
  isMoney,
  solveContent,
  unitsOf,
  valueOf,
} from '../results/solveContent';

/** A line that is for someone, in the currency's smallest unit. */
export interface Charge {
  index: number;
  line: Line;
  units: bigint;
}

export function chargesOf(content: Content): Charge[] {
  const solved = solveContent(content);
  const percentages = percentageAmounts(content);
  const counts = createCounter(solved)(answerIndex(content));
  // A coupon that the total takes away comes off the shares. What is spent from a budget does not.
  const addsShared = content.lines.some(
    (line, index) => line.for && counts[index]! > 0,
  );
  return content.lines.flatMap((line, index) => {
    if (!line.for || line.type === 'number') {
      return [];
    }
    const sign = addsShared && counts[index]! < 0 ? -1n : 1n;
    const units = isMoney(line, solved[index]!)
      ? sign * unitsOf(valueOf(solved[index]), content)
      : percentages.get(index);
    return units === undefined ? [] : { index, line, units };
  });
}
