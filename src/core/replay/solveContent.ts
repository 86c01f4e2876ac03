import { roundToDecimals } from '../number/ratio';
import { trusted, type Value } from '../number/value';
import { decimalsOf, type Content, type Line } from './model';
import { solve, type SolvedLine } from './solve';

const known = new WeakMap<Line[], { decimals: number; solved: SolvedLine[] }>();

let latest: SolvedLine[] = [];

/**
 * Results, marks and shares all start here, so a Replay's lines are calculated
 * once. After an edit, only those that depend on it are calculated again.
 */
export function solveContent(content: Content): SolvedLine[] {
  const { lines } = content;
  const decimals = decimalsOf(content);
  const earlier = known.get(lines);
  if (earlier?.decimals === decimals) {
    return earlier.solved;
  }
  latest = solve(
    lines.map(line => line.formula),
    lines.map(line => (line.type === 'amount' ? decimals : undefined)),
    latest,
  );
  known.set(lines, { decimals, solved: latest });
  return latest;
}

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
