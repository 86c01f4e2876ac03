import { MAX_LINES } from '../replay/model';
import type { Outcome, Recall } from './solve';

/** A review compares this many versions of a Replay: base, mine, theirs and merged. */
const VERSIONS = 4;

/** By formula, from the one that was used longest ago. */
const known = new Map<string, { inputs: unknown[]; outcome: Outcome }[]>();

/** Takes the outcome that a formula lately gave for the same inputs. */
export const recallOutcome: Recall = (formula, inputs, calculate) => {
  const earlier = known.get(formula) ?? [];
  const entry = earlier.find(old =>
    old.inputs.every((input, index) => input === inputs[index]),
  ) ?? { inputs, outcome: calculate() };
  known.delete(formula);
  known.set(
    formula,
    [entry, ...earlier.filter(old => old !== entry)].slice(0, VERSIONS),
  );
  if (known.size > VERSIONS * MAX_LINES) {
    known.delete(known.keys().next().value!);
  }
  return entry.outcome;
};
