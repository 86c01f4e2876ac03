import * as v from 'valibot';
import { asOperand } from '../amount/parse';
import { calculate, calculateWith } from '../formula/calculate';
import { costlySteps, MAX_COSTLY_STEPS } from '../formula/limits';
import { isOneOperand } from '../formula/structure';
import { tokenize } from '../formula/tokens';
import { formatValue } from '../number/format';
import { ratioOfText } from '../number/literal';
import { lowestTerms, minus } from '../number/ratio';
import {
  EXACT_BITS,
  isExact,
  TRUSTED_DIGITS,
  type Value,
} from '../number/value';

export const MEMORY_SLOTS = ['M1', 'M2', 'M3'] as const;

export const memorySlotSchema = v.picklist(MEMORY_SLOTS);

export const memoriesSchema = v.object({
  selected: memorySlotSchema,
  /** Each is a formula, so that a third or a root keeps its full value. */
  values: v.record(
    memorySlotSchema,
    v.pipe(
      v.string(),
      v.nonEmpty(),
      v.check(formula => calculate(formula).ok),
    ),
  ),
});

export type Memories = v.InferOutput<typeof memoriesSchema>;

/** A memory takes a small part of a formula's limits, so it can be recalled often. */
const LONGEST = 700;
const MOST_COSTLY_STEPS = MAX_COSTLY_STEPS / 5;

const isKeepable = (formula: string) =>
  formula.length <= LONGEST &&
  costlySteps(tokenize(formula)).length <= MOST_COSTLY_STEPS &&
  calculate(formula).ok;

/** A formula as an operand that stands for its value, even after a +. */
export const asValue = (formula: string): string =>
  isOneOperand(formula) && !formula.endsWith('%') ? formula : `(${formula})`;

/** A plain number where that is the whole value; else the shortest formula for it. */
function simplest(value: Value, formula: string): string {
  const digits = formatValue(value, TRUSTED_DIGITS);
  const isWhole = isExact(value)
    ? minus(value, ratioOfText(digits)).num === 0n
    : digits === formatValue(value);
  const terms = isExact(value) && lowestTerms(value, EXACT_BITS);
  const [shortest] = (isWhole ? [] : [formula])
    .concat(!isWhole && terms ? `${terms.num}÷${terms.den}` : [])
    .filter(isKeepable)
    .sort((a, b) => a.length - b.length);
  return shortest?.replace(/-/g, '−') ?? asOperand(digits);
}

/** A memory after M+ or M−. Null if the sum is out of range. */
export function addToMemory(
  memory: string | undefined,
  operator: '+' | '−',
  formula: string,
): string | null {
  const term = calculateWith(formula, value => simplest(value, formula));
  if (!term.ok) {
    return null;
  }
  const sum = `${memory ?? ''}${operator}${asValue(term.text)}`.replace(
    /^\+/,
    '',
  );
  const total = calculateWith(sum, value => simplest(value, sum));
  return total.ok ? total.text : null;
}
