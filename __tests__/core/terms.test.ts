import fc from 'fast-check';
import { calculate, recalculate } from '../../src/core';
import { formulaSpans } from '../../src/core/display/spans';
import { runningTotal, termsOf } from '../../src/core/display/terms';
import { caretAt, caretPlace, wrapSpans } from '../../src/core/display/wrap';
import { fromTerms } from '../../src/core/replay/templates';

const ENGLISH = { decimal: '.', group: ',' };

const listOf = formula =>
  termsOf(formula).map(
    term => `${term.text} → ${runningTotal(formula, term).text}`,
  );

test.each([
  ['18.40+3×4.50−12+', ['18.40 → 18.4', '+3×4.50 → 31.9', '−12 → 19.9']],
  ['−5+−2×(1+2)', ['−5 → -5', '+−2×(1+2) → -11']],
  ['100+50+10%', ['100 → 100', '+50 → 150', '+10% → 165']],
  ['((1+2)×3+4)÷2', ['1 → 1', '+2 → 3', '×3 → 9', '+4 → 13', '÷2 → 6.5']],
  ['(−8)²+1', ['(−8)² → 64', '+1 → 65']],
  ['(1+2', ['1 → 1', '+2 → 3']],
  ['(', []],
  ['', []],
])('%s opens as a list', (formula, rows) => {
  expect(listOf(formula)).toEqual(rows);
});

const number = fc.integer({ min: 1, max: 99999 }).map(n => `${n / 100}`);
const joined = (left, operators, right) =>
  fc.tuple(left, fc.constantFrom(...operators), right).map(all => all.join(''));
const { formula } = fc.letrec(tie => ({
  operand: fc.oneof(
    { depthSize: 'small' },
    number,
    number.map(n => `${n}%`),
    number.map(n => `−${n}`),
    tie('formula').map(inner => `(${inner})`),
  ),
  formula: fc.oneof(
    { maxDepth: 6, depthSize: 'large' },
    tie('operand'),
    joined(tie('formula'), ['+', '+', '−', '×', '÷'], tie('operand')),
    joined(tie('formula'), ['+', '−'], tie('operand')),
  ),
}));

test('the last running total, and the total of a Replay of the terms, are the result', () => {
  fc.assert(
    fc.property(formula, text => {
      const terms = termsOf(text);
      const { lines } = fromTerms(terms);
      const results = recalculate(lines.map(line => line.formula));
      const expected = calculate(text).text;
      expect(lines).toHaveLength(terms.length + 1);
      expect(results.at(-1).text).toBe(expected);
      expect(runningTotal(text, terms.at(-1)).text).toBe(expected);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('wrapped lines hold the whole formula, and a touch on the caret finds it again', () => {
  const textOf = spans => spans.map(span => span.text).join('');
  fc.assert(
    fc.property(
      formula,
      fc.nat(),
      fc.integer({ min: 3, max: 20 }),
      (text, at, width) => {
        const caret = at % (text.length + 1);
        const spans = formulaSpans(text, ENGLISH, { caret });
        const lines = wrapSpans(spans, width);
        expect(textOf(lines.flat())).toBe(textOf(spans).replace(/\u200b/g, ''));
        expect(caretAt(text, ENGLISH, width, caretPlace(lines))).toBe(caret);
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});
