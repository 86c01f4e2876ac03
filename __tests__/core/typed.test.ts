import fc from 'fast-check';
import { calculate, readFormula } from '../../src/core';
import { toTyped } from '../../src/core/formula/typed';
import cases from '../cases/typed.json';

const seed = 20270106;
const shown = result => (result.ok ? result.text : result.error);
const typed = (text, mark = '.') => calculate(readFormula(text, mark));

test.each(cases)('"$text" with "$decimalMark" is $result', each => {
  expect(shown(typed(each.text, each.decimalMark))).toBe(each.result);
});

test.each([
  ['min(L3,200)', ',', 'min(L3;200)'],
  ['max(L3-200,0)', '.', 'max(L3-200;0)'],
  ['round(2.567,2)', '.', 'round(2.567;2)'],
  ['min(1,2,3)', '.', 'min(1;2;3)'],
  ['min(1,200;5)', '.', 'min(1200;5)'],
  ['min((1,200+1),5)', '.', 'min((1200+1);5)'],
  ['min(5€,3€)', ',', 'min(5;3)'],
  ['round(L1×1,19)', ',', 'round(L1×1.19)'],
  ['ceil1.200+1', ',', 'ceil1200+1'],
  ['2xSQRT(pi)xL1', '.', '2x√(π)xL1'],
  ['3x$4.50-$.50', '.', '3x4.50-.50'],
  ['12€x3', '.', '12x3'],
  ['CHF 12.-+Rs.100', '.', '12+100'],
  ['２＋３', '.', '2+3'],
  ['2¹⁰+2⁻¹+3²', '.', '2^10+2^−1+3²'],
  ['1.5e-3+2E3', '.', '1.5e-3+2E3'],
])('"%s" with "%s" reads %s', (text, mark, formula) => {
  expect(readFormula(text, mark)).toBe(formula);
});

test.each([
  ['exp(1)', 'exp'],
  ['log2(8)', 'log2'],
  ['sin2 (30)', 'sin2'],
  ['sine(30)', 'sine'],
  ['sinh(1)', 'sinh'],
  ['atan2(1)', 'atan2'],
  ['12+soup', 'soup'],
  ['2pie', 'pie'],
  ['2+Käse', 'Käse'],
  ['2+чай', 'чай'],
  ['12k€+1', 'k'],
])('"%s" is refused for "%s", and stays as typed', (text, word) => {
  expect(typed(text).cause).toBe(`"${word}" can't be used in a formula`);
  expect(toTyped(readFormula(text, '.'), { decimal: '.' })).toBe(text);
});

test.each([
  ['min(1,200)', '.'],
  ['min(1,200,5)', '.'],
  ['min(1,200, 5)', '.'],
  ['round(2,5)', '.'],
  ['min(1,2)', ','],
  ['max(1,5, 2)', ','],
])('"%s" with "%s" asks for a semicolon', (text, mark) => {
  expect(typed(text, mark).cause).toContain('Put ";"');
});

test.each(['12€500+1', '$5 $300', '2³4', '2³^2', 'L1:L5', 'L1,5', '1=2'])(
  '"%s" is not guessed at',
  text => {
    expect(calculate(readFormula(text, '.').replace(/L/g, '')).ok).toBe(false);
  },
);

test.each([
  ['2x3', '6'],
  ['ex2', '5.43656365692'],
  ['sinsin30', '0.00872653549837'],
  ['log100', '2'],
  ['log10(1000)', '1000'],
  ['log2(8)', '2.40823996531'],
  ['lne', '1'],
])('the stored formula %s is still %s', (formula, text) => {
  expect(calculate(formula).text).toBe(text);
});

test('a stored formula keeps its result through a text field', () => {
  const piece = fc.constantFrom(
    ...'2 10 1.5 1.234 1E3 e x π + − × ² % ( ) ; √ sin cosr ln log min round ceil'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(
      fc.string({ unit: piece, maxLength: 6 }),
      fc.constantFrom('.', ','),
      (formula, decimal) => {
        const stored = calculate(formula);
        // With two dots in a row of digits, the text reads as a grouped number.
        if (stored.ok && !/\.[\dE]*\./.test(formula)) {
          expect(typed(toTyped(formula, { decimal }), decimal)).toEqual(stored);
        }
      },
    ),
    { seed, numRuns: 20000 },
  );
});
