import fc from 'fast-check';
import { calculate } from '../../src/core/formula/calculate';
import { withinLimits } from '../../src/core/formula/limits';
import { referenceOf, tokenize } from '../../src/core/formula/tokens';

const seed = 20270106;

describe('tokenize', () => {
  test('gives canonical texts and the places where they stand', () => {
    expect(tokenize(' 1.50e−3 x SINR(l012)%/?')).toEqual([
      { kind: 'number', text: '1.50e−3', start: 1, end: 8 },
      { kind: 'operator', text: '×', start: 9, end: 10 },
      { kind: 'function', text: 'sinr', start: 11, end: 15 },
      { kind: 'open', text: '(', start: 15, end: 16 },
      { kind: 'reference', text: 'L12', start: 16, end: 20 },
      { kind: 'close', text: ')', start: 20, end: 21 },
      { kind: 'postfix', text: '%', start: 21, end: 22 },
      { kind: 'operator', text: '÷', start: 22, end: 23 },
      { kind: 'invalid', text: '?', start: 23, end: 24 },
    ]);
  });

  test('reads references, and keeps an emoji in one token', () => {
    expect(tokenize('L12 L0').map(referenceOf)).toEqual([12, 0]);
    expect(tokenize('🍕').map(token => token.text)).toEqual(['🍕']);
  });
});

test.each([
  ['', ''],
  ['  ', ''],
  ['50+(200−10%)', '230'],
  ['200+(10%', '200.1'],
  ['200−−10%', '220'],
  ['200+sin30%', '201'],
  ['200+100^50%', '210'],
  ['200+10%²', '200.01'],
  ['200+2×−10%', '199.8'],
  ['200+10%5', '200.5'],
  ['2^−3^2', '0.001953125'],
  ['2^−1×3', '1.5'],
  ['2^3²', '512'],
  ['sin−30²', '0.25'],
  ['−sin30²', '-0.25'],
  ['sin+−−30', '0.5'],
  ['√√16', '2'],
  ['√4^3', '8'],
  ['2²3', '12'],
  ['1÷2π', '1.57079632679'],
  ['2e', '5.43656365692'],
  ['2e+1', '20'],
  ['2 e−1', '4.43656365692'],
  ['CENTS(1.005) X LOG 100', '2.02'],
])('"%s" is "%s"', (formula, text) => {
  expect(calculate(formula)).toEqual({ ok: true, text });
});

test.each([
  ['1+6÷0', 3, "Can't divide by zero"],
  ['0^−1', 1, "Can't divide by zero"],
  ['2+0^0', 3, "0 to the power of 0 isn't defined"],
  ['2+√−1', 2, "Can't take the root of a negative number"],
  ['2×ln(0)', 2, 'A logarithm needs a number above zero'],
  ['1+1E300', 2, 'Number is too large'],
  ['5+ ', 3, 'A number is missing at the end'],
  ['sin(', 4, 'A number is missing at the end'],
  ['1÷0+', 4, 'A number is missing at the end'],
  ['5×÷2', 2, 'A number is missing before "÷"'],
  ['2()', 2, 'A number is missing before ")"'],
  ['%', 0, 'A number is missing before "%"'],
  ['4+1)', 3, 'This bracket was never opened'],
  ['2 3', 2, 'Two numbers need an operator between them'],
  ['1,5', 1, "A formula can't hold a comma: write decimals with a dot"],
  ['2E', 1, 'E needs a number before it and an exponent after it'],
  ['2+y', 2, '"y" can\'t be used in a formula'],
  ['2+l1', 2, 'L1 names a line, so it works only in a Replay'],
])('"%s" fails at %i: %s', (formula, position, cause) => {
  expect(calculate(formula)).toEqual({
    ok: false,
    error: 'Error',
    cause,
    position,
  });
});

describe('limits', () => {
  test('a formula has at most 10,000 characters', () => {
    const longest = `10${'+1'.repeat(4999)}`;
    expect(calculate(longest).text).toBe('5009');
    expect(withinLimits(longest)).toBe(true);
    expect(calculate(`${longest} `)).toMatchObject({
      cause: 'A formula can have at most 10000 characters',
      position: 10000,
    });
    expect(withinLimits(`${longest} `)).toBe(false);
  });

  test('a formula has at most 100 costly steps; ² and cents are free', () => {
    const most = '√1^1+'.repeat(50);
    expect(calculate(`${most}cents2²`).text).toBe('54');
    expect(withinLimits(`${most}cents2²`)).toBe(true);
    expect(calculate(`${most}ln1`)).toMatchObject({
      cause: 'A formula can have at most 100 powers, roots and functions',
      position: most.length,
    });
    expect(withinLimits(`${most}ln1`)).toBe(false);
  });

  test('nesting has no limit of its own', () => {
    expect(calculate(`${'('.repeat(9999)}7`).text).toBe('7');
    expect(calculate(`${'−'.repeat(9999)}7`).text).toBe('-7');
    expect(calculate(`${'1+('.repeat(3333)}1`).text).toBe('3334');
  });
});

test('any text gives a number, or a cause at a place inside it', () => {
  const piece = fc.constantFrom(
    ...'0 1 9 . E e π + − × ÷ ^ % ² ( ) √ tan sinr ln cents L1 , 1E299'.split(
      ' ',
    ),
    ' ',
  );
  const text = fc.oneof(
    fc.string({ unit: piece, maxLength: 8 }),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(text, formula => {
      const result = calculate(formula);
      if (result.ok) {
        expect(result.text).toMatch(/^(-?\d+(\.\d*[1-9])?(E-?\d+)?)?$/);
      } else {
        expect(result.cause).not.toBe('');
        expect(result.position).toBeLessThanOrEqual(formula.length);
      }
    }),
    { seed, numRuns: 5000 },
  );
});
