import { roundToDecimals } from '../number/ratio';
import { trusted, type Value } from '../number/value';
import { decimalsOf, type Content, type Line } from '../replay/model';
import { memoize } from './memoize';
import { recallOutcome } from './outcomeCache';
import { solve, type SolvedLine } from './solve';

/**
 * Results, marks and shares all start here, so a Replay's lines are calculated
 * once. After an edit, only those that depend on it are calculated again.
 */
export const solveContent = memoize(content =>
  solve(
    content.lines.map(line => line.formula),
    content.lines.map(line =>
      line.type === 'amount' ? decimalsOf(content) : undefined,
    ),
    recallOutcome,
  ),
);

export const valueOf = (line: SolvedLine | undefined): Value | null =>
  line?.outcome.ok ? line.outcome.value : null;

export const isPercentage = (line: SolvedLine | undefined): boolean =>
  !!line?.outcome.ok && line.outcome.isPercentage;

/** A value in the currency's smallest unit. */
export const unitsOf = (value: Value | null, content: Content): bigint =>
  value ? roundToDecimals(trusted(value), decimalsOf(content)).num : 0n;

/** Whether a line is money: of a type that is, and no percentage. */
export const isMoney = (line: Line, solved: SolvedLine): boolean =>
  line.type !== 'number' && !isPercentage(solved);
