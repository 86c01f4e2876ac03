import type { Value } from '../number/value';
import { decimalsOf, type Content, type Line } from './model';
import { solve, type SolvedLine } from './solve';

const known = new WeakMap<Line[], { decimals: number; solved: SolvedLine[] }>();

/** Results, marks and shares all start here, so a Replay's lines are calculated once. */
export function solveContent(content: Content): SolvedLine[] {
  const { lines } = content;
  const decimals = decimalsOf(content);
  const earlier = known.get(lines);
  const solved =
    earlier?.decimals === decimals
      ? earlier.solved
      : solve(
          lines.map(line => line.formula),
          lines.map(line => (line.type === 'amount' ? decimals : undefined)),
        );
  known.set(lines, { decimals, solved });
  return solved;
}

export const valueOf = (line: SolvedLine | undefined): Value | null =>
  line?.outcome.ok ? line.outcome.value : null;

/** Whether a line is money: of a type that is, and no percentage. */
export const isMoney = (line: Line, { outcome }: SolvedLine): boolean =>
  line.type !== 'number' && !(outcome.ok && outcome.isPercentage);
