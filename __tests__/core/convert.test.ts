import Fraction from 'fraction.js';
import { convertCurrency, crossRate } from '../../src/core/convert/currency';
import { currencyChoice } from '../../src/core/convert/currencyNames';
import { parseRates } from '../../src/core/convert/rates';
import { convertUnit, UNITS } from '../../src/core/convert/units';
import { inUnit, UNIT_TABLE } from '../../src/core/convert/unitTable';
import { ecbFeed } from '../fixtures/ecbFeed';

const shown = result => (result.ok ? result.text : result.cause);

describe('units', () => {
  test('there are 28, in five categories', () => {
    expect(UNITS.map(unit => unit.id).join(' ')).toBe(
      'mm cm m km in ft yd mi g kg t oz lb st c f k ' +
        'ml l us-floz us-cup us-gal uk-pint uk-gal m/s km/h mph kn',
    );
    expect(new Set(UNITS.map(unit => unit.category)).size).toBe(5);
  });

  test.each([
    ['2', 'us-gal', 'l', '7.570823568'],
    ['2', 'uk-gal', 'l', '9.09218'],
    ['-12.5', 'c', 'f', '9.5'],
    ['−40', 'f', 'c', '-40'],
    ['√1024', 'f', 'c', '0'],
    ['−459.67', 'f', 'k', '0'],
    ['1', 'in', 'mm', '25.4'],
    ['1', 'ft', 'cm', '30.48'],
    ['1760', 'yd', 'mi', '1'],
    ['1', 'mi', 'km', '1.609344'],
    ['1÷3', 'yd', 'ft', '1'],
    ['−3', 'km', 'm', '-3000'],
    ['1', 'oz', 'g', '28.349523125'],
    ['1', 'lb', 'kg', '0.45359237'],
    ['1', 'st', 'lb', '14'],
    ['1', 't', 'kg', '1000'],
    ['1', 'us-floz', 'ml', '29.5735295625'],
    ['1', 'us-cup', 'us-floz', '8'],
    ['1', 'uk-pint', 'ml', '568.26125'],
    ['1', 'm/s', 'km/h', '3.6'],
    ['1', 'mph', 'm/s', '0.44704'],
    ['1', 'kn', 'km/h', '1.852'],
    ['1E299', 'km', 'mi', '6.21371192237E298'],
    ['', 'm', 'ft', ''],
    ['−273.16', 'c', 'f', 'Below absolute zero'],
    ['−1E−200', 'k', 'k', 'Below absolute zero'],
    ['1E299', 'km', 'mm', 'Number is too large'],
    ['1÷0', 'm', 'ft', "Can't divide by zero"],
    ['1', 'm', 'kg', "Can't convert length to weight"],
    ['1', 'm', 'league', 'Unknown unit "league"'],
  ])('%s %s in %s is %s', (amount, from, to, text) => {
    expect(shown(convertUnit(amount, from, to))).toBe(text);
  });

  test('every pair converts there and back exactly, on full values', () => {
    for (const from of UNIT_TABLE) {
      for (const to of UNIT_TABLE.filter(u => u.category === from.category)) {
        const there = inUnit({ num: 123456789n, den: 7000n }, from, to);
        const { num, den } = inUnit(there, to, from);
        expect(new Fraction(num, den).toFraction()).toBe('123456789/7000');
      }
    }
  });
});

const { rates } = parseRates(ecbFeed());

describe('parseRates', () => {
  const someRates = count =>
    Object.fromEntries(Object.entries(rates).slice(1, count + 1));

  test('keeps the date and each rate as written, and adds the euro', () => {
    expect(parseRates(ecbFeed({ date: '2028-02-29' }))).toMatchObject({
      ok: true,
      referenceDate: '2028-02-29',
      rates: { EUR: '1', USD: '1.1415', HUF: '360.00' },
    });
    expect(Object.keys(rates)).toHaveLength(30);
  });

  test('leaves out what is not a positive rate, and needs 20 that are', () => {
    const bad = { AAA: '0.00', BBB: '-1', CCC: 'N/A', DDD: '1,5', EUR: '2' };
    expect(
      parseRates(ecbFeed({ rates: { ...someRates(20), ...bad } })).rates,
    ).toEqual({ EUR: '1', ...someRates(20) });
    expect(
      parseRates(ecbFeed({ rates: { ...someRates(19), ...bad } })),
    ).toEqual({ ok: false, error: 'The reply has too few rates' });
  });

  test('takes at most 256 KiB, counted in bytes', () => {
    const room = 256 * 1024 - ecbFeed().length - '<!---->'.length;
    const padded = text => parseRates(`${ecbFeed()}<!--${text}-->`);
    expect(padded('a'.repeat(room)).ok).toBe(true);
    expect(padded(`${'a'.repeat(room - 1)}é`).error).toBe(
      'The reply is too large',
    );
  });

  test.each([
    ['nothing', ''],
    ['a login page', '<html><body><p>Sign in</p></body></html>'],
    ['a cut in a tag', ecbFeed().slice(0, -70)],
    ['a cut between tags', ecbFeed().replace('</gesmes:Envelope>', '')],
    ['deep nesting', '<a>'.repeat(30000) + '</a>'.repeat(30000)],
    ['30 February', ecbFeed({ date: '2027-02-30' })],
    ['a 13th month', ecbFeed({ date: '2027-13-01' })],
    ['no date', ecbFeed({ date: '' })],
  ])('refuses %s', (_, xml) => {
    expect(parseRates(xml)).toEqual({ ok: false, error: expect.any(String) });
  });
});

describe('currencies', () => {
  test.each([
    ['10', 'EUR', 'USD', '11.42'],
    ['−10', 'EUR', 'USD', '-11.42'],
    ['10', 'EUR', 'GBP', '8.50'],
    ['100÷3', 'EUR', 'JPY', '6177'],
    ['1000000', 'USD', 'GBP', '744634.25'],
    ['1', 'EUR', 'KRW', '1750'],
    ['1', 'EUR', 'ISK', '146'],
    ['1', 'IDR', 'USD', '0.0000571'],
    ['0.001', 'EUR', 'JPY', '0.185'],
    ['0', 'EUR', 'USD', '0.00'],
    ['', 'EUR', 'USD', ''],
    ['1E11÷3', 'EUR', 'NZD', '66666666666.7'],
    ['1E299', 'EUR', 'IDR', 'Number is too large'],
    ['1', 'BGN', 'EUR', 'No ECB rate'],
    ['1', 'EUR', 'constructor', 'No ECB rate'],
  ])('%s %s in %s is %s', (amount, from, to, text) => {
    expect(shown(convertCurrency(amount, from, to, rates))).toBe(text);
  });

  test('the rate in use has six digits', () => {
    expect(crossRate('USD', 'JPY', rates)).toBe('162.339');
    expect(crossRate('EUR', 'GBP', rates)).toBe('0.85');
    expect(crossRate('EUR', 'BGN', rates)).toBeNull();
  });

  test('each has a name, and an unknown one its code', () => {
    expect(
      Object.keys(rates).filter(code => currencyChoice(code).name === code),
    ).toEqual([]);
    expect(['CHF', 'XYZ'].map(code => currencyChoice(code).name)).toEqual([
      'Swiss franc',
      'XYZ',
    ]);
  });
});
