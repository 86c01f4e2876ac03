import fc from 'fast-check';
import { asOperand, parseAmount } from '../../src/core/amount/parse';
import {
  deviceNumberStyle,
  localize,
  localizeFormula,
  ungrouped,
} from '../../src/core/amount/style';
import { calculate } from '../../src/core/formula/calculate';

const seed = 20270106;
const english = deviceNumberStyle('en-US');
const german = deviceNumberStyle('de-DE');

describe('paste', () => {
  test.each([
    ['R$ 1.234,50', '1234.5'],
    ['12,50 $US', '12.5'],
    ['Rs. 500', '500'],
    ['Fr. 12.–', '12'],
    ['1.234,- Kč', '1234'],
    ['12 zł', '12'],
    ['1500 Ft', '1500'],
    ['eur 5', '5'],
    ['TRY 5', '5'],
    ['$.50', '0.5'],
    ['-$5', '-5'],
    ['$-5', '-5'],
    ['($1,200.00)', '-1200'],
    ['+7', '7'],
    ['-0,00', '0'],
    ['007', '7'],
    ['1’234’567', '1234567'],
    ['1 234,567', '1234.567'],
    ['1234,567', '1234.567'],
    ['1,234E5', '123400'],
    ['1,5E20', '1.5E20'],
    ['1e-7', '1E-7'],
    ['١٬٢٣٤٫٥٦٧', '1234.567'],
    ['١٫٢٣٤', '1.234'],
    ['\u200f-१२३\u200e', '-123'],
    ['12345678901234567890.123456789', '12345678901234567890.123456789'],
    ['1.2345678901234567890123E40', '1.2345678901234567890123E40'],
    ['9'.repeat(200), '9'.repeat(200)],
  ])('"%s" is %s on any device', (text, amount) => {
    expect(parseAmount(text, '.')).toBe(amount);
    expect(parseAmount(text, ',')).toBe(amount);
  });

  test.each([
    ...'2² ½ 15% 12k€ 5M$ 12€50 1€500 $5€ --5 -5- (-5) (5 . $ # #5'.split(' '),
    ...'1E300 1E-301 1E 1,23,4 0,123,456 1.234.56 1,234,56'.split(' '),
    ...['12\n345', '12\t345', '12 PCS', 'top 10', '5 ft', '1 234,567.8'],
    '9'.repeat(201),
  ])('%j is no amount', text => {
    expect(parseAmount(text, '.')).toBeNull();
    expect(parseAmount(text, ',')).toBeNull();
  });

  test('whatever it gives is a valid operand', () => {
    const piece = fc.constantFrom(
      ..."0 1 23 456 . , ' - ( ) E € kr".split(' '),
      ' ',
    );
    const text = fc.string({ unit: piece, maxLength: 6 });
    fc.assert(
      fc.property(text, fc.constantFrom('.', ','), (pasted, mark) => {
        const amount = parseAmount(pasted, mark);
        expect(calculate(asOperand(amount ?? '0')).ok).toBe(true);
      }),
      { seed, numRuns: 5000 },
    );
  });

  test('copy then paste gives the same number', () => {
    const result = fc
      .tuple(
        fc.oneof(fc.integer({ min: -9999, max: 9999 }), fc.maxSafeInteger()),
        fc.oneof(
          fc.integer({ min: -8, max: 3 }),
          fc.integer({ min: -280, max: 280 }),
        ),
      )
      .map(([digits, exponent]) => calculate(`${digits}E${exponent}`).text);
    const locale = fc.constantFrom(
      'en-US',
      'de-DE',
      'fr-FR',
      'de-CH',
      'en-IN',
      'es-ES',
    );
    fc.assert(
      fc.property(result, locale.map(deviceNumberStyle), (text, style) => {
        expect(parseAmount(ungrouped(text, style), style.decimal)).toBe(text);
        expect(parseAmount(localize(text, style), style.decimal)).toBe(text);
      }),
      { seed, numRuns: 1000 },
    );
  });

  test('a negative amount enters a formula bracketed', () => {
    expect(['3', '-3', '1E-7', '-1E-7'].map(asOperand)).toEqual([
      '3',
      '(−3)',
      '1E−7',
      '(−1E−7)',
    ]);
  });
});

describe('number styles', () => {
  test.each([
    ['en-US', '−12,345,678.9', '1,234'],
    ['de-DE', '−12.345.678,9', '1.234'],
    ['fr-FR', '−12\u202f345\u202f678,9', '1\u202f234'],
    ['en-IN', '−1,23,45,678.9', '1,234'],
    ['es-ES', '−12.345.678,9', '1234'],
    ['ar-EG', '−12,345,678.9', '1,234'],
  ])('%s writes %s and %s', (locale, long, short) => {
    expect(localize('-12345678.9', deviceNumberStyle(locale))).toBe(long);
    expect(localize('1234', deviceNumberStyle(locale))).toBe(short);
  });

  test.each([
    ['1234.', '1.234,'],
    ['.5', ',5'],
    ['1.50', '1,50'],
    ['0.12345', '0,12345'],
    ['-1.5E-120', '−1,5E−120'],
    ['', ''],
  ])('"%s" keeps its form as "%s"', (text, shown) => {
    expect(localize(text, german)).toBe(shown);
  });

  test('copying gives the local mark and nothing else', () => {
    expect(ungrouped('-1234.5', german)).toBe('-1234,5');
    expect(ungrouped('1234.5E−9', english)).toBe('1234.5E-9');
  });

  test('in a formula only the numbers change', () => {
    expect(localizeFormula('1200.5 * L1000-SIN(.5', german)).toBe(
      '1.200,5 * L1000-SIN(,5',
    );
  });
});
