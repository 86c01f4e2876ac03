import fc from 'fast-check';
import Fraction from 'fraction.js';
import { calculate, recalculate } from '../../src/core';
import { formulaSpans } from '../../src/core/display/spans';
import { speak } from '../../src/core/display/speech';
import { termsOf } from '../../src/core/display/terms';
import { functionKeys } from '../../src/core/formula/functions';
import { complete } from '../../src/core/formula/structure';
import { edit } from '../../src/core/keypad/edit';
import { entryOf } from '../../src/core/keypad/entry';

const seed = 20270106;
const ENGLISH = { decimal: '.', group: ',' };

test.each([
  ['min(3;1;2)', '1'],
  ['MAX(−3;−1;−2', '-1'],
  ['2max(1+2;2×2)²', '32'],
  ['−min(2;3)^2', '-4'],
  ['√max(4;min(9;16))', '3'],
  ['max(200+10%;5%)', '220'],
  ['100+max(10%;5%)', '100.1'],
  ['round2.5', '3'],
  ['round(1.005;2)', '1.01'],
  ['round(−1250;−2)', '-1300'],
  ['round(2÷3;12)', '0.666666666667'],
  ['round(1.5E9;−9)', '2000000000'],
  ['round(π;√(2)²)', '3.14'],
  ['floor(−0.5)+ceil(−0.5)', '-1'],
  ['floor(1−1E−200)', '0'],
  ['floor(√(3)²)', '3'],
  ['floor(π)+1E−60−3', '1E-60'],
  ['min(√(2)²;2)+1E−60−2', '1E-60'],
  ['sinr(max(π;1))', '0'],
  [`max(${'1;'.repeat(4990)}2)`, '2'],
])('%#: a function gives its value', (formula, text) => {
  expect(calculate(formula)).toEqual({ ok: true, text });
});

test.each([
  ['1+min(5)', 2, 'min takes two or more numbers'],
  ['max5', 0, 'max takes two or more numbers'],
  ['round(1;2;3)', 0, 'round takes a number and at most its decimals'],
  ['1;2', 1, '";" belongs between'],
  ['floor(1;2)', 7, '";" belongs between'],
  ['min(1;(2;3))', 8, '";" belongs between'],
  ['min(;1)', 4, 'A number is missing before ";"'],
  ['min(1;)', 6, 'A number is missing before ")"'],
  ['1+round(1;13)', 2, 'whole number from −9 to 12'],
  ['round(1;−10)', 0, 'whole number from −9 to 12'],
  ['round(1;0.5)', 0, 'whole number from −9 to 12'],
  ['ceil(9.9E299+(1E298−0.5))', 0, 'too large'],
])('"%s" fails at %i', (formula, position, cause) => {
  expect(calculate(formula)).toMatchObject({
    cause: expect.stringContaining(cause),
    position,
  });
});

test('a tiered price follows its line', () => {
  const tiers = 'min(L1;200)×0.28+max(L1−200;0)×0.35';
  expect(recalculate(['150', tiers])[1].text).toBe('42');
  expect(recalculate(['300', tiers])[1].text).toBe('91');
});

test('nested calls agree exactly with fraction.js', () => {
  const rounded = (value, decimals) => {
    const scale = new Fraction(10).pow(decimals);
    return value.abs().mul(scale).add(1, 2).floor().div(scale).mul(value.s);
  };
  const node = (text, value) => ({ text, value });
  const { term } = fc.letrec(tie => ({
    term: fc.oneof(
      { maxDepth: 4 },
      fc
        .tuple(
          fc.integer({ min: -99999, max: 99999 }),
          fc.constantFrom(1, 2, 3, 7, 8, 200),
        )
        .map(([num, den]) => node(`${num}÷${den}`, new Fraction(num, den))),
      fc
        .tuple(tie('term'), tie('term'))
        .map(([a, b]) => node(`${a.text}−(${b.text})`, a.value.sub(b.value))),
      fc
        .tuple(fc.constantFrom('floor', 'ceil'), tie('term'))
        .map(([name, a]) => node(`${name}(${a.text})`, a.value[name]())),
      tie('term').map(a => node(`round(${a.text})`, rounded(a.value, 0))),
      fc
        .tuple(tie('term'), fc.integer({ min: -9, max: 12 }))
        .map(([a, places]) =>
          node(`round(${a.text};${places})`, rounded(a.value, places)),
        ),
      fc
        .tuple(
          fc.constantFrom('min', 'max'),
          fc.array(tie('term'), { minLength: 2, maxLength: 4 }),
        )
        .map(([name, all]) => {
          const sorted = all.map(a => a.value).sort((a, b) => a.compare(b));
          const text = `${name}(${all.map(a => a.text).join(';')})`;
          return node(text, sorted.at(name === 'min' ? 0 : -1));
        }),
    ),
  }));
  fc.assert(
    fc.property(term, ({ text, value }) => {
      expect(calculate(`${text}−(${value.toFraction()})`).text).toBe('0');
    }),
    { seed, numRuns: 2000 },
  );
});

describe('keys', () => {
  const typed = keys =>
    keys
      .split(' ')
      .flatMap(key => {
        if (/^L\d/.test(key)) {
          return { line: Number(key.slice(1)) };
        }
        return /^[\d.]+$/.test(key) ? [...key] : key;
      })
      .reduce(edit, entryOf('')).formula;

  test('the group for bills', () => {
    expect(functionKeys('bills')).toEqual([
      'min',
      'max',
      'round',
      'floor',
      'ceil',
    ]);
  });

  test.each([
    ['min L3 ; 200 ) × 2', 'min(L3;200)×2'],
    ['L3 min 200', 'min(L3;200'],
    ['L3 min ; 200', 'min(L3;200'],
    ['( L3 − 200 ) max 0 )', 'max(L3−200;0)'],
    ['1 + 2 = max 5 =', 'max(1+2;5)'],
    ['5 ± max − 2', 'max(−5;−2'],
    ['L3 min backspace', 'L3'],
    ['1 + 5 left left min 2', 'min(1;2)+5'],
    ['L3 round', 'round(L3)'],
    ['L3 round + 1', 'round(L3)+1'],
    ['L3 round 2', 'round(L3;2'],
    ['L3 round ; 2', 'round(L3;2'],
    ['10 ÷ 3 = round ; 2 =', 'round(10÷3;2)'],
    ['L3 ceil', 'ceil(L3)'],
    ['floor L3 ÷ 2', 'floor(L3÷2'],
    ['max ( 1 + 2 ; 4', 'max((1+2);4'],
    ['max round 1.25 ; 1 ; 4', 'max(round(1.25;1);4'],
    ['max min 1 ; 2 ) ; 3', 'max(min(1;2);3'],
    ['max 1 + ; ; × 2', 'max(1;2'],
    ['max 1 ; 2 left left ; 3', 'max(1;32'],
    ['max ; 1', 'max(1'],
    ['1 ; + ( 2 ;', '1+(2'],
    ['round 2.5 ; =', 'round(2.5)'],
  ])('%s', (keys, formula) => expect(typed(keys)).toBe(formula));
});

test('a call is completed, shown, spoken and listed as one term', () => {
  expect(complete('2+max(1;2;−')).toBe('2+max(1;2)');
  expect(formulaSpans('min(1;2)', ENGLISH)[0].text).toContain('1;\u200b2');
  expect(speak('min(L3;2)', ENGLISH)).toBe(
    'minimum open bracket line 3 semicolon 2 close bracket',
  );
  expect(termsOf('min(1+2;−3)+4').map(term => term.text)).toEqual([
    'min(1+2;−3)',
    '+4',
  ]);
});
