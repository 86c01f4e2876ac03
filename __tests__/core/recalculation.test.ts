import fc from 'fast-check';
import { recallOutcome } from '../../src/core/results/outcomeCache';
import { solve } from '../../src/core/results/solve';
import { solveContent } from '../../src/core/results/solveContent';

const operand = fc.constantFrom(
  '1',
  '2.5',
  '19%',
  '0',
  'π',
  'L1',
  'L2',
  'L3',
  'L4',
  'L0',
);
const formula = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .tuple(operand, fc.constantFrom(...'+−×÷'), operand)
      .map(parts => parts.join('')),
  },
  { weight: 4, arbitrary: operand },
  fc.constantFrom('', '2×)'),
);
const line = fc.tuple(formula, fc.constantFrom(undefined, 0, 2));
const splice = fc.tuple(fc.nat(4), fc.nat(1), fc.array(line, { maxLength: 1 }));

const solveLines = (lines, recall) =>
  solve(
    lines.map(([text]) => text),
    lines.map(([, decimals]) => decimals),
    recall,
  );
const outcomes = solved => solved.map(({ outcome }) => outcome);

test('after any edits, the results are those of a fresh calculation', () => {
  fc.assert(
    fc.property(
      fc.array(line, { minLength: 3, maxLength: 5 }),
      fc.array(splice),
      (first, edits) => {
        const lines = [...first];
        solveLines(lines, recallOutcome);
        for (const [at, removed, added] of edits) {
          lines.splice(at, removed, ...added);
          const solved = solveLines(lines, recallOutcome);
          expect(outcomes(solved)).toEqual(outcomes(solveLines(lines)));
        }
      },
    ),
    { seed: 18, numRuns: 2000 },
  );
});

test('a label calculates nothing again, and a number only what uses it', () => {
  const results = (label, ...formulas) =>
    outcomes(
      solveContent({
        currency: null,
        lines: formulas.map(text => ({ label, formula: text, type: 'number' })),
      }),
    );
  const before = results('Tea', '2', '√7', 'L1×3', 'L2÷3');
  const kept = after =>
    after.map((outcome, index) => outcome === before[index]);
  expect(kept(results('Cake', '2', '√7', 'L1×3', 'L2÷3'))).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect(kept(results('Cake', '5', '√7', 'L1×3', 'L2÷3'))).toEqual([
    false,
    true,
    false,
    true,
  ]);
  // A page that compares two versions asks for them in turns.
  expect(kept(results('Tea', '2', '√7', 'L1×3', 'L2÷3'))).not.toContain(false);
});
